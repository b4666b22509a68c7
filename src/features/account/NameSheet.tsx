import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Banner, BottomSheet, Button, DiscardSheet, type SheetProps } from '../../components';
import { NameField, useNameForm } from '../signIn/nameForm';
import { useUpdateName } from './accountMutations';

export function NameSheet({ name, isOpen, onClose }: SheetProps & { name: string }) {
  const { t } = useTranslation(['account', 'common']);
  const { control, formState, handleSubmit, reset } = useNameForm(name);
  const { isDirty } = formState;
  const update = useUpdateName();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function closeSheet() {
    setIsDiscarding(false);
    onClose();
    update.reset();
    reset();
  }

  const saveName = handleSubmit(values => update.mutate(values.name, { onSuccess: closeSheet }));

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsDiscarding(true) : closeSheet}
        title={t('editName')}
        footer={
          <Button
            label={t('common:actions.save')}
            isLoading={update.isPending}
            onPress={saveName}
          />
        }
      >
        <NameField control={control} onSubmit={saveName} />
        {update.isError && <Banner tone="error" message={getErrorMessage(update.error)} />}
      </BottomSheet>
      <DiscardSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={closeSheet}
      />
    </>
  );
}
