import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import type { Tone } from '../../theme';
import { useIsSignedIn } from '../session/sessionStore';
import { useOpenSignedIn } from '../signIn/useOpenSignedIn';
import { type ApplicationState, getApplicationState } from './applicationState';
import { useCourierState } from './courierState';

const TONES: Record<ApplicationState, Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
  suspended: 'error',
};

export function CourierApplicationRow() {
  const { t } = useTranslation('courier');
  const openSignedIn = useOpenSignedIn();
  const courier = useCourierState(useIsSignedIn()).data?.courier;
  const state = courier && getApplicationState(courier);
  return (
    <ListRow
      icon="moped-outline"
      tone={state ? TONES[state] : 'primary'}
      title={t(state ? 'application.profile' : 'application.title')}
      subtitle={t(state ? `application.${state}.title` : 'application.invitation')}
      onPress={() => openSignedIn({ name: 'CourierApplication' })}
    />
  );
}
