import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ManagedRestaurant } from '../../api/generated';
import {
  Banner,
  FormTextField,
  LeaveGuard,
  Row,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
} from '../../components';
import { isolateText } from '../../i18n';
import type { Coordinate } from '../../lib/coordinate';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { COUNTRY_CALLING_CODE } from '../../lib/phone';
import { LoadingScreen } from '../myRestaurant/LoadingScreen';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { SaveFooter } from '../myRestaurant/SaveFooter';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../myRestaurant/useFieldSchemas';
import { useSendApplication } from './applicationQueries';
import { PinField } from './PinField';
import { useApplicationForm } from './useApplicationForm';

type ApplicationFormProps = {
  initialRestaurant: ManagedRestaurant | null;
  chosenPin: Coordinate | undefined;
};

function ApplicationForm({ initialRestaurant, chosenPin }: ApplicationFormProps) {
  const { t } = useTranslation(['applications', 'myRestaurant', 'common']);
  const navigation = useAppNavigation();
  const [restaurant] = useState(initialRestaurant);
  const { control, formState, handleSubmit } = useApplicationForm(restaurant);
  const send = useSendApplication(restaurant?.id);
  const pin = chosenPin ?? (restaurant && { lat: restaurant.lat, lng: restaurant.lng });
  const isDirty = formState.isDirty || chosenPin !== undefined;
  const rejectionReason = restaurant?.rejectionReason;

  useEffect(() => {
    if (send.isSuccess) {
      navigation.popTo('RestaurantStatus');
    }
  }, [send.isSuccess, navigation]);

  return (
    <Screen>
      <ScreenHeader title={t(restaurant ? 'editTitle' : 'title')} onBack={navigation.goBack} />
      <ScreenContent>
        {rejectionReason ? (
          <Banner
            tone="error"
            message={t('myRestaurant:notice.rejected', { reason: isolateText(rejectionReason) })}
          />
        ) : null}
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <PinField
          pin={pin}
          error={formState.isSubmitted && !pin ? t('pin.required') : undefined}
          onPress={() => navigation.navigate('ApplicationPin', { pin })}
        />
        <FormTextField
          control={control}
          name="addressText"
          label={t('address')}
          placeholder={t('addressPlaceholder')}
          autoComplete="street-address"
          maxLength={MAX_TEXT_LENGTH}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('phone')}
          prefix={COUNTRY_CALLING_CODE}
          keyboardType="phone-pad"
        />
        <Row gap="md" align="flex-start">
          <FormTextField
            control={control}
            name="minOrderMad"
            label={t('minOrder')}
            placeholder="0"
            suffix={t('common:units.currency')}
            keyboardType="decimal-pad"
            style={styles.half}
          />
          <FormTextField
            control={control}
            name="avgPrepMin"
            label={t('preparation')}
            suffix={t('common:units.minute')}
            keyboardType="number-pad"
            style={styles.half}
          />
        </Row>
        <Banner icon="shield-check-outline" message={t('verificationNote')} />
      </ScreenContent>
      <ScreenFooter>
        <SaveFooter
          saveLabel={t('submit')}
          mutation={send}
          onSave={handleSubmit(values => pin && send.mutate({ ...values, ...pin }))}
        />
      </ScreenFooter>
      <LeaveGuard hasUnsavedChanges={isDirty && !send.isSuccess} />
    </Screen>
  );
}

export function RestaurantApplicationScreen({
  navigation,
  route,
}: ScreenProps<'RestaurantApplication'>) {
  const { t } = useTranslation('applications');
  const query = useMyRestaurant();
  return query.data ? (
    <ApplicationForm initialRestaurant={query.data.restaurant} chosenPin={route.params?.pin} />
  ) : (
    <LoadingScreen title={t('title')} onBack={navigation.goBack} query={query} />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
