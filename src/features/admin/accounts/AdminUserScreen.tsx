import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { getAdminUser } from '../../../api/generated';
import { Screen, ScreenFooter, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { QueryContent } from '../../queryViews/QueryContent';
import { DecisionButtons } from '../actions/DecisionButtons';
import { useActionSheet } from '../actions/useActionSheet';
import { useAdminQuery } from '../adminQueries';
import { UserDetails } from './UserDetails';

export function AdminUserScreen({ route, navigation }: ScreenProps<'AdminUser'>) {
  const { t } = useTranslation('admin');
  const { userId } = route.params;
  const { openAction, actionSheet } = useActionSheet();
  const query = useAdminQuery(['user', userId], signal =>
    callApi(getAdminUser({ path: { userId }, signal })),
  );
  const applicant = query.data?.courier?.verification === 'pending' ? query.data : null;

  return (
    <Screen>
      <ScreenHeader title={t('user.title')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {user => <UserDetails user={user} openAction={openAction} />}
      </QueryContent>
      {applicant && (
        <ScreenFooter>
          <DecisionButtons
            applicantName={applicant.name}
            onReject={() => openAction('rejectCourier', applicant)}
            onApprove={() => openAction('approveCourier', applicant)}
          />
        </ScreenFooter>
      )}
      {actionSheet}
    </Screen>
  );
}
