import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuItemRead } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Icon, ListRow, Switch, Text, Thumbnail } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { colors, radius } from '../../theme';
import { CardSegment } from './CardSegment';

const THUMBNAIL_SIZE = 48;

type EditorItemRowProps = {
  item: MenuItemRead;
  isAvailable: boolean;
  isFirst: boolean;
  isLast: boolean;
  onAvailabilityChange: (itemId: string, available: boolean) => void;
};

function ItemRow({ item, isAvailable, onAvailabilityChange, ...segmentProps }: EditorItemRowProps) {
  const { t } = useTranslation('menuEditor');
  const navigation = useAppNavigation();
  const format = useFormat();
  const uri = usePhotoUrl(item.thumbnailUrl);
  const { id, name } = item;
  const priceText = format.money(item.priceMad);
  const soldOutText = (
    <>
      {`${priceText} · `}
      <Text variant="bodySmall" weight="semiBold" color="error">
        {t('soldOut')}
      </Text>
    </>
  );

  return (
    <CardSegment {...segmentProps}>
      <ListRow
        start={
          uri ? (
            <Thumbnail
              uri={uri}
              id={id}
              name={name}
              size={THUMBNAIL_SIZE}
              isDimmed={!isAvailable}
            />
          ) : (
            <View style={styles.photoSlot}>
              <Icon name="camera-plus-outline" size={22} color="textSecondary" />
            </View>
          )
        }
        title={name}
        subtitle={isAvailable ? priceText : soldOutText}
        onPress={() => navigation.navigate('MenuItem', { itemId: id })}
        end={
          <Switch
            // A recycled switch would animate from the value of its previous item.
            key={id}
            value={isAvailable}
            accessibilityLabel={t('availability', { name })}
            onChange={available => onAvailabilityChange(id, available)}
          />
        }
      />
    </CardSegment>
  );
}

export const EditorItemRow = memo(ItemRow);

const styles = StyleSheet.create({
  photoSlot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
});
