import { screen } from '@testing-library/react-native';

import { buildQueuedPunch } from '../../test-support/builders';
import {
  acceptPunch,
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';
import { pressControl, renderApp } from '../../test-support/renderApp';

const RULE_REFUSAL = buildErrorResponse(422, 'outside_geofence');
const UNSTORED_REFUSAL = buildErrorResponse(404, 'not_found');

async function openSyncScreen(...responses) {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /punches', ...responses);
  await (
    await phone.restoreServices()
  ).punchQueue.enqueuePunch(buildQueuedPunch());
  await renderApp(phone);
  await pressControl('View');
}

it('shows why a punch was refused at sync', async () => {
  await openSyncScreen(RULE_REFUSAL);

  expect(screen.getByText('Outside the site')).toBeOnTheScreen();
});

it('offers no Retry for a refusal that the server stored', async () => {
  await openSyncScreen(RULE_REFUSAL);

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('sends a punch that the server did not store again on Retry', async () => {
  await openSyncScreen(UNSTORED_REFUSAL, acceptPunch);

  await pressControl('Retry');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

it('removes a stored refusal on Dismiss', async () => {
  await openSyncScreen(RULE_REFUSAL);

  await pressControl('Dismiss');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

it('asks before dismissing the only record of a punch', async () => {
  await openSyncScreen(UNSTORED_REFUSAL);

  await pressControl('Dismiss');

  expect(screen.getByText('Dismiss this punch?')).toBeOnTheScreen();
});
