import { i18n, LANGUAGES } from '../i18n';
import { CLIENT_ERROR_CODES } from './ApiError';
import { getErrorMessage } from './errorMessages';
import { zErrorCode } from './generated/zod.gen';

test.each(LANGUAGES)('%s has a text for every error code, and for nothing else', language => {
  const translatedCodes = Object.keys(i18n.getResourceBundle(language, 'errors'));

  expect(translatedCodes.sort()).toEqual([...zErrorCode.options, ...CLIENT_ERROR_CODES].sort());
});

test('hides the technical message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(i18n.t('errors:internal_error'));
});
