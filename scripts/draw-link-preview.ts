/** Draws the picture that messengers show under every link. It holds no place, name or time. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { words } from '@meetup-eta/wording';
import * as scene from '../apps/app/src/screens/home/scene';
import { DRAWINGS } from '../apps/app/src/ui/avatars/drawings';
import type { Mark } from '../apps/app/src/ui/avatars/pen';
import { launchChromium } from './chromium';

const FONT = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
const ACCENT = '#B4400F';
const { CANVAS, CENTRE, FRIEND_SIZE, FRIENDS, PIN, RINGS } = scene;

function path({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }: Mark): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`;
}

function disc(radius: number, paint: string): string {
  return `<circle cx="${CENTRE}" cy="${CENTRE}" r="${radius}" ${paint}/>`;
}

const friends = FRIENDS.map(({ avatarId, x, y, way }) => {
  const { ground, marks } = DRAWINGS[avatarId] ?? { ground: 'none', marks: [] };
  const half = FRIEND_SIZE / 2;
  return `<path d="${way}" fill="none" stroke="${ACCENT}" stroke-width="2.6" stroke-dasharray="0.1 8"/>
    <g transform="translate(${x} ${y})" clip-path="circle(${half}px at ${half}px ${half}px) view-box">
      <rect width="${FRIEND_SIZE}" height="${FRIEND_SIZE}" fill="${ground}"/>${marks.map(path).join('')}
    </g>`;
});

const font = readFileSync(new URL(import.meta.resolve(FONT)), 'base64');
const html = `<style>
  @font-face { font-family: Inter; font-weight: 100 900; src: url(data:font/woff2;base64,${font}) }
  body { height: 100vh; margin: 0 64px 0 80px; display: flex; align-items: center; justify-content: space-between;
    background: #FAF7F2; color: #17181C; font: 34px/1.3 Inter; letter-spacing: -0.01em }
  b { color: ${ACCENT} }
  h1 { margin: 20px 0 24px; font-size: 88px; line-height: 1.04; letter-spacing: -0.04em; white-space: pre }
  span { color: #62656E }
</style>
<div>
  <b>${words.common.appName}</b>
  <h1>${words.entry.home.slogan}</h1>
  <span>${words.web.linkPreview}</span>
</div>
<svg width="500" viewBox="0 0 ${CANVAS} ${CANVAS}" stroke-linecap="round" stroke-linejoin="round">
  ${RINGS.map((radius) => disc(radius, 'fill="none" stroke="#E6E0D5"')).join('')}
  ${disc(52, 'fill="#F9E8DB"')}
  <path d="${PIN}" fill="${ACCENT}" fill-rule="evenodd"/>
  ${friends.join('')}
</svg>`;

const browser = await launchChromium();
try {
  const page = await browser.newPage({ viewport: { width: 1200, height: 630 } });
  await page.setContent(`<!doctype html>${html}`);
  const file = new URL('../apps/app/public/link-preview.png', import.meta.url);
  await page.screenshot({ path: fileURLToPath(file) });
} finally {
  await browser.close();
}
