import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { columnsFor, GAP, GUTTER } from '@/lib/layout';

type CardGridProps = { title: string; minCardWidth: number; maxColumns: number; children: ReactElement[] };

/** A titled section whose cards take as many columns as fit. */
export function CardGrid({ title, minCardWidth, maxColumns, children }: CardGridProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  const columns = Math.min(maxColumns, columnsFor(width + 2 * GUTTER, minCardWidth));
  if (children.length === 0) return null;
  return (
    <View className="gap-2" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Text role="heading" variant="overline" className="px-1 text-quiet-on-sky">
        {title}
      </Text>
      <View className="flex-row flex-wrap" style={{ margin: -GAP / 2 }}>
        {children.map((card) => (
          <View key={card.key} style={{ width: `${Math.floor(1e4 / columns) / 100}%`, padding: GAP / 2 }}>
            {card}
          </View>
        ))}
      </View>
    </View>
  );
}
