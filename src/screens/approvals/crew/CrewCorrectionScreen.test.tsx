import { fireEvent, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import type { AttendanceRequest } from '../../../api/generated/types.gen';
import { buildPair, buildProfile } from '../../../test-support/builders';
import { createTestPhone } from '../../../test-support/createTestPhone';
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
import { buildBoardMember } from '../../../test-support/team';

const ROUTE = 'POST /attendance-requests';
const mina = {
  userId: generateUuid(),
  userName: 'Mina Das',
  pair: buildPair('07:50'),
};
const ravi = {
  userId: generateUuid(),
  userName: 'Ravi Nair',
  pair: buildPair('08:05'),
};

function storeCorrection({ body }: { body: unknown }) {
  return {
    status: 201,
    data: buildCorrection(body as Partial<AttendanceRequest>),
  };
}

async function fillForm() {
  const phone = await createTestPhone({
    profile: buildProfile({ role: { isSupervisor: true } }),
    clockTime: '19:00',
  });
  phone.apiAdapter.setResponse('GET /team/board', {
    data: { members: [buildBoardMember()] },
  });
  phone.apiAdapter.setResponse(
    'GET /team/missed-outs',
    buildPageResponse(mina, ravi),
  );
  await renderApp(phone);
  await pressControl('Team');
  await pressControl('Fix');
  await pickDateTime('Out time', '18:40');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Late pour');
  await advanceTime();
  return phone.apiAdapter;
}

it('files a correction from the own in time of each selected member', async () => {
  const apiAdapter = await fillForm();
  apiAdapter.setResponse(ROUTE, storeCorrection);

  await pressControl(/Mina Das/, 'checkbox');
  await pressControl('Submit 1 correction');

  expect(apiAdapter.listRequests(ROUTE)).toMatchObject([
    { body: { userId: ravi.userId, inAt: '08:05', outAt: '18:40' } },
  ]);
});

it('retries only the member whose correction failed', async () => {
  const apiAdapter = await fillForm();
  apiAdapter.setResponse(
    ROUTE,
    storeCorrection,
    'network_error',
    storeCorrection,
  );
  apiAdapter.setResponse('GET /team/missed-outs', buildPageResponse(ravi));

  await pressControl('Submit 2 corrections');
  await pressControl('Submit 1 correction');

  const [, failedAttempt, ...retries] = apiAdapter.listRequests(ROUTE);
  expect(retries).toEqual([failedAttempt]);
  expect(screen.getByText('1 correction submitted')).toBeOnTheScreen();
});
