import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader } from '../../components';
import { RestaurantApplicationRow } from '../applications/RestaurantApplicationRow';
import { CourierApplicationRow } from '../courier/CourierApplicationRow';

export function WorkSection() {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionHeader title={t('workWithHouma')} />
      <ListCard>
        <RestaurantApplicationRow />
        <CourierApplicationRow />
      </ListCard>
    </>
  );
}
