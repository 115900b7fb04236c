export interface QueryError {
  code?: string;
}

/** The part of an RTK Query hook's result that the loading and error states depend on. */
export interface QueryResult<Data> {
  data?: Data;
  error?: QueryError;
  isFetching: boolean;
  /** When `data` was fetched, in milliseconds since the epoch. */
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export function getErrorKind(error: QueryError): 'offline' | 'failed' {
  return error.code === 'network_error' ? 'offline' : 'failed';
}
