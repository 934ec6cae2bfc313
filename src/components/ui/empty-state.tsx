import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/lib/theme/palette';

import { IconTile } from './icon-tile';
import { Text } from './text';

type EmptyStateProps = {
  icon: string;
  tint?: ColorRole;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

/** For empty, locked and error states alike. */
export function EmptyState({ icon, tint, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[400px] items-center gap-2 self-center px-6 py-12">
      <IconTile icon={icon} tint={tint} iconSize={40} className="mb-3 size-20 rounded-full" />
      <Text role="heading" variant="heading" className="text-center text-[18px] leading-[24px]">
        {title}
      </Text>
      {message !== undefined && <Text className="text-center text-quiet-on-sky">{message}</Text>}
      {children !== undefined && <View className="mt-4 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
