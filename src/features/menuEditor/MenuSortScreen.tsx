import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  IconButton,
  LeaveGuard,
  Row,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Text,
} from '../../components';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { spacing } from '../../theme';
import { SaveFooter } from '../myRestaurant/SaveFooter';
import { useGoBackWhen } from '../myRestaurant/useGoBackWhen';
import { CardSegment } from './CardSegment';
import { type LoadedMenu, MenuLoader } from './MenuLoader';
import { useReorderMenu } from './menuQueries';
import { moveId, sortByIds } from './sortOrder';

type SortRowProps = {
  name: string;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
};

function SortRow({ name, index, isLast, onMove }: SortRowProps) {
  const { t } = useTranslation('menuEditor');
  const isFirst = index === 0;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row gap="xs" style={styles.row}>
        <Column isFlexible>
          <Text variant="label">{name}</Text>
        </Column>
        <IconButton
          icon="arrow-collapse-up"
          accessibilityLabel={t('sort.moveFirst', { name })}
          isDisabled={isFirst}
          onPress={() => onMove(0)}
        />
        <IconButton
          icon="arrow-up"
          accessibilityLabel={t('sort.moveUp', { name })}
          isDisabled={isFirst}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          accessibilityLabel={t('sort.moveDown', { name })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </Row>
    </CardSegment>
  );
}

type MenuSorterProps = LoadedMenu & { title: string; categoryId: string | undefined };

function MenuSorter({ title, restaurantId, categories, categoryId }: MenuSorterProps) {
  const navigation = useAppNavigation();
  const reorder = useReorderMenu(restaurantId, categoryId);
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const category = categories.find(({ id }) => id === categoryId);
  const savedEntries: { id: string; name: string }[] =
    categoryId === undefined ? categories : (category?.items ?? []);
  const entries = sortByIds(savedEntries, draftIds);
  const ids = entries.map(entry => entry.id);
  const isDirty = savedEntries.some((entry, index) => entry.id !== ids[index]);
  useGoBackWhen(reorder.isSuccess);

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={category?.name} onBack={navigation.goBack} />
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <SortRow
            name={item.name}
            index={index}
            isLast={index === entries.length - 1}
            onMove={targetIndex => setDraftIds(moveId(ids, item.id, targetIndex))}
          />
        )}
      />
      <ScreenFooter>
        <SaveFooter mutation={reorder} onSave={() => reorder.mutate(ids)} />
      </ScreenFooter>
      <LeaveGuard hasUnsavedChanges={isDirty && !reorder.isSuccess} />
    </Screen>
  );
}

export function MenuSortScreen({ navigation, route }: ScreenProps<'MenuSort'>) {
  const { t } = useTranslation('menuEditor');
  const categoryId = route.params?.categoryId;
  const title = t(categoryId ? 'sort.itemsTitle' : 'sort.categoriesTitle');
  return (
    <MenuLoader title={title} onBack={navigation.goBack}>
      {menu => <MenuSorter {...menu} title={title} categoryId={categoryId} />}
    </MenuLoader>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { paddingVertical: spacing.sm },
});
