import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radius, sizes, spacing } from '../../theme';
import { CountBubble } from '../base/CountBubble';
import { Icon, type IconName } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const ICON_SIZE = 24;

/** Returns a `tabBarIcon` option. */
export function createTabIcon(icon: IconName, selectedIcon: IconName) {
  return ({ focused }: { focused: boolean }) => (
    <Icon
      name={focused ? selectedIcon : icon}
      size={ICON_SIZE}
      color={focused ? 'primaryText' : 'textSecondary'}
    />
  );
}

/** Reads the `title`, `tabBarIcon` and `tabBarBadge` options. A badge of 0 is hidden. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textSecondary';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={joinLabels(title, tabBarBadge || undefined)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {title}
            </Text>
            {tabBarBadge ? (
              <View style={styles.count}>
                <CountBubble count={tabBarBadge} variant="tab" />
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // Equal widths, except where a long label needs more on a narrow screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.control,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.full,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
  count: { position: 'absolute', top: 3, start: '50%', marginStart: spacing.sm },
});
