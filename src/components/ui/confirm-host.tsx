import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { useConfirmState } from './confirm';
import { Sheet } from './sheet';
import { Text } from './text';

export function ConfirmHost(): ReactElement {
  const { t } = useTranslation();
  const { question } = useConfirmState();
  return (
    <Sheet visible={question !== undefined} title={question?.title ?? ''} onClose={() => question?.answer(false)}>
      {question && (
        <>
          <Text className="text-quiet">{question.message}</Text>
          <View className="gap-2.5">
            <Button
              tone={question.destructive ? 'danger' : 'accent'}
              label={question.action}
              onPress={() => question.answer(true)}
            />
            <Button
              tone="sunken"
              label={question.cancel ?? t('common.cancel')}
              onPress={() => question.answer(false)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
