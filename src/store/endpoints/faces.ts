import { deleteFaceEnrolment, enrolFace } from '../../api/generated/sdk.gen';
import type {
  FaceCapturesRequest,
  FaceEnrolment,
} from '../../api/generated/types.gen';
import { UPLOAD_OPTIONS } from '../../api/uploadOptions';
import { api, callApi } from '../api';

const facesApi = api.injectEndpoints({
  endpoints: build => ({
    enrolFace: build.mutation<
      FaceEnrolment,
      FaceCapturesRequest & { userId: string }
    >({
      queryFn: ({ userId, ...body }, context) =>
        callApi(context, client =>
          enrolFace({ client, path: { userId }, body, ...UPLOAD_OPTIONS }),
        ),
      invalidatesTags: ['Profile', 'Team'],
    }),
    deleteFaceEnrolment: build.mutation<unknown, string>({
      queryFn: (userId, context) =>
        callApi(context, client =>
          deleteFaceEnrolment({ client, path: { userId } }),
        ),
      invalidatesTags: ['Profile', 'Team'],
    }),
  }),
});

export const { useDeleteFaceEnrolmentMutation, useEnrolFaceMutation } =
  facesApi;
