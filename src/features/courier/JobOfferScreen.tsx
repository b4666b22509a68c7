import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StatusBar, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { CourierRead, JobOfferRead } from '../../api/generated';
import { useRemainingSeconds } from '../../api/serverClock';
import { Banner, Button, EmptyState, MapMarker, MapPanel, Row, Screen } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { RouteMap } from '../orders/RouteMap';
import { useAcceptOffer, useDeclineOffer } from './courierMutations';
import { JobOfferSummary } from './JobOfferSummary';

/** The app's estimate of the server clock can be this late when the server expires an offer. */
const EXPIRY_TOLERANCE_SECONDS = 1;

function useOfferSound(isRinging: boolean): void {
  const { soundPlayer } = useServices();
  useEffect(() => {
    if (isRinging) {
      soundPlayer.startLoop('job_offer');
      return () => soundPlayer.stopLoop('job_offer');
    }
  }, [isRinging, soundPlayer]);
}

/** The covered screen must neither keep its keyboard nor receive Android's back button. */
function useModalBehavior(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}

type ClosedOfferPanelProps = { remainingSeconds: number; onDismiss: () => void };

function ClosedOfferPanel({ remainingSeconds, onDismiss }: ClosedOfferPanelProps) {
  const { t } = useTranslation(['courier', 'common']);
  // Fixed at mount: an offer that was withdrawn does not become expired later.
  const [reason] = useState<'expired' | 'withdrawn'>(
    remainingSeconds <= EXPIRY_TOLERANCE_SECONDS ? 'expired' : 'withdrawn',
  );
  return (
    <MapPanel
      footer={<Button size="large" label={t('common:actions.close')} onPress={onDismiss} />}
    >
      <EmptyState
        variant="hero"
        icon={reason === 'expired' ? 'timer-off-outline' : 'package-variant-closed-remove'}
        palette="saffron"
        title={t(`offer.${reason}.title`)}
        message={t(`offer.${reason}.message`)}
      />
    </MapPanel>
  );
}

type JobOfferScreenProps = { offer: JobOfferRead; courier: CourierRead; onDismiss: () => void };

export function JobOfferScreen({ offer, courier, onDismiss }: JobOfferScreenProps) {
  const { t } = useTranslation('courier');
  const remainingSeconds = useRemainingSeconds(offer.expiresAt);
  const accept = useAcceptOffer(offer.id);
  const decline = useDeclineOffer(offer.id);
  const error = accept.submittedAt > decline.submittedAt ? accept.error : decline.error;
  const isAnswering = accept.isPending || decline.isPending;
  const isOpen =
    courier.offer?.id === offer.id && remainingSeconds > 0 && !hasErrorCode(error, 'offer_closed');
  useOfferSound(isOpen && !isAnswering);
  useModalBehavior();

  const footer = (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Row>
        <Button
          size="large"
          variant="neutral"
          label={t('offer.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.mutate(undefined, { onSuccess: onDismiss })}
          style={styles.decline}
        />
        <Button
          size="large"
          label={t('offer.accept')}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={() => accept.mutate()}
          style={styles.accept}
        />
      </Row>
    </>
  );

  return (
    <View role="dialog" aria-modal aria-label={t('offer.title')} style={StyleSheet.absoluteFill}>
      <StatusBar barStyle="dark-content" />
      <Screen>
        <RouteMap
          restaurant={offer.restaurant}
          destination={offer.dropArea ?? offer.restaurant}
          courier={courier.position}
          courierMarker={<MapMarker kind="courier" />}
          isPickedUp={false}
          isDropLegHighlighted
          accessibilityLabel={t('offer.map')}
        />
        {isOpen || isAnswering ? (
          <MapPanel footer={footer}>
            <JobOfferSummary offer={offer} remainingSeconds={remainingSeconds} />
          </MapPanel>
        ) : (
          <ClosedOfferPanel remainingSeconds={remainingSeconds} onDismiss={onDismiss} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  decline: { minWidth: '30%' },
  accept: { flex: 1 },
});
