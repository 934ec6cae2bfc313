import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.sections.Widgets')} leading="menu">
      {null}
    </Screen>
  );
}
