import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdminRestaurantSummary, AdminUserSummary } from '../../../api/generated';
import { Avatar, Badge, Column, Icon, Row, Text, Thumbnail, Touchable } from '../../../components';
import { useAppNavigation } from '../../../lib/navigation';
import { formatPhone } from '../../../lib/phone';
import { spacing } from '../../../theme';
import { ReviewBadge } from './reviewStatus';

const PICTURE_SIZE = 48;

type SummaryProps = { picture: ReactNode; name: string; detail: string; badges: ReactNode };

function AccountSummary({ picture, name, detail, badges }: SummaryProps) {
  return (
    <Row gap="md" isFlexible>
      {picture}
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="subtitle">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <Row gap="xs" isWrapping>
          {badges}
        </Row>
      </Column>
    </Row>
  );
}

export function RestaurantSummary({
  restaurant,
  detail,
}: {
  restaurant: AdminRestaurantSummary;
  detail: string;
}) {
  const { t } = useTranslation('admin');
  const { id, name, zone, verification, isSuspended, isOpen } = restaurant;
  return (
    <AccountSummary
      picture={<Thumbnail uri={null} id={id} name={name} size={PICTURE_SIZE} />}
      name={name}
      detail={detail}
      badges={
        <>
          <ReviewBadge review={restaurant} />
          {verification === 'verified' && !isSuspended && !isOpen && (
            <Badge isInline label={t('status.closed')} />
          )}
          {zone && <Badge isInline icon="map-marker-radius-outline" label={zone.name} />}
        </>
      }
    />
  );
}

export function UserSummary({ user }: { user: AdminUserSummary }) {
  const { t } = useTranslation('admin');
  return (
    <AccountSummary
      picture={<Avatar name={user.name} size={PICTURE_SIZE} />}
      name={user.name}
      detail={formatPhone(user.phone)}
      badges={
        <>
          {user.bannedAt && <Badge isInline tone="error" label={t('status.banned')} />}
          {user.roles.map(role => (
            <Badge key={role} isInline label={t(`roles.${role}`)} />
          ))}
        </>
      }
    />
  );
}

function LinkRow({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {children}
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

export function RestaurantRow({ restaurant }: { restaurant: AdminRestaurantSummary }) {
  const navigation = useAppNavigation();
  return (
    <LinkRow onPress={() => navigation.push('AdminRestaurant', { restaurantId: restaurant.id })}>
      <RestaurantSummary restaurant={restaurant} detail={restaurant.addressText} />
    </LinkRow>
  );
}

export function UserRow({ user }: { user: AdminUserSummary }) {
  const navigation = useAppNavigation();
  return (
    <LinkRow onPress={() => navigation.push('AdminUser', { userId: user.id })}>
      <UserSummary user={user} />
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
