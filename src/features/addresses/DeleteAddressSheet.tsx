import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import type { AddressRead } from '../../api/generated';
import { Card, ConfirmSheet } from '../../components';
import { useDeleteAddress } from './addressQueries';
import { AddressSummary } from './AddressSummary';

type DeleteAddressSheetProps = { address: AddressRead | null; onClose: () => void };

export function DeleteAddressSheet({ address, onClose }: DeleteAddressSheetProps) {
  const { t } = useTranslation(['addresses', 'common']);
  const deletion = useDeleteAddress();

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={address !== null}
      onClose={closeSheet}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => address && deletion.mutate(address.id, { onSuccess: closeSheet })}
    >
      {address && (
        <Card variant="inset">
          <AddressSummary address={address} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
