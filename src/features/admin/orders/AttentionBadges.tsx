import { useTranslation } from 'react-i18next';

import type { AttentionReason } from '../../../api/generated';
import { Badge, type IconName, Row } from '../../../components';

export const ATTENTION_ICONS: Record<AttentionReason, IconName> = {
  no_courier: 'account-search-outline',
  courier_offline: 'wifi-off',
  courier_silent: 'map-marker-question-outline',
  late: 'clock-alert-outline',
};

export function AttentionBadges({ reasons }: { reasons: AttentionReason[] }) {
  const { t } = useTranslation('admin');
  return (
    <Row isWrapping>
      {reasons.map(reason => (
        <Badge
          key={reason}
          tone={reason === 'late' ? 'warning' : 'error'}
          icon={ATTENTION_ICONS[reason]}
          label={t(`orders.reasons.${reason}.label`)}
        />
      ))}
    </Row>
  );
}
