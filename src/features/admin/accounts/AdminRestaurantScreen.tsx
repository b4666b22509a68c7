import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { getAdminRestaurant } from '../../../api/generated';
import { Screen, ScreenFooter, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { QueryContent } from '../../queryViews/QueryContent';
import { DecisionButtons } from '../actions/DecisionButtons';
import { useActionSheet } from '../actions/useActionSheet';
import { useAdminQuery } from '../adminQueries';
import { useZoneAssignmentSheet } from '../zones/useZoneAssignmentSheet';
import { RestaurantDetails } from './RestaurantDetails';

export function AdminRestaurantScreen({ route, navigation }: ScreenProps<'AdminRestaurant'>) {
  const { t } = useTranslation('admin');
  const { restaurantId } = route.params;
  const { openAction, actionSheet } = useActionSheet();
  const { openZoneAssignment, zoneAssignmentSheet } = useZoneAssignmentSheet();
  const query = useAdminQuery(['restaurant', restaurantId], signal =>
    callApi(getAdminRestaurant({ path: { restaurantId }, signal })),
  );
  const applicant = query.data?.verification === 'pending' ? query.data : null;

  return (
    <Screen>
      <ScreenHeader title={t('roles.restaurant')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {restaurant => (
          <RestaurantDetails
            restaurant={restaurant}
            openAction={openAction}
            onChangeZone={() => openZoneAssignment('changeZone', restaurant)}
          />
        )}
      </QueryContent>
      {applicant && (
        <ScreenFooter>
          <DecisionButtons
            applicantName={applicant.name}
            onReject={() => openAction('rejectRestaurant', applicant)}
            onApprove={() => openZoneAssignment('approveRestaurant', applicant)}
          />
        </ScreenFooter>
      )}
      {actionSheet}
      {zoneAssignmentSheet}
    </Screen>
  );
}
