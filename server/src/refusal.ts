import { LIMITS } from '@domaplan/records';

const REFUSALS = {
  invalid: [400, 'The request is not valid.'],
  unauthorized: [401, 'The bearer token is missing, expired or not valid.'],
  notFound: [404, 'There is nothing at this address.'],
  fromTheFuture: [409, 'updatedAt is more than 5 minutes ahead of the server.'],
  tooLarge: [413, `A record holds up to ${LIMITS.recordBytes} bytes, and a backup up to ${LIMITS.backupBytes}.`],
  accountFull: [422, `An account holds up to ${LIMITS.liveRecords} live records.`],
  tooManyRequests: [429, 'Too many requests. Wait as long as Retry-After says.'],
  internal: [500, 'The server could not finish the request.'],
  unavailable: [503, 'A service that the server depends on cannot be reached.'],
} as const;

/** An answer other than success. Its body is `{code, message}`. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof REFUSALS,
    { message, cause }: { message?: string; cause?: unknown } = {},
  ) {
    const [statusCode, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    this.statusCode = statusCode;
  }
}
