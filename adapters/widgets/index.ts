import type { HomeWidgets } from '@/services/home-widgets';

export function createHomeWidgets(): HomeWidgets {
  return {};
}
