import type { HomeWidgets } from '@/services/home-widgets';

export function standInHomeWidgets(): HomeWidgets {
  return {};
}
