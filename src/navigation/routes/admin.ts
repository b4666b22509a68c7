export type AdminTabParamList = {
  Verifications: undefined;
  AdminOrders: undefined;
  Zones: undefined;
};

export type AdminParamList = {};
