import { DriverFailure } from '@/services/driver-failure';

export const LARGEST_FRAME_BYTES = 8_000_000;

const encoder = new TextEncoder();
const HEADERS_END = encoder.encode('\r\n\r\n');
const PADDING = encoder.encode('\r\n-');

/** Takes a multipart stream in chunks cut anywhere, and gives the pictures that each chunk completes. */
export function createMjpegParser(boundary: string): (chunk: Uint8Array) => Uint8Array[] {
  // Cameras declare the boundary with its two dashes, or without.
  const delimiter = encoder.encode(`--${boundary.replace(/^-+/, '')}`);
  let buffer = new Uint8Array(64 * 1024);
  let start = 0;
  let end = 0;
  /** How far past `start` a search has already looked. */
  let searched = 0;
  let expecting: 'delimiter' | 'headers' | { length: number | null } = 'delimiter';

  function append(chunk: Uint8Array): void {
    if (end + chunk.length > buffer.length) {
      const kept = buffer.subarray(start, end);
      const needed = (kept.length + chunk.length) * 2;
      if (needed > buffer.length) buffer = new Uint8Array(needed);
      buffer.set(kept);
      [start, end] = [0, kept.length];
    }
    buffer.set(chunk, end);
    end += chunk.length;
  }

  function take(length: number): Uint8Array | null {
    if (end - start < length) return null;
    searched = 0;
    start += length;
    return buffer.slice(start - length, start);
  }

  function takeUpTo(mark: Uint8Array): Uint8Array | null {
    const unread = buffer.subarray(start, end);
    const [first = 0] = mark;
    for (let at = unread.indexOf(first, searched); at >= 0; at = unread.indexOf(first, at + 1)) {
      if (mark.every((byte, offset) => unread[at + offset] === byte)) return take(at);
    }
    searched = Math.max(0, unread.length - mark.length);
    if (unread.length > LARGEST_FRAME_BYTES) throw new DriverFailure('badReply');
    return null;
  }

  function nextPicture(): Uint8Array | null {
    if (expecting === 'delimiter') {
      if (!takeUpTo(delimiter)) return null;
      expecting = 'headers';
    }
    if (expecting === 'headers') {
      const headers = takeUpTo(HEADERS_END);
      if (!headers) return null;
      take(HEADERS_END.length);
      const length = /^content-length: *(\d+)/im.exec(new TextDecoder().decode(headers))?.[1];
      if (Number(length) > LARGEST_FRAME_BYTES) throw new DriverFailure('badReply');
      expecting = { length: length === undefined ? null : Number(length) };
    }
    const { length } = expecting;
    const body = length === null ? takeUpTo(delimiter) : take(length);
    if (!body) return null;
    expecting = 'delimiter';
    return length === null ? body.subarray(0, body.findLastIndex((byte) => !PADDING.includes(byte)) + 1) : body;
  }

  return (chunk) => {
    append(chunk);
    const pictures: Uint8Array[] = [];
    for (let picture = nextPicture(); picture; picture = nextPicture()) pictures.push(picture);
    return pictures;
  };
}
