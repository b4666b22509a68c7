import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { ListCard, ListRow, Switch } from '../../components';
import { useUpdateRestaurantSettings } from '../myRestaurant/myRestaurantQueries';
import { showErrorToast } from '../session/showErrorToast';
import { PauseSheet } from './PauseSheet';

type SettingSwitchRowProps = ComponentProps<typeof ListRow> & {
  restaurant: ManagedRestaurant;
  setting: 'isOpen' | 'pickupEnabled' | 'selfDeliveryEnabled';
};

function SettingSwitchRow({ restaurant, setting, ...rowProps }: SettingSwitchRowProps) {
  const update = useUpdateRestaurantSettings(restaurant.id);
  const value = update.isPending ? update.variables[setting] === true : restaurant[setting];
  const isDisabled = setting === 'isOpen' && restaurant.isSuspended;
  return (
    <ListRow
      {...rowProps}
      end={
        <Switch
          value={value && !isDisabled}
          isDisabled={isDisabled}
          accessibilityLabel={rowProps.title}
          onChange={isOn => update.mutate({ [setting]: isOn }, { onError: showErrorToast })}
        />
      }
    />
  );
}

export function ServiceCard({ restaurant }: { restaurant: ManagedRestaurant }) {
  const { t } = useTranslation('settings');
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const isReceivingOrders = restaurant.openState.status === 'open';
  return (
    <>
      <ListCard>
        <SettingSwitchRow
          restaurant={restaurant}
          setting="isOpen"
          icon="storefront-outline"
          tone={isReceivingOrders ? 'success' : 'neutral'}
          title={t('open.title')}
          subtitle={t(isReceivingOrders ? 'open.on' : 'open.off')}
        />
        {isReceivingOrders && (
          <ListRow
            icon="pause"
            title={t('pause.title')}
            subtitle={t('pause.subtitle')}
            onPress={() => setIsPauseSheetOpen(true)}
          />
        )}
        <SettingSwitchRow
          restaurant={restaurant}
          setting="pickupEnabled"
          icon="walk"
          title={t('pickup.title')}
          subtitle={t('pickup.subtitle')}
        />
        <SettingSwitchRow
          restaurant={restaurant}
          setting="selfDeliveryEnabled"
          icon="moped-outline"
          title={t('selfDelivery.title')}
          subtitle={t('selfDelivery.subtitle')}
        />
      </ListCard>
      <PauseSheet
        restaurantId={restaurant.id}
        isOpen={isPauseSheetOpen}
        onClose={() => setIsPauseSheetOpen(false)}
      />
    </>
  );
}
