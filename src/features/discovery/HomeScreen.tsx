import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row, Screen } from '../../components';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { sizes, spacing } from '../../theme';
import { setBrowsingLocation, useBrowsingLocation } from '../location/browsingLocationStore';
import { setBrowsingMode, useBrowsingMode } from '../restaurant/browsingModeStore';
import { useFavouriteIds } from '../restaurant/favouritesStore';
import { HeartToggle } from '../restaurant/HeartToggle';
import { ModeControl } from '../restaurant/ModeControl';
import { HomeHeader } from './HomeHeader';
import { LocalityPicker } from './LocalityPicker';
import { RestaurantList } from './RestaurantList';
import { useDeviceLocation } from './useDeviceLocation';

const SEARCH_DEBOUNCE_MS = 300;

type HomeScreenProps = {
  /** Shown above the unfiltered list. */
  banner?: ReactNode;
  /** Floats above the tab bar. */
  bottomBar?: ReactNode;
};

export function HomeScreen({ banner, bottomBar }: HomeScreenProps) {
  const { t } = useTranslation('discovery');
  const { top } = useSafeAreaInsets();
  const positionFailure = useDeviceLocation();
  const location = useBrowsingLocation();
  const mode = useBrowsingMode();
  const favouriteIds = useFavouriteIds();
  const scrollOffset = useSharedValue(0);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);

  function clearFilters() {
    setSearchText('');
    setIsFavouritesOnly(false);
  }

  if (location === null && positionFailure !== null) {
    return (
      <Screen background="surface">
        <View style={{ height: top }} />
        <LocalityPicker initialFailure={positionFailure} onSelect={setBrowsingLocation} />
      </Screen>
    );
  }

  const listHeader = (
    <>
      <Row>
        <Column isFlexible>
          <ModeControl value={mode} onChange={setBrowsingMode} />
        </Column>
        <HeartToggle
          accessibilityLabel={t('favouritesOnly')}
          tone="surface"
          size={sizes.touchTarget}
          isChecked={isFavouritesOnly}
          onChange={setIsFavouritesOnly}
        />
      </Row>
      {query === '' && !isFavouritesOnly && banner}
    </>
  );

  return (
    <Screen>
      <HomeHeader
        scrollOffset={scrollOffset}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <RestaurantList
        filters={{ mode, query, restaurantIds: isFavouritesOnly ? favouriteIds : null }}
        header={listHeader}
        scrollOffset={scrollOffset}
        onClearFilters={clearFilters}
      />
      <View pointerEvents="box-none" style={styles.bottomBar}>
        {bottomBar}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomBar: { position: 'absolute', bottom: spacing.sm, start: spacing.md, end: spacing.md },
});
