import { buildToday } from '../../test-support/builders';
import {
  buildCorrection,
  buildPageResponse,
} from '../../test-support/requestBuilders';
import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../domain/time';
import { createTestPhone } from '../../test-support/createTestPhone';
import {
  pressControl,
  renderApp,
  suspendApp,
} from '../../test-support/renderApp';

it('moves to the new month while the app stays open', async () => {
  await renderApp(await createTestPhone());
  await pressControl('Timesheet');

  await suspendApp(31 * 24 * HOUR_MS);

  expect(screen.getByText('April 2027')).toBeOnTheScreen();
});

it('replaces Fix with Pending once a correction is filed', async () => {
  const phone = await createTestPhone({
    today: { ...buildToday(), hasMissedOut: true },
  });
  phone.apiAdapter.setResponse(
    'GET /attendance-requests',
    buildPageResponse(buildCorrection()),
  );
  await renderApp(phone);

  await pressControl('Timesheet');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('Fix')).toBeNull();
});
