import { useFormat } from '../../lib/useFormat';
import { Text } from '../base/Text';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useIsNarrowScreen } from '../screen/useIsNarrowScreen';

type CashPanelProps = { title: string; subtitle?: string; amountMad: number };

export function CashPanel({ title, subtitle, amountMad }: CashPanelProps) {
  const format = useFormat();
  // On a narrow screen, the title needs the icon's space.
  const isNarrow = useIsNarrowScreen();
  return (
    <Card variant="inset">
      <ListRow
        isDense
        icon={isNarrow ? undefined : 'cash'}
        tone="success"
        title={title}
        subtitle={subtitle}
        end={<Text variant="title">{format.money(amountMad)}</Text>}
      />
    </Card>
  );
}
