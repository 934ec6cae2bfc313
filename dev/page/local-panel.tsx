import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { failureMessage } from '@/components/feedback/messages';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { showToast } from '@/components/ui/toast';
import { useSession } from '@/stores/hooks';

import { loadSample } from '../samples';
import { localSwitches } from '../stand-ins/local-driver';

const SAMPLE_SIZES = [5, 70, 700, 2_000];

export function LocalPanel(): ReactElement {
  const { homes } = useSession();
  const { silent, failing, delayMs } = useStore(localSwitches);
  const load = (devices: number): void =>
    void loadSample(homes.state.getState().owner, { devices }).then(
      () => showToast({ message: `Loaded ${devices} devices` }),
      (error: unknown) => showToast({ message: failureMessage(error), isError: true }),
    );
  return (
    <>
      <RowGroup title="Stand-in network">
        <SwitchRow label="Silent" on={silent} onChange={(on) => localSwitches.setState({ silent: on })} />
        <SwitchRow label="Failing" on={failing} onChange={(on) => localSwitches.setState({ failing: on })} />
        <SwitchRow
          label="Slow (3 s)"
          on={delayMs > 0}
          onChange={(on) => localSwitches.setState({ delayMs: on ? 3_000 : 0 })}
        />
      </RowGroup>
      <RowGroup title="Sample property" note="A sample replaces the property that is stored in this browser.">
        {SAMPLE_SIZES.map((size) => (
          <Row key={size} label={`Load ${size} devices`} onPress={() => load(size)} />
        ))}
      </RowGroup>
    </>
  );
}
