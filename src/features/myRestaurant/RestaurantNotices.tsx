import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { Banner } from '../../components';
import { isolateText } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { showErrorToast } from '../session/showErrorToast';
import { useResumeRestaurant, useUpdateRestaurantSettings } from './myRestaurantQueries';
import { OpeningChecklist } from './OpeningChecklist';

type NoticeProps = { restaurant: ManagedRestaurant };

function VerificationBanner({ restaurant }: NoticeProps) {
  const { t } = useTranslation('myRestaurant');
  const navigation = useAppNavigation();

  if (restaurant.verification === 'pending') {
    return <Banner tone="warning" icon="shield-search" message={t('notice.pending')} />;
  }
  const resubmitAction = {
    label: t('actions.resubmit'),
    onPress: () => navigation.navigate('RestaurantApplication'),
  };
  return (
    <Banner
      tone="error"
      message={t('notice.rejected', { reason: isolateText(restaurant.rejectionReason ?? '') })}
      action={restaurant.memberRole === 'owner' ? resubmitAction : undefined}
    />
  );
}

function SuspensionBanner({ reason }: { reason: string | null }) {
  const { t } = useTranslation('myRestaurant');
  const reasonText = reason ? `\n${t('notice.reason', { reason: isolateText(reason) })}` : '';
  return <Banner tone="error" icon="cancel" message={t('notice.suspended') + reasonText} />;
}

function OpenStateBanner({ restaurant }: NoticeProps) {
  const { t } = useTranslation('myRestaurant');
  const serverFormat = useServerFormat();
  const update = useUpdateRestaurantSettings(restaurant.id);
  const resume = useResumeRestaurant(restaurant.id);
  const { isAutoClosed, openState, pausedUntil } = restaurant;

  if (isAutoClosed) {
    const onPress = () => update.mutate({ isOpen: true }, { onError: showErrorToast });
    return (
      <Banner
        tone="error"
        message={t('notice.autoClosed')}
        action={{ label: t('actions.reopen'), onPress }}
      />
    );
  }
  if (openState.status === 'paused' && pausedUntil !== null) {
    const onPress = () => resume.mutate(undefined, { onError: showErrorToast });
    return (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        message={t('notice.paused', { time: serverFormat.clockTime(pausedUntil) })}
        action={{ label: t('actions.resume'), onPress }}
      />
    );
  }
  if (openState.status === 'outside_hours' && restaurant.missingSteps.length === 0) {
    const nextOpeningText = openState.opensAt
      ? `\n${t('notice.nextOpening', { time: serverFormat.dayAndTime(openState.opensAt) })}`
      : '';
    return <Banner icon="clock-outline" message={t('notice.outsideHours') + nextOpeningText} />;
  }
  return null;
}

/** Why the restaurant receives no orders, with the remedy. Renders nothing while it is open. */
export function RestaurantNotices({ restaurant }: NoticeProps) {
  if (restaurant.isSuspended) {
    return <SuspensionBanner reason={restaurant.suspensionReason} />;
  }
  return (
    <>
      {restaurant.verification === 'verified' ? (
        <OpenStateBanner restaurant={restaurant} />
      ) : (
        <VerificationBanner restaurant={restaurant} />
      )}
      {restaurant.missingSteps.length > 0 && (
        <OpeningChecklist missingSteps={restaurant.missingSteps} />
      )}
    </>
  );
}
