import { useTranslation } from 'react-i18next';

import type { OrderMode } from '../../api/generated';
import { SegmentedControl } from '../../components';

type ModeControlProps = { value: OrderMode; onChange: (mode: OrderMode) => void };

export function ModeControl({ value, onChange }: ModeControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={[
        { value: 'delivery', label: t('mode.delivery'), icon: 'moped-outline' },
        { value: 'pickup', label: t('mode.pickup'), icon: 'walk' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
