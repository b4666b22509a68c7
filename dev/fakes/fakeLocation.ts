import type { GeocodeService, Locality } from '../../src/services/GeocodeService';
import type { LocationService } from '../../src/services/LocationService';
import type { LocationTracker } from '../../src/services/LocationTracker';
import {
  answerPermissionPrompt,
  MAARIF_POSITION,
  subscribeToField,
  type FakePhone,
} from './fakePhone';
import { calculateHeading } from './map/projection';

const MAARIF_LOCALITY: Locality = {
  ...MAARIF_POSITION,
  id: 'casablanca-maarif',
  city: { latin: 'Casablanca', arabic: 'الدار البيضاء' },
  neighbourhood: { latin: 'Maârif', arabic: 'المعاريف' },
};

export const fakeGeocodeService: GeocodeService = {
  searchLocalities: () => [MAARIF_LOCALITY],
  reverseGeocode: () => MAARIF_LOCALITY,
};

export function createFakeLocationService(phone: FakePhone): LocationService {
  return {
    checkPermission: async level => phone.getState()[`${level}Permission`],
    requestPermission: async level => answerPermissionPrompt(phone, `${level}Permission`),
    async getCurrentPosition() {
      const { position, whenInUsePermission } = phone.getState();
      if (position === null || whenInUsePermission !== 'granted') {
        throw new Error(`No location fix (whenInUsePermission is ${whenInUsePermission})`);
      }
      return position;
    },
  };
}

/** The JavaScript side of the tracker. `startTrackerSimulation` plays its native side. */
export function createFakeLocationTracker(phone: FakePhone): LocationTracker {
  return {
    startTracking: async options => phone.setState({ tracking: options }),
    stopTracking: async () => phone.setState({ tracking: null }),
    addFixListener: listener =>
      subscribeToField(phone, 'position', position => {
        const { tracking, destination } = phone.getState();
        if (tracking !== null && position !== null) {
          listener({ ...position, heading: calculateHeading(position, destination) });
        }
      }),
  };
}
