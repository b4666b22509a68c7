import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { CourierRead } from '../../api/generated';
import { useServerNow } from '../../api/serverClock';
import {
  Column,
  ConfirmSheet,
  MapPanel,
  Row,
  showToast,
  StatsRow,
  Switch,
  Text,
  TextButton,
} from '../../components';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';
import { useEarnings } from '../cash/cashQueries';
import { showErrorToast } from '../session/showErrorToast';
import { ConnectionBanner } from './ConnectionBanner';
import { showPositionError, useSetOffline, useUpdatePosition } from './courierMutations';
import { OpenDeliveryButton } from './OpenDeliveryButton';
import { PermissionSheet } from './PermissionSheet';
import { StatusBanner } from './StatusBanner';
import { useGoOnline } from './useGoOnline';

const FIX_AGE_TICK_MS = 15_000;

function TodayStats() {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const { data: earnings } = useEarnings({ period: 'day' });
  if (earnings === undefined) {
    return null;
  }
  const { deliveryCount, keptMad } = earnings;
  return (
    <StatsRow
      stats={[
        { value: String(deliveryCount), label: t('availability.stats.jobs') },
        { value: format.money(keptMad), label: t('availability.stats.earnings') },
        {
          value: format.money(keptMad / Math.max(deliveryCount, 1)),
          label: t('availability.stats.average'),
        },
      ]}
    />
  );
}

function PositionRow({ lastFixAt }: { lastFixAt: string }) {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const nowMs = useServerNow(FIX_AGE_TICK_MS);
  const updatePosition = useUpdatePosition();
  return (
    <Row justify="space-between" isWrapping style={styles.positionRow}>
      <TextButton
        icon="crosshairs-gps"
        label={t('availability.updatePosition')}
        isDisabled={updatePosition.isPending}
        onPress={() =>
          updatePosition.mutate(undefined, {
            onSuccess: () => showToast(t('availability.positionUpdated'), 'success'),
            onError: showPositionError,
          })
        }
      />
      <Text variant="bodySmall" color="textSecondary">
        {format.timeAgo(lastFixAt, nowMs)}
      </Text>
    </Row>
  );
}

export function AvailabilityPanel({ courier }: { courier: CourierRead }) {
  const { t } = useTranslation('courier');
  const { goOnline, isGoingOnline, permissionSheetProps } = useGoOnline();
  const setOffline = useSetOffline();
  const [isConfirmingOffline, setIsConfirmingOffline] = useState(false);
  const { online: isOnline, activeOrderId, lastFixAt } = courier;
  const idleStatus = isOnline ? 'waiting' : 'offline';
  const status = activeOrderId === null ? idleStatus : 'delivering';

  function handleSwitch(isOn: boolean) {
    if (isOn) {
      void goOnline();
    } else if (activeOrderId === null) {
      setOffline.mutate(undefined, { onError: showErrorToast });
    } else {
      setOffline.reset();
      setIsConfirmingOffline(true);
    }
  }

  return (
    <MapPanel>
      <ConnectionBanner />
      <Row gap="md">
        <Column isFlexible>
          <Text role="heading" variant="headline">
            {t(isOnline ? 'availability.online' : 'availability.offline')}
          </Text>
          <Text color="textSecondary">
            {t(`availability.status.${isGoingOnline ? 'locating' : status}`)}
          </Text>
        </Column>
        <Switch
          accessibilityLabel={t('availability.switch')}
          value={isOnline}
          isDisabled={isGoingOnline || setOffline.isPending}
          onChange={handleSwitch}
        />
      </Row>
      <TodayStats />
      <StatusBanner courier={courier} />
      {status === 'waiting' && lastFixAt !== null && <PositionRow lastFixAt={lastFixAt} />}
      {activeOrderId !== null && <OpenDeliveryButton orderId={activeOrderId} />}
      <PermissionSheet {...permissionSheetProps} />
      <ConfirmSheet
        isOpen={isConfirmingOffline}
        onClose={() => setIsConfirmingOffline(false)}
        title={t('availability.confirmOffline.title')}
        message={t('availability.confirmOffline.message')}
        confirmLabel={t('availability.confirmOffline.confirm')}
        isDestructive
        isLoading={setOffline.isPending}
        error={setOffline.error ? getErrorMessage(setOffline.error) : undefined}
        onConfirm={() =>
          setOffline.mutate(undefined, { onSuccess: () => setIsConfirmingOffline(false) })
        }
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already provides the spacing.
  positionRow: { marginVertical: -spacing.sm },
});
