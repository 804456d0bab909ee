import { createHash } from 'node:crypto';
import { touch, unite } from '../bounds';
import { type Catalogue, type Network, REGION_PARTS, type StoredRegion } from '../catalogue';
import { mergeExtracts } from '../osm/merge-extracts';
import { buildGraph } from '../valhalla/build-graph';
import { findGraphBuilder } from '../valhalla/embedded';
import { type ChangeOptions, tracker } from './change-options';

/** A network for each group of regions that touch. One whose group is unchanged is kept. */
export async function buildNetworks(
  catalogue: Catalogue,
  regions: StoredRegion[],
  options: ChangeOptions,
): Promise<Network[]> {
  const builder = options.valhallaUrl ? null : findGraphBuilder();
  const networks: Network[] = [];
  for (const group of groupTouching(regions.filter((region) => region.hasRoads))) {
    const members = createHash('sha256').update(group.map(({ folder }) => folder).join());
    const network: Network = {
      folder: `roads-${members.digest('hex').slice(0, 16)}`,
      bounds: unite(group.map(({ bounds }) => bounds)),
    };
    if (!catalogue.read().networks.some(({ folder }) => folder === network.folder)) {
      if (!builder) continue;
      const graphDir = catalogue.pathOf(network);
      const extracts = group.map((region) => catalogue.pathOf(region, REGION_PARTS.extract));
      const extract = await asOne(extracts, `${graphDir}.osm.pbf`, options);
      const onProgress = (fraction: number): void => options.onProgress?.('Roads', fraction);
      await buildGraph({ builder, extract, graphDir, signal: options.signal, onProgress });
    }
    networks.push(network);
  }
  return networks;
}

async function asOne(extracts: string[], merged: string, options: ChangeOptions): Promise<string> {
  const [first, second] = extracts;
  if (first && !second) return first;
  await mergeExtracts(extracts, merged, tracker(options, 'Join'));
  return merged;
}

/** Each group keeps the order in which its regions were added. Made-up roads join nothing. */
function groupTouching(regions: StoredRegion[]): StoredRegion[][] {
  let groups: StoredRegion[][] = [];
  for (const region of regions) {
    const joins = (other: StoredRegion): boolean =>
      !region.madeUp && !other.madeUp && touch(region.bounds, other.bounds);
    const neighbours = groups.filter((group) => group.some(joins)).flat();
    groups = groups.filter((group) => !group.some(joins));
    groups.push(regions.filter((other) => other === region || neighbours.includes(other)));
  }
  return groups;
}
