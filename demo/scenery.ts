/** SVG pieces for the villa's cameras, on a 320 × 180 stage. `time` is in seconds. */

const round = (value: number): number => Math.round(value * 100) / 100;

export function repeat(count: number, draw: (at: number) => string): string {
  return Array.from({ length: count }, (_, at) => draw(at)).join('');
}

export const shape = (fill: string, path: string, opacity = 1): string =>
  `<path fill="${fill}" opacity="${opacity}" d="${path}"/>`;

export function line(color: string, width: number, path: string, opacity = 1): string {
  return `<path fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" opacity="${round(opacity)}" d="${path}"/>`;
}

export function block(fill: string, [x, y, width, height, radius = 0]: number[]): string {
  return `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
}

export function blob(fill: string, [x, y, width, height = width]: number[], opacity = 1): string {
  return `<ellipse fill="${fill}" opacity="${round(opacity)}" cx="${x}" cy="${y}" rx="${width}" ry="${height}"/>`;
}

export function at(x: number, y: number, scale: number, ...parts: string[]): string {
  return `<g transform="translate(${round(x)} ${round(y)}) scale(${round(scale)} ${round(Math.abs(scale))})">${parts.join('')}</g>`;
}

/** Goes from 0 to 1 and back, and says which way it faces. */
export function toAndFro(time: number, seconds: number): { along: number; facing: 1 | -1 } {
  const phase = (time / seconds) % 2;
  return phase < 1 ? { along: phase, facing: 1 } : { along: 2 - phase, facing: -1 };
}

export function sky(time: number, horizon: number): string {
  const cloud = [blob('#fff', [0, 0, 22, 6]), blob('#fff', [-6, -5, 10, 7]), blob('#fff', [7, -4, 8, 6])];
  return [
    '<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="#7CC4F2"/><stop offset="1" stop-color="#E3F5FC"/></linearGradient></defs>',
    block('url(#sky)', [0, 0, 320, horizon]),
    repeat(3, (n) => at(((time * (2 + n) + n * 140) % 400) - 40, 16 + n * 13, 1 - n * 0.2, ...cloud)),
    shape('#B4D8B2', `M0 ${horizon}v-14q50-16 110-4t110-8t100 6v20z`),
    block('#9CCB68', [0, horizon, 320, 180 - horizon]),
  ].join('');
}

export function tree(time: number, x: number, y: number, scale: number): string {
  const crown = [
    blob('#4F9147', [-12, -34, 15]),
    blob('#4F9147', [12, -33, 14]),
    blob('#62A552', [0, -46, 18]),
    blob('#7FBC63', [-6, -50, 10]),
  ];
  const sway = at(Math.sin(time * 1.3 + x) * 1.2, 0, 1, ...crown);
  return at(x, y, scale, blob('#000', [4, 0, 20, 3], 0.12), block('#7A5A3C', [-2.5, -26, 5, 27, 2]), sway);
}

export const hedge = (y: number): string =>
  repeat(21, (n) => blob(n % 2 ? '#55944B' : '#5FA052', [n * 16, y - 5, 12, 8]));

export function glazing(x: number, y: number, width: number, height: number): string {
  return [
    block('#2B2F36', [x, y, width, height, 1]),
    block('#A9D6EC', [x + 1.2, y + 1.2, width - 2.4, height - 2.4]),
    shape(
      '#fff',
      `M${x + 2} ${y + height - 1.2}l${width * 0.45} ${2.4 - height}h${width * 0.2}l${-width * 0.45} ${height - 2.4}z`,
      0.3,
    ),
    block('#2B2F36', [x + width / 2 - 0.5, y, 1, height]),
  ].join('');
}

export function cat(time: number): string {
  const step = round(Math.sin(time * 7) * 3);
  return [
    blob('#000', [1, 0.5, 13, 2], 0.14),
    line('#C9772F', 2.4, `M-7-8l${step} 8M-4-8l${-step} 8M5-8l${-step} 8M8-8l${step} 8`),
    line('#E08E42', 2.4, `M-10-11q-7-3-${round(5 + step / 2)}-12`),
    blob('#E08E42', [0, -10, 11, 5]),
    blob('#E08E42', [12, -15, 5, 4.5]),
    shape('#E08E42', 'M8-17l1-6l3 4l3-4l1.500 6z'),
    blob('#2B2F36', [14, -15.5, 0.7]),
  ].join('');
}
