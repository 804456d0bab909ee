import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from '../osm/osm-element';
import { SourceError } from './source-error';

export type Tags = NonNullable<OsmElement['tags']>;

/** Every extract has this among its first bytes. */
const SIGNATURE = 'OSMHeader';

/** An extract's elements, a block of a few thousand at a time. */
export async function* readBlocks(
  source: string,
  onProgress: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  const name = basename(source);
  const { size } = await stat(source);
  if (size === 0) throw new SourceError(`${name} is empty.`);
  const damaged = (cause: unknown): SourceError =>
    new SourceError(`${name} is cut short or damaged. Download it again.`, { cause });

  const parser = new OSMTransform();
  let done = 0;
  // Fed by hand: the parser throws on damage, which inside a pipe would end the process.
  for await (const chunk of createReadStream(source) as AsyncIterable<Buffer>) {
    if (done === 0) checkSignature(name, chunk);
    const blocks: OsmElement[][] = [];
    try {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) blocks.push(block);
    } catch (cause) {
      throw damaged(cause);
    }
    // The file's header comes as an element without a type.
    yield* blocks.filter(([first]) => first?.type);
    done += chunk.length;
    onProgress(done / size);
  }
  await finished(parser.end().resume()).catch((cause) => Promise.reject(damaged(cause)));
}

function checkSignature(name: string, start: Buffer): void {
  const text = start.toString('utf8', 0, 64);
  if (text.includes(SIGNATURE)) return;
  throw new SourceError(
    text.trimStart().startsWith('<')
      ? `${name} is a web page or XML, not an .osm.pbf extract. Save the file that the page links to.`
      : `${name} is not an .osm.pbf extract.`,
  );
}
