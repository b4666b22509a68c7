import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MenuOption } from '../../../api/generated';
import {
  Column,
  DividedList,
  IconButton,
  Row,
  SectionHeader,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { useFormat } from '../../../lib/useFormat';
import { useSheetTarget } from '../../../lib/useSheetTarget';
import { sizes, spacing } from '../../../theme';
import { OptionSheet } from './OptionSheet';

const MAX_OPTIONS = 20;

type OptionListProps = { options: MenuOption[]; onChange: (options: MenuOption[]) => void };

export function OptionList({ options, onChange }: OptionListProps) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const format = useFormat();
  const sheet = useSheetTarget<MenuOption | null>();
  const editedName = sheet.target?.name;

  function saveOption(saved: MenuOption) {
    sheet.close();
    onChange(
      editedName === undefined
        ? [...options, saved]
        : options.map(option => (option.name === editedName ? saved : option)),
    );
  }

  return (
    <>
      <DividedList>
        <SectionHeader
          title={t('option.title')}
          end={
            <TextButton
              icon="plus"
              label={t('common:actions.add')}
              accessibilityLabel={t('option.add')}
              isDisabled={options.length >= MAX_OPTIONS}
              onPress={() => sheet.open(null)}
            />
          }
        />
        {options.map(option => (
          <Row key={option.name} gap="xs">
            <Touchable onPress={() => sheet.open(option)} style={styles.option}>
              <Column isFlexible>
                <Text>{option.name}</Text>
              </Column>
              <Text variant="bodySmall" color="textSecondary">
                {option.priceMad > 0 ? format.signedMoney(option.priceMad) : t('option.free')}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              tone="plain"
              accessibilityLabel={t('option.remove', { name: option.name })}
              onPress={() => onChange(options.filter(other => other !== option))}
            />
          </Row>
        ))}
      </DividedList>
      <OptionSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        option={sheet.target}
        otherNames={options.map(({ name }) => name).filter(name => name !== editedName)}
        onSave={saveOption}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
