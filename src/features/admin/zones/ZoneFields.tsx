import type { ComponentProps } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Divider, FormTextField, Row, Stepper, Text } from '../../../components';
import type { Coordinate } from '../../../lib/coordinate';
import { useFormat } from '../../../lib/useFormat';
import { MAX_NAME_LENGTH } from '../../myRestaurant/useFieldSchemas';

const FEE_RANGE_MAD = { min: 0, max: 50 };
const RADIUS_RANGE_KM = { min: 1, max: 15 };

export type ZoneValues = {
  name: string;
  center: Coordinate;
  radiusKm: number;
  deliveryFeeMad: number;
};

function StepperRow({
  caption,
  ...stepperProps
}: ComponentProps<typeof Stepper> & { caption: string }) {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="label">{stepperProps.label}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      </Column>
      <Stepper {...stepperProps} />
    </Row>
  );
}

export function ZoneFields({ control }: { control: Control<ZoneValues> }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const feeField = useController({ control, name: 'deliveryFeeMad' }).field;
  const radiusField = useController({ control, name: 'radiusKm' }).field;
  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="name"
        label={t('zones.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <StepperRow
        {...FEE_RANGE_MAD}
        label={t('zones.fee')}
        caption={t('zones.feeCaption')}
        value={feeField.value}
        valueText={format.shortMoney(feeField.value)}
        onChange={feeField.onChange}
      />
      <Divider />
      <StepperRow
        {...RADIUS_RANGE_KM}
        label={t('zones.radius')}
        caption={t('zones.radiusCaption')}
        value={radiusField.value}
        valueText={format.distance(radiusField.value)}
        onChange={radiusField.onChange}
      />
    </Column>
  );
}
