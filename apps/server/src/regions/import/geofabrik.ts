import * as z from 'zod';
import { SetupError } from '../../setup-error';
import { request } from './request';

const GEOFABRIK = 'https://download.geofabrik.de';
const SUGGESTIONS = 8;

const listing = z.object({
  id: z.string(),
  name: z.string(),
  urls: z.object({ pbf: z.url() }),
});
const index = z.object({ features: z.array(z.object({ properties: listing })) });
type Listing = z.output<typeof listing>;

/** Finds an extract by its name ("Île-de-France") or the end of its path ("europe/malta"). */
export async function findAtGeofabrik(
  typed: string,
  site = GEOFABRIK,
): Promise<{ name: string; location: URL }> {
  const address = new URL(`${site.replace(/\/+$/, '')}/index-v1.json`);
  const response = await request(address).catch((error: Error) => {
    throw new SetupError(
      `There is no file "${typed}", and to look for it at Geofabrik, ${error.message}`,
    );
  });
  const parsed = index.safeParse(await response.json().catch(() => null));
  if (!parsed.success) throw new SetupError(`${address} is not Geofabrik's list of extracts.`);

  const listings = parsed.data.features.map(({ properties }) => properties);
  const wanted = simplify(typed);
  const matches = listings.filter(
    (entry) =>
      `/${pathOf(entry)}`.endsWith(`/${wanted}`) ||
      [entry.id, entry.name].some((name) => simplify(name) === wanted),
  );
  const [match, rival] = matches;
  if (match && !rival) return { name: match.id, location: new URL(match.urls.pbf) };
  if (rival)
    throw new SetupError(
      `Several extracts are called "${typed}". Choose one: ${pathsOf(matches)}.`,
    );
  const similar = listings.filter((entry) => pathOf(entry).includes(wanted));
  const hint = similar.length > 0 ? ` Similar: ${pathsOf(similar)}.` : '';
  throw new SetupError(`There is no file and no Geofabrik extract called "${typed}".${hint}`);
}

function pathOf({ urls }: Listing): string {
  return new URL(urls.pbf).pathname.replace(/^\/|-latest\.osm\.pbf$/g, '');
}

function pathsOf(listings: Listing[]): string {
  return listings.slice(0, SUGGESTIONS).map(pathOf).join(', ');
}

function simplify(name: string): string {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '');
  return plain
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, '-');
}
