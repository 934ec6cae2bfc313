import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from './text';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={twMerge('rounded-2xl border border-hairline bg-card p-4', className)} {...props} />;
}

/** One figure under its caption. Several share a row. */
export function FigureCard({
  caption,
  figure,
  className,
}: {
  caption: string;
  figure: string;
  className?: string;
}): ReactElement {
  return (
    <Card accessible className={twMerge('min-w-[140px] flex-1 gap-0.5 py-3.5', className)}>
      <Text variant="caption">{caption}</Text>
      <Text variant="figure">{figure}</Text>
    </Card>
  );
}
