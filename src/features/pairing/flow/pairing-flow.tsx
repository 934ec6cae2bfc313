import { type ReactElement, useEffect, useState } from 'react';

import { useAppNavigation } from '@/lib/navigation';

import { DevicesStep } from '../choose/devices-step';
import { PlacedStep } from '../choose/placed-step';
import { ConnectingStep } from '../connect/connecting-step';
import { DiscoveryStep } from '../connect/discovery-step';
import { IntegrationStep } from '../connect/integration-step';
import { RefusedStep } from '../connect/refused-step';
import { SignInStep } from '../connect/sign-in-step';
import { type Flow, FlowContext } from './flow-context';
import type { Goal, Step } from './steps';

const START: Step = { name: 'integration' };

function screenOf(step: Step): ReactElement {
  switch (step.name) {
    case 'integration':
      return <IntegrationStep />;
    case 'refused':
      return <RefusedStep {...step} />;
    case 'discovery':
      return <DiscoveryStep {...step} />;
    case 'connecting':
      return <ConnectingStep {...step} />;
    case 'signIn':
      return <SignInStep {...step} />;
    case 'devices':
      return <DevicesStep {...step} />;
    case 'placed':
      return <PlacedStep {...step} />;
  }
}

type PairingFlowProps = { goal: Goal; first?: Step; onExit: () => void };

/** The steps share one route, since they carry what must stay out of navigation state: drivers and typed secrets. */
export function PairingFlow({ goal, first = START, onExit }: PairingFlowProps): ReactElement {
  const navigation = useAppNavigation();
  const [trail, setTrail] = useState([first]);
  const step = trail.at(-1) ?? first;

  // The swipe back would skip every step at once.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: step === START });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, step]);

  const flow: Flow = {
    goal,
    open: (next) => setTrail([...trail, next]),
    replace: (next) => setTrail([...trail.slice(0, -1), next]),
    back: () => (trail.length > 1 ? setTrail(trail.slice(0, -1)) : onExit()),
    exit: onExit,
  };
  return <FlowContext value={flow}>{screenOf(step)}</FlowContext>;
}
