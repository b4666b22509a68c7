import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useAddresses } from './addressQueries';

/** The entry to the address list in Account. */
export function AddressesRow() {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const count = useAddresses().data?.length;
  return (
    <ListRow
      icon="map-marker-outline"
      title={t('title')}
      subtitle={count ? t('count', { count }) : t('subtitle')}
      onPress={() => navigation.navigate('AddressList')}
    />
  );
}
