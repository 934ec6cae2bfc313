import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('shell.sections.Plan')}>{null}</Screen>;
}
