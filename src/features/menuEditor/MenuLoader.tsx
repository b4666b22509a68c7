import type { ReactNode } from 'react';

import type { MenuCategoryRead } from '../../api/generated';
import { LoadingScreen } from '../myRestaurant/LoadingScreen';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { useEditableMenu } from './menuQueries';

export type LoadedMenu = { restaurantId: string; categories: MenuCategoryRead[] };

type MenuLoaderProps = {
  title: string;
  onBack?: () => void;
  children: (menu: LoadedMenu) => ReactNode;
};

function RestaurantMenuLoader({
  restaurantId,
  children,
  ...headerProps
}: MenuLoaderProps & { restaurantId: string }) {
  const query = useEditableMenu(restaurantId);
  return query.data ? (
    children({ restaurantId, categories: query.data.categories })
  ) : (
    <LoadingScreen query={query} {...headerProps} />
  );
}

/** Renders an editor screen once the menu is loaded, and a skeleton or an error until then. */
export function MenuLoader(props: MenuLoaderProps) {
  return (
    <RestaurantLoader title={props.title} onBack={props.onBack}>
      {restaurant => <RestaurantMenuLoader {...props} restaurantId={restaurant.id} />}
    </RestaurantLoader>
  );
}
