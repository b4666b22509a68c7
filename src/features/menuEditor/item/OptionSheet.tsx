import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MenuOption } from '../../../api/generated';
import { FormTextField, type SheetProps } from '../../../components';
import { useFormat } from '../../../lib/useFormat';
import { FormSheet } from '../../myRestaurant/FormSheet';
import { MAX_NAME_LENGTH, useFieldSchemas } from '../../myRestaurant/useFieldSchemas';

type OptionSheetProps = SheetProps & {
  /** Null adds an option. */
  option: MenuOption | null;
  otherNames: string[];
  onSave: (option: MenuOption) => void;
};

function getComparableName(name: string): string {
  return name.toLowerCase().replace(/\s+/g, ' ');
}

export function OptionSheet({ option, otherNames, onSave, ...sheetProps }: OptionSheetProps) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const format = useFormat();
  const schemas = useFieldSchemas();
  const usedNames = otherNames.map(getComparableName);
  const schema = z.object({
    name: schemas.name.refine(
      name => !usedNames.includes(getComparableName(name)),
      t('option.duplicate'),
    ),
    priceMad: schemas.optionPrice,
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: option?.name ?? '',
      priceMad: option?.priceMad ? format.amountInput(option.priceMad) : '',
    },
  });
  const saveOption = handleSubmit(onSave);

  return (
    <FormSheet
      {...sheetProps}
      title={t(option ? 'option.editTitle' : 'option.newTitle')}
      saveLabel={t(option ? 'common:actions.confirm' : 'common:actions.add')}
      isDirty={formState.isDirty}
      onSave={saveOption}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('option.name')}
        placeholder={t('option.placeholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('priceMad')}
      />
      <FormTextField
        control={control}
        name="priceMad"
        label={t('option.price')}
        hint={t('option.priceHint')}
        suffix={t('common:units.currency')}
        keyboardType="decimal-pad"
        onSubmitEditing={() => saveOption()}
      />
    </FormSheet>
  );
}
