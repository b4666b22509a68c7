import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../lib/useFormat';
import { Text } from '../base/Text';
import { Row } from '../layout/Stack';

const TEXT_VARIANTS = { regular: 'body', strong: 'label', total: 'subtitle' } as const;

type AmountRowProps = {
  label: string;
  amountMad: number;
  emphasis?: keyof typeof TEXT_VARIANTS;
  badge?: ReactNode;
};

export function AmountRow({ label, amountMad, emphasis = 'regular', badge }: AmountRowProps) {
  const format = useFormat();
  const variant = TEXT_VARIANTS[emphasis];
  return (
    <Row accessible>
      <Row isFlexible isWrapping>
        <Text
          variant={variant}
          color={emphasis === 'regular' ? 'textSecondary' : 'textPrimary'}
          style={styles.label}
        >
          {label}
        </Text>
        {badge}
      </Row>
      <Text variant={variant}>{format.money(amountMad)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
