import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createMenu,
  createMenuEditorOptions,
  createMenuItem,
  renderScreen,
  replyWithFailure,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/pressButton';
import { buildEditorRows } from './editorRows';
import { MenuEditorScreen } from './MenuEditorScreen';
import { MenuSortScreen } from './MenuSortScreen';
import { sortByIds } from './sortOrder';

const ITEM_ROUTE = 'PATCH /restaurants/:id/menu/items/:itemId';
const harira = createMenuItem({ name: 'Harira' });
const tea = createMenuItem({ name: 'Thé à la menthe' });
const menu = createMenu([harira, tea]);

test('shows an item as sold out at once, and restores it when the request fails', async () => {
  let failRequest = () => {};
  const reply = new Promise(resolve => {
    failRequest = () => resolve(replyWithFailure('timeout'));
  });
  await renderScreen(
    MenuEditorScreen,
    createMenuEditorOptions(menu, { [ITEM_ROUTE]: () => reply }),
  );
  const getSwitch = () => screen.getByRole('switch', { name: 'Available: Harira' });

  await pressButton('Available: Harira', 'switch');
  await waitFor(() => expect(getSwitch()).not.toBeChecked());
  failRequest();

  await waitFor(() => expect(getSwitch()).toBeChecked());
});

test('renames a category', async () => {
  const category = menu.categories[0]!;
  const route = `PATCH /restaurants/:id/menu/categories/${category.id}`;
  const { api } = await renderScreen(
    MenuEditorScreen,
    createMenuEditorOptions(menu, { [route]: null }),
  );
  await pressButton('Options for the category Plats');
  await pressButton('Rename the category');
  api.stub({
    'GET /restaurants/:id/menu/editor': { categories: [{ ...category, name: 'Soupes' }] },
  });

  await fireEvent.changeText(await screen.findByDisplayValue('Plats'), ' Soupes ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Soupes' })).toBeOnTheScreen();
  expect(api.getRequests(route)).toMatchObject([{ body: { name: 'Soupes' } }]);
});

test('deletes a category after a confirmation', async () => {
  const { api } = await renderScreen(
    MenuEditorScreen,
    createMenuEditorOptions(menu, { 'DELETE /restaurants/:id/menu/categories/:categoryId': {} }),
  );

  await pressButton('Options for the category Plats');
  await pressButton('Delete the category');
  api.stub({ 'GET /restaurants/:id/menu/editor': { categories: [] } });
  await pressButton('Delete');

  expect(await screen.findByText('Your menu is empty')).toBeOnTheScreen();
});

test('saves the new order of a category', async () => {
  const route = 'PUT /restaurants/:id/menu/categories/:categoryId/item-order';
  const { api, getCurrentRouteName } = await renderScreen(MenuSortScreen, {
    ...createMenuEditorOptions(menu, { [route]: {} }),
    params: { categoryId: menu.categories[0]!.id },
  });

  await pressButton('Move down: Harira');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
  expect(api.getRequests(route)[0]?.body).toEqual({ ids: [tea.id, harira.id] });
});

test('sorts an item that was added meanwhile last', () => {
  expect(sortByIds([harira, tea], [tea.id, 'deleted'])).toEqual([tea, harira]);
});

test('searches across case and accents', () => {
  expect(buildEditorRows(menu.categories, 'THE a')).toMatchObject([
    { type: 'category' },
    { item: tea, isFirst: true, isLast: true },
  ]);
});
