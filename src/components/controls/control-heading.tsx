import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/text';

/** For the eye alone: the control under it says both to a screen reader. */
export function ControlHeading({ name, value }: { name: string; value?: string }): ReactElement {
  return (
    <View aria-hidden className="min-h-[22px] flex-row items-center justify-between gap-3">
      <Text variant="caption" className="shrink font-semibold">
        {name}
      </Text>
      {value !== undefined && (
        <Text variant="heading" className="tabular-nums">
          {value}
        </Text>
      )}
    </View>
  );
}
