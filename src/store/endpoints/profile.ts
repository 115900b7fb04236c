import {
  getProfile,
  listOwnAssignments,
  updatePreferences,
} from '../../api/generated/sdk.gen';
import type {
  Assignment,
  PatchedPreferencesRequest,
  Profile,
} from '../../api/generated/types.gen';
import { api, callApi } from '../api';

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>({
      queryFn: (_, context) =>
        callApi(context, client => getProfile({ client })),
      providesTags: ['Profile'],
    }),
    listOwnAssignments: build.query<Assignment[], void>({
      queryFn: (_, context) =>
        callApi(context, client => listOwnAssignments({ client })),
      providesTags: ['Profile'],
    }),
    updatePreferences: build.mutation<Profile, PatchedPreferencesRequest>({
      queryFn: (body, context) =>
        callApi(context, client => updatePreferences({ client, body })),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useListOwnAssignmentsQuery,
  useUpdatePreferencesMutation,
} = profileApi;
