import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { Banner, Button } from '../../components';

export type SaveFooterProps = {
  onSave: () => void;
  saveLabel?: string;
  /** The request that `onSave` sends, if it sends one. */
  mutation?: { isPending: boolean; error: ApiError | null };
  isSaveDisabled?: boolean;
};

/** The save button of a screen's or a sheet's footer, under the reason for a failed save. */
export function SaveFooter({ onSave, saveLabel, mutation, isSaveDisabled }: SaveFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {mutation?.error && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label={saveLabel ?? t('actions.save')}
        isLoading={mutation?.isPending}
        isDisabled={isSaveDisabled}
        onPress={onSave}
      />
    </>
  );
}
