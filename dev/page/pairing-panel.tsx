import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { RowGroup, SwitchRow } from '@/components/ui/rows';

import { nativeSwitches } from '../stand-ins/native-drivers';
import { permissionSwitches } from '../stand-ins/permissions';

type SwitchGroupProps<Name extends string> = {
  title: string;
  store: StoreApi<Record<Name, boolean>>;
  labels: Record<Name, string>;
};

function SwitchGroup<Name extends string>({ title, store, labels }: SwitchGroupProps<Name>): ReactElement {
  const switches = useStore(store);
  return (
    <RowGroup title={title}>
      {(Object.keys(labels) as Name[]).map((name) => (
        <SwitchRow
          key={name}
          label={labels[name]}
          on={switches[name]}
          onChange={(on) => store.setState({ ...switches, [name]: on })}
        />
      ))}
    </RowGroup>
  );
}

export function PairingPanel(): ReactElement {
  return (
    <>
      <SwitchGroup
        title="Permissions"
        store={permissionSwitches}
        labels={{ lan: 'Allow local network', bluetooth: 'Allow Bluetooth', homeFramework: 'Allow Apple Home' }}
      />
      <SwitchGroup
        title="Bluetooth and Apple Home"
        store={nativeSwitches}
        labels={{
          radioOn: 'Bluetooth is on',
          sensorsNearby: 'Sensors are in range',
          homeSilent: 'Apple Home never answers',
        }}
      />
    </>
  );
}
