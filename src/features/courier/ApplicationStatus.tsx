import { useTranslation } from 'react-i18next';

import type { CourierRead } from '../../api/generated';
import { Banner, EmptyState, type IconName, ListCard, ListRow } from '../../components';
import { isolateText } from '../../i18n';
import type { PaletteName } from '../../theme';
import { type ApplicationState, getApplicationState, VEHICLE_ICONS } from './applicationState';

const ILLUSTRATIONS: Record<ApplicationState, { icon: IconName; palette: PaletteName }> = {
  pending: { icon: 'shield-search', palette: 'saffron' },
  verified: { icon: 'check-decagram-outline', palette: 'green' },
  rejected: { icon: 'file-remove-outline', palette: 'pink' },
  suspended: { icon: 'pause-circle-outline', palette: 'pink' },
};

export function ApplicationStatus({ courier }: { courier: CourierRead }) {
  const { t } = useTranslation('courier');
  const state = getApplicationState(courier);
  const reasons = {
    pending: null,
    verified: null,
    rejected: courier.rejectionReason,
    suspended: courier.suspensionReason,
  };
  const reason = reasons[state];
  return (
    <>
      <EmptyState
        variant="hero"
        {...ILLUSTRATIONS[state]}
        title={t(`application.${state}.title`)}
        message={t(`application.${state}.message`)}
      />
      {reason ? (
        <Banner
          tone="error"
          icon="message-text-outline"
          message={t('application.reason', { reason: isolateText(reason) })}
        />
      ) : null}
      <ListCard>
        <ListRow
          icon={VEHICLE_ICONS[courier.vehicleType]}
          title={t('application.vehicle')}
          subtitle={t(`vehicles.${courier.vehicleType}`)}
        />
        <ListRow
          icon="city-variant-outline"
          title={t('application.city')}
          subtitle={courier.city}
        />
      </ListCard>
    </>
  );
}
