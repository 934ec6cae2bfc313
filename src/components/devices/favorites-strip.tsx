import type { Shortcut } from '@domaplan/records';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { moveShortcut } from '@/domain/records/shortcuts';
import { haptics } from '@/lib/haptics';
import { GUTTER } from '@/lib/layout';
import { useHome, useHomeView } from '@/stores/hooks';

import { useEdit } from '../feedback/use-edit';
import { SortableList } from '../ui/sortable-list';
import { FavoriteTile } from './favorite-tile';

const TILE_HEIGHT = 58;
/** Long enough that a slow tap still switches. */
const HOLD_TO_DRAG_MS = 400;

const keyOf = (favorite: Shortcut): string => favorite.id;

type FavoritesStripProps = { onOpen: (deviceId: string) => void };

/** Runs from edge to edge. A tap switches or opens a favorite, and a hold picks it up. */
export const FavoritesStrip = memo(function FavoritesStrip({ onOpen }: FavoritesStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useHome();
  const edit = useEdit();
  const favorites = useHomeView((view) => view.favorites);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const dragging = useRef(false);
  if (favorites.length === 0) return null;

  const move = (from: number, to: number): void =>
    void edit(moveShortcut('favorite', records.view.getState().favorites, from, to));

  return (
    <View role="group" aria-label={t('devices.favorites.title')}>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        <SortableList
          rows={1}
          rowHeight={TILE_HEIGHT}
          columnGap={8}
          data={favorites as Shortcut[]}
          keyExtractor={keyOf}
          scrollableRef={scroller}
          autoScrollDirection="horizontal"
          overDrag="horizontal"
          dragActivationDelay={HOLD_TO_DRAG_MS}
          activeItemScale={1.06}
          activeItemShadowOpacity={0}
          enableActiveItemSnap={false}
          onDragStart={() => {
            dragging.current = true;
            haptics.press();
          }}
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
          onActiveItemDropped={() => {
            dragging.current = false;
          }}
          renderItem={({ item, index }) => (
            <FavoriteTile
              favorite={item}
              onOpen={onOpen}
              onMove={(places) => move(index, index + places)}
              isDragging={() => dragging.current}
            />
          )}
        />
      </Animated.ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 3 } });
