import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
} from '../../components';
import { isolateText } from '../../i18n';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { RemovalSheet } from '../myRestaurant/RemovalSheet';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { useGoBackWhen } from '../myRestaurant/useGoBackWhen';
import { switchRole, useActiveRole } from '../session/sessionStore';
import { useWithdrawApplication } from './applicationQueries';
import { getRestaurantStatus, STATUS_STYLES } from './restaurantStatus';
import { RestaurantSummaryCard } from './RestaurantSummaryCard';

type RestaurantProps = { restaurant: ManagedRestaurant };

function ApplicationActions({ restaurant }: RestaurantProps) {
  const { t } = useTranslation('applications');
  const navigation = useAppNavigation();
  const withdrawal = useWithdrawApplication();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <>
      <ListCard>
        {restaurant.verification === 'pending' && (
          <ListRow
            icon="pencil-outline"
            title={t('editTitle')}
            onPress={() => navigation.navigate('RestaurantApplication')}
          />
        )}
        <ListRow
          icon="close"
          tone="error"
          title={t('withdraw.action')}
          titleColor="error"
          hasChevron={false}
          onPress={() => setIsWithdrawing(true)}
        />
      </ListCard>
      <RemovalSheet
        isOpen={isWithdrawing}
        onClose={() => setIsWithdrawing(false)}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        mutation={withdrawal}
        variables={restaurant.id}
      />
    </>
  );
}

function StatusFooter({ restaurant }: RestaurantProps) {
  const { t } = useTranslation('applications');
  const navigation = useAppNavigation();
  const activeRole = useActiveRole();

  if (restaurant.verification === 'rejected' && restaurant.memberRole === 'owner') {
    return (
      <ScreenFooter>
        <Button
          label={t('status.resubmit')}
          onPress={() => navigation.navigate('RestaurantApplication')}
        />
      </ScreenFooter>
    );
  }
  if (activeRole === 'restaurant') {
    return null;
  }
  const isReady = restaurant.missingSteps.length === 0;
  return (
    <ScreenFooter>
      <Button
        label={t(isReady ? 'status.openBoard' : 'status.prepare')}
        onPress={() => switchRole('restaurant')}
      />
    </ScreenFooter>
  );
}

function StatusContent({ restaurant }: RestaurantProps) {
  const { t } = useTranslation(['applications', 'myRestaurant']);
  const status = getRestaurantStatus(restaurant);
  const { icon, palette } = STATUS_STYLES[status];
  const reason = restaurant.isSuspended ? restaurant.suspensionReason : restaurant.rejectionReason;
  return (
    <ScreenContent>
      <EmptyState
        variant="hero"
        icon={icon}
        palette={palette}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
      {reason ? (
        <Banner
          tone="error"
          message={t('myRestaurant:notice.reason', { reason: isolateText(reason) })}
        />
      ) : null}
      <RestaurantSummaryCard restaurant={restaurant} />
      {restaurant.verification !== 'verified' && restaurant.memberRole === 'owner' && (
        <ApplicationActions restaurant={restaurant} />
      )}
    </ScreenContent>
  );
}

export function RestaurantStatusScreen({ navigation }: ScreenProps<'RestaurantStatus'>) {
  const { t } = useTranslation('applications');
  const headerProps = { title: t('status.title'), onBack: navigation.goBack };
  useGoBackWhen(useMyRestaurant().data?.restaurant === null);
  return (
    <RestaurantLoader {...headerProps}>
      {restaurant => (
        <Screen>
          <ScreenHeader {...headerProps} />
          <StatusContent restaurant={restaurant} />
          <StatusFooter restaurant={restaurant} />
        </Screen>
      )}
    </RestaurantLoader>
  );
}
