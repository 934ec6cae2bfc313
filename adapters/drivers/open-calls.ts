import { DriverFailure } from '@/services/driver-failure';

import { briefly } from '../network/waiting';

export type OpenCalls = {
  /** The signal aborts however the call ends. */
  run<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T>;
  failAll(): void;
};

/** For a driver with no socket whose closing would end the calls that still wait. */
export function createOpenCalls(): OpenCalls {
  const waiting = new Set<(failure: DriverFailure) => void>();
  return {
    run: (work) =>
      briefly(
        (signal) =>
          new Promise((resolve, reject) => {
            waiting.add(reject);
            signal.addEventListener('abort', () => waiting.delete(reject));
            work(signal).then(resolve, reject);
          }),
      ),
    failAll: () => waiting.forEach((reject) => reject(new DriverFailure('unreachable'))),
  };
}
