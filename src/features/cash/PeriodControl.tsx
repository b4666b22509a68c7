import { useTranslation } from 'react-i18next';

import type { PeriodUnit } from '../../api/generated';
import { zPeriodUnit } from '../../api/generated/zod.gen';
import { SegmentedControl } from '../../components';

type PeriodControlProps = { value: PeriodUnit; onChange: (period: PeriodUnit) => void };

export function PeriodControl(props: PeriodControlProps) {
  const { t } = useTranslation('cash');
  const options = zPeriodUnit.options.map(value => ({ value, label: t(`period.units.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}
