import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Badge, Column, Icon, Row, Stepper, Text, Thumbnail, Touchable } from '../../components';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';
import { sizes, spacing } from '../../theme';
import { type BasketLine, MAX_LINE_QTY } from './basket';
import { calculateLinePrice } from './pricing';

type BasketLineRowProps = {
  line: BasketLine;
  isSoldOut: boolean;
  onEdit: () => void;
  onChangeQty: (qty: number) => void;
  onRemove: () => void;
};

export function BasketLineRow({
  line,
  isSoldOut,
  onEdit,
  onChangeQty,
  onRemove,
}: BasketLineRowProps) {
  const { t } = useTranslation(['basket', 'common', 'restaurant']);
  const format = useFormat();
  const thumbnailUri = usePhotoUrl(line.thumbnailUrl);
  const details = [
    line.options.map(option => option.name).join(' · '),
    line.note && t('common:quoted', { text: isolateText(line.note) }),
    line.qty > 1 &&
      t('unitPrice', { price: format.money(calculateLinePrice({ ...line, qty: 1 })) }),
  ].filter(Boolean);

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {thumbnailUri && <Thumbnail uri={thumbnailUri} id={line.itemId} name={line.name} />}
      <Column isFlexible>
        <Touchable
          accessibilityHint={t('common:actions.edit')}
          onPress={() => onEdit()}
          style={styles.editTarget}
        >
          <Column isFlexible>
            <Text variant="label">{line.name}</Text>
            {details.map((detail, index) => (
              <Text key={index} variant="bodySmall" color="textSecondary">
                {detail}
              </Text>
            ))}
          </Column>
          <Icon name="pencil-outline" size={18} color="textSecondary" />
        </Touchable>
        <Row justify="space-between" isWrapping>
          <Row isWrapping>
            <Text variant="label">{format.money(calculateLinePrice(line))}</Text>
            {isSoldOut && <Badge label={t('restaurant:soldOut')} tone="error" isInline />}
          </Row>
          <Stepper
            label={line.name}
            value={line.qty}
            min={1}
            max={MAX_LINE_QTY}
            onChange={onChangeQty}
            onRemove={onRemove}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  editTarget: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xs,
  },
});
