import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';

import { networkSwitches } from '../stand-ins/network';
import { HUB_TOKEN } from '../stand-ins/network/hub';
import { HUSQVARNA_LOGIN } from '../stand-ins/network/husqvarna';

export function NetworkPanel(): ReactElement {
  const { announcing, reachable } = useStore(networkSwitches);
  return (
    <RowGroup
      title="Hub, Shelly and Husqvarna"
      note="These run in this tab, beneath the real drivers. An address that you type reaches the real network."
    >
      <SwitchRow
        label="Announced over mDNS"
        on={announcing}
        onChange={(on) => networkSwitches.setState({ announcing: on })}
      />
      <SwitchRow label="Reachable" on={reachable} onChange={(on) => networkSwitches.setState({ reachable: on })} />
      <Row label="Hub token" value={HUB_TOKEN} />
      <Row label="Husqvarna key" value={HUSQVARNA_LOGIN.key} />
      <Row label="Husqvarna secret" value={HUSQVARNA_LOGIN.secret} />
    </RowGroup>
  );
}
