import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { type AdminSearchResult, searchAccounts } from '../../../api/generated';
import {
  Banner,
  EmptyState,
  ListCard,
  Screen,
  ScreenContent,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { QueryContent } from '../../queryViews/QueryContent';
import { useAdminQuery } from '../adminQueries';
import { RestaurantRow, UserRow } from './accountRows';

const SEARCH_DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 80;

function ResultSections({ restaurants, users, hasMore }: AdminSearchResult) {
  const { t } = useTranslation('admin');
  if (restaurants.length + users.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        palette="saffron"
        title={t('search.empty.title')}
        message={t('search.empty.message')}
      />
    );
  }
  return (
    <>
      {hasMore && <Banner message={t('search.hasMore')} />}
      {restaurants.length > 0 && (
        <>
          <SectionHeader title={t('restaurants')} />
          <ListCard>
            {restaurants.map(restaurant => (
              <RestaurantRow key={restaurant.id} restaurant={restaurant} />
            ))}
          </ListCard>
        </>
      )}
      {users.length > 0 && (
        <>
          <SectionHeader title={t('users')} />
          <ListCard>
            {users.map(user => (
              <UserRow key={user.id} user={user} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const query = useAdminQuery(['search', searchText], signal =>
    callApi(searchAccounts({ query: { query: searchText }, signal })),
  );
  return <QueryContent query={query}>{result => <ResultSections {...result} />}</QueryContent>;
}

export function AdminSearchScreen({ navigation }: ScreenProps<'AdminSearch'>) {
  const { t } = useTranslation('admin');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen>
      <ScreenHeader title={t('search.title')} onBack={navigation.goBack}>
        <SearchField
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('search.placeholder')}
        />
      </ScreenHeader>
      {searchText === '' ? (
        <ScreenContent>
          <EmptyState
            icon="account-search-outline"
            title={t('search.prompt.title')}
            message={t('search.prompt.message')}
          />
        </ScreenContent>
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
