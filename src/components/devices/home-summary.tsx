import { useHomeView } from '@/stores/hooks';

import { useSummary } from './use-tally';

/** The home in one line, as text for a `Text` to hold. */
export function HomeSummary({ namesAlarm }: { namesAlarm?: boolean }): string {
  const devices = useHomeView((view) => view.devices);
  return useSummary(devices, namesAlarm);
}
