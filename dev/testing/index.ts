export { createAddressRead } from './addressFactory';
export { replyWithError, replyWithFailure } from './apiStub';
export type { ApiStubs, StubbedRequest } from './apiStub';
export {
  createBasket,
  createBasketLine,
  createMenu,
  createMenuItem,
  createRestaurantDetails,
  createRestaurantSummary,
} from './catalogFactories';
export {
  createCourier,
  createCourierUser,
  createDelivery,
  createEarnings,
  createJobOffer,
} from './courierFactories';
export { createId, createUser } from './factories';
export { createManagedRestaurant } from './managedRestaurantFactory';
export { createMenuEditorOptions } from './menuEditorOptions';
export { createOrderLine, createOrderRead } from './orderFactory';
export { pressButton } from './pressButton';
export { renderScreen, renderWithProviders } from './renderScreen';
export { setAppState, TEST_TOKEN } from './testEnvironment';
