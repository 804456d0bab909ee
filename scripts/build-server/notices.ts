import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;

/** The licences of the packages that these files come from, which must travel with their code. */
export function noticesFor(files: string[]): string {
  const folders = new Set(files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  const notices = [...new Set([...folders].map(noticeOf))].sort();
  return `# Licences\n\nThe server contains these packages, unchanged.\n\n${notices.join('\n\n')}\n`;
}

function noticeOf(folder: string): string {
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8').trim();
  const { name, version, license, author } = JSON.parse(read('package.json'));
  const texts = readdirSync(folder)
    .filter((file) => NOTICE_FILE.test(file))
    .map(read);
  return [
    `## ${name} ${version} (${license})`,
    `Source: https://www.npmjs.com/package/${name}/v/${version}`,
    ...(texts.length === 0 && author ? [`By ${author.name ?? author}`] : texts),
  ].join('\n\n');
}
