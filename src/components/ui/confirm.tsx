import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Question = { title: string; message: string; action: string; cancel?: string; destructive?: boolean };

const useAsked = create<{ asked?: Question & { answer: (agreed: boolean) => void } }>(() => ({}));

/** Asks in a sheet, and resolves with whether the owner agreed. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useAsked.setState({ asked: undefined });
      resolve(agreed);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement {
  const { t } = useTranslation();
  const { asked } = useAsked();
  return (
    <Sheet visible={asked !== undefined} title={asked?.title ?? ''} onClose={() => asked?.answer(false)}>
      {asked && (
        <>
          <Text className="text-quiet">{asked.message}</Text>
          <View className="gap-2.5">
            <Button
              tone={asked.destructive ? 'danger' : 'accent'}
              label={asked.action}
              onPress={() => asked.answer(true)}
            />
            <Button tone="sunken" label={asked.cancel ?? t('common.cancel')} onPress={() => asked.answer(false)} />
          </View>
        </>
      )}
    </Sheet>
  );
}
