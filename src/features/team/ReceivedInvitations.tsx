import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { InvitationCard } from './InvitationCard';

export function ReceivedInvitations() {
  const { data } = useMyRestaurant();
  return data?.invitations.map(invitation => (
    <InvitationCard
      key={invitation.id}
      invitation={invitation}
      hasRestaurant={data.restaurant !== null}
    />
  ));
}
