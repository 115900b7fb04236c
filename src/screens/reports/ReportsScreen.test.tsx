import { act, fireEvent, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import type { TestPhone } from '../../test-support/createTestPhone';
import { pickDateTime } from '../../test-support/pickDateTime';
import { advanceTime, pressControl } from '../../test-support/renderApp';
import {
  buildReportPage,
  buildReportRow,
  DEPARTMENT,
  openReports,
} from '../../test-support/reports';

function listQueries({ apiAdapter }: TestPhone) {
  return apiAdapter.listRequests('GET /reports').map(({ query }) => query);
}

async function chooseFilter(label: string, option: string) {
  await pressControl(/^Filters/);
  await pressControl(`${label}: All`);
  await pressControl(option, 'radio');
  await pressControl('Done');
}

it('opens on the last 7 days with the totals of the whole filter', async () => {
  const phone = await openReports(
    buildReportPage([buildReportRow()], { rowCount: 14, workedMinutes: 6980 }),
  );

  expect(listQueries(phone)[0]).toMatchObject({
    from: '2027-02-23',
    to: '2027-03-01',
  });
  expect(screen.getByLabelText('Records: 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked: 116h 20m')).toBeOnTheScreen();
});

it.each([
  ['No punch out', { hasMissedOut: true }],
  ['In review', { flaggedPunchCount: 1 }],
  ['1h 30m overtime', { overtimeMinutes: 90 }],
])('marks a row with "%s"', async (mark, fields) => {
  await openReports(
    buildReportPage([buildReportRow(fields), buildReportRow()]),
  );

  expect(screen.getAllByText(mark)).toHaveLength(1);
});

it('sends a filter until its chip is removed', async () => {
  const phone = await openReports();
  await chooseFilter('Department', 'Civil');

  await pressControl('Remove filter: Civil');

  expect(listQueries(phone).map(query => query.departmentId)).toEqual([
    undefined,
    DEPARTMENT.id,
    undefined,
  ]);
});

it('shows nothing of the previous filter when the next one fails to load', async () => {
  const phone = await openReports();
  phone.apiAdapter.setResponse('GET /reports', 'network_error');

  await chooseFilter('Status', 'Late');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText('Mina Das')).toBeNull();
  expect(screen.queryByLabelText('Record: 1')).toBeNull();
});

it('sorts on the server, and reverses the order on a second press', async () => {
  const phone = await openReports();

  await pressControl('Sort by Hours');
  await pressControl('Sort by Hours, now descending');

  expect(listQueries(phone).map(query => query.ordering)).toEqual([
    '-date',
    '-workedMinutes',
    'workedMinutes',
  ]);
});

it('sends one search request after typing pauses', async () => {
  const phone = await openReports();
  await pressControl('Search');

  for (const text of ['m', 'mi', 'mina ']) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTime(50);
  }
  await advanceTime(300);

  expect(listQueries(phone).map(query => query.search)).toEqual([
    undefined,
    'mina',
  ]);
});

it('names the years of a custom range that leaves the current year', async () => {
  await openReports();
  await pressControl('23 Feb – 1 Mar');

  await pickDateTime('From', '2026-03-02');
  await pressControl('Show these dates');

  expect(screen.getByText('2 Mar 2026 – 1 Mar 2027')).toBeOnTheScreen();
});

it('offers no export when there are no records', async () => {
  await openReports(buildReportPage([]));

  expect(screen.getByText('No records for these filters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('mounts only the visible rows of 10,000', async () => {
  const row = buildReportRow();
  const rows = Array.from({ length: 10_000 }, () => ({
    ...row,
    userId: generateUuid(),
  }));

  await openReports(buildReportPage(rows));

  expect(screen.getAllByText('Mina Das').length).toBeLessThan(50);
});

it('does not refetch while another tab is shown', async () => {
  const phone = await openReports();
  await pressControl('Home');

  act(() => phone.device.network.setOnline(false));
  act(() => phone.device.network.setOnline(true));
  await advanceTime();

  expect(listQueries(phone)).toHaveLength(1);
});
