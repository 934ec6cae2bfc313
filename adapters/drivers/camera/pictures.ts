import { fromUint8Array } from 'js-base64';

import { DriverFailure } from '@/services/driver-failure';

import { openRequest, readBytes, readChunks, statusFailure } from '../../network/http';
import type { Network } from '../../network/network';
import { authorization, type Login } from './login';
import { createMjpegParser, LARGEST_FRAME_BYTES } from './mjpeg';

export type CameraRequest = (url: string, signal: AbortSignal) => Promise<Response>;

/** A GET that resolves only on success. The login goes out once the camera has asked for it. */
export function createCameraRequest(network: Network, login?: Login): CameraRequest {
  let challenge: string | null = null;
  let count = 0;

  const attempt: CameraRequest = (url, signal) => {
    if (!login || challenge === null) return openRequest(network, url, { signal });
    const { pathname, search } = new URL(url);
    const request = { path: pathname + search, count: ++count, clientNonce: Math.random().toString(16).slice(2) };
    return openRequest(network, url, { signal, headers: { Authorization: authorization(challenge, login, request) } });
  };

  return async (url, signal) => {
    let response = await attempt(url, signal);
    if (login && response.status === 401) {
      challenge = response.headers.get('www-authenticate') ?? '';
      count = 0;
      response = await attempt(url, signal);
    }
    if (!response.ok) throw statusFailure(response.status);
    return response;
  };
}

export function contentType(response: Response): string {
  return response.headers.get('content-type') ?? '';
}

/** By a picture's first byte, since cameras mislabel them. */
const IMAGE_TYPES: Record<number, string> = { 0xff: 'jpeg', 0x89: 'png', 0x47: 'gif', 0x52: 'webp' };

export function pictureUri(picture: Uint8Array): string {
  const type = IMAGE_TYPES[picture[0] ?? 0];
  if (!type) throw new DriverFailure('badReply');
  return `data:image/${type};base64,${fromUint8Array(picture)}`;
}

/** Hands over the one picture of a snapshot, or each of an MJPEG stream until it ends. */
export async function readPictures(response: Response, onPicture: (picture: Uint8Array) => void): Promise<void> {
  const boundary = /^multipart\/.*boundary\s*=\s*"?([^";]+)/i.exec(contentType(response))?.[1];
  if (boundary === undefined) return onPicture(await readBytes(response, LARGEST_FRAME_BYTES));
  const parse = createMjpegParser(boundary.trim());
  let hadPicture = false;
  await readChunks(response, (chunk) => {
    const latest = parse(chunk).at(-1);
    if (!latest?.length) return;
    hadPicture = true;
    onPicture(latest);
  });
  if (!hadPicture) throw new DriverFailure('badReply');
}
