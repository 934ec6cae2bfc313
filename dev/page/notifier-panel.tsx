import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';

import { notifierSwitches } from '../stand-ins/notifier';

export function NotifierPanel(): ReactElement {
  const { allows, timesAsked, raised } = useStore(notifierSwitches);
  return (
    <RowGroup title="Notifications" note="A triggered scenario adds its notification here.">
      <SwitchRow
        label="Allow notifications"
        detail={timesAsked === 0 ? 'The app asks when a trigger is first saved' : 'The app has asked'}
        on={allows}
        onChange={(on) => notifierSwitches.setState({ allows: on })}
      />
      {raised.map(({ id, title, body, when }) => (
        <Row key={id} label={title} detail={body} value={new Date(when).toLocaleTimeString('en-GB')} />
      ))}
    </RowGroup>
  );
}
