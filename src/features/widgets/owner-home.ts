import { allows, type PremiumFeature } from '@/domain/premium/gate';
import type { Unsubscribe } from '@/lib/emitter';
import type { Home } from '@/stores/home';
import type { Session } from '@/stores/session';

/** A meter may report many times a second, and each redraw crosses into another process. */
const SETTLE_MS = 250;

/** What is outside the app shows the owner's home, also while the demo is on screen. */
export function ownerHome({ homes }: Session): Home {
  return homes.state.getState().owner;
}

export function ownerMayUse(session: Session, feature: PremiumFeature): boolean {
  const { premium } = session.entitlement.state.getState();
  return allows(feature, {
    premium,
    isDemo: false,
    deviceCount: ownerHome(session).records.view.getState().devices.length,
  });
}

/** Tells, a few times a second at most, that the owner's home, premium, the language or the appearance has changed. */
export function followOwnerHome(session: Session, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, SETTLE_MS);
  }

  const follow = ({ records, states }: Home): Unsubscribe[] => [
    records.view.subscribe(schedule),
    states.subscribeAll(schedule),
  ];
  let ofHome = follow(ownerHome(session));
  const ofSession = [
    session.entitlement.state.subscribe(schedule),
    session.preferences.subscribe(schedule),
    session.homes.state.subscribe(({ owner }) => {
      ofHome.forEach((stop) => stop());
      ofHome = follow(owner);
      schedule();
    }),
  ];
  return () => {
    clearTimeout(timer);
    [...ofHome, ...ofSession].forEach((stop) => stop());
  };
}
