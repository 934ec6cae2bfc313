import { type ReactElement, useState } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { haptics } from '@/lib/haptics';

/**
 * `Sortable.Grid` with a haptic tick on each reorder. Auto-scroll is enabled only during a drag, because the library
 * otherwise runs its frame callback on every frame from mount until the first drop.
 */
export function SortableList<Item>(props: SortableGridProps<Item>): ReactElement {
  const [isDragging, setDragging] = useState(false);
  return (
    <Sortable.Grid
      {...props}
      autoScrollEnabled={isDragging}
      onOrderChange={haptics.tick}
      onDragStart={(event) => {
        setDragging(true);
        props.onDragStart?.(event);
      }}
      onActiveItemDropped={(event) => {
        setDragging(false);
        props.onActiveItemDropped?.(event);
      }}
    />
  );
}
