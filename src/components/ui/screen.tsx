import { type ComponentProps, createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { GUTTER } from '@/lib/layout';

import { Header, type HeaderProps } from './header';
import { Sky } from './sky';

/** How much of the screen's foot the floating tab bar covers, above the home bar. */
export const TabBarClearance = createContext(0);

/** The space that content leaves at the foot, to end clear of the tab bar and the home bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + use(TabBarClearance) + GUTTER;
}

const FOOTER_HEIGHT = 96;

type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** The screen's main buttons, which stay in reach above the keyboard. */
  footer?: ReactNode;
};

export function Screen({ children, footer, ...header }: ScreenProps): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  return (
    <View className="flex-1">
      <Sky />
      <View className="flex-1" style={{ paddingLeft: left, paddingRight: right }}>
        <Header {...header} />
        {children}
        {Boolean(footer) && (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <View className="bg-page px-4 pt-3" style={{ paddingBottom: clearance }}>
              <View className="w-full max-w-[608px] gap-3 self-center">{footer}</View>
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

type ScreenScrollProps = Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref' | 'children' | 'className'>;

/** A screen's scrolling column, of readable width, which keeps the focused field above the keyboard. */
export function ScreenScroll({ ref, children, className }: ScreenScrollProps): ReactElement {
  const clearance = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOOTER_HEIGHT}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
    >
      <View
        className={twMerge('w-full max-w-[640px] gap-5 self-center px-4 pt-1', className)}
        style={{ paddingBottom: clearance }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
