/** Draws the app's icons and launch screens. Run it after changing the mark or the colours. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const ACCENT = '#B4400F';
const PAPER = '#FAF7F2';
const NIGHT = '#101218';

/** A pin whose hole is a clock: when, not where. On a 24-unit grid, filled even-odd. */
const MARK = [
  'M12 23C10.6 23 3 15.9 3 10A9 9 0 0 1 21 10C21 15.9 13.4 23 12 23Z',
  'M12 3.9A6.1 6.1 0 0 0 12 16.1A6.1 6.1 0 0 0 12 3.9Z',
  'M11.1 6.5A0.9 0.9 0 0 1 12.9 6.5V9.48L14.79 10.57A0.9 0.9 0 0 1 13.89 12.13L11.55 10.78A0.9 0.9 0 0 1 11.1 10Z',
].join('');

/** The side, in the mark's units, of a tile that holds it with room around. */
const TILE = 34;
/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_TILE = TILE * 1.5;

const CATALOG = 'ios/MeetupEta/Images.xcassets';
const RES = 'android/app/src/main/res';

function write(path: string, content: string | Buffer): void {
  const file = fileURLToPath(new URL(`../apps/app/${path}`, import.meta.url));
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function tile(cornerRadius: number): string {
  const inset = (TILE - 24) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE} ${TILE}">
    <rect width="${TILE}" height="${TILE}" rx="${cornerRadius}" fill="${ACCENT}"/>
    <path d="${MARK}" fill="${PAPER}" fill-rule="evenodd" transform="translate(${inset} ${inset})"/>
  </svg>`;
}

function png(pixels: number, cornerRadius: number): Buffer {
  const fitTo = { mode: 'width', value: pixels } as const;
  return new Resvg(tile(cornerRadius), { fitTo, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

/** The App Store refuses an icon with an alpha channel. */
function withoutAlpha(image: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(image), { colorType: 2 });
}

function asset(folder: string, contents: object): void {
  const info = { author: 'xcode', version: 1 };
  write(
    `${CATALOG}/${folder}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

function assetColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

function vector(dp: number, side: number, ...layers: string[]): string {
  return `<!-- Drawn by scripts/draw-icons.ts -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
${layers.join('\n')}
</vector>
`;
}

function markLayer(side: number): string {
  const inset = (side - 24) / 2;
  return `  <group android:translateX="${inset}" android:translateY="${inset}">
    <path android:fillColor="${PAPER}" android:fillType="evenOdd" android:pathData="${MARK}" />
  </group>`;
}

function groundLayer(path: string): string {
  return `  <path android:fillColor="${ACCENT}" android:pathData="${path}" />`;
}

asset('.', {});
write(`${CATALOG}/AppIcon.appiconset/icon.png`, withoutAlpha(png(1024, 0)));
asset('AppIcon.appiconset', {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
});
asset('LaunchMark.imageset', {
  images: [2, 3].map((scale) => {
    const filename = `mark@${scale}x.png`;
    write(`${CATALOG}/LaunchMark.imageset/${filename}`, png(96 * scale, 8));
    return { filename, idiom: 'universal', scale: `${scale}x` };
  }),
});
asset('LaunchBackground.colorset', {
  colors: [
    { idiom: 'universal', color: assetColor(PAPER) },
    {
      idiom: 'universal',
      color: assetColor(NIGHT),
      appearances: [{ appearance: 'luminosity', value: 'dark' }],
    },
  ],
});

const half = TILE / 2;
const disc = `M0 ${half}A${half} ${half} 0 0 1 ${TILE} ${half}A${half} ${half} 0 0 1 0 ${half}Z`;
write(`${RES}/mipmap-anydpi/ic_launcher.xml`, vector(48, TILE, groundLayer(disc), markLayer(TILE)));
write(`${RES}/drawable/ic_launcher_background.xml`, vector(108, 1, groundLayer('M0 0H1V1H0Z')));
write(
  `${RES}/drawable/ic_launcher_foreground.xml`,
  vector(108, ADAPTIVE_TILE, markLayer(ADAPTIVE_TILE)),
);
write(
  'modules/live-view/android/src/main/res/drawable/notification_icon.xml',
  vector(24, 24, markLayer(24)),
);

write('public/icon.svg', `${tile(8)}\n`);
write('public/apple-touch-icon.png', png(180, 0));
for (const pixels of [192, 512]) write(`public/icon-${pixels}.png`, png(pixels, 0));
