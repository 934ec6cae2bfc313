import { mdiShieldLockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-sunken p-3.5">
      <Icon path={mdiShieldLockOutline} size={20} color="green" />
      <Text variant="caption" className="flex-1">
        {t('pairing.signIn.private')}
      </Text>
    </View>
  );
}
