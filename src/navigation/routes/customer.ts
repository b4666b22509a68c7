export type CustomerTabParamList = { Home: undefined; Orders: undefined; Basket: undefined };

export type CustomerParamList = {
  Restaurant: { restaurantId: string };
  Checkout: undefined;
  Tracking: { orderId: string };
  Receipt: { orderId: string };
};
