import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import {
  buildPair,
  buildProfile,
  buildTimestamp,
  buildToday,
  SITE,
} from '../../test-support/builders';
import {
  acceptPunch,
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
  startPunch,
} from '../../test-support/renderApp';

const OUTSIDE_POSITION = { lat: SITE.lat + 0.0045 };
const OPEN_DAY = buildToday({ pairs: [buildPair('08:00')] });
const SELFIE_PROFILE = buildProfile({ role: { punchMethod: 'selfie' } });

it('sends a GPS punch in two taps, with the device model and app version', async () => {
  const phone = await createTestPhone();

  await startPunch(phone);

  expect(phone.listSentFields()).toMatchObject([
    {
      type: 'in',
      siteId: SITE.id,
      deviceModel: 'Test phone',
      appVersion: '1.0.0',
    },
  ]);
});

it('says how far and which way to move when outside the fence', async () => {
  const phone = await createTestPhone();
  phone.device.location.setFix(OUTSIDE_POSITION);

  await startPunch(phone);

  expect(
    screen.getByText(/Move about 400 m south to Riverside Tower/),
  ).toBeOnTheScreen();
  expect(phone.listSentFields()).toEqual([]);
});

it('waits for an accurate fix and then punches by itself', async () => {
  const phone = await createTestPhone();
  phone.device.location.setFix({ accuracyM: 150 });
  await startPunch(phone);

  act(() => phone.device.location.setFix({ accuracyM: 20 }));
  await advanceTime();

  expect(phone.listSentFields()).toMatchObject([{ accuracyM: '20' }]);
});

it('punches anywhere when the policy has no geofence', async () => {
  const phone = await createTestPhone({
    profile: buildProfile({ policy: { geofenceRequired: false } }),
  });
  phone.device.location.setFix({ lat: 0, lng: 0, accuracyM: 500 });

  await startPunch(phone);

  expect(phone.listSentFields()).toMatchObject([{ lat: '0', lng: '0' }]);
});

it('links to the settings when location is blocked', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  phone.device.permissions.setStatus('location', 'blocked');

  await pressControl('Punch in');

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

it('blocks a selfie punch when the camera is blocked', async () => {
  const phone = await createTestPhone({ profile: SELFIE_PROFILE });
  await renderApp(phone);
  phone.device.permissions.setStatus('camera', 'blocked');

  await pressControl('Punch in');
  await pressControl('Continue');

  expect(screen.getByText('Camera is turned off')).toBeOnTheScreen();
});

it('offers the system prompt again after the user dismissed it', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  phone.device.permissions.setStatus('location', 'requestable');
  phone.device.permissions.setPromptResult('location', 'requestable');
  await pressControl('Punch in');
  phone.device.permissions.setPromptResult('location', 'granted');

  await pressControl('Allow');

  expect(screen.getByText('You are here')).toBeOnTheScreen();
});

it('stops following the position when the flow closes', async () => {
  const phone = await createTestPhone();
  await startPunch(phone);

  await pressControl('Done');

  expect(phone.device.location.getWatcherCount()).toBe(0);
});

it.each([
  ['success', acceptPunch],
  ['error', buildErrorResponse(422, 'not_assigned')],
])('plays the %s haptic for its result', async (expected, response) => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /punches', response);

  await startPunch(phone);

  expect(phone.device.recorded.hapticFeedback).toEqual([expected]);
});

it('says what to do when the camera fails', async () => {
  const phone = await createTestPhone({ profile: SELFIE_PROFILE });
  phone.device.camera.setError(new Error('camera in use'));

  await startPunch(phone);

  expect(screen.getByText('Couldn’t take the photo')).toBeOnTheScreen();
});

it('checks the location again when the user left the site before the photo', async () => {
  const phone = await createTestPhone({ profile: SELFIE_PROFILE });
  await startPunch(phone);
  await advanceTime(2 * MINUTE_MS);
  act(() => phone.device.location.setFix(OUTSIDE_POSITION));

  await pressControl('Take photo');

  expect(screen.getByText('You are outside the site')).toBeOnTheScreen();
  expect(phone.listSentFields()).toEqual([]);
});

