import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useAppNavigation } from '../../lib/navigation';

export function OpenDeliveryButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  return (
    <Button
      icon="moped"
      label={t('availability.openDelivery')}
      onPress={() => navigation.navigate('Delivery', { orderId })}
    />
  );
}
