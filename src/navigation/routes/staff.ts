export type StaffTabParamList = { Board: undefined; Menu: undefined; Settings: undefined };

export type StaffParamList = {
  RestaurantHistory: { restaurantId: string };
  RestaurantStatements: { restaurantId: string };
};
