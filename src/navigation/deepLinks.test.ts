import { parseDeepLink } from './deepLinks';

const ID = '3f2b8c1e-5d47-4a9b-8e21-6c0d9f7a1b34';

test.each([
  [`houma://restaurants/${ID}`, { name: 'Restaurant', params: { restaurantId: ID } }],
  [`houma://orders/${ID}/?source=sms`, { name: 'Tracking', params: { orderId: ID } }],
  ['houma://orders/12', null],
  [`houma://zones/${ID}`, null],
])('parses %s', (url, expected) => {
  expect(parseDeepLink(url, true)).toEqual(expected);
});

test('sends a guest from an order link to the Orders tab, which offers sign-in', () => {
  expect(parseDeepLink(`houma://orders/${ID}`, false)).toEqual({
    name: 'Tabs',
    params: { screen: 'Orders' },
  });
});
