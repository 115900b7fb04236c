import { act, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { getClockTime, MINUTE_MS } from '../../domain/time';
import {
  ASSIGNMENT,
  buildPair,
  buildProfile,
  buildTimestamp,
  PROJECT,
  SITE,
  TIMEZONE,
} from '../../test-support/builders';
import {
  acceptPunch,
  buildErrorResponse,
} from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';
import {
  buildBoardMember,
  createPhoneWithMember,
  createSupervisorPhone,
  MEMBER_ID,
  openMemberDetail,
} from '../../test-support/team';

const NEIGHBOURING_ASSIGNMENT = {
  ...ASSIGNMENT,
  project: {
    ...PROJECT,
    id: generateUuid(),
    sites: [{ ...SITE, id: generateUuid(), lat: SITE.lat + 0.0008 }],
  },
};

function buildReport(displayName, { punchMethod = 'gps', ...overrides } = {}) {
  const { user, role, policy } = buildProfile({ role: { punchMethod } });
  return {
    ...user,
    id: generateUuid(),
    displayName,
    role,
    policy,
    assignments: [ASSIGNMENT],
    faceEnrolledAt: null,
    latestPair: null,
    ...overrides,
  };
}

async function renderCrew(reports) {
  const phone = await createSupervisorPhone([buildBoardMember()]);
  phone.apiAdapter.setResponse('GET /team/direct-reports', { data: reports });
  await renderApp(phone);
  await pressControl('Team');
  await pressControl('Punch crew');
  return phone;
}

async function selectAllAndContinue() {
  await pressControl('Select all');
  await pressControl(/^Continue with/);
}

it('lists members with no device first', async () => {
  await renderCrew([
    buildReport('Ana'),
    buildReport('Mina', { hasDevice: false }),
  ]);

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Mina/);
});

it.each([
  ['Not assigned to this site', { assignments: [] }],
  [
    'Outside punch window',
    {
      policy: buildProfile({
        policy: { windows: [{ weekday: 1, start: '22:00', end: '06:00' }] },
      }).policy,
    },
  ],
])(
  'disables a member by their own rules: %s',
  async (expectedReason, overrides) => {
    await renderCrew([buildReport('Ana'), buildReport('Mina', overrides)]);

    expect(
      screen.getByRole('checkbox', { name: new RegExp(expectedReason) }),
    ).toBeDisabled();
  },
);

it('leaves members who are checked in out of Select all for an in', async () => {
  await renderCrew([
    buildReport('Ana', { latestPair: buildPair('08:00') }),
    buildReport('Mina'),
  ]);

  await pressControl('Select all');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
    /Mina/,
  );
});

it('gives each punch the time of its own capture', async () => {
  const { listSentFields } = await renderCrew([
    buildReport('Ana'),
    buildReport('Mina'),
  ]);
  await selectAllAndContinue();
  await pressControl('Take photo');
  await advanceTime(MINUTE_MS - 2000);
  await pressControl('Take photo');
  await advanceTime(5 * MINUTE_MS);

  await pressControl('Confirm 2 punches');

  const [firstAt, secondAt] = listSentFields().map(({ at }) => at);
  expect(getClockTime(firstAt, TIMEZONE)).toBe('09:00');
  expect(Date.parse(secondAt) - Date.parse(firstAt)).toBeGreaterThanOrEqual(
    MINUTE_MS - 2000,
  );
});

it('sends nothing before the supervisor confirms', async () => {
  const { listSentFields } = await renderCrew([buildReport('Mina')]);
  await selectAllAndContinue();

  await pressControl('Take photo');

  expect(listSentFields()).toEqual([]);
});

it.each([
  ['gps', null, 'selfie'],
  ['face', null, 'selfie'],
  ['face', buildTimestamp('07:00'), 'face'],
])(
  'sends a %s role with faceEnrolledAt=%s as %s',
  async (punchMethod, faceEnrolledAt, expectedMethod) => {
    const { listSentFields } = await renderCrew([
      buildReport('Mina', { punchMethod, faceEnrolledAt }),
    ]);
    await selectAllAndContinue();
    await pressControl('Take photo');

    await pressControl('Confirm 1 punch');

    expect(listSentFields()).toMatchObject([{ method: expectedMethod }]);
  },
);

it('names a member with a missed out before confirmation', async () => {
  await renderCrew([
    buildReport('Mina', {
      latestPair: buildPair('07:56', undefined, '2027-02-26'),
    }),
  ]);
  await selectAllAndContinue();

  await pressControl('Take photo');

  expect(
    screen.getByText(/not out: Mina \(Fri 26 Feb, 07:56\)/),
  ).toBeOnTheScreen();
});

