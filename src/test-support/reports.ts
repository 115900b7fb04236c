import { v4 as generateUuid } from 'uuid';

import type {
  ReportPage,
  ReportRow,
  ReportTotals,
} from '../api/generated/types.gen';
import { buildDay, MONDAY, PROJECT } from './builders';
import type { TestPhone } from './createTestPhone';
import { pressControl, renderApp } from './renderApp';
import { createSupervisorPhone } from './team';

export const DEPARTMENT = { id: generateUuid(), name: 'Civil' };

export function buildReportRow(overrides: Partial<ReportRow> = {}): ReportRow {
  return {
    ...buildDay({ userId: generateUuid(), status: 'absent' }),
    username: 'm.das',
    displayName: 'Mina Das',
    departmentId: null,
    departmentName: null,
    designationId: null,
    designationName: null,
    ...overrides,
  };
}

export function buildReportPage(
  results: ReportRow[],
  overrides: Partial<ReportTotals> = {},
): ReportPage {
  const totals = {
    rowCount: results.length,
    workedMinutes: 0,
    overtimeMinutes: 0,
    leaveDayCount: 0,
    presentCount: 0,
    lateCount: 0,
    checkedOutCount: 0,
    onLeaveCount: 0,
    absentCount: 0,
    ...overrides,
  };
  return {
    results,
    next: null,
    totals,
    dateTotals: [{ ...totals, date: MONDAY }],
  };
}

export async function openReports(
  page = buildReportPage([buildReportRow()]),
): Promise<TestPhone> {
  const phone = await createSupervisorPhone([]);
  phone.apiAdapter.setResponse('GET /reports', { data: page });
  phone.apiAdapter.setResponse('GET /reports/filter-options', {
    data: { departments: [DEPARTMENT], designations: [], projects: [PROJECT] },
  });
  await renderApp(phone);
  await pressControl('Reports');
  return phone;
}
