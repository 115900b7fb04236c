import { screen } from '@testing-library/react-native';

import { buildTimestamp } from '../../../test-support/builders';
import { buildErrorResponse } from '../../../test-support/createTestPhone';
import { pressControl } from '../../../test-support/renderApp';
import {
  createPhoneWithMember,
  MEMBER_ID,
  openMemberDetail,
} from '../../../test-support/team';

const MEMBER_ROUTE = `GET /team/members/${MEMBER_ID}` as const;

it('offers Enrol face but not Proxy punch for an indirect report', async () => {
  await openMemberDetail(
    await createPhoneWithMember({ isDirectReport: false }),
  );

  expect(screen.getByRole('button', { name: 'Enrol face' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Proxy punch' })).toBeNull();
});

it('offers neither action for a disabled member', async () => {
  await openMemberDetail(await createPhoneWithMember({ status: 'disabled' }));

  expect(screen.getByText('Account disabled')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Proxy punch|Enrol face/ }),
  ).toBeNull();
});

it('offers Proxy punch offline for a direct report whose detail was never loaded', async () => {
  const phone = await createPhoneWithMember();
  phone.apiAdapter.setResponse(MEMBER_ROUTE, 'network_error');

  await openMemberDetail(phone);

  expect(screen.getByRole('button', { name: 'Proxy punch' })).toBeOnTheScreen();
});

it('says so when the member has left the team', async () => {
  const phone = await createPhoneWithMember();
  phone.apiAdapter.setResponse(
    MEMBER_ROUTE,
    buildErrorResponse(404, 'not_found'),
  );

  await openMemberDetail(phone);

  expect(screen.getByText('Not in your team')).toBeOnTheScreen();
});

it('loads the history of the previous month', async () => {
  const phone = await createPhoneWithMember();
  await openMemberDetail(phone);

  await pressControl(/Previous month/);

  const request = phone.apiAdapter.listRequests(`${MEMBER_ROUTE}/days`).at(-1);
  expect(request?.query).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

it('shows the error when face data cannot be deleted', async () => {
  const phone = await createPhoneWithMember({
    faceEnrolledAt: buildTimestamp('07:00'),
  });
  phone.apiAdapter.setResponse(`DELETE /faces/${MEMBER_ID}`, 'network_error');
  await openMemberDetail(phone);
  await pressControl('More actions');
  await pressControl(/Delete face data/);

  await pressControl('Delete');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});
