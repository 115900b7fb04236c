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
import type { RootState } from '../createStore';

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
      // The refetch alone would show the old value until it returns.
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const isSaved = await queryFulfilled.then(
          () => true,
          () => false,
        );
        if (isSaved) {
          dispatch(
            profileApi.util.updateQueryData(
              'getProfile',
              undefined,
              ({ user }) => {
                Object.assign(user, changes);
              },
            ),
          );
        }
      },
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useListOwnAssignmentsQuery,
  useUpdatePreferencesMutation,
} = profileApi;

const selectProfileQuery = profileApi.endpoints.getProfile.select();
const selectAssignmentsQuery = profileApi.endpoints.listOwnAssignments.select();

export function selectProfile(state: RootState): Profile | undefined {
  return selectProfileQuery(state).data;
}

export function selectOwnAssignments(
  state: RootState,
): Assignment[] | undefined {
  return selectAssignmentsQuery(state).data;
}
