import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import type { CourierRead } from '../../api/generated';
import {
  Button,
  ErrorState,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import { useLanguage } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { useBrowsingLocation } from '../location/browsingLocationStore';
import { refreshUser } from '../session/refreshUser';
import { switchRole } from '../session/sessionStore';
import { showErrorToast } from '../session/showErrorToast';
import { ApplicationForm } from './ApplicationForm';
import { getApplicationState } from './applicationState';
import { ApplicationStatus } from './ApplicationStatus';
import { useCourierState } from './courierState';

function ApplicationFooter({ courier, onEdit }: { courier: CourierRead; onEdit: () => void }) {
  const { t } = useTranslation('courier');
  const start = useMutation({
    mutationFn: () => refreshUser(),
    onSuccess: () => switchRole('courier', { name: 'Tabs', params: { screen: 'Jobs' } }),
    onError: showErrorToast,
  });
  const state = getApplicationState(courier);
  if (state === 'suspended') {
    return null;
  }
  return (
    <ScreenFooter>
      <Button
        label={t(`application.${state}.action`)}
        variant={state === 'pending' ? 'tonal' : 'primary'}
        isLoading={start.isPending}
        onPress={state === 'verified' ? () => start.mutate() : onEdit}
      />
    </ScreenFooter>
  );
}

function ApplicationContent() {
  const query = useCourierState();
  const script = useLanguage() === 'ar' ? 'arabic' : 'latin';
  const browsingCity = useBrowsingLocation()?.locality.city[script] ?? '';
  const [isEditing, setIsEditing] = useState(false);

  if (query.data === undefined) {
    return (
      <ScreenContent>
        {query.isError ? (
          <ErrorState
            message={getErrorMessage(query.error)}
            isRetrying={query.isFetching}
            onRetry={() => query.refetch()}
          />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </ScreenContent>
    );
  }
  const { courier } = query.data;
  if (courier === null || (isEditing && courier.verification !== 'verified')) {
    return (
      <ApplicationForm
        defaultValues={{
          vehicleType: courier?.vehicleType ?? 'moped',
          city: courier?.city ?? browsingCity,
        }}
        onSubmitted={() => setIsEditing(false)}
      />
    );
  }
  return (
    <>
      <ScreenContent>
        <ApplicationStatus courier={courier} />
      </ScreenContent>
      <ApplicationFooter courier={courier} onEdit={() => setIsEditing(true)} />
    </>
  );
}

export function CourierApplicationScreen() {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('application.title')} onBack={navigation.goBack} />
      <ApplicationContent />
    </Screen>
  );
}
