import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';
import { Text } from '../base/Text';
import { Column, Row } from '../layout/Stack';

export type OrderLineSummary = {
  qty: number;
  name: string;
  optionNames?: readonly string[];
  note?: string | null;
  /** The price of the whole line. Omit it to hide prices. */
  amountMad?: number;
};

export function OrderLineList({ lines }: { lines: readonly OrderLineSummary[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const detailProps = { variant: 'bodySmall', color: 'textSecondary' } as const;
  const quantityStyle = lines.some(({ qty }) => qty >= 10) ? styles.twoDigits : styles.oneDigit;

  return (
    <Column gap="sm">
      {lines.map(({ qty, name, optionNames = [], note, amountMad }, index) => (
        <Row key={index} accessible align="flex-start">
          <Text variant="label" color="primaryText" style={quantityStyle}>{`${qty}×`}</Text>
          <Column isFlexible>
            <Text>{name}</Text>
            {optionNames.length > 0 && <Text {...detailProps}>{optionNames.join(' · ')}</Text>}
            {note ? <Text {...detailProps}>{t('quoted', { text: isolateText(note) })}</Text> : null}
          </Column>
          {amountMad !== undefined && <Text>{format.money(amountMad)}</Text>}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  oneDigit: { minWidth: 22 },
  twoDigits: { minWidth: 30 },
});
