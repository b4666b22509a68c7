import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FormTextField, ListRow, Switch } from '../../components';
import { LABEL_ICONS, LABEL_KINDS } from './addressLabel';
import type { AddressFormValues } from './useAddressForm';

const MAX_LABEL_LENGTH = 80;
const MAX_TEXT_LENGTH = 200;

type AddressFieldsProps = {
  form: UseFormReturn<AddressFormValues>;
  /** The default changes only by choosing another address, and the first address is the default. */
  isDefaultLocked: boolean;
};

export function AddressFields({ form, isDefaultLocked }: AddressFieldsProps) {
  const { t } = useTranslation('addresses');
  const { control, setFocus } = form;
  const labelKind = useController({ control, name: 'labelKind' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;

  return (
    <>
      <ChipGroup accessibilityLabel={t('form.labelKind')}>
        {LABEL_KINDS.map(kind => (
          <Chip
            key={kind}
            icon={LABEL_ICONS[kind]}
            label={t(`labels.${kind}`)}
            isSelected={labelKind.value === kind}
            onPress={() => labelKind.onChange(kind)}
          />
        ))}
      </ChipGroup>
      {labelKind.value === 'other' && (
        <FormTextField
          control={control}
          name="customLabel"
          label={t('form.customLabel')}
          placeholder={t('form.customLabelPlaceholder')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('details')}
        />
      )}
      <FormTextField
        control={control}
        name="details"
        label={t('form.details')}
        placeholder={t('form.detailsPlaceholder')}
        autoComplete="street-address"
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('instructions')}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('form.instructions')}
        placeholder={t('form.instructionsPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
      <ListRow
        isDense
        title={t('form.isDefault')}
        end={
          <Switch
            value={isDefaultLocked || isDefault.value}
            onChange={isDefault.onChange}
            isDisabled={isDefaultLocked}
            accessibilityLabel={t('form.isDefault')}
          />
        }
      />
    </>
  );
}
