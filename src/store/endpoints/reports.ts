import { z } from 'zod';

import type { ApiClient } from '../../api/createApiClient';
import {
  exportReport,
  getReport,
  getReportFilterOptions,
} from '../../api/generated/sdk.gen';
import type {
  ExportReportData,
  GetReportData,
  ReportFilterOptions,
  ReportPage,
  ReportRow,
} from '../../api/generated/types.gen';
import type { TextFile } from '../../device/system';
import { api, callApi, PAGE_NUMBER_OPTIONS } from '../api';

const UNUSED_REPORT_LIFETIME_SECONDS = 5 * 60;
// Android's timeout covers the whole download.
const EXPORT_TIMEOUT_MS = 90_000;
const CSV_MIME_TYPE = 'text/csv';
const BYTE_ORDER_MARK = '\uFEFF';

type ReportQuery = GetReportData['query'];
type ExportQuery = ExportReportData['query'];

export type ReportFilter = Omit<ReportQuery, 'ordering' | 'page' | 'pageSize'>;
export type ReportOrdering = NonNullable<ReportQuery['ordering']>;
export type ExportLayout = NonNullable<ExportQuery['layout']>;

export interface LoadedReportPage extends ReportPage {
  results: (ReportRow & { id: string })[];
  filter: ReportFilter;
}

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.infiniteQuery<
      LoadedReportPage,
      { filter: ReportFilter; ordering: ReportOrdering },
      number
    >({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      queryFn: ({ queryArg: { filter, ordering }, pageParam: page }, context) =>
        callApi(context, async client => {
          const query = { ...filter, ordering, page };
          const { data } = await getReport({ client, query });
          const results = data.results.map(row => ({
            ...row,
            id: `${row.userId}:${row.date}`,
          }));
          return { data: { ...data, results, filter } };
        }),
      providesTags: ['Reports'],
      keepUnusedDataFor: UNUSED_REPORT_LIFETIME_SECONDS,
    }),
    getReportFilterOptions: build.query<ReportFilterOptions, void>({
      queryFn: (_, context) =>
        callApi(context, client => getReportFilterOptions({ client })),
    }),
    exportReport: build.mutation<
      TextFile,
      ExportQuery & { layout: ExportLayout }
    >({
      queryFn: (query, context) =>
        callApi(context, async client => ({
          data: {
            fileName: `attendance-${query.layout}-${query.from}-to-${query.to}.csv`,
            mimeType: CSV_MIME_TYPE,
            text: await fetchCsv(client, query),
          },
        })),
    }),
  }),
});

export const {
  useExportReportMutation,
  useGetReportFilterOptionsQuery,
  useGetReportInfiniteQuery,
} = reportsApi;

async function fetchCsv(
  client: ApiClient,
  query: ExportQuery,
): Promise<string> {
  const { data, headers } = await exportReport({
    client,
    query,
    timeout: EXPORT_TIMEOUT_MS,
    // The generated `text` type would leave a JSON error unparsed, and an expired token unrenewed.
    responseType: undefined,
  });
  // A captive portal's page is text too.
  z.string().startsWith(CSV_MIME_TYPE).parse(headers['content-type']);
  // XHR strips the mark, which Excel needs in order to read UTF-8.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
}
