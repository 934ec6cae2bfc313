import { DriverFailure } from '@/services/driver-failure';

/** Bytes that arrive in chunks. A taking is null, and takes nothing, until enough has arrived. */
type ByteQueue = {
  append(chunk: Uint8Array): void;
  take(length: number): Uint8Array | null;
  /** Up to the first `mark` that follows something whole. */
  takeUpTo(mark: Uint8Array, isWhole?: (before: Uint8Array) => boolean): Uint8Array | null;
  unread(): Uint8Array;
};

/** A search fails with `badReply` once it has gone past `longestSearch` bytes. */
export function createByteQueue(longestSearch: number): ByteQueue {
  let buffer = new Uint8Array(64 * 1024);
  let start = 0;
  let end = 0;
  /** How far past `start` a search has already looked. */
  let searched = 0;
  const unread = (): Uint8Array => buffer.subarray(start, end);

  function take(length: number): Uint8Array | null {
    if (end - start < length) return null;
    searched = 0;
    start += length;
    return buffer.slice(start - length, start);
  }

  return {
    unread,
    take,
    append: (chunk) => {
      if (end + chunk.length > buffer.length) {
        const kept = unread();
        const needed = (kept.length + chunk.length) * 2;
        if (needed > buffer.length) buffer = new Uint8Array(needed);
        buffer.set(kept);
        [start, end] = [0, kept.length];
      }
      buffer.set(chunk, end);
      end += chunk.length;
    },
    takeUpTo: (mark, isWhole = () => true) => {
      const bytes = unread();
      const [first = 0] = mark;
      for (let at = bytes.indexOf(first, searched); at >= 0; at = bytes.indexOf(first, at + 1)) {
        if (mark.every((byte, offset) => bytes[at + offset] === byte) && isWhole(bytes.subarray(0, at)))
          return take(at);
      }
      searched = Math.max(0, bytes.length - mark.length);
      if (bytes.length > longestSearch) throw new DriverFailure('badReply');
      return null;
    },
  };
}
