import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Place } from '../../../core/contract/catalogue';
import { packagePath } from '../../paths';

/**
 * From GeoNames (CC BY 4.0), by scripts/pack-cities.ts. First the cities, largest first: name, country, lat, lng.
 * After an empty line, all their names in byte order: key, the city's number, and a star on its main name.
 */
export const CITIES_FILE = packagePath('server/data/cities.tsv.gz');

/** About this many of the cities have over 100,000 people. */
const LARGE_CITIES = 4700;

interface Gazetteer {
  cities: string[];
  /** Searched as it is. Parsed into objects, it would take ten times the memory. */
  names: Buffer;
}

let gazetteer: Gazetteer | undefined;

async function load(): Promise<Gazetteer> {
  const file = await promisify(gunzip)(await readFile(CITIES_FILE));
  const gap = file.indexOf('\n\n');
  return { cities: file.toString('utf8', 0, gap).split('\n'), names: file.subarray(gap + 1) };
}

/** Where the first line that sorts at or after `key` starts. `lines` starts and ends with a line break. */
function firstLineFrom(lines: Buffer, key: Buffer): number {
  let [low, high] = [1, lines.length];
  while (low < high) {
    const start = lines.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const end = lines.indexOf('\n', start);
    if (key.compare(lines, start, end) > 0) low = end + 1;
    else high = start;
  }
  return low;
}

/** Cities with a name that starts with `key` and `fits`: whole names first, then main names, then the largest city. */
export async function findCities(
  key: string,
  limit: number,
  fits: (name: string) => boolean,
): Promise<(Place & { key: string })[]> {
  const { cities, names } = (gazetteer ??= await load());
  const from = firstLineFrom(names, Buffer.from(key));
  const to = firstLineFrom(names, Buffer.from(`${key}\u{10ffff}`));
  const hits = names
    .toString('utf8', from, to)
    .split('\n')
    .slice(0, -1)
    .map((line) => {
      const [name = '', city, isMain] = line.split('\t');
      return { name, city: Number(city), tier: (name === key ? 0 : 2) + (isMain ? 0 : 1) };
    })
    .filter(({ name }) => fits(name))
    .sort((a, b) => a.tier - b.tier || a.city - b.city);

  const best = new Map<number, string>();
  for (const { city, name } of hits) if (best.size < limit && !best.has(city)) best.set(city, name);
  return [...best].map(([city, matched]) => {
    const [name = '', country = '', lat, lng] = cities[city]?.split('\t') ?? [];
    return { key: matched, name, country, small: city >= LARGE_CITIES, lat: Number(lat), lng: Number(lng) };
  });
}
