export type CustomerTabParamList = { Home: undefined; Orders: undefined; Basket: undefined };

export type CustomerParamList = {
  LocalityPicker: undefined;
  Restaurant: { restaurantId: string; matchedItemId?: string };
  BasketDetails: undefined;
  Checkout: { addressId?: string } | undefined;
  AddressList: undefined;
  /** Edits `addressId`, or adds an address. `isForCheckout` returns there with it selected. */
  AddressForm: { addressId?: string; isForCheckout?: boolean } | undefined;
  Tracking: { orderId: string };
  Receipt: { orderId: string };
};
