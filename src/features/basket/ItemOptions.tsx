import { useTranslation } from 'react-i18next';

import type { MenuOption } from '../../api/generated';
import { CheckboxRow, Column, DividedList, SectionHeader } from '../../components';
import { useFormat } from '../../lib/useFormat';

type ItemOptionsProps = {
  options: MenuOption[];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
};

export function ItemOptions({ options, selectedNames, onChange }: ItemOptionsProps) {
  const { t } = useTranslation(['basket', 'common']);
  const format = useFormat();

  function toggleOption(name: string) {
    const otherNames = selectedNames.filter(selectedName => selectedName !== name);
    onChange(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <Column>
      <SectionHeader title={t('item.options')} detail={t('common:optional')} />
      <DividedList>
        {options.map(({ name, priceMad }) => (
          <CheckboxRow
            key={name}
            label={name}
            detail={priceMad > 0 ? format.signedMoney(priceMad) : undefined}
            isChecked={selectedNames.includes(name)}
            onPress={() => toggleOption(name)}
          />
        ))}
      </DividedList>
    </Column>
  );
}
