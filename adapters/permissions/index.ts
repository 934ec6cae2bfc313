import type { Permissions } from '@/services/permissions';

export function createPermissions(): Permissions {
  return {};
}
