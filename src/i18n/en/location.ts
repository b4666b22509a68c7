import type { Catalog } from '../Catalog';

export const location: Catalog<'location'> = {
  map: 'Map: move it to place the pin',
  pinAddress: 'Address of the pin',
  useMyPosition: 'Use my position',
  outsideMorocco: {
    title: 'The pin is outside Morocco',
    message: 'Move the map or search for a neighbourhood.',
  },
  search: {
    open: 'Search',
    title: 'Find a place',
    placeholder: 'City or neighbourhood',
    empty: 'No place found. Try the nearest city, then move the map.',
  },
  failure: {
    denied: 'Location is not allowed. Move the map or search for a neighbourhood.',
    unavailable: 'Your position was not found. Turn on the phone’s location, then try again.',
    outsideMorocco: 'You are outside Morocco. Search for a city or a neighbourhood.',
  },
  blocked: {
    title: 'Location is not allowed',
    message: 'Allow location in the phone’s settings, or move the map by hand.',
    openSettings: 'Open settings',
  },
};
