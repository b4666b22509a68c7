import { useTranslation } from 'react-i18next';

import type { OpenState } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';

/** "Ouvert" and " jusqu’à 23:00". `suffix` is empty without a closing time. */
export function useOpenStateText({ status, closesAt }: OpenState): {
  label: string;
  suffix: string;
} {
  const { t } = useTranslation('restaurant');
  const serverFormat = useServerFormat();
  const hasClosingTime = status === 'open' && closesAt !== null;
  return {
    label: t(`status.${status === 'outside_hours' ? 'closed' : status}`),
    suffix: hasClosingTime ? ` ${t('until', { time: serverFormat.clockTime(closesAt) })}` : '',
  };
}
