import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner, OfflineBanner } from '../../components';

/** Offers no retry while offline, because queries refetch when the network returns. */
export function QueryErrorBanner({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  ) : (
    <OfflineBanner />
  );
}
