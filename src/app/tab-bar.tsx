import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GAP, TAB_BAR_HEIGHT } from '@/lib/layout';
import { MOTION } from '@/lib/theme/motion';
import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import { SECTION_ICONS, TAB_BAR_SECTIONS } from './sections';

/** A floating capsule, with a lens that slides under the current tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { page } = useColors();
  const [tabWidth, setTabWidth] = useState(0);
  const current = TAB_BAR_SECTIONS.findIndex((section) => section === state.routes[state.index]?.name);
  const place = useDerivedValue(() => withTiming(Math.max(0, current), MOTION));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * tabWidth }] }));
  return (
    <View style={[styles.lane, { paddingBottom: insets.bottom + GAP }]}>
      <LinearGradient colors={[withAlpha(page, 0), page]} locations={[0.1, 0.85]} style={styles.fade} />
      <View
        className="w-full max-w-[480px] rounded-full border border-hairline bg-raised p-1 shadow-float"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / TAB_BAR_SECTIONS.length)}
        >
          {current >= 0 && (
            <Animated.View aria-hidden style={[styles.lens, { width: tabWidth }, slide]}>
              <View className="flex-1 rounded-full bg-sunken" />
            </Animated.View>
          )}
          {TAB_BAR_SECTIONS.map((section, at) => (
            <Touchable
              key={section}
              role="tab"
              aria-selected={at === current}
              label={t(`shell.sections.${section}`)}
              onPress={() => navigation.navigate(section)}
              className="flex-1 items-center justify-center gap-1"
            >
              <Icon path={SECTION_ICONS[section]} size={24} color={at === current ? 'green' : 'ink'} />
              <Text
                variant="tiny"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                className={at === current ? 'text-green' : undefined}
              >
                {t(`shell.sections.${section}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  lens: { position: 'absolute', top: 0, bottom: 0 },
});
