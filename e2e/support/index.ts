export { expect } from '@playwright/test';

export * from './api';
export * from './basket';
export * from './checkout';
export * from './factories';
export * from './fixtures';
export * from './orders';
export * from './phone';
export * from './board';
export * from './deliveries';
export * from './restaurantSetup';
