import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Banner, ConfirmSheet, type SheetProps } from '../../components';
import { useUser } from '../session/sessionStore';
import { useDeleteAccount } from './accountMutations';

/** The text of each refusal names its remedy. */
export function DeletionSheet({ isOpen, onClose }: SheetProps) {
  const { t } = useTranslation('account');
  const user = useUser();
  const deletion = useDeleteAccount();

  function closeSheet() {
    onClose();
    deletion.reset();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      illustration={{ icon: 'trash-can-outline', palette: 'pink' }}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
    >
      {user?.roles.includes('restaurant') && (
        <Banner tone="warning" message={t('deletion.restaurantWarning')} />
      )}
    </ConfirmSheet>
  );
}
