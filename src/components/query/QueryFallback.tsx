import type { ReactElement } from 'react';

import { SkeletonGroup } from '../feedback/SkeletonGroup';
import { ErrorState } from './ErrorState';
import type { QueryResult } from './queryResult';

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeleton: ReactElement;
}

/** The content for a query that has no data: its error, or else `skeleton`. */
export function QueryFallback({
  query,
  skeleton,
}: QueryFallbackProps): ReactElement {
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
