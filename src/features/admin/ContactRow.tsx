import { type IconName, ListRow } from '../../components';
import { formatPhone } from '../../lib/phone';
import { CallButton } from '../orders/CallButton';

type ContactRowProps = {
  name: string;
  /** Null or empty when the server hides or has erased the number. */
  phone: string | null;
  roleLabel: string;
  icon: IconName;
  /** Opens the contact's own page. A row without one shows the number in place of the role. */
  onPress?: () => void;
};

export function ContactRow({ name, phone, roleLabel, icon, onPress }: ContactRowProps) {
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={name}
      subtitle={phone && !onPress ? formatPhone(phone) : roleLabel}
      end={phone ? <CallButton name={name} phone={phone} /> : undefined}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
