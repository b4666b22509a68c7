import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n';
import { useTeam } from '../../myRestaurant/myRestaurantQueries';
import { useUser } from '../../session/sessionStore';

/** The signed-in member comes first, and can be chosen while the team is still loading. */
export function useDriverOptions(restaurantId: string): { value: string; label: string }[] {
  const { t } = useTranslation('board');
  const user = useUser();
  const members = useTeam(restaurantId).data?.members ?? [];
  const colleagues = members
    .filter(member => member.userId !== user?.id)
    .map(member => ({ value: member.userId, label: member.name }));
  return user
    ? [{ value: user.id, label: t('driver.me', { name: isolateText(user.name) }) }, ...colleagues]
    : colleagues;
}
