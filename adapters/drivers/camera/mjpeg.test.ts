import fc from 'fast-check';

import { DriverFailure } from '@/services/driver-failure';

import { createMjpegParser, LARGEST_FRAME_BYTES } from './mjpeg';
import { readPictures } from './pictures';

const jpeg = fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from([0xff, 0xd8, ...bytes, 0xff, 0xd9]));

function parseInChunks(boundary, stream, size) {
  const parse = createMjpegParser(boundary);
  const pictures = [];
  for (let at = 0; at < stream.length; at += size) pictures.push(...parse(stream.subarray(at, at + size)));
  return pictures.map((picture) => Buffer.from(picture).toString('hex'));
}

function multipart(pictures, withLength) {
  const header = (picture) =>
    `--frame\r\nContent-Type: image/jpeg\r\n${withLength ? `Content-length: ${picture.length}\r\n` : ''}\r\n`;
  return Buffer.concat(
    [...pictures.flatMap((picture) => [header(picture), picture, '\r\n']), '--frame'].map((part) => Buffer.from(part)),
  );
}

test('every picture comes out whole, wherever the stream is cut, with or without lengths and dashes', () => {
  fc.assert(
    fc.property(
      fc.array(jpeg),
      fc.boolean(),
      fc.constantFrom('frame', '--frame'),
      fc.integer({ min: 1, max: 400 }),
      (pictures, withLength, boundary, size) => {
        expect(parseInChunks(boundary, multipart(pictures, withLength), size)).toEqual(
          pictures.map((each) => each.toString('hex')),
        );
      },
    ),
    { seed: 11 },
  );
});

test.each(['image/jpeg', 'multipart/x-mixed-replace; boundary=frame'])(
  'a stream that iOS has stripped of its boundaries, and calls %s, gives each picture with its thumbnail',
  async (type) => {
    const pictures = ['01', '02', '03'].map((scan) => `ffd8ffe1ffd8ffdb00ffd9ffdb${scan.repeat(9)}ffd9`);
    const stream = Buffer.from(pictures.join(''), 'hex');
    for (const size of [1, 2, 7]) {
      const body = new ReadableStream({
        start(controller) {
          controller.enqueue(new Uint8Array());
          for (let at = 0; at < stream.length; at += size) controller.enqueue(stream.subarray(at, at + size));
          controller.close();
        },
      });
      const read: string[] = [];
      const response = new Response(body, { headers: { 'content-type': type } });
      await readPictures(response, (picture) => read.push(Buffer.from(picture).toString('hex')));
      expect(read).toEqual(pictures);
    }
  },
);

test('pictures larger than its buffer come out whole', () => {
  const pictures = [1, 2, 3, 4].map((n) => Buffer.alloc(n * 70_000, n));
  expect(parseInChunks('frame', multipart(pictures, true), 16_000)).toEqual(
    pictures.map((each) => each.toString('hex')),
  );
});

test('noise ends in a named failure or in no more bytes than went in', () => {
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom('--frame', '\r\n', '\r\n\r\n', '\r\nContent-Length: ', '7', '99999999999', '-1'),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const stream = Buffer.concat(pieces.map((each) => Buffer.from(each)));
      try {
        return parseInChunks('frame', stream, 9).join('').length / 2 <= stream.length;
      } catch (error) {
        return error instanceof DriverFailure;
      }
    }),
    { seed: 12, numRuns: 500 },
  );
});

test('a picture that never ends is refused at the limit', () => {
  const stream = Buffer.concat([Buffer.from('--frame\r\n\r\n'), Buffer.alloc(LARGEST_FRAME_BYTES + 1)]);
  expect(() => parseInChunks('frame', stream, 65_536)).toThrow('badReply');
});
