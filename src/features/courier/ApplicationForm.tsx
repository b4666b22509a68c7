import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import type { CourierApplication, VehicleType } from '../../api/generated';
import { zCourierApplication } from '../../api/generated/zod.gen';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  Column,
  EmptyState,
  FormTextField,
  LeaveGuard,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../components';
import { VEHICLE_ICONS } from './applicationState';
import { useSubmitApplication } from './courierMutations';

const VEHICLE_TYPES: VehicleType[] = ['moped', 'bicycle', 'car'];

type ApplicationFormProps = { defaultValues: CourierApplication; onSubmitted: () => void };

export function ApplicationForm({ defaultValues, onSubmitted }: ApplicationFormProps) {
  const { t } = useTranslation('courier');
  const submission = useSubmitApplication();
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(
      zCourierApplication.extend({ city: z.string().trim().min(1, t('application.cityRequired')) }),
    ),
  });
  const submit = handleSubmit(values => submission.mutate(values, { onSuccess: onSubmitted }));

  return (
    <>
      <LeaveGuard hasUnsavedChanges={formState.isDirty} />
      <ScreenContent>
        <EmptyState
          variant="hero"
          icon="moped-outline"
          title={t('application.intro.title')}
          message={t('application.intro.message')}
        />
        <Card>
          <Column gap="sm">
            <Text variant="bodySmall" weight="medium" color="textSecondary">
              {t('application.vehicle')}
            </Text>
            <Controller
              control={control}
              name="vehicleType"
              render={({ field }) => (
                <ChipGroup accessibilityLabel={t('application.vehicle')}>
                  {VEHICLE_TYPES.map(type => (
                    <Chip
                      key={type}
                      icon={VEHICLE_ICONS[type]}
                      label={t(`vehicles.${type}`)}
                      isSelected={field.value === type}
                      onPress={() => field.onChange(type)}
                    />
                  ))}
                </ChipGroup>
              )}
            />
          </Column>
          <FormTextField
            control={control}
            name="city"
            label={t('application.city')}
            maxLength={zCourierApplication.shape.city.maxLength ?? undefined}
            autoCapitalize="words"
            textContentType="addressCity"
            returnKeyType="send"
            onSubmitEditing={() => submit()}
          />
        </Card>
        <Banner icon="card-account-details-outline" message={t('application.documents')} />
      </ScreenContent>
      <ScreenFooter>
        {submission.error && <Banner tone="error" message={getErrorMessage(submission.error)} />}
        <Button label={t('application.submit')} isLoading={submission.isPending} onPress={submit} />
      </ScreenFooter>
    </>
  );
}
