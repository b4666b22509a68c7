import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { ConfirmSheet, type SheetProps, showToast } from '../../../components';
import { isolateText } from '../../../i18n';
import { useSheetTarget } from '../../../lib/useSheetTarget';
import { ReasonSheet } from '../../orders/ReasonSheet';
import { useAdminMutation } from '../adminQueries';
import {
  type ActionSubject,
  type AdminActionName,
  CONFIRMED_ACTIONS,
  type OpenAction,
  REASON_ACTIONS,
  requiresReason,
} from './adminActions';

type ActionTarget = { actionName: AdminActionName; subject: ActionSubject };

function AdminActionSheet({ actionName, subject, isOpen, onClose }: ActionTarget & SheetProps) {
  const { t } = useTranslation('admin');
  const mutation = useAdminMutation((reason: string) =>
    requiresReason(actionName)
      ? REASON_ACTIONS[actionName](subject.id, reason)
      : CONFIRMED_ACTIONS[actionName](subject.id),
  );

  function submitAction(reason: string) {
    mutation.mutate(reason, {
      onSuccess: () => {
        onClose();
        showToast(t(`actions.${actionName}.done`), 'success');
      },
    });
  }

  const sheetProps = {
    isOpen,
    onClose,
    title: t(`actions.${actionName}.title`, { name: isolateText(subject.name) }),
    message: t(`actions.${actionName}.message`),
    confirmLabel: t(`actions.${actionName}.label`),
    isLoading: mutation.isPending,
    error: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
  return requiresReason(actionName) ? (
    <ReasonSheet
      {...sheetProps}
      reasonCodes={['other']}
      hint={t(`actions.${actionName}.hint`)}
      onConfirm={({ reason }) => submitAction(reason ?? '')}
    />
  ) : (
    <ConfirmSheet {...sheetProps} onConfirm={() => submitAction('')} />
  );
}

/**
 * Confirms and sends an action. The screen renders `actionSheet`, not the row that opens it,
 * because a refetch can remove that row while the sheet shows an error.
 */
export function useActionSheet(): { openAction: OpenAction; actionSheet: ReactNode } {
  const { target, key, isOpen, open, close } = useSheetTarget<ActionTarget>();
  return {
    openAction: (actionName, subject) => open({ actionName, subject }),
    actionSheet: target && (
      <AdminActionSheet key={key} {...target} isOpen={isOpen} onClose={close} />
    ),
  };
}
