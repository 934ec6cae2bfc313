import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useIsTablet } from '@/lib/layout';
import type { ColorRole } from '@/lib/theme/palette';

import { Illustration, type IllustrationName } from '../illustrations/illustration';
import { HaloDisc } from './disc';
import { Text } from './text';

/** An illustration for a screen that has no content yet, and an icon for an error or an empty result. */
type Graphic = { illustration: IllustrationName } | { icon: string; tint?: ColorRole };

type EmptyStateProps = Graphic & {
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
  className?: string;
};

/** For empty, locked and error states alike. */
export function EmptyState({ title, message, children, className, ...graphic }: EmptyStateProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View className={twMerge('w-full max-w-[420px] items-center gap-2 self-center px-6 py-12', className)}>
      {'illustration' in graphic ? (
        <Illustration name={graphic.illustration} className={isTablet ? 'mt-8 h-60' : undefined} />
      ) : (
        <HaloDisc icon={graphic.icon} tint={graphic.tint ?? 'accent'} />
      )}
      <Text role="heading" variant="title" className="mt-3 text-center text-[20px] leading-[26px]">
        {title}
      </Text>
      {message !== undefined && <Text className="text-center text-quiet-on-sky">{message}</Text>}
      {children !== undefined && <View className="mt-4 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
