import { useTranslation } from 'react-i18next';

import type { ZoneTerms } from '../../api/generated';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';

export function useZoneText(zone: ZoneTerms | null | undefined): string {
  const { t } = useTranslation('applications');
  const format = useFormat();
  return zone
    ? t('zone.terms', { name: isolateText(zone.name), fee: format.shortMoney(zone.deliveryFeeMad) })
    : t('zone.unknown');
}
