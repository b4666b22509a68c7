import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import type { CourierRead } from '../../api/generated';
import { useServerNow } from '../../api/serverClock';
import {
  Banner,
  Button,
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
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { showErrorToast } from '../session/showErrorToast';
import { ConnectionBanner } from './ConnectionBanner';
import { showPositionError, useSetOffline, useUpdatePosition } from './courierMutations';
import { useIsAlwaysRefused, useOpenAppSettings } from './locationPermissions';
import { PermissionSheet } from './PermissionSheet';
import { useGoOnline } from './useGoOnline';
import { useTodayEarnings } from './useTodayEarnings';

const FIX_AGE_TICK_MS = 15_000;

function TodayStats() {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const earnings = useTodayEarnings();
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

function StatusBanner({ courier }: { courier: CourierRead }) {
  const { t } = useTranslation('courier');
  const isRefused = useIsAlwaysRefused();
  const openAppSettings = useOpenAppSettings();
  if (isRefused) {
    return (
      <Banner
        tone="error"
        icon="map-marker-off-outline"
        message={t('permission.banner')}
        action={{ label: t('permission.settings'), onPress: openAppSettings }}
      />
    );
  }
  if (courier.isSuspended) {
    return <Banner tone="warning" message={t('availability.suspendedDuringDelivery')} />;
  }
  // `suspended` remains the reason after the administrator has restored the courier.
  if (!courier.online && courier.offlineReason !== null) {
    return (
      <Banner tone="warning" message={t(`availability.offlineReasons.${courier.offlineReason}`)} />
    );
  }
  return <Banner icon="shield-lock-outline" message={t('availability.privacy')} />;
}

function PositionRow({ lastFixAt }: { lastFixAt: string }) {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const nowMs = useServerNow(FIX_AGE_TICK_MS);
  const updatePosition = useUpdatePosition();
  return (
    <Row justify="space-between" isWrapping>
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
  const navigation = useAppNavigation();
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
      {activeOrderId !== null && (
        <Button
          icon="moped"
          label={t('availability.openDelivery')}
          onPress={() => navigation.navigate('Delivery', { orderId: activeOrderId })}
        />
      )}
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
