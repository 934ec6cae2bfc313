import { fromUint8Array } from 'js-base64';

import { DriverFailure } from '@/services/driver-failure';

import { openRequest, readChunks, statusFailure } from '../../network/http';
import type { Network } from '../../network/network';
import { authorization, type Login } from './login';
import { createJpegRunParser, createMjpegParser, type PictureParser } from './mjpeg';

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
const typeOf = (picture: Uint8Array): string | undefined => IMAGE_TYPES[picture[0] ?? 0];

export function pictureUri(picture: Uint8Array): string {
  const type = typeOf(picture);
  if (!type) throw new DriverFailure('badReply');
  return `data:image/${type};base64,${fromUint8Array(picture)}`;
}

/**
 * Hands over the one picture of a snapshot, or each of an MJPEG stream until it ends.
 * iOS takes such a stream apart itself, and passes on its pictures back to back, with no boundary.
 */
export async function readPictures(response: Response, onPicture: (picture: Uint8Array) => void): Promise<void> {
  const boundary = /^multipart\/.*boundary\s*=\s*"?([^";]+)/i.exec(contentType(response))?.[1]?.trim();
  const bare = createJpegRunParser();
  let parse: PictureParser | undefined;
  let hadPicture = false;

  function offer(picture: Uint8Array | undefined): void {
    if (!picture?.length) return;
    hadPicture = true;
    onPicture(picture);
  }

  await readChunks(response, (chunk) => {
    if (chunk.length === 0) return;
    parse ??= boundary === undefined || typeOf(chunk) === 'jpeg' ? bare.parse : createMjpegParser(boundary);
    offer(parse(chunk).at(-1));
  });
  offer(bare.rest());
  if (!hadPicture) throw new DriverFailure('badReply');
}
