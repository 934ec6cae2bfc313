import { mdiStarFourPointsOutline } from '@mdi/js';
import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { HomeSummary } from '@/components/devices/home-summary';
import { useOpenUpgrade } from '@/components/premium/use-premium';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useIsWide } from '@/lib/layout';
import { useHomeView } from '@/stores/hooks';

import { SECTION_ICONS, SECTIONS } from './sections';

function MenuItem({ icon, ...props }: TouchableProps & { icon: string }): ReactElement {
  const selected = props['aria-selected'];
  return (
    <Touchable
      {...props}
      className={twMerge('min-h-12 flex-row items-center gap-3 rounded-full px-4', selected && 'bg-sunken')}
    >
      <Icon path={icon} color={selected ? 'green' : 'ink'} />
      <Text className={twMerge('flex-1 font-semibold', selected && 'text-green')}>{props.label}</Text>
    </Touchable>
  );
}

/** The content of the phone's drawer and of the tablet's rail. */
export function Menu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const name = useHomeView((view) => view.property?.name);
  const openUpgrade = useOpenUpgrade();
  const { top, bottom, left } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShowing = useDrawerStatus() === 'open' || isWide;
  const tabIndex = isShowing ? 0 : -1;
  const [tabs] = state.routes;
  const current = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Plan';
  return (
    <ScrollView
      aria-hidden={!isShowing}
      contentContainerStyle={{ flexGrow: 1, paddingTop: top + 20, paddingBottom: bottom + 16, paddingLeft: left }}
    >
      <View className="px-7 pb-5">
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" className="min-h-[18px]">
          {isShowing && <HomeSummary />}
        </Text>
      </View>
      <View role="tablist" className="grow px-3">
        {SECTIONS.map((section) => (
          <MenuItem
            key={section}
            role="tab"
            tabIndex={tabIndex}
            aria-selected={section === current}
            icon={SECTION_ICONS[section]}
            label={t(`shell.sections.${section}`)}
            onPress={() => {
              navigation.navigate('Tabs', { screen: section });
              navigation.closeDrawer();
            }}
          />
        ))}
      </View>
      <View className="px-3 pt-3">
        <MenuItem
          tabIndex={tabIndex}
          icon={mdiStarFourPointsOutline}
          label={t('shell.premium')}
          onPress={() => {
            navigation.closeDrawer();
            openUpgrade();
          }}
        />
      </View>
    </ScrollView>
  );
}
