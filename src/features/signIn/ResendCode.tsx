import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../api/serverClock';
import { Row, showToast, Text, TextButton } from '../../components';
import { formatCountdown } from '../../lib/time';
import { showErrorToast } from '../session/showErrorToast';
import { useCodeRequestStore, useRequestCode } from './codeRequest';

/** Counts down to the time at which the server accepts another request, then offers it. */
export function ResendCode({ phone, onResent }: { phone: string; onResent: () => void }) {
  const { t } = useTranslation('signIn');
  const requestCode = useRequestCode();
  const remainingSeconds = useRemainingSeconds(useCodeRequestStore(state => state.resendAtMs));

  function resendCode() {
    requestCode.mutate(phone, {
      onSuccess() {
        showToast(t('code.resent'), 'success');
        onResent();
      },
      onError: showErrorToast,
    });
  }

  return remainingSeconds > 0 ? (
    <Text variant="bodySmall" color="textSecondary">
      {t('code.resendIn', { countdown: formatCountdown(remainingSeconds) })}
    </Text>
  ) : (
    <Row>
      <TextButton
        label={t('code.resend')}
        isDisabled={requestCode.isPending}
        onPress={resendCode}
      />
    </Row>
  );
}
