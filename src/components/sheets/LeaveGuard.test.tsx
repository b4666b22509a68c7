import { useNavigation } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { BackButton, LeaveGuard } from '..';
import { renderScreen } from '../../../dev/testing';

async function pressBackOnForm(hasUnsavedChanges: boolean) {
  function FormScreen() {
    const navigation = useNavigation();
    return (
      <>
        <BackButton onPress={navigation.goBack} />
        <LeaveGuard hasUnsavedChanges={hasUnsavedChanges} />
      </>
    );
  }
  const { getCurrentRouteName } = await renderScreen(FormScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  return getCurrentRouteName;
}

test('leaves at once when nothing has changed', async () => {
  const getCurrentRouteName = await pressBackOnForm(false);

  expect(getCurrentRouteName()).toBe('Previous');
});

test.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Previous'],
])('with unsaved changes, "%s" ends on the %s route', async (name, expectedRouteName) => {
  const getCurrentRouteName = await pressBackOnForm(true);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(getCurrentRouteName()).toBe(expectedRouteName);
});
