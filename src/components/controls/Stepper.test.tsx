import { render, screen, userEvent } from '@testing-library/react-native';

import { i18n } from '../../i18n';
import { Stepper } from './Stepper';

const props = { label: 'Harira', min: 1, max: 20, onChange: jest.fn() };

beforeEach(() => i18n.changeLanguage('en'));

test('a step stops at max', async () => {
  await render(<Stepper {...props} value={18} step={5} />);

  await userEvent.press(screen.getByRole('button', { name: 'Increase: Harira' }));

  expect(props.onChange).toHaveBeenLastCalledWith(20);
});

test('disables the minus button at min', async () => {
  await render(<Stepper {...props} value={1} />);

  expect(screen.getByRole('button', { name: 'Decrease: Harira' })).toBeDisabled();
});

test('offers removal at min when onRemove is set', async () => {
  const onRemove = jest.fn();
  await render(<Stepper {...props} value={1} onRemove={onRemove} />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove: Harira' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
});
