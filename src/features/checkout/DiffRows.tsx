import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BasketChangedDetails, LineChange } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Badge, Column, IconCircle, Row, Text, Thumbnail } from '../../components';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';
import type { BasketLine } from '../basket/basket';

const THUMBNAIL_SIZE = 48;

type DiffRowProps = {
  start: ReactNode;
  title: string;
  detail?: string;
  badgeLabel: string;
  oldAmountMad: number;
  /** Null for a line that leaves the basket. */
  newAmountMad: number | null;
};

function DiffRow({ start, title, detail, badgeLabel, oldAmountMad, newAmountMad }: DiffRowProps) {
  const { t } = useTranslation('checkout');
  const format = useFormat();
  const oldAmount = format.money(oldAmountMad);

  return (
    <Row gap="md" accessible style={styles.row}>
      {start}
      <Column gap="xs" isFlexible>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ) : null}
        <Row justify="space-between" isWrapping>
          <Badge isInline tone={newAmountMad === null ? 'error' : 'warning'} label={badgeLabel} />
          <Row isWrapping justify="flex-end" style={styles.amounts}>
            {newAmountMad !== oldAmountMad && (
              <Text
                accessibilityHint={t('diff.oldAmount')}
                variant="bodySmall"
                color="textSecondary"
                style={styles.oldAmount}
              >
                {oldAmount}
              </Text>
            )}
            {newAmountMad !== null && <Text variant="label">{format.money(newAmountMad)}</Text>}
          </Row>
        </Row>
      </Column>
    </Row>
  );
}

export function LineDiffRow({ line, change }: { line: BasketLine; change: LineChange }) {
  const { t } = useTranslation('checkout');
  const uri = usePhotoUrl(line.thumbnailUrl);
  const { kind, current, removedOptions } = change;
  const thumbnail = uri && (
    <Thumbnail
      uri={uri}
      id={line.itemId}
      name={line.name}
      size={THUMBNAIL_SIZE}
      isDimmed={!current}
    />
  );
  const options = removedOptions.map(isolateText).join(' · ');

  return (
    <DiffRow
      start={
        thumbnail ?? (
          <IconCircle icon="silverware-fork-knife" tone="neutral" size={THUMBNAIL_SIZE} />
        )
      }
      title={line.qty > 1 ? `${line.qty}× ${isolateText(line.name)}` : line.name}
      detail={options && t('diff.withoutOptions', { options })}
      badgeLabel={t(`diff.kinds.${kind}`)}
      oldAmountMad={change.expectedLinePriceMad}
      newAmountMad={current && current.linePriceMad}
    />
  );
}

export function FeeDiffRow({ diff }: { diff: BasketChangedDetails }) {
  const { t } = useTranslation('checkout');
  return (
    <DiffRow
      start={<IconCircle icon="moped-outline" tone="neutral" size={THUMBNAIL_SIZE} />}
      title={t('diff.deliveryFee')}
      badgeLabel={t('diff.kinds.price_changed')}
      oldAmountMad={diff.expectedDeliveryFeeMad}
      newAmountMad={diff.deliveryFeeMad}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  amounts: { flexGrow: 1, flexShrink: 1 },
  oldAmount: { textDecorationLine: 'line-through' },
});
