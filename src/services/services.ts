import type { KeyValueStorage } from '@/lib/storage';

import type { AppActivity } from './app-activity';
import type { Billing } from './billing';
import type { CarScreen } from './car-screen';
import type { Cloud } from './cloud';
import type { Connectivity } from './connectivity';
import type { Demo } from './demo';
import type { DriverDefinition } from './device-driver';
import type { HomeWidgets } from './home-widgets';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { SecretStore } from './secret-store';

/** What a phone and a browser both offer for real. */
export type Platform = {
  openStorage(name: string): KeyValueStorage;
  newId(): string;
  /** Language codes, from the most preferred. */
  systemLanguages(): string[];
  activity: AppActivity;
  connectivity: Connectivity;
};

/** The outside world, as an entry point hands it in. */
export type Services = Platform & {
  secrets: SecretStore;
  drivers: readonly DriverDefinition[];
  permissions: Permissions;
  billing: Billing;
  notifier: Notifier;
  widgets: HomeWidgets;
  /** Null in a build without a car screen. */
  car: CarScreen | null;
  /** Null in a build without a sync server. */
  cloud: Cloud | null;
  demo: Demo;
};
