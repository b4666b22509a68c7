import type { Catalog } from '../Catalog';

export const restaurant: Catalog<'restaurant'> = {
  verified: 'Verified',
  favourite: 'Favourite',
  favouritesFull: 'You already have {{max}} favourites. Remove one first.',
  status: {
    open: 'Open',
    paused: 'Paused',
    closed: 'Closed',
  },
  until: 'until {{time}}',
  notice: {
    paused: '{{name}} is paused.',
    closed: '{{name}} is closed.',
  },
  opens: {
    today: 'Opens at {{time}}.',
    tomorrow: 'Opens tomorrow at {{time}}.',
    later: 'Opens on {{day}} at {{time}}.',
  },
  pickupOnly: 'Outside delivery area, pickup only',
  outsideArea: 'Outside delivery area',
  stats: {
    fee: 'Flat delivery',
    eta: 'Estimated time',
    preparation: 'Preparation',
    minimum: 'Minimum',
    noMinimum: 'None',
  },
  hours: {
    title: 'Hours',
    usual: 'Usual hours',
    allDay: '24 hours',
    dates: 'From {{start}} to {{end}}',
  },
  categories: 'Categories',
  soldOut: 'Sold out',
  inBasket: 'In the basket',
  offline: 'No connection. This menu may have changed.',
  emptyMenu: {
    title: 'Menu in preparation',
    message: 'This restaurant has no dishes at the moment.',
  },
  notFound: {
    title: 'Restaurant unavailable',
    message: 'This restaurant is no longer listed on Houma.',
  },
  browse: 'See restaurants',
};
