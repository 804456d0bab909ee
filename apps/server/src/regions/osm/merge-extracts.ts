import { SetupError } from '../../setup-error';
import { readBlocks } from '../places/pbf-blocks';
import { ELEMENT_TYPES, type OsmElement, type OsmWay } from './osm-element';
import { writeExtract } from './write-extract';

/** In degrees. An edit moves a node by metres: further apart, one id stands for two things. */
const SAME_NODE = 0.01;

/**
 * Writes extracts as one, with what they share in it once. Given them apart, Valhalla would build
 * each shared road twice. Where they disagree, the later one counts.
 */
export async function mergeExtracts(
  files: string[],
  target: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const tally = { same: 0, different: 0 };
  const done = files.map(() => 0);
  const extracts = files.map((file, index) =>
    readSorted(file, (fraction) => {
      done[index] = fraction / files.length;
      onProgress(done.reduce((sum, share) => sum + share));
    }),
  );
  await writeExtract(
    target,
    extracts.reduce((earlier, later) => merge(earlier, later, tally)),
  );
  if (tally.different > tally.same) {
    throw new SetupError(
      'This extract touches a region that gives the same ids to other things. Use extracts that keep the ids of OpenStreetMap.',
    );
  }
}

type Elements = AsyncGenerator<OsmElement, undefined>;

async function* readSorted(file: string, onProgress: (fraction: number) => void): Elements {
  let last: OsmElement | undefined;
  for await (const block of readBlocks(file, onProgress)) {
    for (const element of block.filter(({ type }) => type) as OsmElement[]) {
      if (last && compare(last, element) > 0) {
        throw new SetupError('Extracts that touch must be sorted. Run "osmium sort" on them.');
      }
      last = element;
      yield element;
    }
  }
}

async function* merge(
  earlier: Elements,
  later: Elements,
  tally: { same: number; different: number },
): Elements {
  try {
    let one = (await earlier.next()).value;
    for await (const other of later) {
      for (; one && compare(one, other) < 0; one = (await earlier.next()).value) yield one;
      if (!one || compare(one, other) > 0) {
        yield other;
        continue;
      }
      if (one.type === 'node' && other.type === 'node') {
        const apart = Math.hypot(one.lat - other.lat, one.lon - other.lon);
        tally[apart < SAME_NODE ? 'same' : 'different']++;
      }
      yield* reconcile(one, other);
      one = (await earlier.next()).value;
    }
    if (one) yield one;
    yield* earlier;
  } finally {
    await earlier.return(undefined);
  }
}

function compare(one: OsmElement, other: OsmElement): number {
  return ELEMENT_TYPES.indexOf(one.type) - ELEMENT_TYPES.indexOf(other.type) || one.id - other.id;
}

/** Some tools cut a way at the edge of their extract. Then each may hold a part that the other lacks. */
function reconcile(earlier: OsmElement, later: OsmElement): OsmElement[] {
  if (earlier.type !== 'way' || later.type !== 'way' || spans(later, earlier)) return [later];
  return spans(earlier, later) ? [earlier] : [earlier, later];
}

function spans(way: OsmWay, part: OsmWay): boolean {
  return [part.refs[0], part.refs.at(-1)].every((end) => way.refs.includes(end as number));
}
