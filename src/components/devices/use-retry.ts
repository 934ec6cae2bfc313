import { useState } from 'react';

import { useHome } from '@/stores/hooks';

import { failureMessage } from '../feedback/messages';
import { showToast } from '../ui/toast';

/** The props of a Retry button, which says why when the device is still out of reach. */
export function useRetry(deviceId: string): { busy: boolean; onPress: () => void } {
  const home = useHome();
  // An id and not a flag, since a list hands one card from device to device.
  const [askedId, setAskedId] = useState<string | null>(null);
  const busy = askedId === deviceId;

  async function retry(): Promise<void> {
    setAskedId(deviceId);
    const failure = await home.retry(deviceId);
    setAskedId(null);
    if (failure) showToast({ message: failureMessage(failure), isError: true });
  }

  return { busy, onPress: () => void (busy || retry()) };
}
