import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('its accessible name includes the count and the amount', async () => {
  await render(<Button label="View basket" count={3} amount="87.00 MAD" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: '3 View basket 87.00 MAD' })).toBeEnabled();
});

test.each(['isLoading', 'isDisabled'])('ignores a press while %s', async propName => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
