import { listDirectReports } from '../../api/generated/sdk.gen';
import type { DirectReport } from '../../api/generated/types.gen';
import { addRequestTime, api, callApi, type TimedRead } from '../api';

const fetchDirectReports = addRequestTime(async client => {
  const { data: members } = await listDirectReports({ client });
  return { data: { members } };
});

export const { useListDirectReportsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listDirectReports: build.query<
      TimedRead<{ members: DirectReport[] }>,
      void
    >({
      queryFn: (_, context) => callApi(context, fetchDirectReports),
      providesTags: ['Team'],
    }),
  }),
});
