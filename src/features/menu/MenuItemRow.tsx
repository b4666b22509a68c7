import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuItemRead } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Badge, Column, Icon, Row, Text, Thumbnail, Touchable } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { colors, radius, shadows, spacing } from '../../theme';
import { useItemQty } from '../basket/basketStore';

const THUMBNAIL_SIZE = 96;
const ADD_MARK_SIZE = 36;

/** Drawn as a button, but the whole row is the touch target. */
function AddMark({ itemId, isOnPhoto }: { itemId: string; isOnPhoto: boolean }) {
  const { t } = useTranslation(['restaurant', 'common']);
  const qty = useItemQty(itemId);
  return (
    <View
      role="img"
      aria-label={qty > 0 ? `${t('inBasket')} ${qty}` : t('common:actions.add')}
      style={[styles.addMark, isOnPhoto && styles.onPhoto, qty > 0 && styles.inBasket]}
    >
      {qty > 0 ? (
        <Text variant="label" color="textInverse">
          {qty}
        </Text>
      ) : (
        <Icon name="plus" size={22} color="primaryText" />
      )}
    </View>
  );
}

type MenuItemRowProps = {
  item: MenuItemRead;
  hasDivider: boolean;
  /** Marks the dish that a search matched. */
  isHighlighted: boolean;
  onPress: (item: MenuItemRead) => void;
};

export const MenuItemRow = memo(
  ({ item, hasDivider, isHighlighted, onPress }: MenuItemRowProps) => {
    const { t } = useTranslation('restaurant');
    const format = useFormat();
    const thumbnailUri = usePhotoUrl(item.thumbnailUrl);
    const color = item.available ? 'textPrimary' : 'textSecondary';

    return (
      <Touchable
        disabled={!item.available}
        onPress={() => onPress(item)}
        style={[styles.row, isHighlighted && styles.highlighted]}
      >
        <Row gap="md" style={[styles.content, hasDivider && styles.divided]}>
          <Column gap="xs" isFlexible style={styles.details}>
            <Text variant="subtitle" color={color}>
              {item.name}
            </Text>
            {item.description ? (
              <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
                {item.description}
              </Text>
            ) : null}
            <Row isWrapping>
              <Text variant="label" color={color}>
                {format.money(item.priceMad)}
              </Text>
              {!item.available && <Badge label={t('soldOut')} isInline />}
            </Row>
          </Column>
          <View>
            {thumbnailUri && (
              <Thumbnail
                uri={thumbnailUri}
                id={item.id}
                name={item.name}
                size={THUMBNAIL_SIZE}
                isDimmed={!item.available}
              />
            )}
            {item.available && <AddMark itemId={item.id} isOnPhoto={thumbnailUri !== null} />}
          </View>
        </Row>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  highlighted: { backgroundColor: colors.warningContainer },
  content: { paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  details: { alignSelf: 'flex-start' },
  addMark: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: ADD_MARK_SIZE,
    minHeight: ADD_MARK_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
  onPhoto: {
    position: 'absolute',
    bottom: -spacing.xs,
    end: -spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.mapControl,
  },
  inBasket: { backgroundColor: colors.primary },
});
