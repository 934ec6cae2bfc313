import { mdiImageFilterCenterFocus, mdiRedo, mdiUndo } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RoundButton } from '@/components/ui/round-button';
import { canRedo, canUndo } from '@/domain/editor/history';
import { GAP, GUTTER } from '@/lib/layout';

import type { Studio } from '../studio';

export function HistoryButtons({ studio }: { studio: Studio }): ReactElement {
  const { t } = useTranslation();
  const hasPast = useStore(studio.state, canUndo);
  const hasFuture = useStore(studio.state, canRedo);
  return (
    <>
      <RoundButton icon={mdiUndo} label={t('common.undo')} disabled={!hasPast} onPress={studio.undo} />
      <RoundButton icon={mdiRedo} label={t('editor.redo')} disabled={!hasFuture} onPress={studio.redo} />
    </>
  );
}

/** A row over the board, which ends in the button that fits the view. */
export function ViewButtons({ onFit, children }: { onFit: () => void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {children}
      <RoundButton icon={mdiImageFilterCenterFocus} label={t('editor.fit')} onPress={onFit} className="ml-auto" />
    </View>
  );
}

/** Floats over the foot of the board, within reach of a thumb. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.dock, { bottom: bottom + GAP }]}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
