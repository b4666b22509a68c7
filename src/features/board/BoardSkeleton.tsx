import { Card, Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { radius, sizes } from '../../theme';

const CARD_KEYS = ['first', 'second', 'third'];

export function BoardSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="md">
        {CARD_KEYS.map(key => (
          <Card key={key}>
            <Row justify="space-between">
              <Skeleton width={88} height={22} />
              <Skeleton width={96} height={26} />
            </Row>
            <Skeleton width="50%" />
            <Skeleton width="80%" />
            <Skeleton height={sizes.touchTarget} borderRadius={radius.full} />
          </Card>
        ))}
      </Column>
    </SkeletonGroup>
  );
}
