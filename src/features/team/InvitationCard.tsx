import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReceivedInvitation } from '../../api/generated';
import { Banner, Button, Card, IconText, ListRow, Row } from '../../components';
import { showErrorToast } from '../session/showErrorToast';
import { useAcceptInvitation, useDeclineInvitation } from './teamMutations';

type InvitationCardProps = { invitation: ReceivedInvitation; hasRestaurant: boolean };

export function InvitationCard({ invitation, hasRestaurant }: InvitationCardProps) {
  const { t } = useTranslation('team');
  const accept = useAcceptInvitation(invitation.id);
  const decline = useDeclineInvitation(invitation.id);
  return (
    <Card isHighlighted>
      <ListRow
        isDense
        icon="email-outline"
        title={invitation.restaurantName}
        subtitle={t(`received.${invitation.role}`)}
      />
      <IconText icon="map-marker-outline">{invitation.restaurantAddressText}</IconText>
      {hasRestaurant && <Banner message={t('received.alreadyMember')} />}
      <Row>
        <Button
          variant="neutral"
          size="compact"
          label={t('received.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.mutate(undefined, { onError: showErrorToast })}
        />
        <Button
          size="compact"
          label={t('received.accept')}
          isLoading={accept.isPending}
          isDisabled={hasRestaurant || decline.isPending}
          onPress={() => accept.mutate(undefined, { onError: showErrorToast })}
          style={styles.accept}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  accept: { flex: 1 },
});
