export type CustomerTabParamList = { Home: undefined; Orders: undefined; Basket: undefined };

export type CustomerParamList = {
  LocalityPicker: undefined;
  Restaurant: { restaurantId: string; matchedItemId?: string };
  BasketDetails: undefined;
  Checkout: undefined;
  Tracking: { orderId: string };
  Receipt: { orderId: string };
};
