import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { spacing } from '../../theme';
import { CARD_COVER_HEIGHT } from './RestaurantCard';

const CARD_KEYS = [0, 1, 2];

export function RestaurantListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={130} height={26} />
      {CARD_KEYS.map(key => (
        <Card key={key} padding="none">
          <Skeleton height={CARD_COVER_HEIGHT} borderRadius={0} />
          <Column gap="sm" style={styles.body}>
            <Skeleton width="50%" height={18} />
            <Skeleton width="65%" />
            <Row>
              <Skeleton width="38%" height={26} />
              <Skeleton width="30%" height={26} />
            </Row>
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.md } });
