import type { UserRead } from '../../src/api/generated';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: createId(),
    phone: '+212612345678',
    name: 'Salma Bennani',
    roles: ['customer'],
    language: 'en',
    ...overrides,
  };
}
