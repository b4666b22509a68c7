import { type ReactNode, useState } from 'react';

import { BottomSheet, DiscardSheet, type SheetProps } from '../../components';
import { SaveFooter, type SaveFooterProps } from './SaveFooter';

type FormSheetProps = SheetProps &
  SaveFooterProps & {
    title: string;
    message?: string;
    titleEnd?: ReactNode;
    isDirty: boolean;
    children: ReactNode;
  };

/** A sheet with a save button, which asks before it closes while `isDirty`. */
export function FormSheet({
  isOpen,
  onClose,
  title,
  message,
  titleEnd,
  isDirty,
  children,
  ...footerProps
}: FormSheetProps) {
  const [isDiscarding, setIsDiscarding] = useState(false);

  function discardChanges() {
    setIsDiscarding(false);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsDiscarding(true) : onClose}
        title={title}
        message={message}
        titleEnd={titleEnd}
        footer={<SaveFooter {...footerProps} />}
      >
        {children}
      </BottomSheet>
      <DiscardSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
