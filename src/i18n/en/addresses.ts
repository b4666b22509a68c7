import type { Catalog } from '../Catalog';

export const addresses: Catalog<'addresses'> = {
  title: 'My addresses',
  subtitle: 'Home, work and other places',
  count_one: '{{count}} address',
  count_other: '{{count}} addresses',
  add: 'Add address',
  default: 'Default',
  setDefault: 'Set as default',
  labels: {
    home: 'Home',
    work: 'Work',
    other: 'Other',
  },
  empty: {
    title: 'No addresses yet',
    message: 'Save an address to have orders delivered to your door.',
  },
  deletion: {
    title: 'Delete this address?',
    message: 'Orders that you have already placed do not change.',
  },
  form: {
    pinHint: 'Put the pin on your door',
    labelKind: 'Address type',
    customLabel: 'Address name',
    customLabelPlaceholder: 'E.g. Mum’s place',
    customLabelRequired: 'Give this address a name.',
    details: 'Street, building, floor',
    detailsPlaceholder: 'E.g. 24 Rue Atlas, 3rd floor',
    detailsRequired: 'Enter the street or the building.',
    instructions: 'Instructions for the courier',
    instructionsPlaceholder: 'E.g. opposite the pharmacy',
    isDefault: 'Default address',
    save: 'Save address',
  },
};
