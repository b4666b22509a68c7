export type CourierTabParamList = { Jobs: undefined; Earnings: undefined };

export type CourierParamList = {
  CourierStatements: undefined;
};
