import { concatBytes } from '@noble/hashes/utils.js';
import type { z } from 'zod';

import { DriverFailure, type FailureCode, toDriverFailure, withDeadline } from '@/services/driver-failure';

import { requireSafe } from './address';
import type { Network } from './network';

const LARGEST_JSON_BYTES = 2_000_000;
const STATUS_CODES: Record<number, FailureCode> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'missing',
  429: 'quota',
};

/** What a status other than 2xx means. */
export function statusFailure(status: number): DriverFailure {
  const general = status >= 500 ? 'unreachable' : status >= 400 ? 'refused' : 'badReply';
  return new DriverFailure(STATUS_CODES[status] ?? general);
}

/**
 * Resolves with the headers, whatever the status. A redirect is never followed, since it could
 * take a secret elsewhere. The caller bounds the time, and ends the request, through the signal.
 */
export async function openRequest(
  network: Network,
  url: string,
  init: RequestInit & { signal: AbortSignal },
): Promise<Response> {
  try {
    requireSafe(new URL(url));
    return await network.fetch(url, { ...init, redirect: 'manual', credentials: 'omit' });
  } catch (error) {
    throw toDriverFailure(error);
  }
}

/** Hands over a body as it arrives. It rejects with `unreachable` when cut, and stops when `onChunk` throws. */
export async function readChunks(response: Response, onChunk: (chunk: Uint8Array) => void): Promise<void> {
  const reader = response.body?.getReader();
  if (!reader) return;
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) onChunk(read.value);
  } catch (error) {
    reader.cancel().catch(() => undefined);
    throw toDriverFailure(error);
  }
}

/** A whole body, or `badReply` as soon as it outgrows its bound. */
export async function readBytes(response: Response, maxBytes: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  await readChunks(response, (chunk) => {
    size += chunk.length;
    if (size > maxBytes) throw new DriverFailure('badReply');
    chunks.push(chunk);
  });
  return concatBytes(...chunks);
}

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The reply in the shape that was expected, or `badReply`. */
export function readReply<T>(schema: z.ZodType<T>, reply: unknown): T {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new DriverFailure('badReply');
  return parsed.data;
}

/** One request within 10 s, whatever its status. */
export function requestJson(
  network: Network,
  url: string,
  init: RequestInit = {},
): Promise<{ ok: boolean; status: number; body: unknown }> {
  return withDeadline(async (deadline) => {
    const signal = init.signal ? AbortSignal.any([deadline, init.signal]) : deadline;
    const response = await openRequest(network, url, { ...init, signal });
    const text = new TextDecoder().decode(await readBytes(response, LARGEST_JSON_BYTES));
    return { ok: response.ok, status: response.status, body: parseJson(text) };
  });
}
