import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Credentials } from '../../dev/preview/previewApi';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import {
  createPunch,
  listOwnAssignments,
  resolveCompany,
  signIn,
} from '../../src/api/generated';
import type {
  Company,
  Punch,
  PunchSubmissionRequest,
} from '../../src/api/generated';
import { type Client, createClient } from '../../src/api/generated/client';
import { API_URL } from './environment';

type PunchOptions = Partial<PunchSubmissionRequest> & { siteName?: string };

export interface ApiSession {
  userId: string;
  /** For the generated functions, as in `getToday({ client })`. */
  client: Client;
  /** Defaults to a GPS "in", now, at the centre of the caller's first site. Throws if refused. */
  sendPunch: (options?: PunchOptions) => Promise<Punch>;
}

function createApiClient(token?: string): Client {
  const client = createClient({
    baseURL: API_URL,
    auth: token,
    proxy: false,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(undefined, error => {
    error.message += `: ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

async function sendPunch(
  client: Client,
  { siteName, ...fields }: PunchOptions = {},
): Promise<Punch> {
  const { data: assignments } = await listOwnAssignments({ client });
  const site = assignments
    .flatMap(({ project }) =>
      project.sites.map(projectSite => ({
        ...projectSite,
        projectId: project.id,
      })),
    )
    .find(({ name }) => siteName === undefined || name === siteName);
  if (!site) {
    throw new Error(`The caller has no assigned site for siteName=${siteName}`);
  }
  const { data: punch } = await createPunch({
    client,
    body: {
      id: randomUUID(),
      type: 'in',
      at: new Date().toISOString(),
      projectId: site.projectId,
      siteId: site.id,
      lat: site.lat,
      lng: site.lng,
      accuracyM: 8,
      method: fields.photo ? 'selfie' : 'gps',
      ...fields,
    },
  });
  return punch;
}

/** Returns `dev/portraits/<name>.jpg` with unique trailing bytes, so that it is never a duplicate photo. */
export function readPortrait(name: string): File & UploadFile {
  const uri = path.join(ROOT_DIRECTORY, `dev/portraits/${name}.jpg`);
  const file = new File([readFileSync(uri), randomUUID()], path.basename(uri), {
    type: 'image/jpeg',
  });
  return Object.assign(file, { uri });
}

export async function fetchCompany(code: string): Promise<Company> {
  const { data } = await resolveCompany({
    client: createApiClient(),
    body: { code },
  });
  return data;
}

export async function connectApi({
  companyCode,
  username,
  password,
}: Credentials): Promise<ApiSession> {
  const company = await fetchCompany(companyCode);
  const { data } = await signIn({
    client: createApiClient(),
    body: { companyId: company.id, username, password },
  });
  const client = createApiClient(data.token);
  return {
    userId: data.user.id,
    client,
    sendPunch: options => sendPunch(client, options),
  };
}
