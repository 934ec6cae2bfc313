import { DriverFailure } from '@/services/driver-failure';

import { createByteQueue } from './byte-queue';

export const LARGEST_FRAME_BYTES = 8_000_000;

const encoder = new TextEncoder();
const HEADERS_END = encoder.encode('\r\n\r\n');
const PADDING = encoder.encode('\r\n-');
const JPEG_START = Uint8Array.of(0xff, 0xd8);
const JPEG_END = [0xff, 0xd9];

/** Takes a body in chunks cut anywhere, and gives the pictures that each chunk completes. */
export type PictureParser = (chunk: Uint8Array) => Uint8Array[];

function parserOf(append: (chunk: Uint8Array) => void, nextPicture: () => Uint8Array | null): PictureParser {
  return (chunk) => {
    append(chunk);
    const pictures: Uint8Array[] = [];
    for (let picture = nextPicture(); picture; picture = nextPicture()) pictures.push(picture);
    return pictures;
  };
}

function withoutPadding(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(0, bytes.findLastIndex((byte) => !PADDING.includes(byte)) + 1);
}

export function createMjpegParser(boundary: string): PictureParser {
  // Cameras declare the boundary with its two dashes, or without.
  const delimiter = encoder.encode(`--${boundary.replace(/^-+/, '')}`);
  const { append, take, takeUpTo } = createByteQueue(LARGEST_FRAME_BYTES);
  let expecting: 'delimiter' | 'headers' | { length: number | null } = 'delimiter';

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
    return length === null ? withoutPadding(body) : body;
  }

  return parserOf(append, nextPicture);
}

function endsJpeg(bytes: Uint8Array): boolean {
  const picture = withoutPadding(bytes);
  return JPEG_END.every((byte, at) => picture.at(at - JPEG_END.length) === byte);
}

/** For pictures with no boundary between them. `rest` is the last one, which only the end of the body completes. */
export function createJpegRunParser(): { parse: PictureParser; rest: () => Uint8Array } {
  const { append, takeUpTo, unread } = createByteQueue(LARGEST_FRAME_BYTES);
  // A start inside a picture is that of its thumbnail.
  return { parse: parserOf(append, () => takeUpTo(JPEG_START, endsJpeg)), rest: unread };
}
