import { StyleSheet } from 'react-native';

import { Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { radius, spacing } from '../../theme';

const PLACEHOLDER_KEYS = [0, 1, 2];

export function MenuSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={88} borderRadius={radius.card} />
      <Skeleton width="60%" height={28} />
      <Skeleton height={56} borderRadius={radius.input} />
      <Row>
        {PLACEHOLDER_KEYS.map(key => (
          <Skeleton key={key} width={84} height={40} borderRadius={radius.full} />
        ))}
      </Row>
      {PLACEHOLDER_KEYS.map(key => (
        <Row key={key} gap="md" align="flex-start" style={styles.row}>
          <Column gap="sm" isFlexible>
            <Skeleton width="70%" height={18} />
            <Skeleton width="90%" />
            <Skeleton width="30%" />
          </Column>
          <Skeleton width={96} height={96} borderRadius={radius.input} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});
