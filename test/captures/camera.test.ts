import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createMjpegParser } from '../../adapters/drivers/camera/mjpeg';

const folder = path.join(process.env.CAPTURES_DIR, 'captures');

for (const file of readdirSync(folder, { recursive: true }).filter((name) => /mjpeg.*\.bin$/.test(name))) {
  test(`${file} gives each of its whole pictures`, () => {
    const stream = readFileSync(path.join(folder, file));
    const [delimiter] = stream.toString('latin1').split('\r\n');
    const pictures = createMjpegParser(delimiter)(stream);
    // The recording ends in the middle of its last part.
    assert.equal(pictures.length, stream.toString('latin1').split(delimiter).length - 2);
    for (const picture of pictures) assert.match(Buffer.from(picture).toString('hex'), /^ffd8.*ffd9$/);
  });
}
