import { geocodeService } from '.';
import { CITIES, NEIGHBOURHOODS } from './localities';
import { NEIGHBOURHOOD_ROWS } from './neighbourhoods';

function searchIds(query) {
  return geocodeService.searchLocalities(query).map(({ id }) => id);
}

describe('searchLocalities', () => {
  test('returns the largest cities for an empty query', () => {
    expect(searchIds('  ').slice(0, 3)).toEqual(['casablanca', 'rabat', 'fes']);
  });

  test.each([
    ['MAARIF', 'casablanca/maarif'],
    [' maârif ', 'casablanca/maarif'],
    ['Maarif, Casa', 'casablanca/maarif'],
    ['rabat agdal', 'rabat/agdal'],
    ['laayoune', 'laayoune'],
    ['dakhla', 'dakhla'],
    ['eljadida', 'el-jadida'],
    ['jadida', 'el-jadida'],
    ["m'diq", 'mdiq'],
    ['Marrakesh', 'marrakech'],
    ['المعاريف', 'casablanca/maarif'],
    ['معاريف', 'casablanca/maarif'],
    ['اكادير', 'agadir'],
    ['أڭادير', 'agadir'],
    ['اسفى', 'safi'],
    ['طنجه', 'tanger'],
    ['مُرَّاكُـش', 'marrakech'],
  ])('ranks the locality named by "%s" first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test("lists a city's neighbourhoods after the city", () => {
    expect(searchIds('casa').slice(0, 2)).toEqual(['casablanca', 'casablanca/maarif']);
  });

  test.each(['Paris', '.*', '🍕'])('finds nothing for "%s"', query => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('reverseGeocode', () => {
  test('names a neighbourhood and its city in both scripts', () => {
    expect(geocodeService.reverseGeocode({ lat: 33.585, lng: -7.633 })).toMatchObject({
      city: { latin: 'Casablanca', arabic: 'الدار البيضاء' },
      neighbourhood: { latin: 'Maârif', arabic: 'المعاريف' },
    });
  });

  test.each([
    ['Merzouga', 31.099, -4.012, 'rissani'],
    ['Imlil', 31.136, -7.919, 'tahannaout'],
    ['Guerguerat', 21.427, -16.96, 'bir-gandouz'],
    ['the countryside east of Marrakech', 31.63, -7.88, 'marrakech'],
  ])('resolves %s to the nearest city', (_name, lat, lng, expectedId) => {
    expect(geocodeService.reverseGeocode({ lat, lng })?.id).toBe(expectedId);
  });

  test.each([
    ['Tarifa', 36.014, -5.604],
    ['Ceuta', 35.889, -5.32],
    ['Melilla', 35.292, -2.938],
    ['Maghnia', 34.847, -1.73],
    ['Beni Ounif', 32.049, -1.251],
    ['Tindouf', 27.671, -8.147],
    ['Nouadhibou', 20.942, -17.038],
    ['Fuerteventura', 28.5, -13.863],
    ['the Atlantic, 40 km from Casablanca', 33.9, -7.9],
    ['the Alboran Sea', 35.7, -4],
    ['an invalid coordinate', NaN, NaN],
  ])('returns null for %s', (_name, lat, lng) => {
    expect(geocodeService.reverseGeocode({ lat, lng })).toBeNull();
  });
});

describe('bundled localities', () => {
  const localities = [...CITIES, ...NEIGHBOURHOODS];

  test('have unique ids', () => {
    expect(new Set(localities.map(({ id }) => id)).size).toBe(localities.length);
  });

  test('attach every neighbourhood to a listed city', () => {
    expect(NEIGHBOURHOODS).toHaveLength(Object.values(NEIGHBOURHOOD_ROWS).flat().length);
  });

  test('resolve to their own city', () => {
    expect(localities.map(locality => geocodeService.reverseGeocode(locality)?.city)).toEqual(
      localities.map(({ city }) => city),
    );
  });
});
