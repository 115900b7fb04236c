import { listAuditEntries, listPunches } from '../src/api/generated';
import { connectApi, expect, setOnline, switchUser, test } from './support';

const CREW_SIZE = 20;

test("a proxy punch carries the supervisor's id and an audit entry", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.supervisor);
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: /Asha Rao/ }).click();

  for (const name of [
    'Proxy punch',
    'Continue with 1 person',
    'Take photo',
    'Confirm 1 punch',
  ]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('1 punch recorded')).toBeVisible();
  const { client, userId: actorId } = await connectApi(company.supervisor);
  const { results: punches } = (await listPunches({ client })).data;
  expect(punches).toMatchObject([
    { proxy: true, actorId, userName: 'Asha Rao' },
  ]);
  expect((await listAuditEntries({ client })).data.results).toMatchObject([
    { actorId, subjectId: punches[0]?.userId, entityId: punches[0]?.id },
  ]);
});

test('a crew of 20 punched offline syncs to 20 punches and 20 audit entries', async ({
  createCompany,
  openApp,
}) => {
  test.slow();
  // The company's default employee is the twentieth member.
  const users = Object.fromEntries(
    Array.from({ length: CREW_SIZE - 1 }, (_, index) => [
      `member${index}`,
      { displayName: `Member ${index}`, hasDevice: false },
    ]),
  );
  const { supervisor } = await createCompany({ users });
  const page = await openApp();
  const crewResponse = page.waitForResponse('**/team/direct-reports');
  await switchUser(page, supervisor);
  await (await crewResponse).finished();
  await expect(page.getByText(`of ${CREW_SIZE} on site`)).toBeVisible();
  await setOnline(page, false);
  await page.reload();

  await page.getByRole('tab', { name: 'Team' }).click();
  for (const name of [
    'Punch crew',
    'Select all',
    'Continue with 20 people',
    ...Array<string>(CREW_SIZE).fill('Take photo'),
    'Confirm 20 punches',
  ]) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByText('20 punches recorded')).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText('Accepted')).toHaveCount(CREW_SIZE, {
    timeout: 30_000,
  });
  const { client } = await connectApi(supervisor);
  const { results: punches } = (await listPunches({ client })).data;
  expect(punches).toHaveLength(CREW_SIZE);
  expect(new Set(punches.map(punch => punch.userId)).size).toBe(CREW_SIZE);
  expect((await listAuditEntries({ client })).data.results).toHaveLength(
    CREW_SIZE,
  );
});
