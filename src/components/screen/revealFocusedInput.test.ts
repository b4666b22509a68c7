import { TextInput } from 'react-native';

import { revealFocusedInput } from './revealFocusedInput';

/** The viewport spans 100 to 400 dp and is scrolled by 20 dp. */
function getScrollOffsets(inputRect, { coveredHeight = 0, isInputInside = true } = {}) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect });
  const scrollView = {
    scrollTop: 20,
    contains: () => isInputInside,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTo: jest.fn(),
  };
  revealFocusedInput(scrollView, coveredHeight);
  return scrollView.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('scrolls an input out from under the footer', () => {
  expect(getScrollOffsets({ top: 330, bottom: 380 }, { coveredHeight: 80 })).toEqual([112]);
});

test('does not scroll for a visible input', () => {
  expect(getScrollOffsets({ top: 150, bottom: 200 })).toEqual([]);
});

test('keeps the top of a tall input visible', () => {
  expect(getScrollOffsets({ top: 150, bottom: 600 })).toEqual([70]);
});

test('ignores an input of another scroll view', () => {
  expect(getScrollOffsets({ top: 500, bottom: 550 }, { isInputInside: false })).toEqual([]);
});