it('sends an out after the window as gps, without asking for a photo', async () => {
  const phone = await createTestPhone({
    profile: SELFIE_PROFILE,
    today: OPEN_DAY,
    clockTime: '19:00',
  });

  await startPunch(phone, 'Punch out');

  expect(phone.listSentFields()).toMatchObject([
    { type: 'out', method: 'gps' },
  ]);
});

it('does not show a queued out after the window as counted', async () => {
  const phone = await createTestPhone({ today: OPEN_DAY, clockTime: '19:00' });
  phone.apiAdapter.setResponse('POST /punches', 'network_error');

  await startPunch(phone, 'Punch out');

  expect(screen.getByText('Outside punch window')).toBeOnTheScreen();
});

it('keeps the user checked in on Home after a queued out that will be refused', async () => {
  const phone = await createTestPhone({ today: OPEN_DAY, clockTime: '19:00' });
  phone.apiAdapter.setResponse('POST /punches', 'network_error');
  await startPunch(phone, 'Punch out');

  await pressControl('Done');

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

it.each([
  ['an open pair', OPEN_DAY, 'true'],
  [
    "an earlier day's missed out",
    buildToday({
      earlierMissedOut: buildPair('08:00', undefined, '2027-02-26'),
    }),
    'false',
  ],
])(
  'asks for confirmation of an in after %s',
  async (_, today, expectedValue) => {
    const phone = await createTestPhone({ today, clockTime: '13:00' });
    await renderApp(phone);
    await pressControl(/^Punch (in|out)$/);
    await pressControl('In', 'radio');
    await pressControl('Continue');

    await pressControl('Yes, punch in now');

    expect(phone.listSentFields()).toMatchObject([
      { confirmMissedOut: expectedValue },
    ]);
  },
);

it('shows a flagged punch as in review, with the reason', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /punches', request =>
    acceptPunch(request, { outcome: 'flagged', flags: ['mock_location'] }),
  );

  await startPunch(phone);

  expect(
    screen.getByText(/^Simulated location\. This punch counts/),
  ).toBeOnTheScreen();
});

it('shows a punch as pending when the server is slow to answer', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /punches', () => new Promise(() => {}));
  await startPunch(phone);

  await advanceTime(8000);

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

it('shows no code for a refusal that this version does not know', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse(
    'POST /punches',
    buildErrorResponse(422, 'future_rule'),
  );

  await startPunch(phone);

  expect(screen.getByText('Punch not accepted')).toBeOnTheScreen();
});

it('saves the punch with its original time when a failed write is retried', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  await pressControl('Punch in');
  const setItem = jest
    .spyOn(phone.device.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await pressControl('Continue');
  setItem.mockRestore();
  await advanceTime(5 * MINUTE_MS);

  await pressControl('Try again');

  expect(phone.listSentFields()[0].at).toContain(
    buildTimestamp('08:00').slice(0, 16),
  );
});

it('keeps a sent punch on Home when the only read is older than it', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  phone.apiAdapter.setResponse('GET /me/today', 'network_error');
  await pressControl('Punch in');
  await pressControl('Continue');
  screen.unmount();

  await renderApp(phone);

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

it.each([
  [true, 2, false],
  [true, 3, true],
  [false, 3, false],
])(
  'with selfieFallback=%s and %i face failures, offers a selfie: %s',
  async (selfieFallback, failureCount, expected) => {
    const profile = buildProfile({
      role: { punchMethod: 'face', selfieFallback },
      faceEnrolledAt: buildTimestamp('07:00'),
    });
    const phone = await createTestPhone({ profile });
    phone.apiAdapter.setResponse(
      'POST /punches',
      buildErrorResponse(422, 'face_mismatch'),
    );
    await startPunch(phone);

    await pressControl('Take photo');
    for (let attemptCount = 1; attemptCount < failureCount; attemptCount++) {
      await pressControl('Try again');
      await pressControl('Take photo');
    }

    expect(screen.queryByText('Use a selfie instead') !== null).toBe(expected);
  },
);
