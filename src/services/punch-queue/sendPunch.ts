import { type ApiError, toApiError } from '../../api/apiError';
import type { ApiClient } from '../../api/createApiClient';
import { createPunch } from '../../api/generated/sdk.gen';
import type {
  Punch,
  PunchSubmissionRequest,
} from '../../api/generated/types.gen';
import { UPLOAD_OPTIONS } from '../../api/uploadOptions';
import type { PhotoStore } from '../../device/storage';
import type { PunchDelivery, QueuedPunch } from '../../domain/queuedPunch';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const RULE_REFUSAL_STATUS = 422;

/** A final delivery state, or the reason why the punch must stay in the queue. */
export type SendResult = PunchDelivery | 'unreachable' | 'server_error';

interface SendOptions {
  apiClient: ApiClient;
  photoStore: PhotoStore;
  offlineQueued: boolean;
}

/** Makes one attempt. Repeating it is safe, because the server stores an `id` once. */
export async function sendPunch(
  punch: QueuedPunch,
  { apiClient, photoStore, offlineQueued }: SendOptions,
): Promise<SendResult> {
  const { photoFileName } = punch;
  // A missing file would fail like a network error, and block the queue for ever.
  if (photoFileName && !(await photoStore.hasPhoto(photoFileName))) {
    return { status: 'rejected', code: 'photo_missing', isStored: false };
  }
  try {
    const photo = photoFileName
      ? photoStore.createUploadPart(photoFileName)
      : undefined;
    const body = { ...buildSubmission(punch), photo, offlineQueued };
    const { data } = await createPunch({
      client: apiClient,
      body,
      ...UPLOAD_OPTIONS,
    });
    return data.id === punch.id ? classifyStoredPunch(data) : 'unreachable';
  } catch (error) {
    return classifyError(toApiError(error));
  }
}

function classifyStoredPunch({ outcome, reason, flags }: Punch): PunchDelivery {
  // A supervisor can reject a punch between a lost response and the repeat.
  return outcome === 'rejected' && reason
    ? { status: 'rejected', code: reason, isStored: true }
    : { status: 'sent', sentAt: Date.now(), flags };
}

function classifyError({ status, code }: ApiError): SendResult {
  if (status === null || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return 'unreachable';
  }
  return status >= 500
    ? 'server_error'
    : { status: 'rejected', code, isStored: status === RULE_REFUSAL_STATUS };
}

function buildSubmission(punch: QueuedPunch): PunchSubmissionRequest {
  return {
    id: punch.id,
    userId: punch.userId,
    type: punch.type,
    at: punch.at,
    projectId: punch.projectId,
    siteId: punch.siteId,
    lat: punch.lat,
    lng: punch.lng,
    accuracyM: punch.accuracyM,
    locationMocked: punch.locationMocked,
    method: punch.method,
    confirmMissedOut: punch.confirmMissedOut,
    deviceModel: punch.deviceModel,
    appVersion: punch.appVersion,
  };
}
