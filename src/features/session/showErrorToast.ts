import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { showToast } from '../../components';

export function showErrorToast(error: unknown): void {
  // The session shows its own message when it expires.
  if (!hasErrorCode(error, 'unauthenticated')) {
    showToast(getErrorMessage(error), 'error');
  }
}
