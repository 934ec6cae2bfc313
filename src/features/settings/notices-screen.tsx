import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/rows';
import { Screen, useBottomClearance } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

// Written by `npm run notices`.
import notices from './notices.json';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<(typeof notices.packages)[number]>();
  return (
    <Screen title={t('shell.about.notices')} subtitle={t('shell.about.thanks')}>
      <FlashList
        data={notices.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: useBottomClearance() }}
        renderItem={({ item }) => (
          <View className="w-full max-w-[640px] self-center px-4 pb-2">
            <Card className="p-0">
              <Row label={item.name} detail={item.licence} onPress={() => setOpened(item)} />
            </Card>
          </View>
        )}
      />
      <Sheet visible={opened !== undefined} title={opened?.name ?? ''} onClose={() => setOpened(undefined)}>
        <Text variant="label">{opened?.copyright || opened?.licence}</Text>
        <Text variant="caption" className="font-normal">
          {notices.texts[opened?.text ?? -1]}
        </Text>
      </Sheet>
    </Screen>
  );
}
