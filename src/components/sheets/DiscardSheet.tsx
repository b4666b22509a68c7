import { useTranslation } from 'react-i18next';

import type { SheetProps } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before typed text is lost. */
export function DiscardSheet(props: SheetProps & { onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
    />
  );
}
