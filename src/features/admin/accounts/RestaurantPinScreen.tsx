import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { callApi } from '../../../api/callApi';
import { moveRestaurantPin } from '../../../api/generated';
import { FormTextField, LeaveGuard, MapPanel, Screen, showToast } from '../../../components';
import type { Coordinate } from '../../../lib/coordinate';
import type { ScreenProps } from '../../../lib/navigation';
import { PinLocality } from '../../location/PinLocality';
import { PinPicker } from '../../location/PinPicker';
import { useLocalityText } from '../../location/useLocalityText';
import { SaveFooter } from '../../myRestaurant/SaveFooter';
import { MAX_TEXT_LENGTH } from '../../myRestaurant/useFieldSchemas';
import { useGoBackWhen } from '../../myRestaurant/useGoBackWhen';
import { useAdminMutation } from '../adminQueries';

type PinValues = { pin: Coordinate; addressText: string };

export function RestaurantPinScreen({ route, navigation }: ScreenProps<'RestaurantPin'>) {
  const { t } = useTranslation('admin');
  const { restaurantId, ...defaultValues } = route.params;
  const schema = z.object({
    pin: z.object({ lat: z.number(), lng: z.number() }),
    addressText: z.string().trim().min(1, t('pin.addressRequired')),
  });
  const { control, formState, handleSubmit } = useForm<PinValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const pinField = useController({ control, name: 'pin' }).field;
  const localityText = useLocalityText(pinField.value);
  const save = useAdminMutation(({ pin, addressText }: PinValues) =>
    callApi(moveRestaurantPin({ path: { restaurantId }, body: { ...pin, addressText } })),
  );
  useGoBackWhen(save.isSuccess);

  const savePin = handleSubmit(values =>
    save.mutate(values, { onSuccess: () => showToast(t('pin.done'), 'success') }),
  );

  return (
    <Screen>
      <PinPicker
        value={pinField.value}
        onChange={pinField.onChange}
        onBack={navigation.goBack}
        hint={t('pin.hint')}
      />
      <MapPanel
        footer={
          <SaveFooter
            saveLabel={t('pin.save')}
            mutation={save}
            isSaveDisabled={localityText === null}
            onSave={savePin}
          />
        }
      >
        <PinLocality text={localityText} />
        <FormTextField
          control={control}
          name="addressText"
          label={t('pin.address')}
          maxLength={MAX_TEXT_LENGTH}
        />
      </MapPanel>
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
