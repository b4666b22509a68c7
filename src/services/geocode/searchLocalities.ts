import type { Locality, LocalityName } from '../GeocodeService';
import { foldName } from './foldName';
import { CITIES, NEIGHBOURHOODS } from './localities';

const LARGEST_CITY_COUNT = 20;
const MAX_RESULT_COUNT = 40;
const MAX_QUERY_LENGTH = 100;

/** Other common spellings, by French name. */
const ALTERNATE_NAMES: Record<string, string[]> = {
  Casablanca: ['Dar El Beida', 'كازابلانكا'],
  Fès: ['Fez'],
  Tanger: ['Tangiers'],
  Marrakech: ['Marrakesh'],
  Laâyoune: ['Layoune'],
  'Es-Semara': ['Smara'],
  Guéliz: ['كيليز', 'كليز'],
};

/** Each word with the words after it, so that "el jadida", "eljadida" and "jadida" all match. */
function createSearchKeys({ latin, arabic }: LocalityName): string[] {
  return [latin, arabic, ...(ALTERNATE_NAMES[latin] ?? [])]
    .map(foldName)
    .flatMap(words => words.map((_, index) => words.slice(index).join('')))
    .flatMap(key => (key.startsWith('ال') ? [key, key.slice(2)] : [key]));
}

const SEARCH_INDEX = [...CITIES, ...NEIGHBOURHOODS].map(locality => {
  const ownKeys = createSearchKeys(locality.neighbourhood ?? locality.city);
  const cityKeys = locality.neighbourhood ? createSearchKeys(locality.city) : [];
  return { locality, ownKeys, allKeys: [...ownKeys, ...cityKeys] };
});

function hasPrefix(keys: string[], prefix: string): boolean {
  return keys.some(key => key.startsWith(prefix));
}

/** Returns matches on a locality's own name first, then matches that need its city's name. */
export function searchLocalities(query: string): Locality[] {
  if (query.trim() === '') {
    return CITIES.slice(0, LARGEST_CITY_COUNT);
  }
  const words = foldName(query.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) {
    return [];
  }
  const ownMatches = SEARCH_INDEX.filter(({ ownKeys }) => hasPrefix(ownKeys, words.join('')));
  const wordMatches = SEARCH_INDEX.filter(({ allKeys }) =>
    words.every(word => hasPrefix(allKeys, word)),
  );
  return [...new Set([...ownMatches, ...wordMatches])]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ locality }) => locality);
}
