import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';
import type { QueryResult } from './queryResult';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, with a banner if its refetch failed, or else its skeleton or error. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
