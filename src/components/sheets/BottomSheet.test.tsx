import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BottomSheet, Button, SelectField, SheetProvider, Text } from '..';
import { i18n } from '../../i18n';

const OPTIONS = [
  { value: 'soups', label: 'Soups' },
  { value: 'drinks', label: 'Drinks' },
];

function SheetHost({
  children,
  isClosable = true,
}: {
  children?: ReactNode;
  isClosable?: boolean;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <GestureHandlerRootView>
      <SheetProvider>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(!isClosable)} title="Item">
          {children}
        </BottomSheet>
      </SheetProvider>
    </GestureHandlerRootView>
  );
}

function CategoryField() {
  const [value, setValue] = useState('soups');
  return <SelectField label="Category" options={OPTIONS} value={value} onChange={setValue} />;
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function openSheet(props: Parameters<typeof SheetHost>[0] = {}) {
  await render(<SheetHost {...props} />);
  await pressButton('Open');
}

beforeEach(() => i18n.changeLanguage('en'));

test('hides the screen from screen readers while it is open', async () => {
  await openSheet();

  expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('unmounts its content after a press on the scrim', async () => {
  await openSheet({ children: <Text>Content</Text> });

  await pressButton('Close');

  await waitFor(() =>
    expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull(),
  );
});

test('stays open when the caller refuses to close', async () => {
  await openSheet({ isClosable: false });

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
});

test('keeps a choice made in a nested sheet', async () => {
  await openSheet({ children: <CategoryField /> });

  await pressButton('Category, Soups');
  await userEvent.press(screen.getByRole('radio', { name: 'Drinks' }));

  expect(screen.getByRole('button', { name: 'Category, Drinks' })).toBeOnTheScreen();
});

test('resets its content when it reopens during the exit animation', async () => {
  await openSheet({ children: <CategoryField /> });
  await pressButton('Category, Soups');
  await userEvent.press(screen.getByRole('radio', { name: 'Drinks' }));

  await pressButton('Close');
  await pressButton('Open');

  expect(screen.getByRole('button', { name: 'Category, Soups' })).toBeOnTheScreen();
});

test('the Android back button closes only the top sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet({ children: <CategoryField /> });
  await pressButton('Category, Soups');
  const pressBack = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(() => pressBack());

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
});
