import { useHomeView } from '@/stores/hooks';

import { useSummary } from './use-tally';

/** The home in one line, as text for a `Text` to hold. */
export function HomeSummary(): string {
  return useSummary(useHomeView((view) => view.devices));
}
