import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Disc, type Emblem } from '@/components/ui/disc';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useColors } from '@/lib/theme/use-theme';

type ResultRowProps = Pick<TouchableProps, 'role' | 'aria-checked'> & {
  emblem: Emblem;
  name: string;
  detail: string;
  trailing?: ReactNode;
  /** Without it the row is grey and dashed, and its detail says why. */
  onPress?: () => void;
};

const FRAME = 'min-h-[72px] flex-row items-center gap-3 rounded-[20px] border px-3.5 py-3';

/** One thing that a search found. */
export function ResultRow({ emblem, name, detail, trailing, onPress, ...props }: ResultRowProps): ReactElement {
  const { dashed } = useColors();
  const content = (
    <>
      <Disc icon={emblem.icon} tint={onPress ? emblem.tint : 'sunken'} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={FRAME} style={{ borderStyle: 'dashed', borderColor: dashed }}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...props}
      label={`${name}, ${detail}`}
      onPress={onPress}
      className={twMerge(FRAME, 'bg-card', props['aria-checked'] ? 'border-ink' : 'border-hairline')}
    >
      {content}
    </Touchable>
  );
}
