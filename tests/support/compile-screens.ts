// The app loads these on demand. With a cold cache that would block the thread in the middle of a
// test, for long enough to time out whatever is on the network.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import '../../apps/app/src/navigation/navigator';

const SCREENS = join(__dirname, '../../apps/app/src/screens');

for (const file of readdirSync(SCREENS, { recursive: true, encoding: 'utf8' })) {
  if (file.endsWith('-screen.tsx')) require(join(SCREENS, file));
}
