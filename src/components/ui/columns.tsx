import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasTwoColumns } from '@/lib/layout';

/** Places its `Column` children side by side where `useHasTwoColumns` is true, and stacks them otherwise. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return <View className={useHasTwoColumns() ? 'flex-row items-start gap-5' : 'gap-5'}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  return <View className={useHasTwoColumns() ? 'flex-1 gap-5' : 'gap-5'}>{children}</View>;
}
