import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RowGroup, SwitchRow } from '@/components/ui/rows';

import { cloudSwitches } from '../stand-ins/cloud';

export function CloudPanel(): ReactElement {
  const { account, unreachable, revoked } = useStore(cloudSwitches);
  return (
    <RowGroup title="Cloud" note="Two browser profiles in the same account act as two phones.">
      <SwitchRow
        label="Second account"
        detail={`The next sign-in is ${account}`}
        on={account === 'household-2'}
        onChange={(on) => cloudSwitches.setState({ account: on ? 'household-2' : 'household-1' })}
      />
      <SwitchRow
        label="Server unreachable"
        on={unreachable}
        onChange={(on) => cloudSwitches.setState({ unreachable: on })}
      />
      <SwitchRow label="Access withdrawn" on={revoked} onChange={(on) => cloudSwitches.setState({ revoked: on })} />
    </RowGroup>
  );
}
