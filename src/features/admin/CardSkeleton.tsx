import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { radius, sizes, spacing } from '../../theme';

const CARD_KEYS = [0, 1, 2];

/** Has the shape of the application cards and the order cards. */
export function CardSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {CARD_KEYS.map(key => (
        <Card key={key}>
          <Row gap="md">
            <Skeleton width={48} height={48} borderRadius={radius.input} />
            <Column gap="sm" isFlexible>
              <Skeleton width="60%" height={16} />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
          <Skeleton width="70%" height={12} />
          <Skeleton height={sizes.touchTarget} borderRadius={radius.full} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
