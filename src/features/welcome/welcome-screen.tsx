import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useBottomClearance } from '@/components/ui/screen';
import { Sky } from '@/components/ui/sky';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { homes } = useSession();
  const language = useLanguage();
  return (
    <View className="flex-1 justify-end gap-3 px-6" style={{ paddingBottom: useBottomClearance() }}>
      <Sky />
      <Text role="heading" variant="display">
        {t('shell.welcome.headline')}
      </Text>
      <Button label={t('shell.welcome.create')} onPress={() => navigation.navigate('Setup')} />
      <Button tone="sunken" label={t('shell.demo.try')} onPress={() => void homes.enterDemo(language)} />
    </View>
  );
}
