import type { ReactNode } from 'react';

import { Text } from '../base/Text';
import { Column, Row } from './Stack';

type SectionHeaderProps = {
  title: string;
  variant?: 'title' | 'subtitle';
  /** Secondary text at the end. */
  detail?: string;
  end?: ReactNode;
};

export function SectionHeader({ title, variant = 'subtitle', detail, end }: SectionHeaderProps) {
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
      </Column>
      {detail ? (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {end}
    </Row>
  );
}
