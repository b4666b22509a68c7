import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRemainingSeconds } from '../../../api/serverClock';
import { Badge } from '../../../components';
import { formatCountdown } from '../../../lib/time';

const URGENT_THRESHOLD_SECONDS = 180;

/** Owns the one-second timer, so that a tick renders this badge and not its card. */
export function AcceptCountdown({ deadline }: { deadline: string }) {
  const { t } = useTranslation('board');
  const remainingSeconds = useRemainingSeconds(deadline);
  const isUrgent = remainingSeconds < URGENT_THRESHOLD_SECONDS;
  return (
    <Badge
      tone={isUrgent ? 'error' : 'primary'}
      icon={isUrgent ? 'timer-outline' : 'bell-ring-outline'}
      label={
        remainingSeconds > 0
          ? t('card.remaining', { time: formatCountdown(remainingSeconds) })
          : t('card.expired')
      }
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  // The fonts have no tabular figures.
  badge: { minWidth: 108 },
});
