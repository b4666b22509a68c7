import { render, screen } from '@testing-library/react-native';

import { i18n, isolateText } from '../../i18n';
import { Text } from './Text';

test.each([
  ['fr', 'دار زهور', 'IBMPlexSansArabic-Regular'],
  ['ar', 'Dar Zhor', 'Poppins-Regular'],
  ['ar', '13:10', 'IBMPlexSansArabic-Regular'],
])('in %s, renders %s in %s', async (language, content, fontFamily) => {
  await i18n.changeLanguage(language);

  await render(<Text>{content}</Text>);

  expect(screen.getByText(content, { exact: false })).toHaveStyle({ fontFamily });
});

test('isolates a Latin address on an Arabic screen', async () => {
  await i18n.changeLanguage('ar');

  await render(<Text>24, rue des Orangers</Text>);

  expect(screen.getByText(isolateText('24, rue des Orangers'))).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('keeps the start of a truncated Latin name on an Arabic screen', async () => {
  await i18n.changeLanguage('ar');

  await render(<Text numberOfLines={1}>Dar Zhor</Text>);

  expect(screen.getByText(/Dar Zhor/)).toHaveStyle({ writingDirection: 'ltr', textAlign: 'start' });
});
