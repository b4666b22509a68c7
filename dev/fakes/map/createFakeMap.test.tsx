import { render } from '@testing-library/react-native';

import { createFakeServices } from '../createFakeServices';

const START = { lat: 33.585, lng: -7.633 };
const RESTAURANT = { lat: 33.59, lng: -7.63 };
const CUSTOMER = { lat: 33.58, lng: -7.62 };

test("makes the end of the current leg the tracker's destination", async () => {
  const { DeliveryMap, phone } = createFakeServices();

  await render(
    <DeliveryMap
      accessibilityLabel="Map"
      camera={{ type: 'fit', coordinates: [START, CUSTOMER] }}
      routes={[
        { id: 'pickup', from: START, to: RESTAURANT, isCurrentLeg: true },
        { id: 'drop', from: RESTAURANT, to: CUSTOMER, isCurrentLeg: false },
      ]}
    />,
  );

  expect(phone.getState().destination).toEqual(RESTAURANT);
});
