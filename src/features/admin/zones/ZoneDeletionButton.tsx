import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/ApiError';
import { callApi } from '../../../api/callApi';
import { getErrorMessage } from '../../../api/errorMessages';
import { type AdminZoneRead, deleteZone } from '../../../api/generated';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import { isolateText } from '../../../i18n';
import { sizes } from '../../../theme';
import { useAdminMutation } from '../adminQueries';

type ZoneDeletionButtonProps = {
  zone: AdminZoneRead;
  onDeleted: () => void;
  onOpenRestaurants: () => void;
};

export function ZoneDeletionButton({
  zone,
  onDeleted,
  onOpenRestaurants,
}: ZoneDeletionButtonProps) {
  const { t } = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useAdminMutation((zoneId: string) => callApi(deleteZone({ path: { zoneId } })));
  const hasRestaurants = hasErrorCode(deletion.error, 'zone_has_restaurants');

  function openSheet() {
    deletion.reset();
    setIsOpen(true);
  }

  function finishDeletion() {
    setIsOpen(false);
    showToast(t('zones.deletion.done'), 'success');
    onDeleted();
  }

  function openRestaurants() {
    setIsOpen(false);
    onOpenRestaurants();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="error"
        size={sizes.control}
        accessibilityLabel={t('zones.deletion.label')}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('zones.deletion.title', { name: isolateText(zone.name) })}
        message={t('zones.deletion.message')}
        confirmLabel={t(hasRestaurants ? 'zones.viewRestaurants' : 'zones.deletion.label')}
        isDestructive={!hasRestaurants}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={
          hasRestaurants
            ? openRestaurants
            : () => deletion.mutate(zone.id, { onSuccess: finishDeletion })
        }
      />
    </>
  );
}
