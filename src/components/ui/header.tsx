import { mdiChevronLeft, mdiClose, mdiMenu } from '@mdi/js';
import { DrawerActions } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/lib/layout';
import { useAppNavigation } from '@/lib/navigation';

import { RoundButton } from './round-button';
import { Text } from './text';

export type HeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** `menu` on the dashboard's tabs, where the rail takes its place in a wide window. */
  leading?: 'menu' | 'back' | 'close';
  /** In place of going back. */
  onLeave?: () => void;
  actions?: ReactNode;
};

const LEADING_ICONS = { menu: mdiMenu, back: mdiChevronLeft, close: mdiClose };

export function Header({ title, subtitle, leading = 'back', onLeave, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const leave = (): void =>
    leading === 'menu' ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack();
  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-3" style={{ paddingTop: top + 12 }}>
      {!(isWide && leading === 'menu') && (
        <RoundButton icon={LEADING_ICONS[leading]} label={t(`common.${leading}`)} onPress={onLeave ?? leave} />
      )}
      <View className="min-h-[46px] flex-1 justify-center">
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" numberOfLines={2} className="text-quiet-on-sky">
            {subtitle}
          </Text>
        )}
      </View>
      {actions !== undefined && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