it('leaves out a member who is skipped at the camera', async () => {
  const mina = buildReport('Mina');
  const { listSentFields } = await renderCrew([buildReport('Ana'), mina]);
  await selectAllAndContinue();

  await pressControl('Skip');
  await pressControl('Take photo');
  await pressControl('Confirm 1 punch');

  expect(listSentFields()).toMatchObject([{ userId: mina.id }]);
});

it('sends a retake as a new punch for the failed member only', async () => {
  const { apiAdapter, listSentFields } = await renderCrew([
    buildReport('Ana'),
    buildReport('Mina'),
  ]);
  apiAdapter.setResponse(
    'POST /punches',
    acceptPunch,
    buildErrorResponse(422, 'face_mismatch'),
    acceptPunch,
  );
  await selectAllAndContinue();
  await pressControl('Take photo');
  await pressControl('Take photo');
  await pressControl('Confirm 2 punches');

  await pressControl('Retake · Mina');
  await pressControl('Take photo');
  await pressControl('Confirm 1 punch');

  const [, failedPunch, ...retakes] = listSentFields();
  expect(retakes).toMatchObject([
    {
      userId: failedPunch.userId,
      id: expect.not.stringMatching(failedPunch.id),
    },
  ]);
  expect(screen.getByText('2 punches recorded')).toBeOnTheScreen();
});

it('retakes as a face punch for a member who was enrolled since the last read', async () => {
  const { apiAdapter, listSentFields } = await renderCrew([
    buildReport('Mina', { punchMethod: 'face' }),
  ]);
  apiAdapter.setResponse(
    'POST /punches',
    buildErrorResponse(422, 'method_not_allowed'),
    acceptPunch,
  );
  await selectAllAndContinue();
  await pressControl('Take photo');
  await pressControl('Confirm 1 punch');

  await pressControl('Retake · Mina');
  await pressControl('Take photo');
  await pressControl('Confirm 1 punch');

  expect(listSentFields()).toMatchObject([
    { method: 'selfie' },
    { method: 'face' },
  ]);
});

it('keeps the earlier captures when the camera fails in mid-crew', async () => {
  const ana = buildReport('Ana');
  const { device, listSentFields } = await renderCrew([
    ana,
    buildReport('Mina'),
  ]);
  await selectAllAndContinue();
  await pressControl('Take photo');
  device.camera.setError(new Error('camera in use'));
  await pressControl('Take photo');

  await pressControl('Not now');
  await pressControl('Confirm 1 punch');

  expect(listSentFields()).toMatchObject([{ userId: ana.id }]);
});

it('does not count a queued punch whose window closed before its capture', async () => {
  const { policy } = buildProfile({
    policy: {
      graceMinutes: 0,
      windows: [{ weekday: 1, start: '01:00', end: '09:00' }],
    },
  });
  const { apiAdapter, device } = await renderCrew([
    buildReport('Mina', {
      policy,
      hasDevice: false,
      latestPair: buildPair('01:00'),
    }),
  ]);
  apiAdapter.setResponse('POST /punches', 'network_error');
  await selectAllAndContinue();
  await advanceTime(MINUTE_MS);
  act(() => device.location.emitUpdate());

  await pressControl('Take photo');
  await pressControl('Confirm 1 punch');

  expect(screen.getByText('0 of 1 recorded')).toBeOnTheScreen();
  expect(screen.getByText('Fix their missed punch outs')).toBeOnTheScreen();
});

it("keeps the selection when the supervisor's position moves nearer to another site", async () => {
  const { device } = await renderCrew([
    buildReport('Ana'),
    buildReport('Mina', { assignments: [NEIGHBOURING_ASSIGNMENT] }),
  ]);
  await pressControl('Select all');

  act(() => device.location.setFix({ lat: SITE.lat + 0.0006 }));

  expect(screen.getByRole('checkbox', { name: /Ana/ })).toBeChecked();
});

it("starts from the member's own site when opened from their detail", async () => {
  const phone = await createPhoneWithMember();
  phone.apiAdapter.setResponse('GET /team/direct-reports', {
    data: [
      buildReport('Ana'),
      buildReport('Mina', {
        id: MEMBER_ID,
        assignments: [NEIGHBOURING_ASSIGNMENT],
      }),
    ],
  });
  await openMemberDetail(phone);

  await pressControl('Proxy punch');

  expect(screen.getByRole('checkbox', { name: /Mina/ })).toBeChecked();
});
