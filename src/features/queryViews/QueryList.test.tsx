import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { Text } from '../../components';
import { renderScreen } from '../../../dev/testing';
import { CURSOR_PAGING } from './cursorPaging';
import { QueryList } from './QueryList';

const queryKey = ['items'];
const firstPage = { items: ['First'], nextCursor: 'next' };
const lastPage = { items: ['Last'], nextCursor: null };

function renderList(fetchPage, initialData) {
  function ListScreen() {
    const query = useInfiniteQuery({
      ...CURSOR_PAGING,
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialData,
    });
    return (
      <QueryList
        query={query}
        getKey={item => item}
        renderItem={item => <Text>{item}</Text>}
        emptyState={null}
      />
    );
  }
  return renderScreen(ListScreen);
}

test('loads the next page after a refetch that was in flight at the end of the list', async () => {
  let resolveRefetch;
  const refetch = new Promise(resolve => (resolveRefetch = resolve));
  const cachedData = { pages: [firstPage], pageParams: [undefined] };
  await renderList(cursor => (cursor ? lastPage : refetch), cachedData);
  await fireEvent(await screen.findByText('First'), 'endReached');

  await act(async () => resolveRefetch({ ...firstPage, items: ['Refetched'] }));

  expect(await screen.findByText('Last')).toBeOnTheScreen();
  expect(screen.getByText('Refetched')).toBeOnTheScreen();
});

test('requests a failed next page again only on Retry', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(firstPage)
    .mockRejectedValueOnce(new ApiError('timeout', 'timeout'))
    .mockResolvedValueOnce(lastPage);
  await renderList(fetchPage);
  await screen.findByText('First');

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Last')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});
