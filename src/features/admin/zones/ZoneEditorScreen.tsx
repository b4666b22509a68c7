import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { callApi } from '../../../api/callApi';
import { getErrorMessage } from '../../../api/errorMessages';
import { createZone, updateZone } from '../../../api/generated';
import {
  Banner,
  Button,
  LeaveGuard,
  ListRow,
  MapPanel,
  Row,
  Screen,
  showToast,
} from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { PinPicker } from '../../location/PinPicker';
import { useInitialPin } from '../../location/useInitialPin';
import { useLocalityText } from '../../location/useLocalityText';
import { useGoBackWhen } from '../../myRestaurant/useGoBackWhen';
import { useAdminMutation } from '../adminQueries';
import { ZoneDeletionButton } from './ZoneDeletionButton';
import { ZoneFields, type ZoneValues } from './ZoneFields';
import { getZoneCenter } from './zoneGeometry';

const DEFAULT_RADIUS_KM = 6;
const DEFAULT_FEE_MAD = 10;

function useZoneForm({ zone, center }: ScreenProps<'ZoneEditor'>['route']['params']) {
  const { t } = useTranslation('admin');
  const initialPin = useInitialPin();
  const schema = z.object({
    name: z.string().trim().min(1, t('zones.nameRequired')),
    center: z.object({ lat: z.number(), lng: z.number() }),
    radiusKm: z.number(),
    deliveryFeeMad: z.number(),
  });
  return useForm<ZoneValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: zone?.name ?? '',
      center: zone ? getZoneCenter(zone) : (center ?? initialPin),
      radiusKm: zone?.radiusKm ?? DEFAULT_RADIUS_KM,
      deliveryFeeMad: zone?.deliveryFeeMad ?? DEFAULT_FEE_MAD,
    },
  });
}

export function ZoneEditorScreen({ route, navigation }: ScreenProps<'ZoneEditor'>) {
  const { t } = useTranslation(['admin', 'location']);
  const format = useFormat();
  const { zone } = route.params;
  const { control, formState, handleSubmit } = useZoneForm(route.params);
  const centerField = useController({ control, name: 'center' }).field;
  const radiusKm = useWatch({ control, name: 'radiusKm' });
  const localityText = useLocalityText(centerField.value);
  const [isDone, setIsDone] = useState(false);
  const save = useAdminMutation(({ center, ...values }: ZoneValues) => {
    const body = { ...values, centerLat: center.lat, centerLng: center.lng };
    return zone
      ? callApi(updateZone({ path: { zoneId: zone.id }, body }))
      : callApi(createZone({ body }));
  });
  useGoBackWhen(isDone);

  function finishSave() {
    showToast(t('zones.saved'), 'success');
    setIsDone(true);
  }

  function openRestaurants() {
    if (zone) {
      navigation.navigate('ZoneRestaurants', { zoneId: zone.id, zoneName: zone.name });
    }
  }

  const footer = (
    <>
      {save.error && <Banner tone="error" message={getErrorMessage(save.error)} />}
      {localityText === null && (
        <Banner tone="error" message={t('location:outsideMorocco.message')} />
      )}
      <Row>
        {zone && (
          <ZoneDeletionButton
            zone={zone}
            onDeleted={() => setIsDone(true)}
            onOpenRestaurants={openRestaurants}
          />
        )}
        <Button
          label={t('zones.save')}
          isLoading={save.isPending || save.isSuccess}
          isDisabled={localityText === null}
          onPress={handleSubmit(values => save.mutate(values, { onSuccess: finishSave }))}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    <Screen>
      <PinPicker
        value={centerField.value}
        onChange={centerField.onChange}
        onBack={navigation.goBack}
        radiusKm={radiusKm}
        hint={[localityText, format.distance(radiusKm)].filter(Boolean).join(' · ')}
      />
      <MapPanel footer={footer}>
        <ZoneFields control={control} />
        {zone && (
          <>
            <ListRow
              isDense
              icon="storefront-outline"
              title={t('zones.viewRestaurants')}
              onPress={openRestaurants}
            />
            <Banner message={t('zones.placedOrders')} />
          </>
        )}
      </MapPanel>
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !isDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
