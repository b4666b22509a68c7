import { type ComponentProps, useCallback, useState } from 'react';

import type { MenuItemRead, OrderMode, RestaurantDetails } from '../../api/generated';
import { addLine, getBasket } from '../basket/basketStore';
import { ItemSheet } from '../basket/ItemSheet';
import { ReplaceBasketSheet } from '../basket/ReplaceBasketSheet';
import { useSheetTarget } from '../../lib/useSheetTarget';
import { useBrowsingMode } from '../restaurant/browsingModeStore';
import { BasketBar } from './BasketBar';
import { MenuList } from './MenuList';

function getInitialMode(restaurant: RestaurantDetails, browsingMode: OrderMode): OrderMode {
  const prefersPickup = browsingMode === 'pickup' || restaurant.deliveryAvailable === false;
  return prefersPickup && restaurant.pickupEnabled ? 'pickup' : 'delivery';
}

/** The menu with the sheets that add its items to the basket. */
export function RestaurantMenu(props: Omit<ComponentProps<typeof MenuList>, 'onPressItem'>) {
  const { restaurant } = props;
  const browsingMode = useBrowsingMode();
  const { open: openItemSheet, ...itemSheet } = useSheetTarget<MenuItemRead>();
  const [itemAwaitingReplace, setItemAwaitingReplace] = useState<MenuItemRead | null>(null);

  const selectItem = useCallback(
    (item: MenuItemRead) => {
      const basket = getBasket();
      if (basket && basket.restaurant.id !== restaurant.id) {
        setItemAwaitingReplace(item);
      } else {
        openItemSheet(item);
      }
    },
    [openItemSheet, restaurant.id],
  );

  // The old basket is kept until the new line is added, in case the item sheet is dismissed.
  function confirmReplace() {
    if (itemAwaitingReplace) {
      openItemSheet(itemAwaitingReplace);
      setItemAwaitingReplace(null);
    }
  }

  return (
    <>
      <MenuList {...props} onPressItem={selectItem} />
      <BasketBar restaurantId={restaurant.id} />
      <ReplaceBasketSheet
        isOpen={itemAwaitingReplace !== null}
        onClose={() => setItemAwaitingReplace(null)}
        onConfirm={confirmReplace}
      />
      {itemSheet.target && (
        <ItemSheet
          key={itemSheet.key}
          isOpen={itemSheet.isOpen}
          onClose={itemSheet.close}
          item={itemSheet.target}
          onSubmit={line => addLine(restaurant, line, getInitialMode(restaurant, browsingMode))}
        />
      )}
    </>
  );
}
