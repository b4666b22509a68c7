import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MenuCategoryRead } from '../../../api/generated';
import { DividedList, FormTextField, ListRow, Row, SelectField, Switch } from '../../../components';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../myRestaurant/useFieldSchemas';
import { OptionList } from './OptionList';
import type { ItemFormControl } from './useItemForm';

type ItemFieldsProps = { control: ItemFormControl; categories: MenuCategoryRead[] };

export function ItemFields({ control, categories }: ItemFieldsProps) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const categoryId = useController({ control, name: 'categoryId' });
  const options = useController({ control, name: 'options' }).field;
  const available = useController({ control, name: 'available' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('item.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('item.description')}
        placeholder={t('common:optional')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="priceMad"
          label={t('item.price')}
          suffix={t('common:units.currency')}
          keyboardType="decimal-pad"
          style={styles.half}
        />
        <SelectField
          label={t('category.label')}
          placeholder={t('category.choose')}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          value={categoryId.field.value}
          onChange={categoryId.field.onChange}
          error={categoryId.fieldState.error?.message}
          style={styles.half}
        />
      </Row>
      <DividedList>
        <OptionList options={options.value} onChange={options.onChange} />
        <ListRow
          title={t('item.available')}
          end={
            <Switch
              value={available.value}
              onChange={available.onChange}
              accessibilityLabel={t('item.available')}
            />
          }
        />
      </DividedList>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
