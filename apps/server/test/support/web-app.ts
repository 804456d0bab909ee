import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { temporaryFolder } from './installation';

/** A folder laid out as the web build is. */
export function builtWebApp() {
  const folder = temporaryFolder();
  mkdirSync(join(folder, 'assets'));
  const files = {
    'index.html': '<meta property="og:image" content="__ORIGIN__/preview.png">',
    'sw.js': 'worker',
    'assets/app-1a2b.js': 'app',
    'assets/app-1a2b.js.br': brotliCompressSync('app'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}
