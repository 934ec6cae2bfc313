import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePremiumGate } from '@/components/premium/use-premium';
import { Text } from '@/components/ui/text';
import { layOutWidget, type WidgetSize } from '@/domain/widgets/layout';
import type { WidgetPress } from '@/domain/widgets/links';
import { useColors, useScheme } from '@/lib/theme/use-theme';
import { useHome, useHomeView } from '@/stores/hooks';

import { drawWidget } from './drawing/draw-widget';
import { takePress } from './take-press';
import { showControls } from './widget-arrivals';
import { widgetContentOf } from './widget-content';
import { WidgetView } from './widget-view';

/** A working widget of the home that is showing, on a piece of wallpaper. */
export function WidgetPreview({ size, onSetUp }: { size: WidgetSize; onSetUp: () => void }): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const { widgetItems } = useHomeView((view) => view);
  const gate = usePremiumGate();
  const scheme = useScheme();
  const colors = useColors();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const stops = widgetItems.map(({ deviceId }) => home.states.subscribe(deviceId, redraw));
    return () => stops.forEach((stop) => stop());
  }, [home, widgetItems]);

  function onPress(press: WidgetPress): void {
    if (press.action === 'setUp') onSetUp();
    else if (press.action === 'show') showControls(press.deviceId);
    else gate('widgets', () => void takePress(home, press));
  }

  const shown = layOutWidget(widgetItems, size).flat().length;
  return (
    <View className="gap-3 overflow-hidden rounded-3xl px-2.5 pt-5 pb-3">
      <LinearGradient
        colors={[colors.tree, colors.pool]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <WidgetView
        label={t(`widgets.names.${size}`)}
        size={size}
        drawing={drawWidget(widgetContentOf(home), size, scheme)}
        onPress={onPress}
      />
      <Text variant="caption" className="text-center text-ink">
        {shown < widgetItems.length
          ? t('widgets.fits', { shown, total: widgetItems.length })
          : t(`widgets.names.${size}`)}
      </Text>
    </View>
  );
}
