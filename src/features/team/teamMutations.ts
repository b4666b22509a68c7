import { callApi } from '../../api/callApi';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  type InvitationCreate,
  inviteTeamMember,
  type MemberRole,
  removeTeamMember,
  updateTeamMember,
} from '../../api/generated';
import { useRefetchingMutation } from '../myRestaurant/myRestaurantQueries';
import { refreshUser } from '../session/refreshUser';
import { switchRole } from '../session/sessionStore';

export function useInviteMember(restaurantId: string) {
  return useRefetchingMutation((body: InvitationCreate) =>
    callApi(inviteTeamMember({ path: { restaurantId }, body })),
  );
}

export function useCancelInvitation(restaurantId: string) {
  return useRefetchingMutation((invitationId: string) =>
    callApi(cancelInvitation({ path: { restaurantId, invitationId } })),
  );
}

export function useChangeMemberRole(restaurantId: string) {
  return useRefetchingMutation(({ userId, role }: { userId: string; role: MemberRole }) =>
    callApi(updateTeamMember({ path: { restaurantId, userId }, body: { role } })),
  );
}

export function useRemoveMember(restaurantId: string) {
  return useRefetchingMutation((userId: string) =>
    callApi(removeTeamMember({ path: { restaurantId, userId } })),
  );
}

export function useAcceptInvitation(invitationId: string) {
  return useRefetchingMutation(async () => {
    await callApi(acceptInvitation({ path: { invitationId } }));
    await refreshUser();
    switchRole('restaurant');
  });
}

export function useDeclineInvitation(invitationId: string) {
  return useRefetchingMutation(() => callApi(declineInvitation({ path: { invitationId } })));
}
