import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AddressRead } from '../../api/generated';
import {
  Button,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { QueryList } from '../queryViews/QueryList';
import { AddressCard } from './AddressCard';
import { useAddresses } from './addressQueries';
import { DeleteAddressSheet } from './DeleteAddressSheet';

export function AddressListScreen() {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const query = useAddresses();
  const [addressToDelete, setAddressToDelete] = useState<AddressRead | null>(null);
  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate('AddressForm'),
  } as const;

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <QueryList
        query={query}
        getKey={address => address.id}
        renderItem={address => (
          <AddressCard
            key={address.id}
            address={address}
            onDelete={() => setAddressToDelete(address)}
          />
        )}
        skeleton={<SkeletonList rowCount={3} thumbnailSize={40} />}
        emptyState={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        }
      />
      {query.data !== undefined && query.data.length > 0 && (
        <ScreenFooter>
          <Button {...addAction} />
        </ScreenFooter>
      )}
      <DeleteAddressSheet address={addressToDelete} onClose={() => setAddressToDelete(null)} />
    </Screen>
  );
}
