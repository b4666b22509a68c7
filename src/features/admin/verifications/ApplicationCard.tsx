import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdminCourierRead, AdminRestaurantRead, Contact } from '../../../api/generated';
import {
  Card,
  Column,
  Icon,
  type IconName,
  IconText,
  Row,
  Text,
  Thumbnail,
  Touchable,
} from '../../../components';
import { isolateText } from '../../../i18n';
import { useAppNavigation } from '../../../lib/navigation';
import { formatPhone } from '../../../lib/phone';
import { type ColorName, spacing } from '../../../theme';
import { useLocalityText } from '../../location/useLocalityText';
import { DecisionButtons, type DecisionHandlers } from '../actions/DecisionButtons';
import { useTimeAgo } from '../useTimeAgo';

type Detail = { icon: IconName; text: string; color?: ColorName };

type ApplicationCardProps = DecisionHandlers & {
  applicant: Pick<Contact, 'id' | 'name'>;
  appliedAt: string;
  details: Detail[];
  onOpen: () => void;
};

function ApplicationCard({
  applicant,
  appliedAt,
  details,
  onOpen,
  ...handlers
}: ApplicationCardProps) {
  const { t } = useTranslation('admin');
  const formatTimeAgo = useTimeAgo();
  return (
    <Card>
      <Touchable onPress={() => onOpen()} style={styles.summary}>
        <Row gap="md">
          <Thumbnail uri={null} id={applicant.id} name={applicant.name} size={48} />
          <Column isFlexible>
            <Text variant="subtitle">{applicant.name}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('verifications.received', { timeAgo: formatTimeAgo(appliedAt) })}
            </Text>
          </Column>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Row>
        <Column gap="xs">
          {details.map(({ icon, text, color = 'textSecondary' }) => (
            <IconText key={icon} icon={icon} variant="bodySmall" color={color}>
              {text}
            </IconText>
          ))}
        </Column>
      </Touchable>
      <DecisionButtons applicantName={applicant.name} size="compact" {...handlers} />
    </Card>
  );
}

export function RestaurantApplicationCard({
  restaurant,
  ...handlers
}: DecisionHandlers & { restaurant: AdminRestaurantRead }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const localityText = useLocalityText(restaurant);
  const { owner, suggestedZone } = restaurant;
  const contactText = [
    owner && isolateText(owner.name),
    restaurant.phone && formatPhone(restaurant.phone),
  ]
    .filter(Boolean)
    .join(' · ');
  const zoneDetail: Detail = suggestedZone
    ? {
        icon: 'map-marker-radius-outline',
        text: t('zones.named', { name: isolateText(suggestedZone.name) }),
      }
    : { icon: 'alert-outline', text: t('verifications.noZone'), color: 'warning' };

  return (
    <ApplicationCard
      {...handlers}
      applicant={restaurant}
      appliedAt={restaurant.appliedAt}
      details={[
        { icon: 'account-outline', text: contactText },
        { icon: 'map-marker-outline', text: localityText ?? restaurant.addressText },
        zoneDetail,
      ]}
      onOpen={() => navigation.navigate('AdminRestaurant', { restaurantId: restaurant.id })}
    />
  );
}

export function CourierApplicationCard({
  courier,
  ...handlers
}: DecisionHandlers & { courier: AdminCourierRead }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const vehicleText = t(`vehicles.${courier.vehicleType}`);
  return (
    <ApplicationCard
      {...handlers}
      applicant={courier.user}
      appliedAt={courier.appliedAt}
      details={[
        { icon: 'phone-outline', text: formatPhone(courier.user.phone) },
        { icon: 'moped-outline', text: `${vehicleText} · ${isolateText(courier.city)}` },
      ]}
      onOpen={() => navigation.navigate('AdminUser', { userId: courier.user.id })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
