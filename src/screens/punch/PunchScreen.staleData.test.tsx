import { act, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import {
  ASSIGNMENT,
  buildPair,
  buildProfile,
  buildToday,
  PROJECT,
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
  startPunch,
  suspendApp,
} from '../../test-support/renderApp';

/** Refuses the first punch with `code`, and from then on answers `route` with `data`. */
function refuseAfterChange({ apiAdapter }, code, route, data) {
  apiAdapter.setResponse(
    'POST /punches',
    () => {
      apiAdapter.setResponse(route, { data });
      return buildErrorResponse(422, code);
    },
    acceptPunch,
  );
}

async function retryPunch() {
  await pressControl('Try again');
  await pressControl('Continue');
}

it("retries with the role's new method after the old one is refused", async () => {
  const phone = await createTestPhone();
  const profile = buildProfile({ role: { punchMethod: 'selfie' } });
  refuseAfterChange(phone, 'method_not_allowed', 'GET /me', profile);
  await startPunch(phone);

  await retryPunch();

  expect(screen.getByText('Take a selfie')).toBeOnTheScreen();
});

it('retries with the new assignment after the old one is refused', async () => {
  const phone = await createTestPhone();
  const project = { ...PROJECT, id: generateUuid() };
  refuseAfterChange(phone, 'not_assigned', 'GET /me/assignments', [
    { ...ASSIGNMENT, project },
  ]);
  await startPunch(phone);

  await retryPunch();

  expect(phone.listSentFields()[1].projectId).toBe(project.id);
});

it("starts again instead of sending yesterday's abandoned out on arrival", async () => {
  const phone = await createTestPhone({
    today: buildToday({ pairs: [buildPair('08:00')] }),
    clockTime: '17:00',
  });
  phone.device.location.setFix({ lat: SITE.lat + 1 });
  await startPunch(phone, 'Punch out');

  await suspendApp(15 * HOUR_MS);
  act(() => phone.device.location.setFix({ lat: SITE.lat }));
  await advanceTime();

  expect(phone.listSentFields()).toEqual([]);
  expect(screen.getByRole('radio', { name: 'In' })).toBeChecked();
});

it('looks for the location again when the user returns from switching it on', async () => {
  const phone = await createTestPhone();
  jest
    .spyOn(phone.device.location, 'watchLocation')
    .mockImplementationOnce((_, onError) => {
      onError('unavailable');
      return jest.fn();
    });
  await startPunch(phone);

  await suspendApp(MINUTE_MS);

  expect(phone.listSentFields()).toHaveLength(1);
});
