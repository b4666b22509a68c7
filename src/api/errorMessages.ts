import { i18n } from '../i18n';
import { ApiError } from './ApiError';

/** The text that tells the user what failed, in the current language. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(error instanceof ApiError ? error.code : 'internal_error', { ns: 'errors' });
}
