import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing';
import { ReasonSheet } from './ReasonSheet';

async function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <ReasonSheet
      isOpen
      title="Reject this order?"
      confirmLabel="Reject"
      reasonCodes={['too_busy', 'other']}
      {...callbacks}
    />,
  );
  return callbacks;
}

test('requires a choice', async () => {
  const { onConfirm } = await renderSheet();

  await pressButton('Reject');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('requires a text that is not blank for another reason', async () => {
  await renderSheet();
  await fireEvent.press(screen.getByRole('radio', { name: 'Other reason' }));
  await fireEvent.changeText(screen.getByDisplayValue(''), '  ');

  await pressButton('Reject');

  expect(await screen.findByText('Enter the reason.')).toBeOnTheScreen();
});

test('confirms a code without a text', async () => {
  const { onConfirm } = await renderSheet();
  await fireEvent.press(screen.getByRole('radio', { name: 'Too many orders right now' }));

  await pressButton('Reject');

  expect(onConfirm).toHaveBeenCalledWith({ reasonCode: 'too_busy', reason: null });
});

test('asks before discarding typed text', async () => {
  const { onClose } = await renderSheet();
  await fireEvent.changeText(screen.getByDisplayValue(''), 'No bread');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
