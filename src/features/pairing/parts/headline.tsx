import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type HeadlineProps = { title: string; message?: string; children?: ReactNode };

/** What a step is about, under its picture. */
export function Headline({ title, message, children }: HeadlineProps): ReactElement {
  return (
    <View className="gap-4">
      {children}
      <View aria-live="polite" className="max-w-[420px] gap-1 self-center px-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message !== undefined && <Text className="text-center text-quiet-on-sky">{message}</Text>}
      </View>
    </View>
  );
}
