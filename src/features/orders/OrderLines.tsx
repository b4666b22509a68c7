import type { OrderLineRead } from '../../api/generated';
import { OrderLineList } from '../../components';

type OrderLinesProps = { lines: readonly OrderLineRead[]; hasPrices?: boolean };

export function OrderLines({ lines, hasPrices = true }: OrderLinesProps) {
  return (
    <OrderLineList
      lines={lines.map(({ qty, name, options, note, linePriceMad }) => ({
        qty,
        name,
        note,
        optionNames: options,
        amountMad: hasPrices ? linePriceMad : undefined,
      }))}
    />
  );
}
