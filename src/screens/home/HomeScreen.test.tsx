import {
  buildCorrection,
  buildPageResponse,
} from '../../test-support/requestBuilders';
import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { buildPair, buildToday } from '../../test-support/builders';
import { createTestPhone } from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';
import * as todayCardModule from './TodayCard';

const MISSED_DATE = '2027-02-26';
const OPEN_DAY = buildToday({ pairs: [buildPair('08:00')] });

it('counts down to the start of the shift', async () => {
  await renderApp(await createTestPhone({ clockTime: '07:51' }));

  expect(screen.getByText('Shift starts in 9 min')).toBeOnTheScreen();
});

it('adds each new minute of an open pair to the counter', async () => {
  await renderApp(
    await createTestPhone({ today: OPEN_DAY, clockTime: '12:29' }),
  );

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('4h 30m');
});

it('renders a new minute without rendering the card around the counter', async () => {
  const renderSpy = jest.spyOn(todayCardModule, 'TodayCard');
  await renderApp(
    await createTestPhone({ today: OPEN_DAY, clockTime: '12:29' }),
  );
  const initialRenderCount = renderSpy.mock.calls.length;

  await advanceTime(MINUTE_MS);

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
});

it('shows an open pair as a missed out after day end while offline', async () => {
  const phone = await createTestPhone({ today: OPEN_DAY, clockTime: '23:30' });
  await renderApp(phone);
  phone.apiAdapter.setResponse('GET /me/today', 'network_error');

  await advanceTime(HOUR_MS);

  expect(screen.getByText('No punch out on Mon 1 Mar')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0h 00m');
});

async function createPhoneWithMissedOut() {
  const phone = await createTestPhone({ today: OPEN_DAY });
  const missedDay = { ...buildToday(), date: MISSED_DATE, hasMissedOut: true };
  phone.apiAdapter.setResponse('GET /me/days', { data: [missedDay, OPEN_DAY] });
  return phone;
}

it('keeps showing an earlier missed out after the next punch in', async () => {
  await renderApp(await createPhoneWithMissedOut());

  expect(screen.getByText('No punch out on Fri 26 Feb')).toBeOnTheScreen();
});

it('hides a missed out that has a pending correction', async () => {
  const phone = await createPhoneWithMissedOut();
  phone.apiAdapter.setResponse(
    'GET /attendance-requests',
    buildPageResponse(buildCorrection({ date: MISSED_DATE })),
  );

  await renderApp(phone);

  expect(screen.queryByText(/^No punch out/)).toBeNull();
});

it('draws from the cache after a restart, before any request returns', async () => {
  const phone = await createTestPhone({ today: OPEN_DAY, clockTime: '12:30' });
  await renderApp(phone);
  screen.unmount();
  phone.apiAdapter.setResponse('GET /me', () => new Promise(() => {}));
  phone.apiAdapter.setResponse('GET /me/today', () => new Promise(() => {}));

  await renderApp(phone);

  expect(screen.getByRole('timer')).toHaveTextContent('4h 30m');
});

it('loads the day on Retry after a failure', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('GET /me/today', 'network_error');
  await renderApp(phone);
  phone.apiAdapter.setResponse('GET /me/today', { data: OPEN_DAY });

  await pressControl('Retry');

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

it('tells a user without assignments whom to contact', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('GET /me/assignments', { data: [] });

  await renderApp(phone);

  expect(
    screen.getByText('No project assigned—contact your administrator'),
  ).toBeOnTheScreen();
});
