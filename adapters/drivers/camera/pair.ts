import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Pairing, SignInInput } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { parseAddress } from '../../network/address';
import { openRequest, readBytes } from '../../network/http';
import type { Network } from '../../network/network';
import { bounded } from '../../network/waiting';
import { basicAuthorization } from './login';
import { contentType, createCameraRequest, pictureUri, readPictures } from './pictures';
import { TEXTS } from './texts';

const LARGEST_PLAYLIST_BYTES = 1_000_000;

/** The whole address is secret, since many cameras take their password in it. */
export const cameraSchema = z.object({
  url: z.string(),
  login: z.object({ username: z.string(), password: z.string() }).optional(),
});

export type Camera = z.infer<typeof cameraSchema>;

export function streamHeaders({ login }: Camera): Record<string, string> {
  return login ? { Authorization: basicAuthorization(login) } : {};
}

/** Tells the channels of one recorder apart, and is too short to give away anything in the address. */
export function cameraKey(camera: Camera): string {
  const { host, pathname, search } = new URL(camera.url);
  const plain = (pathname + search).replace(/(pass|pwd|token|key|auth|secret|sig|user)\w*=[^&/]*/gi, '');
  return `${host}/${bytesToHex(sha256(utf8ToBytes(plain))).slice(0, 6)}`;
}

async function formatOf(network: Network, camera: Camera, signal: AbortSignal): Promise<'hls' | 'pictures'> {
  const response = await createCameraRequest(network, camera.login)(camera.url, signal);
  if (!/mpegurl/i.test(contentType(response)) && !new URL(camera.url).pathname.endsWith('.m3u8')) {
    pictureUri(await new Promise((resolve, reject) => readPictures(response, resolve).catch(reject)));
    return 'pictures';
  }
  const playlist = new TextDecoder().decode(await readBytes(response, LARGEST_PLAYLIST_BYTES));
  if (!playlist.startsWith('#EXTM3U')) throw new DriverFailure('badReply');
  // The video player can send only a fixed header.
  if (camera.login && !(await openRequest(network, camera.url, { signal, headers: streamHeaders(camera) })).ok) {
    throw new DriverFailure('incompatible', { field: 'address', advice: TEXTS.digestStream });
  }
  return 'hls';
}

/** Proves that a picture or a playlist comes, and then hangs up. */
export function checkCamera(
  network: Network,
  camera: Camera,
  hangUp = new AbortController(),
): Promise<'hls' | 'pictures'> {
  return bounded(() => formatOf(network, camera, hangUp.signal)).finally(() => hangUp.abort());
}

/** A stray `%` in a pasted password stands for itself. */
function unescaped(text: string): string {
  return new URLSearchParams(`text=${text.replace(/[+&]/g, encodeURIComponent)}`).get('text') ?? '';
}

export async function pairCamera(
  network: Network,
  { address = '', username = '', password = '' }: SignInInput,
): Promise<Pairing> {
  if (/^\s*rtsps?:/i.test(address)) throw new DriverFailure('incompatible', { field: 'address', advice: TEXTS.rtsp });
  const url = parseAddress(address, { field: 'address' });
  const login = { username: username.trim() || unescaped(url.username), password: password || unescaped(url.password) };
  const camera = { url: url.origin + url.pathname + url.search, ...((login.username || login.password) && { login }) };
  try {
    const format = await checkCamera(network, camera);
    return { key: cameraKey(camera), name: url.hostname, settings: { format }, secret: JSON.stringify(camera) };
  } catch (error) {
    const { code, advice } = toDriverFailure(error);
    if (code === 'unauthorized') throw new DriverFailure(code, { field: 'password', advice: TEXTS.wrongLogin });
    const answered = code === 'badReply' || code === 'missing' || code === 'refused';
    throw new DriverFailure(code, { field: 'address', advice: answered ? TEXTS.noPicture : advice });
  }
}
