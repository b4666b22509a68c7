import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is in the topmost sheet. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  const matches = await screen.findAllByRole(role, { name });
  await fireEvent.press(matches[matches.length - 1]!);
}
