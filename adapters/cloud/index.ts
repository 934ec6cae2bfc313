import type { Cloud } from '@/services/cloud';

export function createCloud(): Cloud | null {
  return {};
}
