import { fireEvent, screen } from '@testing-library/react-native';

import type { LeaveRequest } from '../../api/generated/types.gen';
import {
  buildErrorResponse,
  createTestPhone,
  type TestPhone,
} from '../../test-support/createTestPhone';
import { pickDateTime } from '../../test-support/pickDateTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';
import {
  buildLeaveRequest,
  buildPageResponse,
  SUPERVISOR,
} from '../../test-support/requestBuilders';

async function openForm() {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('GET /leave-requests', buildPageResponse());
  phone.apiAdapter.setResponse('GET /requests/approver', {
    data: { approver: SUPERVISOR },
  });
  phone.apiAdapter.setResponse('GET /leave-requests/preview', {
    data: {
      dayCount: 3,
      allowanceImpacts: [
        { year: 2027, allowanceDayCount: 18, remainingDayCount: -1.5 },
      ],
      overlapsApprovedLeave: false,
    },
  });
  await renderApp(phone);
  await pressControl('Leave');
  await pressControl('Apply');
  await typeReason('Wedding');
  return phone;
}

async function typeReason(text: string) {
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
  await advanceTime();
}

function listSentBodies({ apiAdapter }: TestPhone) {
  return apiAdapter
    .listRequests('POST /leave-requests')
    .map(({ body }) => body as Partial<LeaveRequest>);
}

function storeLeave({ body }: { body: unknown }) {
  return {
    status: 201,
    data: buildLeaveRequest(body as Partial<LeaveRequest>),
  };
}

it('shows the day count, an allowance warning and the approver', async () => {
  await openForm();

  expect(screen.getByText('Uses 3 working days')).toBeOnTheScreen();
  expect(
    screen.getByText('1.5 days over the 2027 allowance of 18'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Goes to Daniel Okafor')).toBeOnTheScreen();
});

it('moves the end date along with the start of a single day', async () => {
  await openForm();

  await pickDateTime('Start date', '2027-03-10');

  expect(screen.getByLabelText('End date: Wed, 10 Mar 2027')).toBeOnTheScreen();
});

it('explains a refusal and keeps the input', async () => {
  const phone = await openForm();
  phone.apiAdapter.setResponse(
    'POST /leave-requests',
    buildErrorResponse(422, 'leave_overlap'),
  );

  await pressControl('Submit request');

  expect(
    screen.getByText('These dates overlap leave that is already approved.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
});

it('sends one request however often Submit is pressed', async () => {
  const phone = await openForm();
  phone.apiAdapter.setResponse(
    'POST /leave-requests',
    () => new Promise(() => {}),
  );

  await pressControl('Submit request');
  await pressControl(/Submit request/);

  expect(listSentBodies(phone)).toHaveLength(1);
});

it('retries under the same id after a lost response', async () => {
  const phone = await openForm();
  phone.apiAdapter.setResponse(
    'POST /leave-requests',
    'network_error',
    storeLeave,
  );

  await pressControl('Submit request');
  await pressControl('Submit request');

  const [firstBody, ...laterBodies] = listSentBodies(phone);
  expect(laterBodies).toEqual([firstBody]);
  expect(screen.getByText('Request submitted')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

it('replaces a stored attempt that was edited after a lost response', async () => {
  const phone = await openForm();
  phone.apiAdapter.setResponse('POST /leave-requests', 'network_error');
  await pressControl('Submit request');
  const stored = buildLeaveRequest(listSentBodies(phone)[0]);
  const cancelRoute = `POST /requests/${stored.id}/cancel` as const;
  phone.apiAdapter.setResponse(
    'POST /leave-requests',
    { data: stored },
    storeLeave,
  );
  phone.apiAdapter.setResponse(cancelRoute, {
    data: { ...stored, status: 'cancelled' },
  });

  await typeReason('Funeral');
  await pressControl('Submit request');

  const lastBody = listSentBodies(phone).at(-1);
  expect(phone.apiAdapter.listRequests(cancelRoute)).toHaveLength(1);
  expect(lastBody?.reason).toBe('Funeral');
  expect(lastBody?.id).not.toBe(stored.id);
});

it('asks before discarding typed text', async () => {
  await openForm();

  await pressControl('Back');
  await pressControl('Keep them');

  expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
});
