import type { Files } from '@meetup-eta/client';
import { File } from 'expo-file-system';
import { dataFolder, keyOf } from './device-data';

export function filesOf(serverUrl: string): Files {
  const folder = dataFolder(keyOf(serverUrl), 'files');
  return {
    list: async () => folder.list().map(({ name }) => name),
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      // Written aside and then moved, so that a killed app leaves no half of a file.
      const draft = new File(dataFolder(keyOf(serverUrl)), 'draft');
      draft.write(bytes);
      draft.moveSync(new File(folder, name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
