import type { BoardParams } from '../../features/board/segments';

export type StaffTabParamList = { Board: BoardParams; Menu: undefined; Settings: undefined };

export type StaffParamList = {
  MenuItem: { itemId?: string; categoryId?: string } | undefined;
  MenuSort: { categoryId: string } | undefined;
  OpeningHours: undefined;
  DatedSchedule: { startDate: string } | undefined;
  Team: undefined;
  RestaurantHistory: { restaurantId: string };
  RestaurantStatements: { restaurantId: string };
};
