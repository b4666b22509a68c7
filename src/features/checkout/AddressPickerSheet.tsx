import { useTranslation } from 'react-i18next';

import type { AddressRead } from '../../api/generated';
import { BottomSheet, Button, Column, RadioCard, type SheetProps } from '../../components';
import { isolateText } from '../../i18n';
import { describeLabel } from '../addresses/addressLabel';

type AddressPickerSheetProps = SheetProps & {
  addresses: AddressRead[];
  selectedId: string;
  onSelect: (addressId: string) => void;
  onAdd: () => void;
};

export function AddressPickerSheet({
  addresses,
  selectedId,
  onSelect,
  onAdd,
  ...sheetProps
}: AddressPickerSheetProps) {
  const { t } = useTranslation(['checkout', 'addresses']);
  const footer = (
    <Button
      variant="tonal"
      icon="plus"
      label={t('addresses:add')}
      onPress={() => {
        sheetProps.onClose();
        onAdd();
      }}
    />
  );

  return (
    <BottomSheet {...sheetProps} title={t('address.title')} footer={footer}>
      <Column gap="sm" role="radiogroup" aria-label={t('address.title')}>
        {addresses.map(({ id, label, details, text }) => (
          <RadioCard
            key={id}
            {...describeLabel(label)}
            subtitle={[details, text].filter(Boolean).map(isolateText).join('\n')}
            isChecked={id === selectedId}
            onPress={() => {
              sheetProps.onClose();
              onSelect(id);
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
