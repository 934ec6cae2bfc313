import { DRIVER_TIMEOUT_MS, toDriverFailure, withDeadline } from '@/services/driver-failure';

/** A little under the app's own limit, so that the driver's failure is the one that the owner reads. */
const CALL_MS = DRIVER_TIMEOUT_MS - 500;

/** One call of a driver: it settles in time, and fails only with a name. */
export async function bounded<T>(work: (deadline: AbortSignal) => Promise<T>, ms = CALL_MS): Promise<T> {
  try {
    return await withDeadline(work, ms);
  } catch (error) {
    throw toDriverFailure(error);
  }
}

/** As `bounded`, for work that must leave nothing open: the signal aborts however it ends. */
export function briefly<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  return bounded(() => work(controller.signal)).finally(() => controller.abort());
}

/** The work's outcome, or undefined once `ms` have passed. The work goes on. */
export function atMost<T>(ms: number, work: Promise<T>): Promise<T | undefined> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), ms)));
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}

export function aborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())));
}
