import { useFormat } from '../../lib/useFormat';
import { Text } from '../base/Text';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

type CashPanelProps = { title: string; subtitle?: string; amountMad: number };

export function CashPanel({ title, subtitle, amountMad }: CashPanelProps) {
  const format = useFormat();
  return (
    <Card variant="inset">
      <ListRow
        isDense
        icon="cash"
        tone="success"
        title={title}
        subtitle={subtitle}
        end={<Text variant="title">{format.money(amountMad)}</Text>}
      />
    </Card>
  );
}
