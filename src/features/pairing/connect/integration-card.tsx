import type { Integration } from '@domaplan/records';
import { mdiChevronRight } from '@mdi/js';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disc } from '@/components/ui/disc';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/lib/i18n';
import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';
import { useHome } from '@/stores/hooks';

import { driversOf } from '../flow/steps';
import { INTEGRATION_EMBLEMS } from '../parts/integrations';

type IntegrationCardProps = { integration: Integration; busy: boolean; onPress: () => void };

export function IntegrationCard({ integration, busy, onPress }: IntegrationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const emblem = INTEGRATION_EMBLEMS[integration];
  const tint = useColors()[emblem.tint];
  const name = t(`pairing.integration.${integration}`);
  const detail = driversOf(useHome().drivers, integration)
    .map(({ title }) => title[language])
    .join(', ');
  return (
    <Touchable
      label={`${name}, ${detail}`}
      aria-busy={busy}
      onPress={onPress}
      className="min-h-[156px] grow basis-[45%] gap-5 overflow-hidden rounded-3xl border border-hairline bg-card p-4"
    >
      <LinearGradient colors={[withAlpha(tint, 0.2), withAlpha(tint, 0)]} style={StyleSheet.absoluteFill} />
      <View className="flex-row items-center justify-between">
        <Disc {...emblem} />
        {busy ? <Spinner /> : <Icon path={mdiChevronRight} color="quiet" />}
      </View>
      <View className="gap-0.5">
        <Text variant="label">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Touchable>
  );
}
