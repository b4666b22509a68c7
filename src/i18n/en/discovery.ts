import type { Catalog } from '../Catalog';

export const discovery: Catalog<'discovery'> = {
  deliverTo: 'Deliver to',
  pickUpNear: 'Pick up near',
  locating: 'Locating…',
  changeLanguage: '{{glyph}}, change language',
  search: 'Search restaurants or dishes',
  favouritesOnly: 'Favourites only',
  sections: {
    nearby: 'Near you',
    nearbyDetail: 'Within 3\u00A0km',
    farther: 'A little farther',
  },
  deliveryFee: 'Delivery {{fee}}',
  readyIn: 'Ready in {{duration}}',
  offline: 'No connection. This is the last saved list.',
  empty: {
    area: {
      title: 'No open restaurant here',
      message: 'Come back a little later, or try another neighbourhood.',
      action: 'Change neighbourhood',
    },
    pickup: {
      title: 'No pickup around here',
      message: 'No open restaurant offers pickup.',
      action: 'Switch to delivery',
    },
    search: {
      title: 'No results',
      message: 'No open restaurant or dish matches your search.',
      action: 'See all restaurants',
    },
    noFavourites: {
      title: 'No favourites yet',
      message: 'Tap the heart on a restaurant’s page to find it here.',
      action: 'See all restaurants',
    },
    favourites: {
      title: 'No favourite available',
      message: 'Your favourites are closed or do not serve this neighbourhood.',
      action: 'See all restaurants',
    },
  },
  picker: {
    title: 'Where are you?',
    instruction: 'Choose your city or neighbourhood.',
    search: 'City or neighbourhood',
    noResults: 'No place matches. Try the nearest city.',
    useMyPosition: 'Use my location',
    enableLocation: 'Turn on location',
    failure: {
      denied: 'Location is turned off.',
      blocked: 'Location is turned off in Settings.',
      unavailable: 'Your location could not be found.',
      outsideMorocco: 'Houma is only available in Morocco.',
    },
  },
};
