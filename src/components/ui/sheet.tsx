import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { mdiClose } from '@mdi/js';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/lib/layout';
import { MOTION } from '@/lib/theme/motion';

import { confirmDiscard } from './confirm';
import { DirtyFormIdsContext } from './dismiss-guard';
import { RoundButton } from './round-button';
import { SheetLayer, useSheetInFront } from './sheet-stack';
import { Text } from './text';
import { useBackPress } from './use-back-press';

const MAX_WIDTH = 520;
/** What the tallest sheet leaves of the screen behind it, to tap on. */
const TOP_GAP = 48;

export const InsideSheet = createContext(false);

type SheetProps = {
  visible: boolean;
  /** The user dismissed it, and confirmed if `useDismissGuard` required that. Set `visible` to false. */
  onClose: () => void;
  /** Names the sheet for a screen reader, and heads it unless `bare`. */
  title: string;
  /** The content brings its own heading. */
  bare?: boolean;
  /** Tells the content's height, to keep something in view above it. */
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-[28px] bg-raised" />;
}

function Grabber(): ReactElement {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-dashed opacity-50" />
    </View>
  );
}

function PresentedSheet({ visible, onClose, title, bare, onLayout, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [dirtyFormIds] = useState(() => new Set<string>());

  async function requestClose(): Promise<void> {
    const isDirty = visible && dirtyFormIds.size > 0;
    if (!isDirty || (await confirmDiscard())) return onClose();
    // A swipe or a backdrop press has already moved the sheet off screen.
    sheet.current?.expand();
  }

  useBackPress(visible, requestClose);
  // The animation keeps the callback that it started with, which must not close a later opening.
  const whenClosed = useRef<() => void>(undefined);
  useEffect(() => {
    whenClosed.current = visible ? requestClose : undefined;
    return () => (whenClosed.current = undefined);
  });
  const reportClosed = useCallback(() => whenClosed.current?.(), []);
  useEffect(() => {
    if (!visible) sheet.current?.forceClose();
  }, [visible]);

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={MOTION}
      topInset={top + TOP_GAP}
      keyboardBlurBehavior="restore"
      // Sliders and sideways lists inside keep their own drags.
      activeOffsetY={[-12, 12]}
      failOffsetX={[-12, 12]}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grabber}
      onClose={reportClosed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          onLayout={onLayout}
          className="gap-4 px-5"
          style={{ paddingBottom: bottom + GUTTER }}
        >
          {!bare && (
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="heading" className="flex-1 text-[20px] leading-[26px]">
                {title}
              </Text>
              <RoundButton icon={mdiClose} tone="sunken" label={t('common.close')} onPress={requestClose} />
            </View>
          )}
          <InsideSheet value>
            <DirtyFormIdsContext value={dirtyFormIds}>{children}</DirtyFormIdsContext>
          </InsideSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/**
 * A bottom sheet as tall as its content. It costs nothing while hidden, and keeps its last content as it leaves.
 * React alone decides how long it is mounted: the library's modal stays for good when dismissed as it opens.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible } = props;
  const id = useId();
  useSheetInFront(id, visible, props.title);
  const [shown, setShown] = useState({ opening: 0, visible: false, props: null as SheetProps | null });
  if (visible !== shown.visible || (visible && props !== shown.props)) {
    setShown({
      opening: shown.opening + Number(visible && !shown.visible),
      visible,
      props: visible ? props : shown.props,
    });
  }
  const isLeaving = !visible && shown.props !== null;
  useEffect(() => {
    if (!isLeaving) return;
    const timer = setTimeout(() => setShown((current) => ({ ...current, props: null })), MOTION.duration);
    return () => clearTimeout(timer);
  }, [isLeaving]);

  return (
    shown.props && (
      <Portal>
        <SheetLayer key={`${id}/${shown.opening}`} id={id}>
          <PresentedSheet {...shown.props} visible={visible} />
        </SheetLayer>
      </Portal>
    )
  );
}
