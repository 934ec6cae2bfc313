import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { useAnnouncement } from './use-announcement';

/** From the lowest to the one in front. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Puts a sheet in front while it is open. The keyboard of a field behind it would cover it, and its own outstay it. */
export function useSheetInFront(id: string, isOpen: boolean, title: string): void {
  useAnnouncement(isOpen ? title : undefined);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      Keyboard.dismiss();
      useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    };
  }, [id, isOpen]);
}

/**
 * The screens, or the sheet with this id, hidden from a phone's screen reader while another sheet is in front.
 * `aria-modal` does that in a browser, but on iOS it hides only siblings, and on Android nothing.
 */
export function SheetLayer({ id, children }: Pick<ViewProps, 'id' | 'children'>): ReactElement {
  const isCovered = useOpenSheets(({ ids }) => ids.at(-1) !== id);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });
