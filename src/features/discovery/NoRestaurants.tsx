import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { setBrowsingMode } from '../restaurant/browsingModeStore';
import type { RestaurantFilters } from './useRestaurantList';

const ILLUSTRATIONS = {
  noFavourites: { icon: 'heart-outline', palette: 'pink' },
  search: { icon: 'magnify', palette: 'saffron' },
  favourites: { icon: 'heart-outline', palette: 'pink' },
  pickup: { icon: 'walk', palette: 'green' },
  area: { icon: 'store-clock-outline', palette: 'terracotta' },
} as const;

function getEmptyReason({
  mode,
  query,
  restaurantIds,
}: RestaurantFilters): keyof typeof ILLUSTRATIONS {
  if (restaurantIds?.length === 0) {
    return 'noFavourites';
  }
  if (query !== '') {
    return 'search';
  }
  if (restaurantIds !== null) {
    return 'favourites';
  }
  return mode === 'pickup' ? 'pickup' : 'area';
}

type NoRestaurantsProps = { filters: RestaurantFilters; onClearFilters: () => void };

export function NoRestaurants({ filters, onClearFilters }: NoRestaurantsProps) {
  const { t } = useTranslation('discovery');
  const navigation = useAppNavigation();
  const reason = getEmptyReason(filters);

  function relaxFilters() {
    if (reason === 'area') {
      navigation.navigate('LocalityPicker');
    } else if (reason === 'pickup') {
      setBrowsingMode('delivery');
    } else {
      onClearFilters();
    }
  }

  return (
    <EmptyState
      {...ILLUSTRATIONS[reason]}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={{ label: t(`empty.${reason}.action`), onPress: relaxFilters }}
    />
  );
}
