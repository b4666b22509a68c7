import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuCategoryRead } from '../../api/generated';
import { useIsOnline } from '../../api/useIsOnline';
import {
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useSheetTarget } from '../../lib/useSheetTarget';
import { shadows, spacing } from '../../theme';
import { CategoryActionSheet } from './CategoryActionSheet';
import { CategoryNameSheet } from './CategoryNameSheet';
import { EditorList } from './EditorList';
import { type LoadedMenu, MenuLoader } from './MenuLoader';

const MIN_SEARCHABLE_ITEM_COUNT = 20;

function MenuEditor(menu: LoadedMenu) {
  const { t } = useTranslation('menuEditor');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const nameSheet = useSheetTarget<MenuCategoryRead | null>();
  const actionSheet = useSheetTarget<MenuCategoryRead>();
  const itemCount = menu.categories.reduce((sum, category) => sum + category.items.length, 0);
  const isSearchable = itemCount >= MIN_SEARCHABLE_ITEM_COUNT || searchText !== '';
  const createCategory = () => nameSheet.open(null);

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        end={
          <Button
            variant="tonal"
            size="compact"
            icon="plus"
            label={t('category.addShort')}
            accessibilityLabel={t('category.add')}
            onPress={createCategory}
          />
        }
      >
        {isSearchable && (
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
        )}
      </ScreenHeader>
      {!isOnline && <OfflineBanner style={styles.banner} />}
      {menu.categories.length === 0 ? (
        <ScreenContent>
          <EmptyState
            icon="silverware-fork-knife"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'plus', onPress: createCategory }}
          />
        </ScreenContent>
      ) : (
        <View style={styles.list}>
          <EditorList {...menu} searchText={searchText} onCategoryPress={actionSheet.open} />
          {searchText === '' && (
            <Button
              icon="plus"
              label={t('item.add')}
              onPress={() => navigation.navigate('MenuItem')}
              style={styles.floatingButton}
            />
          )}
        </View>
      )}
      {actionSheet.target && (
        <CategoryActionSheet
          {...menu}
          isOpen={actionSheet.isOpen}
          onClose={actionSheet.close}
          category={actionSheet.target}
          onRename={nameSheet.open}
        />
      )}
      <CategoryNameSheet
        key={nameSheet.key}
        isOpen={nameSheet.isOpen}
        onClose={nameSheet.close}
        restaurantId={menu.restaurantId}
        category={nameSheet.target}
      />
    </Screen>
  );
}

export function MenuEditorScreen() {
  const { t } = useTranslation('menuEditor');
  return <MenuLoader title={t('title')}>{menu => <MenuEditor {...menu} />}</MenuLoader>;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  list: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
});
