import { screen } from '@testing-library/react-native';

import type { FakeResponse } from '../../../dev/stand-ins/FakeApiAdapter';
import { buildErrorResponse } from '../../test-support/createTestPhone';
import { pressControl } from '../../test-support/renderApp';
import { openReports } from '../../test-support/reports';

const CSV_TEXT = 'username\r\nm.das\r\n';
const CSV_HEADERS = { 'content-type': 'text/csv; charset=utf-8' };

async function exportSummary(...responses: FakeResponse[]) {
  const { apiAdapter, device } = await openReports();
  apiAdapter.setResponse('POST /auth/refresh', { data: { token: 'token-2' } });
  apiAdapter.setResponse('GET /reports/export', ...responses);
  await pressControl('Export');
  await pressControl('Share CSV file');
  return device.recorded.sharedFiles;
}

it.each([CSV_TEXT, `\uFEFF${CSV_TEXT}`])(
  'shares the file with exactly one byte order mark (%#)',
  async data => {
    expect(await exportSummary({ data, headers: CSV_HEADERS })).toEqual([
      {
        fileName: 'attendance-summary-2027-02-23-to-2027-03-01.csv',
        mimeType: 'text/csv',
        text: `\uFEFF${CSV_TEXT}`,
      },
    ]);
  },
);

it('does not share the page of a captive portal', async () => {
  const sharedFiles = await exportSummary({
    data: '<html>Sign in to Wi-Fi</html>',
    headers: { 'content-type': 'text/html' },
  });

  expect(sharedFiles).toEqual([]);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

it('renews an expired token from an error body that arrives as text', async () => {
  const sharedFiles = await exportSummary(
    { status: 401, data: '{"code": "invalid_token", "detail": "expired"}' },
    { data: CSV_TEXT, headers: CSV_HEADERS },
  );

  expect(sharedFiles).toHaveLength(1);
});

it('stays open for a retry after a server error', async () => {
  await exportSummary(buildErrorResponse(500, 'server_error'));

  expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share CSV file' })).toBeEnabled();
});
