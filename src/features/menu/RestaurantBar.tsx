import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RestaurantDetails } from '../../api/generated';
import { useIsOnline } from '../../api/useIsOnline';
import { BackButton, LightStatusBar, Row, showToast, Text } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { colors, durationsMs, spacing } from '../../theme';
import { MAX_FAVOURITE_COUNT, setFavourite, useFavouriteIds } from '../restaurant/favouritesStore';
import { HeartToggle } from '../restaurant/HeartToggle';
import { useOpenStateText } from './useOpenStateText';

type RestaurantBarProps = Pick<ViewProps, 'onLayout'> & {
  restaurant: RestaurantDetails;
  isCollapsed: boolean;
  hasTitle: boolean;
};

/** Two buttons over the cover, which become a titled header once the cover has scrolled away. */
export function RestaurantBar({ restaurant, isCollapsed, hasTitle, onLayout }: RestaurantBarProps) {
  const { t } = useTranslation(['restaurant', 'common']);
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const favouriteIds = useFavouriteIds();
  const { label, suffix } = useOpenStateText(restaurant.openState);
  const tone = isCollapsed ? 'neutral' : 'surface';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: durationsMs.toggle }),
  }));

  function changeFavourite(isFavourite: boolean) {
    if (isFavourite && favouriteIds.length >= MAX_FAVOURITE_COUNT) {
      showToast(t('favouritesFull', { max: MAX_FAVOURITE_COUNT }), 'error');
    } else {
      setFavourite(restaurant.id, isFavourite);
    }
  }

  return (
    <View pointerEvents={isCollapsed ? 'auto' : 'box-none'} onLayout={onLayout}>
      {!isCollapsed && <LightStatusBar />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <Row gap="md" pointerEvents="box-none" style={[styles.row, { marginTop: top }]}>
        <BackButton tone={tone} onPress={navigation.goBack} />
        <View style={styles.title}>
          {hasTitle && (
            <>
              <Text variant="title" numberOfLines={1}>
                {restaurant.name}
              </Text>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
                {isOnline ? label + suffix : t('common:offline')}
              </Text>
            </>
          )}
        </View>
        <HeartToggle
          accessibilityLabel={t('favourite')}
          tone={tone}
          isChecked={favouriteIds.includes(restaurant.id)}
          onChange={changeFavourite}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.surface, pointerEvents: 'none' },
  row: { minHeight: 56, paddingHorizontal: spacing.lg },
  title: { flex: 1, pointerEvents: 'none' },
});
