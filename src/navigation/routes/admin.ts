import type { AdminZoneRead, PeriodUnit } from '../../api/generated';
import type { CashSide } from '../../features/cash/cashQueries';
import type { Coordinate } from '../../lib/coordinate';

export type AdminTabParamList = {
  Verifications: undefined;
  AdminOrders: undefined;
  Zones: undefined;
};

export type AdminParamList = {
  AdminSearch: undefined;
  AdminUser: { userId: string };
  AdminRestaurant: { restaurantId: string };
  RestaurantPin: { restaurantId: string; pin: Coordinate; addressText: string };
  AdminOrder: { orderId: string };
  /** Without `zone`, it creates a zone, starting at `center`. */
  ZoneEditor: { zone?: AdminZoneRead; center?: Coordinate };
  ZoneRestaurants: { zoneId: string; zoneName: string };
  /** `id` and `name` are those of the courier or of the restaurant, as `side` says. */
  AdminStatements: { side: CashSide; id: string; name: string };
  AdminStatement: { courierId: string; restaurantId: string; period: PeriodUnit };
  AuditLog: undefined;
};
