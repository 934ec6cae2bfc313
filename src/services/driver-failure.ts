import type { Localized } from '@/lib/languages';

export const DRIVER_TIMEOUT_MS = 10_000;

export type FailureCode =
  | 'timeout'
  | 'unreachable'
  | 'unauthorized'
  | 'refused'
  | 'badAddress'
  | 'insecureAddress'
  | 'badReply'
  | 'incompatible'
  | 'missing'
  | 'quota'
  | 'permission'
  | 'radioOff';

type FailureDetails = ErrorOptions & {
  /** Shown in place of the app's general wording for the code. */
  advice?: Localized;
  /** The sign-in field at fault. */
  field?: string;
};

/** The only error that a driver lets out. Its message never holds a secret. */
export class DriverFailure extends Error {
  readonly advice?: Localized;
  readonly field?: string;

  constructor(
    readonly code: FailureCode,
    { advice, field, ...options }: FailureDetails = {},
  ) {
    super(advice ? `${code}: ${advice.en}` : code, options);
    this.name = 'DriverFailure';
    this.advice = advice;
    this.field = field;
  }
}

export function toDriverFailure(error: unknown): DriverFailure {
  return error instanceof DriverFailure ? error : new DriverFailure('unreachable', { cause: error });
}

/** Rejects with `timeout`, and aborts the signal, when the work outlasts its time. */
export async function withDeadline<T>(work: (signal: AbortSignal) => Promise<T>, ms = DRIVER_TIMEOUT_MS): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new DriverFailure('timeout'));
      controller.abort();
    }, ms);
  });
  try {
    return await Promise.race([work(controller.signal), deadline]);
  } finally {
    clearTimeout(timer);
  }
}
