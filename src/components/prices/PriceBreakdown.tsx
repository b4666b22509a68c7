import { useTranslation } from 'react-i18next';

import { Badge } from '../feedback/Badge';
import { Column, Divider } from '../layout/Stack';
import { AmountRow } from './AmountRow';

type PriceBreakdownProps = {
  subtotalMad: number;
  deliveryFeeMad: number;
  totalMad: number;
  isPickup?: boolean;
  totalLabel?: string;
};

export function PriceBreakdown({
  subtotalMad,
  deliveryFeeMad,
  totalMad,
  isPickup,
  totalLabel,
}: PriceBreakdownProps) {
  const { t } = useTranslation();
  const badge = (
    <Badge isInline tone="success" label={t(isPickup ? 'mode.pickup' : 'price.flatFee')} />
  );
  return (
    <Column gap="sm">
      <AmountRow label={t('price.subtotal')} amountMad={subtotalMad} />
      <AmountRow label={t('price.delivery')} amountMad={deliveryFeeMad} badge={badge} />
      <Divider />
      <AmountRow label={totalLabel ?? t('price.total')} amountMad={totalMad} emphasis="total" />
    </Column>
  );
}
