import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeGeocodeService } from '../../../dev/fakes/fakeLocation';
import {
  createId,
  createRestaurantSummary,
  pressButton,
  renderScreen,
  replyWithFailure,
  setAppState,
} from '../../../dev/testing';
import { getBrowsingLocation } from '../location/browsingLocationStore';
import { setFavourite } from '../restaurant/favouritesStore';
import { HomeScreen } from './HomeScreen';

const LIST_ROUTE = 'GET /restaurants';
const DENIED_PHONE = { whenInUsePermission: 'denied', promptAnswer: 'denied' };
const nearby = createRestaurantSummary();
const pickupOnly = createRestaurantSummary({
  name: 'Friture Aïn Sebaâ',
  distanceKm: 8.4,
  isNearby: false,
  deliveryAvailable: false,
  deliveryEta: null,
});

function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

function renderHome({ reply = createPage([nearby, pickupOnly]), phone } = {}) {
  return renderScreen(HomeScreen, { phone, api: { [LIST_ROUTE]: reply } });
}

function getLastQuery(api) {
  return api.getRequests(LIST_ROUTE).at(-1).query;
}

describe('location', () => {
  test('offers localities when the permission is refused, and lists the chosen one', async () => {
    await renderHome({ phone: DENIED_PHONE });
    expect(await screen.findByText(/Location is turned off/)).toBeVisible();

    await pressButton(/Maârif, Casablanca/);

    expect(await screen.findByText(nearby.name)).toBeVisible();
  });

  test('offers localities when the fix times out', async () => {
    await renderHome({ phone: { position: null } });

    expect(await screen.findByText(/Your location could not be found/)).toBeVisible();
  });

  test('offers localities outside Morocco', async () => {
    const reverseGeocode = jest.spyOn(fakeGeocodeService, 'reverseGeocode').mockReturnValue(null);
    await renderHome();

    expect(await screen.findByText(/only available in Morocco/)).toBeVisible();
    reverseGeocode.mockRestore();
  });

  test('uses the position once a blocked permission is granted in Settings', async () => {
    const { services } = await renderHome({ phone: { whenInUsePermission: 'blocked' } });
    await pressButton('Turn on location');
    expect(services.phone.getState().openedUrls).toHaveLength(1);

    services.phone.setState({ whenInUsePermission: 'granted' });
    await setAppState('active');

    expect(await screen.findByText(nearby.name)).toBeVisible();
  });

  test('keeps a chosen locality when the position becomes available', async () => {
    const { services } = await renderHome({ phone: DENIED_PHONE });
    await pressButton(/Maârif, Casablanca/);

    services.phone.setState({ whenInUsePermission: 'granted', position: { lat: 34, lng: -6.8 } });
    await setAppState('active');

    expect(getBrowsingLocation().source).toBe('manual');
  });

  test('keeps the last list when the phone has moved and the request fails', async () => {
    const { api, services } = await renderHome();
    await screen.findByText(nearby.name);
    api.stub({ [LIST_ROUTE]: replyWithFailure('timeout') });

    services.phone.setState({ position: { lat: 33.6, lng: -7.6 } });
    await setAppState('active');

    await waitFor(() => expect(getLastQuery(api).lat).toBe('33.6'));
    expect(await screen.findByText(/last saved list/)).toBeVisible();
    expect(screen.getByText(nearby.name)).toBeVisible();
  });
});

describe('list', () => {
  test('groups by distance and marks a pickup-only restaurant', async () => {
    await renderHome();

    expect(await screen.findByRole('button', { name: /Friture.*pickup only/ })).toBeVisible();
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Near you',
      'A little farther',
    ]);
  });

  test('requests pickup restaurants and hides the fee in pickup mode', async () => {
    const { api } = await renderHome();
    await screen.findByText(/Delivery 10/);

    await pressButton('Pickup', 'tab');

    expect(await screen.findByText(nearby.name)).toBeVisible();
    expect(getLastQuery(api).mode).toBe('pickup');
    expect(screen.queryByText(/Delivery 10/)).toBeNull();
  });

  test('loads the next page at the end of the list', async () => {
    await renderHome({
      reply: ({ query }) => (query.cursor ? createPage([pickupOnly]) : createPage([nearby], 'a')),
    });

    expect(await screen.findByText(pickupOnly.name)).toBeVisible();
    expect(screen.getByText(nearby.name)).toBeVisible();
  });

  test('reloads on pull to refresh', async () => {
    const { api } = await renderHome({ reply: createPage([nearby]) });
    await screen.findByText(nearby.name);
    api.stub({ [LIST_ROUTE]: createPage([pickupOnly]) });
    const [list] = screen.container.queryAll(node => node.props.refreshControl !== undefined);

    await act(list.props.refreshControl.props.onRefresh);

    expect(await screen.findByText(pickupOnly.name)).toBeVisible();
  });

  test('loads on Retry after an error', async () => {
    const { api } = await renderHome({ reply: replyWithFailure('network') });
    await screen.findByText('Could not load');
    api.stub({ [LIST_ROUTE]: createPage([nearby]) });

    await pressButton('Retry');

    expect(await screen.findByText(nearby.name)).toBeVisible();
  });

  test('leads from an empty list to the locality picker', async () => {
    const { getLastNavigation } = await renderHome({ reply: createPage([]) });

    await pressButton('Change neighbourhood');

    expect(getLastNavigation().name).toBe('LocalityPicker');
  });
});

describe('filters', () => {
  test('debounces a search and opens the menu at the matched dish', async () => {
    const matchedDish = { id: createId(), name: 'Harira', priceMad: 12 };
    const { api, getLastNavigation } = await renderHome({
      reply: ({ query }) => createPage([query.query ? { ...nearby, matchedDish } : nearby]),
    });
    await screen.findByText(nearby.name);
    const searchField = screen.getByLabelText('Search restaurants or dishes');

    await fireEvent.changeText(searchField, 'har');
    await fireEvent.changeText(searchField, ' harira ');
    await pressButton(/Harira/);

    const queries = api.getRequests(LIST_ROUTE).map(request => request.query.query);
    expect(queries).toEqual([undefined, 'harira']);
    expect(getLastNavigation().params).toEqual({
      restaurantId: nearby.id,
      matchedItemId: matchedDish.id,
    });
  });

  test('filters by favourites', async () => {
    setFavourite(nearby.id, true);
    const { api } = await renderHome();

    await pressButton('Favourites only', 'checkbox');

    await waitFor(() => expect(getLastQuery(api).restaurantIds).toBe(nearby.id));
  });

  test('explains favourites without a request when there are none', async () => {
    const { api } = await renderHome();
    await screen.findByText(nearby.name);

    await pressButton('Favourites only', 'checkbox');

    expect(await screen.findByText('No favourites yet')).toBeVisible();
    expect(api.getRequests(LIST_ROUTE)).toHaveLength(1);
  });
});
