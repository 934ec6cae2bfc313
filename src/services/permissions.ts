import type { Integration } from '@domaplan/records';

/** The integrations that the system guards. A manufacturer's account needs only the internet. */
export type Permission = Exclude<Integration, 'vendorCloud'>;

export type Permissions = {
  /** Shows the system's prompt if it has not been answered yet. False only for a refusal; never rejects. */
  request(permission: Permission): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
};
