import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components';
import { formatPhone } from '../../lib/phone';
import { useServices } from '../../services/ServicesContext';

type CallButtonProps = { name: string; phone: string | null; size?: number };

/** Renders nothing without `phone`, which the server hides once an order is completed. */
export function CallButton({ name, phone, size = 44 }: CallButtonProps) {
  const { t } = useTranslation('orders');
  const { externalApps } = useServices();
  if (phone === null) {
    return null;
  }
  return (
    <IconButton
      icon="phone"
      tone="primary"
      size={size}
      accessibilityLabel={t('call', { name })}
      onPress={() =>
        externalApps
          .openDialer(phone)
          .catch(() => showToast(t('callFailed', { phone: formatPhone(phone) }), 'error'))
      }
    />
  );
}
