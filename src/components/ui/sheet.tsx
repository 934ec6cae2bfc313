import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { mdiClose } from '@mdi/js';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/lib/layout';
import { MOTION } from '@/lib/theme/motion';

import { RoundButton } from './round-button';
import { Text } from './text';
import { useBackPress } from './use-back-press';

const MAX_WIDTH = 520;

export const InsideSheet = createContext(false);

type SheetProps = {
  visible: boolean;
  /** The owner dismissed it; set `visible` to false. */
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

function PresentedSheet({
  visible,
  onClose,
  onGone,
  title,
  bare,
  onLayout,
  children,
}: SheetProps & { onGone: () => void }): ReactElement {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  useBackPress(visible, onClose);
  useEffect(() => {
    if (visible) modal.current?.present();
    else modal.current?.dismiss();
  }, [visible]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={MOTION}
      topInset={top}
      maxDynamicContentSize={height - top - 48}
      keyboardBlurBehavior="restore"
      // Sliders and sideways lists inside keep their own drags.
      activeOffsetY={[-12, 12]}
      failOffsetX={[-12, 12]}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grabber}
      onDismiss={onGone}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={onLayout}
          className="gap-4 px-5"
          style={{ paddingBottom: bottom + GUTTER }}
        >
          {!bare && (
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="heading" className="flex-1 text-[20px] leading-[26px]">
                {title}
              </Text>
              <RoundButton icon={mdiClose} tone="sunken" label={t('common.close')} onPress={onClose} />
            </View>
          )}
          <InsideSheet value>{children}</InsideSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. It costs nothing while hidden, and keeps its last content as it leaves. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible } = props;
  // Each opening is a new modal, so that one that is still leaving cannot close its successor.
  const [shown, setShown] = useState<{ opening: number; visible: boolean; props: SheetProps | null }>({
    opening: 0,
    visible: false,
    props: null,
  });
  if (visible !== shown.visible || (visible && props !== shown.props)) {
    setShown({
      opening: shown.opening + Number(visible && !shown.visible),
      visible,
      props: visible ? props : shown.props,
    });
  }
  const latest = useRef(shown);
  useEffect(() => {
    latest.current = shown;
  });
  if (!shown.props) return null;

  const onGone = (): void => {
    if (latest.current.opening !== shown.opening) return;
    if (latest.current.visible) latest.current.props?.onClose();
    setShown((current) => ({ ...current, props: null }));
  };
  return <PresentedSheet key={shown.opening} {...shown.props} visible={visible} onGone={onGone} />;
}
