import { mdiCar, mdiGestureTapHold, mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useAddDevice } from '@/components/devices/use-add-device';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { useAllows, usePremiumGate } from '@/components/premium/use-premium';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RoundButton } from '@/components/ui/round-button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WIDGET_SIZES, type WidgetSize } from '@/domain/widgets/layout';
import { widgetControls } from '@/domain/widgets/quick-actions';
import { useHasTwoColumns } from '@/lib/layout';
import { useHomeView, useSession } from '@/stores/hooks';

import { ControlPicker } from './control-picker';
import { ItemList, type Scroller } from './item-list';
import { WidgetPreview } from './widget-preview';

function Directions(): ReactElement {
  const { t } = useTranslation();
  const hasCar = useSession().services.car !== null;
  return (
    <RowGroup>
      <Row
        icon={mdiGestureTapHold}
        label={t('widgets.howTo.title')}
        detail={t(Platform.OS === 'ios' ? 'widgets.howTo.ios' : 'widgets.howTo.android')}
      />
      {hasCar && (
        <Row icon={mdiCar} tint="tintIrrigation" label={t('widgets.car.title')} detail={t('widgets.car.howTo')} />
      )}
    </RowGroup>
  );
}

function NothingToControl(): ReactElement {
  const { t } = useTranslation();
  const addDevice = useAddDevice();
  const isBelowOffer = !useAllows('widgets');
  return (
    <EmptyState
      illustration="widget"
      className={isBelowOffer ? 'py-0' : undefined}
      title={t('widgets.noDevices.title')}
      message={t('widgets.noDevices.message')}
    >
      <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
    </EmptyState>
  );
}

function Setup({ scroller, onAdd }: { scroller: Scroller; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  const hasItems = useHomeView((view) => view.widgetItems.length > 0);
  const [chosenSize, setChosenSize] = useState<WidgetSize>('medium');
  const sizes = WIDGET_SIZES.map((value) => ({ value, label: t(`widgets.sizes.${value}`) }));
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-5' : 'gap-5'}>
      <View className={hasTwoColumns ? 'w-[378px] gap-3' : 'gap-3'}>
        {!hasTwoColumns && (
          <Segmented label={t('widgets.size')} options={sizes} value={chosenSize} onChange={setChosenSize} />
        )}
        {(hasTwoColumns ? WIDGET_SIZES : [chosenSize]).map((size) => (
          <WidgetPreview key={size} size={size} onSetUp={onAdd} />
        ))}
      </View>
      <View className={hasTwoColumns ? 'flex-1 gap-5' : 'gap-5'}>
        {hasItems && (
          <View className="gap-2">
            <Text role="heading" variant="overline" className="px-1 text-quiet-on-sky">
              {t('widgets.order')}
            </Text>
            <ItemList scroller={scroller} />
          </View>
        )}
        <Directions />
      </View>
    </View>
  );
}

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  const gate = usePremiumGate();
  const hasControls = useHomeView((view) => view.devices.some((device) => widgetControls(device).length > 0));
  const [isPicking, setIsPicking] = useState(false);
  const scroller = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const add = (): void => gate('widgets', () => setIsPicking(true));
  return (
    <Screen
      title={t('shell.sections.Widgets')}
      subtitle={t('widgets.subtitle')}
      leading="menu"
      actions={hasControls && <RoundButton icon={mdiPlus} tone="accent" label={t('widgets.add')} onPress={add} />}
    >
      <ScreenScroll ref={scroller} className={hasTwoColumns ? 'max-w-[960px]' : undefined}>
        <PremiumOffer feature="widgets" />
        {hasControls ? <Setup scroller={scroller} onAdd={add} /> : <NothingToControl />}
      </ScreenScroll>
      <Sheet visible={isPicking} title={t('widgets.add')} onClose={() => setIsPicking(false)}>
        <ControlPicker />
        <Button label={t('common.done')} onPress={() => setIsPicking(false)} />
      </Sheet>
    </Screen>
  );
}
