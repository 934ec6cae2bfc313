import { mdiAlertCircleOutline } from '@mdi/js';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { haptics } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Toast = { message: string; isError?: boolean; action?: { label: string; onPress: () => void } };

const HEADER_HEIGHT = 68;

const useToast = create<{ toast?: Toast }>(() => ({}));

const hide = (): void => useToast.setState({ toast: undefined });

export function showToast(toast: Toast): void {
  if (toast.isError) haptics.error();
  AccessibilityInfo.announceForAccessibility(toast.message);
  useToast.setState({ toast });
}

/** An ink capsule under the header, where it covers neither a sheet nor a tool bar. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const readingTime = Math.max(toast.action ? 6_000 : 4_000, toast.message.length * 70);
    const timer = setTimeout(hide, readingTime);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.lane, styles.passThrough, { top: top + HEADER_HEIGHT }]}
    >
      <View
        role="status"
        style={styles.passThrough}
        className="min-h-12 max-w-full flex-row items-center gap-2.5 rounded-3xl bg-ink px-5 shadow-float"
      >
        <View className="pointer-events-none max-w-[440px] shrink flex-row items-center gap-2.5 py-3">
          {isError && <Icon path={mdiAlertCircleOutline} size={20} color="onInk" />}
          <Text variant="control" className="shrink text-on-ink">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            label={action.label}
            className="-mr-3.5 min-h-11 justify-center"
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <View className="rounded-full bg-accent px-3.5 py-2">
              <Text variant="control" className="text-on-accent">
                {action.label}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 16, right: 16, alignItems: 'center' },
  passThrough: { pointerEvents: 'box-none' },
});
