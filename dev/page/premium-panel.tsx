import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { WIDGET_SIZES } from '@/domain/widgets/layout';
import { WidgetView } from '@/features/widgets/widget-view';

import { storeAccount } from '../stand-ins/billing';
import { homeScreen, pressWidget, widgetSwitches } from '../stand-ins/widgets';
import { CarPanel } from './car-panel';

const FOUR_HOURS_MS = 4 * 60 * 60_000;

type ChoicesProps<T extends string> = {
  title: string;
  labels: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
};

function Choices<T extends string>({ title, labels, value, onChange }: ChoicesProps<T>): ReactElement {
  return (
    <View style={{ padding: 16, gap: 8 }}>
      <Text>{title}</Text>
      <View role="radiogroup" aria-label={title} style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
        {(Object.keys(labels) as T[]).map((each) => (
          <Chip key={each} label={labels[each]} selected={each === value} onPress={() => onChange(each)} />
        ))}
      </View>
    </View>
  );
}

function StorePanel(): ReactElement {
  const account = useStore(storeAccount);
  return (
    <RowGroup title="App store">
      <SwitchRow
        label="Store reachable"
        on={account.reachable}
        onChange={(reachable) => storeAccount.setState({ reachable })}
      />
      <Choices
        title="Premium"
        labels={{
          none: 'Not owned, or refunded',
          owned: 'Owned',
          pending: 'Payment pending',
          elsewhere: 'Bought on another phone',
        }}
        value={account.purchase}
        onChange={(purchase) => storeAccount.setState({ purchase })}
      />
      <Choices
        title="The next purchase"
        labels={{ succeeds: 'Succeeds', cancelled: 'Is cancelled', pending: 'Needs approval', fails: 'Fails' }}
        value={account.nextPurchase}
        onChange={(nextPurchase) => storeAccount.setState({ nextPurchase })}
      />
    </RowGroup>
  );
}

function HomeScreenPanel(): ReactElement {
  const { source } = useStore(homeScreen);
  const { iPhone, laterMs } = useStore(widgetSwitches);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <RowGroup title="Home screen">
      <SwitchRow
        label="Presses open the app, as on iPhone"
        on={iPhone}
        onChange={(on) => widgetSwitches.setState({ iPhone: on })}
      />
      <SwitchRow
        label="Four hours later"
        on={laterMs > 0}
        onChange={(on) => widgetSwitches.setState({ laterMs: on ? FOUR_HOURS_MS : 0 })}
      />
      {source && (
        <View style={{ paddingVertical: 16, paddingHorizontal: 8, gap: 16 }}>
          {WIDGET_SIZES.map((size) => (
            <WidgetView
              key={size}
              label={`Home screen, ${size}`}
              size={size}
              drawing={source.draw(size, scheme, laterMs)}
              onPress={(press) => pressWidget(source, press)}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

export function PremiumPanel(): ReactElement {
  return (
    <>
      <StorePanel />
      <HomeScreenPanel />
      <CarPanel />
    </>
  );
}
