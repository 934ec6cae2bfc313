import { mdiCellphoneLock, mdiCloudOutline, mdiEyeOffOutline, mdiLanConnect, mdiLicense } from '@mdi/js';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/lib/navigation';

const PRIVACY = [
  { topic: 'tracking', icon: mdiEyeOffOutline, tint: 'accent' },
  { topic: 'local', icon: mdiCellphoneLock, tint: 'tintShutter' },
  { topic: 'sync', icon: mdiCloudOutline, tint: 'tintIrrigation' },
  { topic: 'makers', icon: mdiLanConnect, tint: 'tintLight' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.about.title')}>
      <ScreenScroll>
        <View className="items-center gap-1 py-2">
          <Image
            accessibilityLabel=""
            source={require('../../../assets/icon.png')}
            style={{ width: 88, height: 88, borderRadius: 22 }}
          />
          <Text variant="title" className="mt-2">
            Domaplan
          </Text>
          <Text variant="caption" className="text-quiet-on-sky">
            {t('shell.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <RowGroup title={t('shell.about.privacy')}>
          {PRIVACY.map(({ topic, ...look }) => (
            <Row
              key={topic}
              {...look}
              className="items-start py-3.5"
              label={t(`shell.privacy.${topic}.title`)}
              detail={t(`shell.privacy.${topic}.text`)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <Row
            icon={mdiLicense}
            tint="tintSensor"
            label={t('shell.about.notices')}
            onPress={() => navigation.navigate('Notices')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
