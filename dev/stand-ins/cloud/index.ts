import type { Cloud } from '@/services/cloud';

export function standInCloud(): Cloud {
  return {};
}
