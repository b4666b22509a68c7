import type { AddressRead } from '../../src/api/generated';
import { createId } from './factories';

export function createAddressRead(overrides: Partial<AddressRead> = {}): AddressRead {
  return {
    id: createId(),
    label: 'Home',
    text: 'Maârif, Casablanca',
    lat: 33.585,
    lng: -7.633,
    details: '24 rue des Orangers',
    instructions: '',
    isDefault: false,
    ...overrides,
  };
}
