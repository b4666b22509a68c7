import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ManagedRestaurant } from '../../api/generated';
import { zOpeningInterval } from '../../api/generated/zod.gen';
import {
  FormTextField,
  IconButton,
  LeaveGuard,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
  Switch,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useUpdateRestaurantSettings } from '../myRestaurant/myRestaurantQueries';
import { RemovalSheet } from '../myRestaurant/RemovalSheet';
import { SaveFooter } from '../myRestaurant/SaveFooter';
import { MAX_NAME_LENGTH, useFieldSchemas } from '../myRestaurant/useFieldSchemas';
import { useGoBackWhen } from '../myRestaurant/useGoBackWhen';
import { addDays, useTodayDate } from './calendar';
import { DateField } from './DateField';
import { WeekHoursEditor } from './WeekHoursEditor';

const MAX_SCHEDULE_DAYS = 120;

type DatedScheduleFormProps = {
  title: string;
  restaurant: ManagedRestaurant;
  /** Identifies the schedule to edit, since schedules never overlap. */
  savedStartDate: string | undefined;
};

function useScheduleForm(restaurant: ManagedRestaurant, savedStartDate: string | undefined) {
  const { t } = useTranslation('settings');
  const date = z.string().min(1, t('schedules.dateRequired'));
  const schema = z
    .object({
      name: useFieldSchemas().name,
      startDate: date,
      endDate: date,
      isClosed: z.boolean(),
      hours: z.array(zOpeningInterval),
    })
    .transform(({ isClosed, ...schedule }) => (isClosed ? { ...schedule, hours: [] } : schedule));
  const saved = restaurant.datedSchedules.find(({ startDate }) => startDate === savedStartDate);
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: saved?.name ?? '',
      startDate: saved?.startDate ?? '',
      endDate: saved?.endDate ?? '',
      isClosed: saved?.hours.length === 0,
      hours: saved?.hours.length ? saved.hours : restaurant.hours,
    },
  });
}

export function DatedScheduleForm({ title, restaurant, savedStartDate }: DatedScheduleFormProps) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const todayDate = useTodayDate();
  const { control, formState, handleSubmit } = useScheduleForm(restaurant, savedStartDate);
  const startDate = useController({ control, name: 'startDate' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const isClosed = useController({ control, name: 'isClosed' }).field;
  const hours = useController({ control, name: 'hours' }).field;
  const save = useUpdateRestaurantSettings(restaurant.id);
  const removal = useUpdateRestaurantSettings(restaurant.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const otherSchedules = restaurant.datedSchedules.filter(
    schedule => schedule.startDate !== savedStartDate,
  );
  const isDone = save.isSuccess || removal.isSuccess;
  const getMaxEndDate = (firstDate: string) => addDays(firstDate, MAX_SCHEDULE_DAYS - 1);
  useGoBackWhen(isDone);

  function changeStartDate(date: string) {
    startDate.onChange(date);
    if (endDate.value < date || endDate.value > getMaxEndDate(date)) {
      endDate.onChange(date);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        onBack={navigation.goBack}
        end={
          savedStartDate && (
            <IconButton
              icon="trash-can-outline"
              tone="error"
              accessibilityLabel={t('schedules.delete')}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          label={t('schedules.name')}
          placeholder={t('schedules.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
        <DateField
          label={t('schedules.startDate')}
          value={startDate.value}
          onChange={changeStartDate}
          minDate={todayDate}
          error={formState.errors.startDate?.message}
        />
        <DateField
          label={t('schedules.endDate')}
          value={endDate.value}
          onChange={endDate.onChange}
          minDate={startDate.value || todayDate}
          maxDate={startDate.value ? getMaxEndDate(startDate.value) : undefined}
          error={formState.errors.endDate?.message}
        />
        <SectionHeader title={t('hours.title')} />
        <ListCard>
          <ListRow
            title={t('schedules.closed')}
            end={
              <Switch
                value={isClosed.value}
                onChange={isClosed.onChange}
                accessibilityLabel={t('schedules.closed')}
              />
            }
          />
        </ListCard>
        {!isClosed.value && (
          <WeekHoursEditor hours={hours.value} onSave={async value => hours.onChange(value)} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <SaveFooter
          mutation={save}
          onSave={handleSubmit(schedule =>
            save.mutate({ datedSchedules: [...otherSchedules, schedule] }),
          )}
        />
      </ScreenFooter>
      <RemovalSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('schedules.deleteTitle')}
        message={t('schedules.deleteMessage')}
        mutation={removal}
        variables={{ datedSchedules: otherSchedules }}
      />
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !isDone} />
    </Screen>
  );
}
