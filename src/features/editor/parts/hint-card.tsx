import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Fault } from '@/domain/editor/state';

import { faultMessage } from '../words';

type HintProps = { hint: string; fault?: Fault | null };

/** What to do next, or what is wrong. */
export function Hint({ hint, fault }: HintProps): ReactElement {
  const error = fault ? faultMessage(fault) : undefined;
  useAnnouncement(error);
  return (
    <Text
      variant="caption"
      role={fault ? 'alert' : undefined}
      aria-live="polite"
      className={fault ? 'font-semibold text-danger' : undefined}
    >
      {error ?? hint}
    </Text>
  );
}

type HintCardProps = HintProps & {
  title: string;
  size?: string | null;
  leading?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
};

export function HintCard({ title, size, leading, actions, children, ...hint }: HintCardProps): ReactElement {
  return (
    <View
      className={twMerge('rounded-3xl border bg-raised shadow-float', hint.fault ? 'border-danger' : 'border-hairline')}
    >
      <View className="min-h-[72px] flex-row items-center gap-2 px-3 py-2">
        {leading}
        <View className="flex-1 pl-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="label" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {Boolean(size) && (
              <Text variant="control" className="text-green tabular-nums">
                {size}
              </Text>
            )}
          </View>
          <Hint {...hint} />
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
