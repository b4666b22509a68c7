import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Banner, Button, LeaveGuard, MapPanel, Screen } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { PinLocality } from '../location/PinLocality';
import { PinPicker } from '../location/PinPicker';
import { useInitialPin } from '../location/useInitialPin';
import { useLocalityText } from '../location/useLocalityText';
import { AddressFields } from './AddressFields';
import { useAddresses, useSaveAddress } from './addressQueries';
import { useAddressForm } from './useAddressForm';

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const { addressId, isForCheckout } = route.params ?? {};
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const addresses = useAddresses().data;
  // A refetch of the list must not move the pin of an open form.
  const [address] = useState(addresses?.find(({ id }) => id === addressId));
  const form = useAddressForm(address, addresses ?? []);
  const save = useSaveAddress(addressId);

  const initialPin = useInitialPin();
  const [movedPin, setMovedPin] = useState<Coordinate | null>(null);
  const { lat, lng } = movedPin ?? address ?? initialPin;
  const localityText = useLocalityText({ lat, lng });
  const text = address && !movedPin ? address.text : localityText;
  const hasChanges = form.formState.isDirty || (address !== undefined && movedPin !== null);

  // The screen leaves in an effect, once LeaveGuard has rendered as inactive.
  const savedAddressId = save.data?.id;
  useEffect(() => {
    if (savedAddressId === undefined) {
      return;
    }
    if (isForCheckout) {
      navigation.popTo('Checkout', { addressId: savedAddressId });
    } else {
      navigation.goBack();
    }
  }, [isForCheckout, navigation, savedAddressId]);

  const saveAddress = form.handleSubmit(({ labelKind, customLabel, ...fields }) => {
    if (text !== null) {
      const label = labelKind === 'other' ? customLabel : t(`labels.${labelKind}`);
      save.mutate({ ...fields, label, text, lat, lng });
    }
  });

  const footer = (
    <>
      {save.isError && <Banner tone="error" message={getErrorMessage(save.error)} />}
      <Button
        label={t('form.save')}
        isLoading={save.isPending}
        isDisabled={text === null}
        onPress={saveAddress}
      />
    </>
  );

  return (
    <Screen>
      <PinPicker
        value={{ lat, lng }}
        onChange={setMovedPin}
        onBack={navigation.goBack}
        hint={t('form.pinHint')}
      />
      <MapPanel footer={footer}>
        <PinLocality text={text} />
        <AddressFields
          form={form}
          isDefaultLocked={address?.isDefault ?? addresses?.length === 0}
        />
      </MapPanel>
      <LeaveGuard hasUnsavedChanges={hasChanges && !save.isSuccess} />
    </Screen>
  );
}
