import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Banner,
  Button,
  ErrorState,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  Text,
  useAnnouncement,
} from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../session/showErrorToast';
import { SettingCard } from './SettingCard';
import { useAlertSettings } from './useAlertSettings';
import { LOCK_SCREEN_DELAY_SECONDS, useAlertTest } from './useAlertTest';

const TEST_TONES = { waiting: 'info', received: 'success', lost: 'error' } as const;

function AlertTestFooter({ isAllowed }: { isAllowed: boolean }) {
  const { t } = useTranslation('alerts');
  const { notifier } = useServices();
  const { status, error, startTest } = useAlertTest();
  const messages = {
    idle: undefined,
    waiting: notifier.supportsForegroundService
      ? t('test.lockScreen', { seconds: LOCK_SCREEN_DELAY_SECONDS })
      : t('test.waiting'),
    received: t('test.received'),
    lost: t('test.lost'),
  };
  useAnnouncement(messages[status]);

  return (
    <ScreenFooter>
      {status !== 'idle' && <Banner tone={TEST_TONES[status]} message={messages[status]} />}
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {!isAllowed && <Banner tone="warning" message={t('test.needsPermission')} />}
      <Button
        label={t('test.action')}
        icon="bell-ring-outline"
        isDisabled={!isAllowed}
        isLoading={status === 'waiting'}
        onPress={startTest}
      />
    </ScreenFooter>
  );
}

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation('alerts');
  const { externalApps, notifier } = useServices();
  const { data: settings, isError, refetch } = useAlertSettings();
  const isAllowed = settings?.permission === 'granted';
  const isBlocked = settings?.permission === 'blocked';

  const permissionRemedy = {
    explanation: t('permission.explanation'),
    label: t(isBlocked ? 'permission.openSettings' : 'permission.request'),
    onPress: () =>
      (isBlocked ? externalApps.openAppSettings() : notifier.requestPermission()).then(
        () => refetch(),
        showErrorToast,
      ),
  };
  const batteryRemedy = {
    explanation: t('battery.explanation'),
    label: t('battery.openSettings'),
    onPress: () => notifier.openBatteryOptimizationSettings().catch(showErrorToast),
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      {isError && !settings && <ErrorState onRetry={refetch} />}
      {settings && (
        <>
          <ScreenContent>
            <Text color="textSecondary">{t('intro')}</Text>
            <SettingCard
              icon="bell-outline"
              title={t('permission.title')}
              status={t(isAllowed ? 'permission.granted' : 'permission.missing')}
              remedy={isAllowed ? undefined : permissionRemedy}
            />
            {notifier.supportsForegroundService ? (
              <>
                <SettingCard
                  icon="battery-outline"
                  title={t('battery.title')}
                  status={t(
                    settings.isBatteryRestricted ? 'battery.restricted' : 'battery.unrestricted',
                  )}
                  remedy={settings.isBatteryRestricted ? batteryRemedy : undefined}
                />
                <Banner message={t('foregroundService.explanation')} />
              </>
            ) : (
              <Banner tone="warning" message={t('iosLimit')} />
            )}
          </ScreenContent>
          <AlertTestFooter isAllowed={isAllowed} />
        </>
      )}
    </Screen>
  );
}
