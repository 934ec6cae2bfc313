import { mdiCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FEATURE_LOOKS } from '@/components/premium/feature-looks';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { PREMIUM_FEATURES } from '@/domain/premium/gate';
import { useSession } from '@/stores/hooks';

/** Promises only what this build has. */
export function FeatureList({ owned }: { owned: boolean }): ReactElement {
  const { t } = useTranslation();
  const hasCar = useSession().services.car !== null;
  return (
    <View role="list" className="gap-3">
      {PREMIUM_FEATURES.filter((feature) => feature !== 'car' || hasCar).map((feature) => (
        <View key={feature} role="listitem" accessible className="flex-row items-center gap-3">
          <IconTile {...FEATURE_LOOKS[feature]} />
          <View className="flex-1">
            <Text variant="label">{t(`premium.features.${feature}.title`)}</Text>
            <Text variant="caption">{t(`premium.features.${feature}.detail`)}</Text>
          </View>
          {owned && <Icon path={mdiCheck} color="green" />}
        </View>
      ))}
    </View>
  );
}
