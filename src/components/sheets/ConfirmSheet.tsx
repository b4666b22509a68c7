import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../base/Text';
import { Illustration, type IllustrationProps } from '../brand/Illustration';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Column } from '../layout/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';

type ConfirmSheetProps = SheetProps & {
  title: string;
  message?: string;
  /** Centres the title and the message under an illustration. */
  illustration?: Pick<IllustrationProps, 'icon' | 'palette'>;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that a failed request can show `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  illustration,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const align = illustration ? 'center' : 'start';
  const footer = (
    <>
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="neutral" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden footer={footer}>
      {illustration && <Illustration {...illustration} size={112} />}
      <Column gap="xs">
        <Text role="heading" variant="title" align={align}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align={align}>
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </BottomSheet>
  );
}
