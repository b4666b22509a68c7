import { useTranslation } from 'react-i18next';

import { Column, ConfirmSheet, ListRow, type SheetProps } from '../../components';
import {
  isAlwaysGranted,
  useLocationPermissions,
  useOpenAppSettings,
  useRequestPermissions,
} from './locationPermissions';

type PermissionSheetProps = SheetProps & { onGranted: () => void };

/** Explains the "always" permission before the system prompts, and links to the settings after a refusal. */
export function PermissionSheet({ isOpen, onClose, onGranted }: PermissionSheetProps) {
  const { t } = useTranslation(['courier', 'common']);
  const { data: permissions } = useLocationPermissions();
  const request = useRequestPermissions();
  const openAppSettings = useOpenAppSettings();
  const isRefused = request.isSuccess || request.isError || permissions?.whenInUse === 'blocked';

  function closeSheet() {
    request.reset();
    onClose();
  }

  function requestPermissions() {
    request.mutate(undefined, {
      onSuccess: result => {
        if (isAlwaysGranted(result)) {
          closeSheet();
          onGranted();
        }
      },
    });
  }

  function openSettings() {
    closeSheet();
    openAppSettings();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      illustration={{ icon: 'map-marker-radius-outline', palette: 'blue' }}
      title={t('permission.title')}
      message={t(isRefused ? 'permission.refused' : 'permission.explanation')}
      confirmLabel={t(isRefused ? 'permission.openSettings' : 'common:actions.continue')}
      cancelLabel={t('common:actions.later')}
      isLoading={request.isPending}
      onConfirm={isRefused ? openSettings : requestPermissions}
    >
      <Column gap="md">
        <ListRow
          isDense
          icon="cellphone-lock"
          tone="info"
          title={t('permission.locked.title')}
          subtitle={t('permission.locked.message')}
        />
        <ListRow
          isDense
          icon="stop-circle-outline"
          tone="info"
          title={t('permission.stop.title')}
          subtitle={t('permission.stop.message')}
        />
      </Column>
    </ConfirmSheet>
  );
}
