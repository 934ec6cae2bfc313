import { at, blob, block, cat, glazing, hedge, line, repeat, shape, sky, toAndFro, tree } from './scenery';

const WALL = '#F6F1E7';
const SLATE = '#3C424C';

function poolside(time: number): string {
  const ring = [
    blob('#0B6E99', [2, 3, 15, 5], 0.25),
    blob('#FB7185', [0, 0, 14, 5.5]),
    blob('#58BDE8', [0, -0.5, 6, 2]),
  ];
  return [
    sky(time, 78),
    tree(time, 38, 80, 0.95),
    hedge(82),
    tree(time, 278, 98, 1.3),
    shape('#FAF8F2', 'M62 96h160l30 54H22z'),
    shape('#3FA9DA', 'M68 99h149l24 46H34z'),
    shape('#62C5EE', 'M66 103h153l22 42H34z'),
    repeat(9, (n) =>
      at(
        68 + ((n * 53) % 132) + Math.sin(time + n) * 5,
        108 + n * 4,
        1,
        line('#fff', 0.9, 'M0 0q4-2 8 0t8 0', 0.45 + Math.sin(time * 2 + n) * 0.3),
      ),
    ),
    at(140 + Math.sin(time / 4) * 42, 123 + Math.sin(time * 1.7), 1, ...ring),
    shape('#D9BF98', 'M0 158h320v22H0z'),
    repeat(17, (n) => line('#BFA276', 0.7, `M${n * 20} 158l${(n - 8) * 4} 22`)),
    line('#8A6B48', 2, 'M282 166V108'),
    shape('#FDE68A', 'M244 114q38-30 76 0z'),
    shape('#FBBF24', 'M268 114q14-30 28 0z'),
  ].join('');
}

function driveway(time: number): string {
  const wheel = (x: number): string => blob('#22252B', [x, 0, 5.5]) + blob('#C9CDD3', [x, 0, 2.4]);
  const car = [
    shape('#E2574C', 'M-30-2v-9l10-2l9-9h20l10 9l11 3v8z'),
    shape('#CDE9F7', 'M-16-13l6-7h8v7zM0-13v-7h8l8 7z'),
    wheel(-17),
    wheel(18),
  ];
  const cottage = (x: number, color: string): string =>
    at(
      x,
      80,
      1,
      block(color, [0, -26, 50, 27]),
      shape('#A8594A', 'M-4-26l29-17l29 17z'),
      glazing(7, -19, 13, 11),
      block(SLATE, [31, -17, 9, 18]),
    );
  return [
    sky(time, 74),
    cottage(62, WALL),
    cottage(196, '#F3DFC1'),
    tree(time, 152, 82, 0.7),
    block('#6B7079', [0, 86, 320, 20]),
    repeat(9, (n) => block('#E8EAED', [n * 38, 95, 18, 1.4])),
    at(((time * 55) % 520) - 60, 97, 1, ...car),
    shape('#D7DADF', 'M118 106h84l62 74H56z'),
    repeat(4, (n) => line('#BFC3CA', 0.7, `M${109 - n * 14} ${117 + n * 17}h${102 + n * 28}`)),
    repeat(26, (n) => block('#FAF8F2', [n * 8.7 + (n > 12 ? 96 : 2), 96, 5, 22, 2])),
    tree(time, 26, 160, 1.7),
    repeat(
      5,
      (n) =>
        blob('#5FA052', [246 + n * 16, 136 + n * 9, 11 + n, 8 + n]) + blob('#C4B5FD', [244 + n * 16, 132 + n * 9, 2.5]),
    ),
  ].join('');
}

function frontDoor(time: number): string {
  const { along, facing } = toAndFro(time, 14);
  const planter = (x: number): string =>
    at(
      x,
      142,
      1,
      line('#7A5A3C', 2, 'M0-14v-16'),
      at(Math.sin(time * 1.4 + x), 0, 1, blob('#5FA052', [0, -38, 14]), blob('#7FBC63', [-4, -42, 7])),
      shape('#C8744F', 'M-11-17h22l-4 19h-14z'),
    );
  return [
    block(WALL, [0, 0, 320, 138]),
    repeat(11, (n) => block('#EAE3D5', [0, 12 + n * 12, 320, 0.8])),
    block('#9CCB68', [0, 136, 320, 44]),
    glazing(22, 42, 62, 50),
    glazing(246, 42, 50, 32),
    block('#2B2F36', [131, 30, 58, 106, 2]),
    block('#4D7C0F', [135, 34, 50, 102]),
    repeat(3, (n) => block('#CDE9F7', [153, 44 + n * 22, 14, 14, 1])),
    block('#E8EAED', [177, 74, 2.4, 28, 1]),
    block(SLATE, [116, 20, 88, 6, 2]),
    blob('#FDE68A', [206, 52, 14], 0.35 + Math.sin(time * 2) * 0.06),
    block('#FBBF24', [202, 45, 8, 14, 3]),
    shape('#D7DADF', 'M126 140h68l26 40H100z'),
    block('#BFC3CA', [120, 134, 80, 8, 1]),
    repeat(
      5,
      (n) => blob('#55944B', [10 + n * 17, 132, 13, 11]) + blob('#FDA4AF', [8 + n * 17, 127 + (n % 2) * 4, 2.4]),
    ),
    planter(106),
    planter(226),
    at(20 + along * 280, 166, facing * 1.35, cat(time)),
  ].join('');
}

function backLawn(time: number): string {
  const { along, facing } = toAndFro(time, 16);
  const mower = [
    blob('#000', [0, 1, 20, 3], 0.16),
    shape(SLATE, 'M-18-2q-2-14 12-15q18 0 25 11v4z'),
    shape('#A3E635', 'M-11-15q14-5 24 5q-12-3-24-1z'),
    blob('#22252B', [-9, -5, 6.5]),
    blob('#C9CDD3', [-9, -5, 2.6]),
  ];
  return [
    sky(time, 96),
    hedge(100),
    block(WALL, [70, 40, 132, 64]),
    block('#EAE3D5', [202, 72, 56, 32]),
    shape(SLATE, 'M62 42l26-22h96l26 22zM202 66h60v7h-60z'),
    glazing(84, 48, 40, 18),
    glazing(156, 48, 28, 18),
    glazing(82, 76, 62, 27),
    glazing(160, 76, 24, 18),
    shape('#D9BF98', 'M62 103h204l10 11H48z'),
    block('#8A6B48', [218, 96, 32, 12, 2]),
    block('#62C5EE', [220, 95, 28, 3, 1.5]),
    repeat(3, (n) =>
      blob('#fff', [226 + n * 8, 92 - ((time * 5 + n * 5) % 14), 3], 0.7 - ((time * 5 + n * 5) % 14) / 20),
    ),
    repeat(7, (n) => shape('#ADD77B', `M${n * 50 - 4} 116h25l${(n - 3) * 24 + 6} 64h-37z`)),
    tree(time, 26, 118, 1.3),
    tree(time, 298, 112, 1),
    at(40 + along * 240, 156, facing * 1.15, ...mower),
  ].join('');
}

/** What each of the villa's cameras sees at a time in seconds. */
export const CAMERA_SCENES: Record<string, (time: number) => string> = {
  'garden-camera': poolside,
  'drive-camera': driveway,
  'door-camera': frontDoor,
  'lawn-camera': backLawn,
};
