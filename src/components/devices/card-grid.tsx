import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { columnsFor } from '@/lib/layout';

import { useBottomClearance } from '../ui/screen';
import { Text } from '../ui/text';

const MIN_CARD_WIDTH = { phone: 136, tablet: 190 };
const TABLET_FROM = 600;

export type CardSection<T> = { key: string; title?: string; note?: string; items: readonly T[] };

type Line<T> = { key: string; title?: string; note?: string; cards?: readonly T[] };

function linesOf<T>(sections: readonly CardSection<T>[], columns: number): Line<T>[] {
  return sections.flatMap(({ items, ...heading }) => {
    const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) => ({
      key: `${heading.key}/${row}`,
      cards: items.slice(row * columns, (row + 1) * columns),
    }));
    return heading.title === undefined || rows.length === 0 ? rows : [heading, ...rows];
  });
}

type CardGridProps<T> = {
  sections: readonly CardSection<T>[];
  renderCard: (item: T) => ReactElement;
  /** When it changes, as with a new filter, the list starts again from its top. */
  topic?: string;
  header?: ReactElement;
  empty: ReactElement;
};

/** Cards under headings, in as many columns as fit. Only the rows in sight are mounted. */
export function CardGrid<T>({ sections, renderCard, topic, header, empty }: CardGridProps<T>): ReactElement {
  const paddingBottom = useBottomClearance();
  const [width, setWidth] = useState(0);
  const columns = columnsFor(width, MIN_CARD_WIDTH[width < TABLET_FROM ? 'phone' : 'tablet']);
  const lines = useMemo(() => linesOf(sections, columns), [sections, columns]);

  function renderLine({ item: { title, note, cards } }: { item: Line<T> }): ReactElement {
    if (!cards) {
      return (
        <View className="flex-row items-baseline justify-between gap-3 px-4 pt-2 pb-2.5">
          <Text role="heading" variant="heading" numberOfLines={1} className="shrink">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1} className="max-w-[45%] text-quiet-on-sky">
            {note}
          </Text>
        </View>
      );
    }
    return (
      <View className="flex-row gap-3 px-4 pb-3">
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} className="flex-1">
            {cards[column] !== undefined && renderCard(cards[column])}
          </View>
        ))}
      </View>
    );
  }

  return (
    // A hidden tab measures nothing, and keeps its columns.
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
      {width > 0 && (
        <FlashList
          // FlashList keeps its old rows while it is empty, and trips over them when fewer come back.
          key={`${topic}/${lines.length === 0}`}
          data={lines}
          renderItem={renderLine}
          keyExtractor={(line) => line.key}
          getItemType={(line) => (line.cards ? 'cards' : 'heading')}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </View>
  );
}
