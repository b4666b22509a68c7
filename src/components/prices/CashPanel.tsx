import { useWindowDimensions } from 'react-native';

import { useFormat } from '../../lib/useFormat';
import { Text } from '../base/Text';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

/** On a narrower screen, or with larger text, the title needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 360;

type CashPanelProps = { title: string; subtitle?: string; amountMad: number };

export function CashPanel({ title, subtitle, amountMad }: CashPanelProps) {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card variant="inset">
      <ListRow
        isDense
        icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? 'cash' : undefined}
        tone="success"
        title={title}
        subtitle={subtitle}
        end={<Text variant="title">{format.money(amountMad)}</Text>}
      />
    </Card>
  );
}
