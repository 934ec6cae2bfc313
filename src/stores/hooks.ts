import type { Device } from '@domaplan/records';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { LiveDevice } from '@/domain/devices/live-device';
import type { HomeView } from '@/domain/records/home-view';

import type { Home } from './home';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);
export const HomeContext = createContext<Home | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionContext is missing.');
  return session;
}

/** The home that is showing: the owner's, or the demo. */
export function useHome(): Home {
  const home = use(HomeContext);
  if (!home) throw new Error('HomeContext is missing.');
  return home;
}

/** The selector must return a part of the view or a primitive, not a new object. */
export function useHomeView<T>(select: (view: HomeView) => T): T {
  return useStore(useHome().records.view, select);
}

export function useDevice(deviceId: string | null | undefined): Device | undefined {
  return useHomeView((view) => view.deviceById.get(deviceId ?? ''));
}

/** Redraws only when this device changes. */
export function useLiveDevice(deviceId: string): LiveDevice {
  const { states } = useHome();
  const subscribe = useCallback((listener: () => void) => states.subscribe(deviceId, listener), [states, deviceId]);
  return useSyncExternalStore(subscribe, () => states.get(deviceId));
}
