import { Badge, Button, Card, IconCircle, type IconName, Row, Text } from '../../components';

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
      <Row gap="md">
        <IconCircle icon={icon} />
        <Row isFlexible isWrapping justify="space-between">
          <Text variant="label">{title}</Text>
          <Badge
            label={status}
            tone={remedy ? 'warning' : 'success'}
            icon={remedy ? 'alert-outline' : 'check'}
          />
        </Row>
      </Row>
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
