import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

export function Spinner({ color = 'ink', size }: { color?: ColorRole; size?: 'small' | 'large' }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.working')} color={colors[color]} size={size} />;
}
