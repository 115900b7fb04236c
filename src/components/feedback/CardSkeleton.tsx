import type { ReactElement } from 'react';

import { Card } from '../layout/Card';
import { Skeleton } from './Skeleton';

/** The placeholder for a summary card. */
export function CardSkeleton({
  bodyHeight = 44,
}: {
  bodyHeight?: number;
}): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" height={28} />
      <Skeleton height={10} />
      <Skeleton height={bodyHeight} />
    </Card>
  );
}
