import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../../api/serverClock';
import { useServerFormat } from '../../../api/useServerFormat';
import { IconText } from '../../../components';

const LATENESS_TICK_MS = 15_000;

export function ReadyTime({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation('board');
  const { clockTime } = useServerFormat();
  const isLate = useServerNow(LATENESS_TICK_MS) > Date.parse(dueAt);
  return (
    <IconText
      icon={isLate ? 'clock-alert-outline' : 'clock-outline'}
      variant="bodySmall"
      weight={isLate ? 'semiBold' : 'regular'}
      color={isLate ? 'error' : 'textSecondary'}
    >
      {t(isLate ? 'card.late' : 'card.readyAt', { time: clockTime(dueAt) })}
    </IconText>
  );
}
