import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('shell.sections.Settings')}>{null}</Screen>;
}
