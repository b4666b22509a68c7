import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant, TeamMember } from '../../api/generated';
import { ActionSheet, Avatar, ListRow } from '../../components';
import { isolateText } from '../../i18n';
import { formatPhone } from '../../lib/phone';
import { RemovalSheet } from '../myRestaurant/RemovalSheet';
import { useUser } from '../session/sessionStore';
import { showErrorToast } from '../session/showErrorToast';
import { useChangeMemberRole, useRemoveMember } from './teamMutations';

type MemberRowProps = { restaurant: ManagedRestaurant; member: TeamMember };

export function MemberRow({ restaurant, member }: MemberRowProps) {
  const { t } = useTranslation('team');
  const roleChange = useChangeMemberRole(restaurant.id);
  const removal = useRemoveMember(restaurant.id);
  const [openSheet, setOpenSheet] = useState<'actions' | 'removal' | null>(null);
  const { userId, name, phone, role } = member;
  const isCurrentUser = userId === useUser()?.id;
  const canManageTeam = restaurant.memberRole === 'owner';
  const removalKind = isCurrentUser ? 'leave' : 'remove';
  const roleText = t(`roles.${role}`) + (isCurrentUser ? ` · ${t('you')}` : '');
  const closeSheet = () => setOpenSheet(null);

  function toggleRole() {
    const newRole = role === 'owner' ? 'staff' : 'owner';
    roleChange.mutate({ userId, role: newRole }, { onError: showErrorToast });
  }

  return (
    <>
      <ListRow
        start={<Avatar name={name} size={44} />}
        title={name}
        subtitle={`${roleText}\n${formatPhone(phone)}`}
        onPress={canManageTeam || isCurrentUser ? () => setOpenSheet('actions') : undefined}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={name}
        subtitle={roleText}
        actions={[
          {
            label: t(role === 'owner' ? 'demote' : 'promote'),
            icon: role === 'owner' ? 'account-outline' : 'account-key-outline',
            isHidden: !canManageTeam,
            onPress: toggleRole,
          },
          {
            label: t(`${removalKind}.action`),
            icon: 'account-remove-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('removal'),
          },
        ]}
      />
      <RemovalSheet
        isOpen={openSheet === 'removal'}
        onClose={closeSheet}
        title={t(`${removalKind}.title`, { name: isolateText(name) })}
        message={t(`${removalKind}.message`)}
        confirmLabel={t(`${removalKind}.confirm`)}
        mutation={removal}
        variables={userId}
      />
    </>
  );
}
