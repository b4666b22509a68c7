import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, joinLabels, ListRow, SkeletonList, TextButton } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { AddressSummary } from '../addresses/AddressSummary';
import { AddressPickerSheet } from './AddressPickerSheet';
import { FulfillmentFooter } from './FulfillmentFooter';
import type { Checkout } from './useCheckout';

type DeliveryCardProps = { checkout: Checkout; onSelectAddress: (addressId: string) => void };

export function DeliveryCard({ checkout, onSelectAddress }: DeliveryCardProps) {
  const { addresses, address, restaurant } = checkout;
  const { t } = useTranslation(['checkout', 'addresses', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addAddress(): void {
    navigation.navigate('AddressForm', { isForCheckout: true });
  }

  if (addresses.isPending) {
    return <SkeletonList rowCount={1} thumbnailSize={40} />;
  }
  if (addresses.data === undefined) {
    return (
      <Card>
        <ListRow
          isDense
          icon="cloud-alert-outline"
          tone="info"
          title={t('address.title')}
          subtitle={t('address.loadError')}
          end={
            <TextButton
              label={t('common:actions.retry')}
              onPress={() => void addresses.refetch()}
            />
          }
        />
      </Card>
    );
  }
  if (address === undefined) {
    return (
      <Card>
        <ListRow
          isDense
          icon="map-marker-outline"
          title={t('address.emptyTitle')}
          subtitle={t('address.emptyMessage')}
        />
        <Button
          variant="tonal"
          size="compact"
          icon="plus"
          label={t('addresses:add')}
          onPress={addAddress}
        />
      </Card>
    );
  }

  const eta = restaurant?.deliveryEta;
  const range = eta && format.minuteRange(eta.minMinutes, eta.maxMinutes);
  const changeButton = (
    <TextButton
      label={t('common:actions.change')}
      accessibilityLabel={joinLabels(t('common:actions.change'), t('address.title'))}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  return (
    <Card>
      <AddressSummary address={address} end={changeButton} />
      <FulfillmentFooter
        estimate={range ? t('address.eta', { range }) : undefined}
        action={{ icon: 'plus', label: t('address.new'), onPress: addAddress }}
      />
      <AddressPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        addresses={addresses.data}
        selectedId={address.id}
        onSelect={onSelectAddress}
        onAdd={addAddress}
      />
    </Card>
  );
}
