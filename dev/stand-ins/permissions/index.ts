import type { Permissions } from '@/services/permissions';

export function standInPermissions(): Permissions {
  return {};
}
