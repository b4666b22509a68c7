import type { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { i18n } from '../../i18n';

/** A driver must not leave believing that a step was recorded. After a timeout, it may have been. */
export function getFailureMessage(error: ApiError): string {
  if (error.code === 'network') {
    return i18n.t('delivery:notSent');
  }
  return error.isTransient ? i18n.t('delivery:notConfirmed') : getErrorMessage(error);
}
