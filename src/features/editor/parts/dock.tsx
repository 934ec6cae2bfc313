import { mdiImageFilterCenterFocus, mdiRedo, mdiUndo } from '@mdi/js';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { useStore } from 'zustand';

import { RoundButton } from '@/components/ui/round-button';
import { TONES } from '@/components/ui/tones';
import { canRedo, canUndo } from '@/domain/editor/history';
import { GAP, GUTTER } from '@/lib/layout';
import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import type { Studio } from '../studio';

const DOCK_WIDTH = 520;
const FADE_HEIGHT = 170;

export function HistoryButtons({ studio }: { studio: Studio }): ReactElement {
  const { t } = useTranslation();
  const hasPast = useStore(studio.state, canUndo);
  const hasFuture = useStore(studio.state, canRedo);
  return (
    <View className={twMerge('flex-row rounded-full px-1', TONES.raised.fill)}>
      <RoundButton
        icon={mdiUndo}
        tone="plain"
        color="ink"
        label={t('common.undo')}
        disabled={!hasPast}
        onPress={studio.undo}
      />
      <RoundButton
        icon={mdiRedo}
        tone="plain"
        color="ink"
        label={t('editor.redo')}
        disabled={!hasFuture}
        onPress={studio.redo}
      />
    </View>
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
  const { width } = useWindowDimensions();
  const { page } = useColors();
  return (
    <>
      {width <= DOCK_WIDTH && (
        <LinearGradient
          colors={[withAlpha(page, 0), page]}
          locations={[0, 0.5]}
          style={[styles.fade, { height: bottom + FADE_HEIGHT }]}
        />
      )}
      <View style={[styles.dock, { bottom: bottom + GAP }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: DOCK_WIDTH,
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
