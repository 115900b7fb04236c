import { fireEvent, screen } from '@testing-library/react-native';

import type { AnyRequest } from '../../api/generated/types.gen';
import { buildProfile } from '../../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';
import {
  buildCorrection,
  buildLeaveRequest,
  buildPageResponse,
  FROM_MEMBER,
} from '../../test-support/requestBuilders';

const leave = buildLeaveRequest(FROM_MEMBER);
const decisionRoute = `POST /requests/${leave.id}/decision` as const;

async function openInbox(...requests: AnyRequest[]) {
  const phone = await createTestPhone({
    profile: buildProfile({ role: { isSupervisor: true } }),
  });
  phone.apiAdapter.setResponse(
    'GET /approvals',
    buildPageResponse(...requests),
  );
  phone.apiAdapter.setResponse('GET /approvals/punches', buildPageResponse());
  await renderApp(phone);
  await pressControl('Approvals');
  return phone.apiAdapter;
}

async function startRejection(comment: string) {
  await pressControl(/^Reject: /);
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
  await advanceTime();
}

it('says so when nothing is waiting', async () => {
  await openInbox();

  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
});

it('warns that a correction changes a neighbouring date', async () => {
  const hoursChanges = [
    { date: '2027-03-01', minutesBefore: 0, minutesAfter: 1020 },
    { date: '2027-03-02', minutesBefore: 540, minutesAfter: 0 },
  ];

  await openInbox(buildCorrection({ ...FROM_MEMBER, hoursChanges }));

  expect(
    screen.getByText('Hours change from 0h 00m to 17h 00m'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Tue 2 Mar also changes, from 9h 00m to 0h 00m'),
  ).toBeOnTheScreen();
});

it('offers only Reject to whoever filed the request', async () => {
  await openInbox({ ...leave, canApprove: false });

  expect(screen.getByLabelText(/^Reject: /)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Approve: /)).toBeNull();
});

it('requires a comment to reject', async () => {
  const apiAdapter = await openInbox(leave);
  await startRejection('  ');

  await pressControl('Reject request');

  expect(screen.getByText('Say why you are rejecting it')).toBeOnTheScreen();
  expect(apiAdapter.listRequests(decisionRoute)).toEqual([]);
});

it('keeps the comment when the rejection fails', async () => {
  const apiAdapter = await openInbox(leave);
  apiAdapter.setResponse(decisionRoute, 'network_error');
  await startRejection('Slab pour');

  await pressControl('Reject request');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Slab pour')).toBeOnTheScreen();
});

it('keeps the comment when the sheet is closed and opened again', async () => {
  await openInbox(leave);
  await startRejection('Slab pour');

  await pressControl('Cancel');
  await pressControl(/^Reject: /);

  expect(screen.getByDisplayValue('Slab pour')).toBeOnTheScreen();
});

it('names whoever decided the request first', async () => {
  const apiAdapter = await openInbox(leave);
  apiAdapter.setResponse(
    decisionRoute,
    buildErrorResponse(409, 'already_decided'),
  );
  apiAdapter.setResponse(`GET /requests/${leave.id}`, {
    data: { ...leave, status: 'rejected', decidedByName: 'Helen Moreau' },
  });

  await pressControl(/^Approve: /);

  expect(
    screen.getByText('Already rejected by Helen Moreau'),
  ).toBeOnTheScreen();
});

it('reports the failed part of a bulk approval', async () => {
  const overlapping = buildLeaveRequest(FROM_MEMBER);
  const apiAdapter = await openInbox(leave, overlapping);
  apiAdapter.setResponse(decisionRoute, {
    data: { ...leave, status: 'approved' },
  });
  apiAdapter.setResponse(
    `POST /requests/${overlapping.id}/decision`,
    buildErrorResponse(422, 'leave_overlap'),
  );
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Approve 2');

  expect(
    screen.getByText(/^1 of 2 not approved\. These dates overlap/),
  ).toBeOnTheScreen();
});
