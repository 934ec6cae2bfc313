import { mdiTranslate } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSheet } from '@/components/preferences/language-sheet';
import { JoinSyncButton } from '@/components/sync';
import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Sky } from '@/components/ui/sky';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';
import { GAP, GUTTER } from '@/lib/layout';
import type { ScreenProps } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';

import { Showcase } from './showcase';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { homes } = useSession();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <View className="flex-1">
      <Sky />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: top + GAP,
          paddingRight: right,
          paddingBottom: bottom + GUTTER,
          paddingLeft: left,
        }}
      >
        <View className={width > height ? 'w-full max-w-[1100px] grow flex-row self-center' : 'grow'}>
          <View aria-hidden className="min-h-[240px] flex-1">
            <Showcase />
          </View>
          <View className="w-full max-w-[440px] gap-2.5 self-center px-6">
            <View className="flex-row items-end justify-between">
              <Text variant="heading" className="text-green">
                Domaplan
              </Text>
              <RoundButton
                icon={mdiTranslate}
                iconSize={20}
                label={t('shell.settings.language')}
                onPress={() => setIsChoosingLanguage(true)}
              />
            </View>
            <Text role="heading" variant="display" className="mb-3">
              {t('shell.welcome.headline')}
            </Text>
            <Button label={t('shell.welcome.create')} onPress={() => navigation.navigate('Setup')} />
            <Button tone="sunken" label={t('shell.demo.try')} onPress={() => void homes.enterDemo(language)} />
            <JoinSyncButton />
          </View>
        </View>
      </ScrollView>
      <LanguageSheet visible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </View>
  );
}
