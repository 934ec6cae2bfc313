import type { Control, DeviceValues } from './capabilities';

/** `unlinked` shows as "Set up on this device". */
export type DeviceStatus = 'online' | 'offline' | 'unlinked';

/** What a device is doing, as every marker, card and widget shows it. Inversion is already applied. */
export type LiveDevice = {
  status: DeviceStatus;
  /** The last known values, with the wishes of pending commands laid over them. */
  values: DeviceValues;
  /** Only what the device itself has said. */
  reported: DeviceValues;
  pending: readonly Control[];
  /** Epoch milliseconds of the last state received. */
  updatedAt: number | null;
  /** False while the values are from before the launch, a sleep or an outage. */
  fresh: boolean;
};

export const UNLINKED_DEVICE: LiveDevice = {
  status: 'unlinked',
  values: {},
  reported: {},
  pending: [],
  updatedAt: null,
  fresh: false,
};
