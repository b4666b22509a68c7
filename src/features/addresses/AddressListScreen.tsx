import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import type { AddressRead } from '../../api/generated';
import { useIsOnline } from '../../api/useIsOnline';
import {
  Button,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { AddressCard } from './AddressCard';
import { useAddresses } from './addressQueries';
import { DeleteAddressSheet } from './DeleteAddressSheet';

export function AddressListScreen() {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: addresses, error, isFetching, refetch } = useAddresses();
  const [addressToDelete, setAddressToDelete] = useState<AddressRead | null>(null);
  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate('AddressForm'),
  } as const;

  function renderAddresses() {
    if (addresses === undefined) {
      return error ? (
        <ErrorState
          message={getErrorMessage(error)}
          isRetrying={isFetching}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonList rowCount={3} thumbnailSize={40} />
      );
    }
    if (addresses.length === 0) {
      return (
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      );
    }
    return addresses.map(address => (
      <AddressCard
        key={address.id}
        address={address}
        onDelete={() => setAddressToDelete(address)}
      />
    ));
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScreenContent>
        {!isOnline && <OfflineBanner />}
        {renderAddresses()}
      </ScreenContent>
      {addresses !== undefined && addresses.length > 0 && (
        <ScreenFooter>
          <Button {...addAction} />
        </ScreenFooter>
      )}
      <DeleteAddressSheet address={addressToDelete} onClose={() => setAddressToDelete(null)} />
    </Screen>
  );
}
