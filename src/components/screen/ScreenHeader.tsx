import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxFontScales, spacing, type Tone } from '../../theme';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Stack';

const STACK_TITLE_PROPS = {
  variant: 'title',
  numberOfLines: 2,
  maxFontSizeMultiplier: maxFontScales.bar,
} as const;
/** A tab's title is one word, which must shrink instead of breaking. */
const TAB_TITLE_PROPS = {
  variant: 'headline',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

export function BackButton({ onPress, tone }: { onPress: () => void; tone?: Tone }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-left"
      tone={tone}
      accessibilityLabel={t('actions.back')}
      onPress={onPress}
    />
  );
}

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Small text above the title. */
  overline?: string;
  /** Without it, the header has the large title of a tab. */
  onBack?: () => void;
  end?: ReactNode;
  /** Rendered under the title row, as a segmented control is. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  overline,
  onBack,
  end,
  children,
}: ScreenHeaderProps) {
  const { top } = useSafeAreaInsets();
  const detailProps = { variant: 'bodySmall', color: 'textSecondary', numberOfLines: 1 } as const;

  return (
    <View style={[styles.header, Boolean(title) && styles.divided, { paddingTop: top }]}>
      <Row gap="md" style={styles.titleRow}>
        {onBack && <BackButton onPress={onBack} />}
        <Column isFlexible>
          {overline ? <Text {...detailProps}>{overline}</Text> : null}
          {title ? (
            <Text role="heading" {...(onBack ? STACK_TITLE_PROPS : TAB_TITLE_PROPS)}>
              {title}
            </Text>
          ) : null}
          {subtitle ? <Text {...detailProps}>{subtitle}</Text> : null}
        </Column>
        {end}
      </Row>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  titleRow: { minHeight: 56, paddingVertical: 6 },
  accessory: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
