import type { ReactNode } from 'react';

import type { AddressRead } from '../../api/generated';
import { Column, IconCircle, Row, Text } from '../../components';
import { describeLabel } from './addressLabel';

type AddressSummaryProps = { address: AddressRead; end?: ReactNode };

export function AddressSummary({ address, end }: AddressSummaryProps) {
  const { icon, title } = describeLabel(address.label);
  return (
    <Row gap="md" align="flex-start">
      <IconCircle icon={icon} />
      <Column isFlexible accessible>
        <Text variant="label">{title}</Text>
        {[address.details, address.text].filter(Boolean).map((line, index) => (
          <Text key={index} variant="bodySmall" color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
      {end}
    </Row>
  );
}
