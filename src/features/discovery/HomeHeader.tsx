import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BrandGradient,
  Icon,
  LightStatusBar,
  Row,
  SearchField,
  Text,
  Touchable,
} from '../../components';
import { useLanguage } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { colors, radius, sizes, spacing } from '../../theme';
import { LanguageSheet } from '../account/LanguageSheet';
import { useBrowsingLocation } from '../location/browsingLocationStore';
import { formatLocality } from '../location/localityText';
import { useBrowsingMode } from '../restaurant/browsingModeStore';

const COLLAPSIBLE_HEIGHT = 56;
/** The list starts under the part that scrolls away and under the rounded corners. */
export const HEADER_OVERLAP = COLLAPSIBLE_HEIGHT + radius.sheet;
const MAX_QUERY_LENGTH = 80;
const MAX_FONT_SCALE = 1.3;

function LocationButton() {
  const { t } = useTranslation('discovery');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const location = useBrowsingLocation();
  const mode = useBrowsingMode();
  const textProps = {
    color: 'textInverse',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable onPress={() => navigation.navigate('LocalityPicker')} style={styles.location}>
      <Text variant="caption" {...textProps}>
        {t(mode === 'delivery' ? 'deliverTo' : 'pickUpNear')}
      </Text>
      <Row gap="xs">
        <Icon name="map-marker" color="textInverse" />
        <Text variant="title" {...textProps} style={styles.locality}>
          {location ? formatLocality(location.locality, language) : t('locating')}
        </Text>
        <Icon name="chevron-down" size={22} color="textInverse" />
      </Row>
    </Touchable>
  );
}

function LanguageButton() {
  const { t } = useTranslation('discovery');
  const [isOpen, setIsOpen] = useState(false);
  // Written in the other script, for a reader who cannot read the current one.
  const glyph = useLanguage() === 'ar' ? 'FR' : 'ع';
  return (
    <>
      <Touchable
        aria-label={t('changeLanguage', { glyph })}
        onPress={() => setIsOpen(true)}
        style={styles.language}
      >
        <Text variant="subtitle" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {glyph}
        </Text>
      </Touchable>
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

type HomeHeaderProps = {
  scrollOffset: SharedValue<number>;
  searchText: string;
  onChangeSearchText: (text: string) => void;
};

export function HomeHeader({ scrollOffset, searchText, onChangeSearchText }: HomeHeaderProps) {
  const { t } = useTranslation('discovery');
  const { top } = useSafeAreaInsets();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.value, 0, COLLAPSIBLE_HEIGHT) }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - clamp((2 * scrollOffset.value) / COLLAPSIBLE_HEIGHT, 0, 1),
  }));

  return (
    <Animated.View style={[styles.header, slideStyle]}>
      <LightStatusBar />
      <BrandGradient style={[styles.gradient, { paddingTop: top + spacing.xs }]}>
        <Animated.View style={[styles.collapsible, fadeStyle]}>
          <LocationButton />
          <LanguageButton />
        </Animated.View>
        <SearchField
          variant="filled"
          placeholder={t('search')}
          maxLength={MAX_QUERY_LENGTH}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </BrandGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, marginBottom: -HEADER_OVERLAP },
  gradient: {
    padding: spacing.lg,
    borderBottomStartRadius: radius.sheet,
    borderBottomEndRadius: radius.sheet,
  },
  collapsible: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: COLLAPSIBLE_HEIGHT,
    paddingBottom: spacing.md,
  },
  location: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  locality: { flexShrink: 1 },
  language: {
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});
