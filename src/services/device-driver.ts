import type { DeviceKind, DeviceTraits, Integration, Value } from '@domaplan/records';

import type { Capability, Control, DeviceValues } from '@/domain/devices/capabilities';
import type { Unsubscribe } from '@/lib/emitter';
import type { Localized } from '@/lib/languages';

import type { DriverFailure } from './driver-failure';

/** How a driver finds one of its devices again: an address, an accessory id or a vendor's id. */
export type DriverLink = { handle: string };

/** A device's whole state. It replaces the previous one. */
export type DeviceReport = { reachable: boolean; values: DeviceValues };

export type FoundDevice = DriverLink &
  DeviceReport & {
    /** The same on every phone, different for every physical device, and free of secrets. */
    fingerprint: string;
    name: string;
    kind: DeviceKind;
    /** Its room's name at the hub. */
    room: string | null;
    capabilities: Capability[];
    traits: DeviceTraits;
    /** Why it cannot be added, and what to do instead. */
    incompatible?: Localized;
  };

export type DriverListener = {
  onReport(handle: string, report: DeviceReport): void;
  /** The connection is alive and vouches for the last reports: of all devices, or of these. Due once a minute. */
  onAlive(handles?: readonly string[]): void;
  /** The connection is down. The driver keeps trying, unless its login was refused. */
  onLost(failure: DriverFailure): void;
};

/** `accepted` confirms a slow device's command; after `sent`, only a report does. */
export type SendReceipt = 'sent' | 'accepted';

/** Energy between two instants in epoch milliseconds: a decimal, negative when exported. */
export type EnergyInterval = { start: number; end: number; kWh: string };

export type CameraListener = {
  /** A picture, as a URI that an image view can show without a login. */
  onFrame(uri: string): void;
  /** No picture is coming for now. The source keeps trying, unless its login was refused. */
  onFailure(failure: DriverFailure): void;
};

export type VideoStream = { uri: string; headers?: Record<string, string> };

export type CameraSource = {
  /** Stills or MJPEG frames, until unsubscribed. */
  watch?(listener: CameraListener): Unsubscribe;
  /** An HLS stream, which takes over from the frames once it plays. */
  openStream?(): Promise<VideoStream>;
};

/** One connection, which serves all its devices. Every call settles within 10 s, or rejects with a `DriverFailure`. */
export type DeviceDriver = {
  listDevices(): Promise<FoundDevice[]>;
  /** For devices that turn up one by one, as on a radio. Gives the whole list each time. */
  watchDevices?(onList: (devices: FoundDevice[]) => void): Unsubscribe;
  readState(link: DriverLink): Promise<DeviceReport>;
  /** Sends once. A command is never queued or retried. */
  send(link: DriverLink, control: Control, value: Value): Promise<SendReceipt>;
  /** Reports each device as soon as it can, again after every reconnection, and on every change. */
  subscribe(links: readonly DriverLink[], listener: DriverListener): Unsubscribe;
  /** The monitor's own records from `start` up to `end`. Null when this device keeps none. */
  energyHistory?(link: DriverLink, period: { start: number; end: number }): Promise<EnergyInterval[] | null>;
  cameraSource?(link: DriverLink): Promise<CameraSource>;
  /** Ends every socket, scan and timer. */
  close(): void;
};

export type SignInField = {
  name: string;
  type: 'address' | 'text' | 'secret';
  label: Localized;
  help?: Localized;
  example?: string;
  optional?: boolean;
};

/** What the owner typed, by field name. */
export type SignInInput = Record<string, string>;

/** What it takes to reach a hub or account. `settings` are stored in the clear, `secret` in the secure store. */
export type Credentials = { settings: Record<string, string>; secret: string | null };

export type Pairing = Credentials & {
  /** Tells this hub or account from others of its driver, so that pairing it again repairs it. */
  key: string;
  name: string;
};

/** A hub or device that announced itself, with the sign-in fields that are already known. */
export type Announcement = { key: string; name: string; input: SignInInput; incompatible?: Localized };

/** All that the app knows of a driver. Screens are built from it, so a new driver touches none. */
export type DriverDefinition = {
  id: string;
  integration: Integration;
  title: Localized;
  description: Localized;
  /** A Material Design icon's path. */
  icon: string;
  /** It reaches nothing outside the app, so no permission is asked for it. */
  simulated?: boolean;
  /** A setting with a field's name fills that field when the connection is repaired. */
  fields: readonly SignInField[];
  discover?(onFound: (announcement: Announcement) => void): Unsubscribe;
  /** Cleans what was typed, and proves it against the far end. */
  pair(input: SignInInput): Promise<Pairing>;
  /** Connects on first use. `save` keeps a new address or a renewed token. */
  open(credentials: Credentials, save: (credentials: Credentials) => Promise<void>): DeviceDriver;
};
