import { act, screen } from '@testing-library/react-native';

import type { Pair, Punch } from '../../../api/generated/types.gen';
import { punchesStored } from '../../../store/punchQueueSlice';
import {
  buildPair,
  buildPunch,
  buildQueuedPunch,
  buildTimestamp,
  buildToday,
} from '../../../test-support/builders';
import {
  createTestPhone,
  type TestPhone,
} from '../../../test-support/createTestPhone';
import { pickDateTime } from '../../../test-support/pickDateTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../test-support/renderApp';
import {
  buildCorrection,
  buildPageResponse,
} from '../../../test-support/requestBuilders';

async function createPhone(pairs: Pair[], punches: Punch[] = []) {
  const phone = await createTestPhone({
    today: buildToday({ pairs }),
    clockTime: '20:00',
  });
  phone.apiAdapter.setResponse('GET /attendance-requests', buildPageResponse());
  phone.apiAdapter.setResponse('GET /punches', buildPageResponse(...punches));
  return phone;
}

async function openForm(phone: TestPhone) {
  const services = await renderApp(phone);
  await pressControl('Requests');
  await pressControl(/^Request a correction/);
  return services;
}

function expectTimes(inTime: string, outTime: string) {
  expect(screen.getByLabelText(`In time: ${inTime}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Out time: ${outTime}`)).toBeOnTheScreen();
}

it('prefills the out time from a refused punch', async () => {
  const refusedOut = buildPunch({
    type: 'out',
    at: buildTimestamp('18:40'),
    outcome: 'rejected',
    reason: 'outside_window',
  });

  await openForm(await createPhone([buildPair('07:56')], [refusedOut]));

  expectTimes('07:56', '18:40');
});

it('prefills from a rejected punch that only the phone has', async () => {
  const { store } = await openForm(await createPhone([buildPair('07:56')]));
  const rejectedOut = buildQueuedPunch({
    type: 'out',
    at: buildTimestamp('17:05'),
    delivery: { status: 'rejected', code: 'photo_missing', isStored: false },
  });

  act(() => void store.dispatch(punchesStored([rejectedOut])));
  await advanceTime();

  expectTimes('07:56', '17:05');
});

it('keeps a picked time when the day loads later', async () => {
  const phone = await createPhone([buildPair('08:00', '12:00')]);
  phone.apiAdapter.setResponse(
    'GET /punches',
    'network_error',
    buildPageResponse(),
  );
  await openForm(phone);
  await pickDateTime('Out time', '17:30');

  await pressControl('Retry');

  expectTimes('08:00', '17:30');
});

it('switches to the chosen pair of a day that has several', async () => {
  await openForm(
    await createPhone([
      buildPair('08:00', '12:00'),
      buildPair('13:00', '17:00'),
    ]),
  );

  await pressControl('08:00 – 12:00', 'radio');

  expectTimes('08:00', '12:00');
});

it('sends nothing while the times are equal or the reason is empty', async () => {
  const phone = await createPhone([buildPair('08:00')]);
  await openForm(phone);
  await pickDateTime('Out time', '08:00');

  await pressControl('Submit request');

  expect(
    screen.getByText('Out time can’t be the same as in time'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add a short reason')).toBeOnTheScreen();
  expect(phone.apiAdapter.listRequests('POST /attendance-requests')).toEqual(
    [],
  );
});

it('points to a correction that is already pending for the date', async () => {
  const phone = await createPhone([buildPair('08:00')]);
  phone.apiAdapter.setResponse(
    'GET /attendance-requests',
    buildPageResponse(buildCorrection()),
  );

  await openForm(phone);

  expect(
    screen.getByText(/^A correction for this date is waiting/),
  ).toBeOnTheScreen();
});
