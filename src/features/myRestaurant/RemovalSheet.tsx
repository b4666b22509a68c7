import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { ConfirmSheet, type SheetProps } from '../../components';

type RemovalSheetProps<Variables> = SheetProps & {
  title: string;
  message?: string;
  confirmLabel?: string;
  mutation: UseMutationResult<unknown, ApiError, Variables>;
  variables: Variables;
};

/** Confirms a destructive `mutation`. Closes when it succeeds, and shows its error otherwise. */
export function RemovalSheet<Variables>({
  mutation,
  variables,
  confirmLabel,
  onClose,
  ...sheetProps
}: RemovalSheetProps<Variables>) {
  const { t } = useTranslation();

  function cancelRemoval() {
    onClose();
    if (mutation.isError) {
      mutation.reset();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      confirmLabel={confirmLabel ?? t('actions.delete')}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onClose })}
      onClose={cancelRemoval}
    />
  );
}
