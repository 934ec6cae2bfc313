import path from 'node:path';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/lib/theme/palette';

import { chromiumLaunchOptions } from '../chromium';

const { light, dark } = PALETTES;

const HOUSE = 'M0 -318 296 -84V282H-296V-84Z';
const INNER_WALLS = 'M-296 -16H104M228 -16H296M52 -16V282M-60 -16V-76M-60 -190V-264';
const BULB =
  'M-24 40V26A54 54 0 1 1 24 26V40Q24 48 16 48H-16Q-24 48 -24 40ZM-12 58H12A9 9 0 0 1 12 76H-12A9 9 0 0 1 -12 58Z';

/** A house whose front is a floor plan, with a lamp lit in one room. With no `rooms` it is all in one colour. */
function mark(scale: number, walls: string, rooms?: string): string {
  const floor = `<path d="${HOUSE}" fill="${rooms}"/><rect x="-296" y="-16" width="348" height="298" fill="${light.tintLight}"/>`;
  return `<g transform="scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
    ${rooms ? floor : ''}
    <path d="${INNER_WALLS}" fill="none" stroke="${walls}" stroke-width="34"/>
    <path d="${HOUSE}" fill="none" stroke="${walls}" stroke-width="56"/>
    <path d="${BULB}" transform="translate(-116 126)" fill="${rooms ? light.ink : walls}"/>
  </g>`;
}

const ground = (fill: string): string => `<rect x="-512" y="-512" width="1024" height="1024" fill="${fill}"/>`;

/** Android may cut an adaptive icon down to a circle three fifths as wide. */
const PICTURES: Record<string, { size: number; content: string }> = {
  icon: { size: 1024, content: ground('url(#lime)') + mark(1.04, light.ink, light.room) },
  'icon-dark': { size: 1024, content: mark(1.04, dark.accent, dark.room) },
  'icon-tinted': { size: 1024, content: ground(light.black) + mark(1.04, light.white) },
  'icon-foreground': { size: 432, content: mark(0.66, light.ink, light.room) },
  'icon-monochrome': { size: 432, content: mark(0.66, light.white) },
  notification: { size: 96, content: mark(1.4, light.white) },
  splash: { size: 720, content: mark(1.1, light.ink, light.room) },
  'splash-dark': { size: 720, content: mark(1.1, dark.accent, dark.room) },
};

const svgOf = (content: string): string => `<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">
  <linearGradient id="lime" x2="0" y2="1"><stop stop-color="#C9F56F"/><stop offset="1" stop-color="#8FD91F"/></linearGradient>
  ${content}</svg>`;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [name, { size, content }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(svgOf(content));
    await page.screenshot({ path: path.join(__dirname, `../../assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
