import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  type AdminRestaurantRead,
  approveRestaurant,
  changeRestaurantZone,
} from '../../../api/generated';
import {
  Banner,
  Button,
  ConfirmSheet,
  SelectField,
  type SheetProps,
  showToast,
  SkeletonList,
} from '../../../components';
import { isolateText } from '../../../i18n';
import { useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { useSheetTarget } from '../../../lib/useSheetTarget';
import { QueryErrorBanner } from '../../queryViews/QueryErrorBanner';
import { useAdminMutation } from '../adminQueries';
import { rankZones } from './zoneGeometry';
import { useZones } from './zoneQueries';

const ENDPOINTS = { approveRestaurant, changeZone: changeRestaurantZone };

type Assignment = { actionName: keyof typeof ENDPOINTS; restaurant: AdminRestaurantRead };

type ZoneFieldProps = {
  restaurant: AdminRestaurantRead;
  zoneId: string | undefined;
  onChange: (zoneId: string) => void;
};

function ZoneField({ restaurant, zoneId, onChange }: ZoneFieldProps) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const { data: zones, error, refetch } = useZones();
  if (zones === undefined) {
    return error ? (
      <QueryErrorBanner error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }
  if (zones.length === 0) {
    return null;
  }
  const selectedZone = zones.find(zone => zone.id === zoneId);
  const options = rankZones(zones, restaurant).map(({ zone, distanceKm }) => ({
    value: zone.id,
    label: zone.name,
    detail: t('assignment.distance', { distance: format.distance(distanceKm) }),
  }));
  const termsKey = zoneId === restaurant.suggestedZone?.id ? 'assignment.suggested' : 'zones.terms';

  return (
    <>
      <SelectField
        label={t('assignment.zone')}
        placeholder={t('assignment.placeholder')}
        options={options}
        value={zoneId}
        onChange={onChange}
      />
      {selectedZone && (
        <Banner
          icon="map-marker-radius-outline"
          message={t(termsKey, {
            fee: format.shortMoney(selectedZone.deliveryFeeMad),
            radius: format.distance(selectedZone.radiusKm),
          })}
        />
      )}
    </>
  );
}

function ZoneAssignmentSheet({ actionName, restaurant, isOpen, onClose }: Assignment & SheetProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { suggestedZone, zone, lat, lng } = restaurant;
  const initialZone = actionName === 'changeZone' ? zone : suggestedZone;
  const [zoneId, setZoneId] = useState(initialZone?.id);
  const mutation = useAdminMutation((selectedZoneId: string) =>
    callApi(
      ENDPOINTS[actionName]({
        path: { restaurantId: restaurant.id },
        body: { zoneId: selectedZoneId },
      }),
    ),
  );

  function finishAssignment() {
    onClose();
    showToast(t(`actions.${actionName}.done`), 'success');
  }

  function openZoneEditor() {
    onClose();
    navigation.navigate('ZoneEditor', { center: { lat, lng } });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`actions.${actionName}.title`, { name: isolateText(restaurant.name) })}
      message={t(`actions.${actionName}.message`)}
      confirmLabel={t(`actions.${actionName}.label`)}
      isConfirmDisabled={zoneId === undefined}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => zoneId && mutation.mutate(zoneId, { onSuccess: finishAssignment })}
    >
      {suggestedZone === null && (
        <>
          <Banner tone="warning" message={t('assignment.noZone')} />
          <Button
            label={t('assignment.createZone')}
            icon="plus"
            variant="tonal"
            onPress={openZoneEditor}
          />
        </>
      )}
      <ZoneField restaurant={restaurant} zoneId={zoneId} onChange={setZoneId} />
    </ConfirmSheet>
  );
}

/** Approves a restaurant, or moves it to another zone. Both need the choice of a zone. */
export function useZoneAssignmentSheet(): {
  openZoneAssignment: (
    actionName: Assignment['actionName'],
    restaurant: AdminRestaurantRead,
  ) => void;
  zoneAssignmentSheet: ReactNode;
} {
  const { target, key, isOpen, open, close } = useSheetTarget<Assignment>();
  return {
    openZoneAssignment: (actionName, restaurant) => open({ actionName, restaurant }),
    zoneAssignmentSheet: target && (
      <ZoneAssignmentSheet key={key} {...target} isOpen={isOpen} onClose={close} />
    ),
  };
}
