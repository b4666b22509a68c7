import { Badge, Button, Card, type IconName, ListRow, Text } from '../../components';

type Props = {
  icon: IconName;
  title: string;
  status: string;
  /** Present while the setting blocks alerts. */
  remedy?: { explanation: string; label: string; onPress: () => void };
};

export function SettingCard({ icon, title, status, remedy }: Props) {
  return (
    <Card>
      <ListRow
        isDense
        icon={icon}
        title={title}
        end={
          <Badge
            label={status}
            tone={remedy ? 'warning' : 'success'}
            icon={remedy ? 'alert-outline' : 'check'}
          />
        }
      />
      {remedy && (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {remedy.explanation}
          </Text>
          <Button label={remedy.label} variant="tonal" size="compact" onPress={remedy.onPress} />
        </>
      )}
    </Card>
  );
}
