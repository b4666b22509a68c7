import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant, SentInvitation } from '../../api/generated';
import {
  Banner,
  Button,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { formatPhone } from '../../lib/phone';
import { useSheetTarget } from '../../lib/useSheetTarget';
import { LoadingScreen } from '../myRestaurant/LoadingScreen';
import { useTeam } from '../myRestaurant/myRestaurantQueries';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { StaleDataBanner } from '../queryViews/QueryStatus';
import { showErrorToast } from '../session/showErrorToast';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { useCancelInvitation } from './teamMutations';

type InvitationRowProps = { restaurant: ManagedRestaurant; invitation: SentInvitation };

function InvitationRow({ restaurant, invitation }: InvitationRowProps) {
  const { t } = useTranslation('team');
  const cancellation = useCancelInvitation(restaurant.id);
  const phone = formatPhone(invitation.phone);
  return (
    <ListRow
      icon="account-clock-outline"
      tone="warning"
      title={phone}
      subtitle={t(`roles.${invitation.role}`)}
      end={
        restaurant.memberRole === 'owner' && (
          <IconButton
            icon="close"
            accessibilityLabel={t('sent.cancel', { phone })}
            isDisabled={cancellation.isPending}
            onPress={() => cancellation.mutate(invitation.id, { onError: showErrorToast })}
          />
        )
      }
    />
  );
}

function TeamList({ restaurant }: { restaurant: ManagedRestaurant }) {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const query = useTeam(restaurant.id);
  const inviteSheet = useSheetTarget<null>();
  const canManageTeam = restaurant.memberRole === 'owner';

  if (!query.data) {
    return <LoadingScreen title={t('title')} onBack={navigation.goBack} query={query} />;
  }
  const { members, invitations } = query.data;
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={restaurant.name} onBack={navigation.goBack} />
      <ScreenContent>
        <StaleDataBanner query={query} />
        <ListCard>
          {members.map(member => (
            <MemberRow key={member.userId} restaurant={restaurant} member={member} />
          ))}
        </ListCard>
        {invitations.length > 0 && (
          <>
            <SectionHeader title={t('sent.title')} />
            <ListCard>
              {invitations.map(invitation => (
                <InvitationRow
                  key={invitation.id}
                  restaurant={restaurant}
                  invitation={invitation}
                />
              ))}
            </ListCard>
          </>
        )}
        {!canManageTeam && <Banner message={t('ownersOnly')} />}
      </ScreenContent>
      {canManageTeam && (
        <ScreenFooter>
          <Button icon="plus" label={t('invite.title')} onPress={() => inviteSheet.open(null)} />
        </ScreenFooter>
      )}
      <InviteSheet
        key={inviteSheet.key}
        isOpen={inviteSheet.isOpen}
        onClose={inviteSheet.close}
        restaurantId={restaurant.id}
      />
    </Screen>
  );
}

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation('team');
  return (
    <RestaurantLoader title={t('title')} onBack={navigation.goBack}>
      {restaurant => <TeamList restaurant={restaurant} />}
    </RestaurantLoader>
  );
}
