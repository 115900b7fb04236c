import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPair, buildQueuedPunch } from '../../../test-support/builders';
import type { TestPhone } from '../../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../test-support/renderApp';
import {
  buildBoardMember,
  createSupervisorPhone,
  MEMBER_ID,
} from '../../../test-support/team';

const MEMBERS = [
  buildBoardMember({ id: MEMBER_ID }),
  buildBoardMember({ displayName: 'Luis Vega', status: 'late' }),
];

async function openBoard(phone: TestPhone) {
  const services = await renderApp(phone);
  await pressControl('Team');
  return services;
}

it('summarizes the team on Home', async () => {
  await renderApp(await createSupervisorPhone(MEMBERS));

  expect(screen.getByText('1 late · 1 absent')).toBeOnTheScreen();
});

it('shows the empty state for a supervisor without members', async () => {
  await openBoard(await createSupervisorPhone([]));

  expect(
    screen.getByRole('heading', { name: 'No team members' }),
  ).toBeOnTheScreen();
});

it('filters by the pressed count', async () => {
  await openBoard(await createSupervisorPhone(MEMBERS));

  await pressControl('Late: 1', 'checkbox');

  expect(screen.getByText('Luis Vega')).toBeOnTheScreen();
  expect(screen.queryByText('Mina Das')).toBeNull();
});

it('offers to show everyone when a search matches nobody', async () => {
  await openBoard(await createSupervisorPhone(MEMBERS));
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'Zoe');

  await pressControl('Show everyone');

  expect(screen.getByText('Mina Das')).toBeOnTheScreen();
});

it('counts a queued proxy punch as on site and pending', async () => {
  const { punchQueue } = await openBoard(await createSupervisorPhone(MEMBERS));

  await act(() =>
    punchQueue.enqueuePunch(buildQueuedPunch({ userId: MEMBER_ID })),
  );
  await advanceTime();

  expect(screen.getByRole('button', { name: /Mina Das/ })).toHaveTextContent(
    /in 08:00.*Pending sync/,
  );
  expect(screen.queryByText('0 of 2 on site')).toBeNull();
});

it('marks a member with an uncorrected missed out on an earlier date', async () => {
  const phone = await createSupervisorPhone(MEMBERS);
  const pair = buildPair('08:00', undefined, '2027-02-26');
  phone.apiAdapter.setResponse('GET /team/missed-outs', {
    data: {
      results: [{ userId: MEMBER_ID, userName: 'Mina Das', pair }],
      next: null,
    },
  });

  await openBoard(phone);

  expect(screen.getByRole('button', { name: /Mina Das/ })).toHaveTextContent(
    /No punch out on 26 Feb/,
  );
});

it('draws the cached board after a restart without a connection', async () => {
  const phone = await createSupervisorPhone(MEMBERS);
  await renderApp(phone);
  screen.unmount();
  phone.apiAdapter.setResponse('GET /team/board', 'network_error');

  await openBoard(phone);

  expect(screen.getByText('Mina Das')).toBeOnTheScreen();
  expect(screen.getByText('Offline · updated just now')).toBeOnTheScreen();
});

it('mounts only the visible rows of 1,000 members', async () => {
  const members = Array.from({ length: 1000 }, (_, index) =>
    buildBoardMember({ displayName: `Member ${index}` }),
  );

  await openBoard(await createSupervisorPhone(members));

  expect(screen.getAllByText(/^Member /).length).toBeLessThan(30);
});
