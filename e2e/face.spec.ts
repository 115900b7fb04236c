import { getProfile, getToday } from '../src/api/generated';
import {
  connectApi,
  expect,
  pressButtons,
  test as base,
  type TestUser,
  updateDevice,
} from './support';
import {
  capturePoses,
  enrolDefaultPortrait,
  giveConsent,
  openMemberDetail,
} from './support/team';

const test = base.extend({
  company: async ({ createCompany }, use) =>
    use(
      await createCompany({
        users: {
          employee: { role: { punchMethod: 'face', selfieFallback: true } },
        },
      }),
    ),
});

async function fetchPunches(user: TestUser) {
  const { client } = await connectApi(user);
  return (await getToday({ client })).data.punches;
}

test('a face punch is blocked until the supervisor enrols the user, then accepted', async ({
  company,
  openApp,
  t,
}) => {
  const page = await openApp(company.employee);
  await pressButtons(page, 'Punch in', 'Continue');
  await expect(
    page.getByText('Ask your supervisor to enrol your face'),
  ).toBeVisible();
  await pressButtons(page, 'Close');

  const supervisorPage = await openApp(company.supervisor);
  await openMemberDetail(supervisorPage, t, 'Asha Rao');
  await pressButtons(supervisorPage, 'Enrol face');
  await giveConsent(supervisorPage, t);
  await capturePoses(supervisorPage, t);
  await pressButtons(supervisorPage, 'Save enrolment', 'Done');
  await pressButtons(page, 'Punch in', 'Continue', 'Take photo', 'Done');

  await expect(page.getByText('Checked in')).toBeVisible();
  expect(await fetchPunches(company.employee)).toMatchObject([
    { method: 'face', outcome: 'accepted' },
  ]);
});

test('a face user with no supervisor enrols themselves from the punch flow', async ({
  createCompany,
  openApp,
  t,
}) => {
  const { manager } = await createCompany({
    users: { manager: { role: { isSupervisor: true, punchMethod: 'face' } } },
  });
  const page = await openApp(manager);

  await pressButtons(page, 'Punch in', 'Continue', 'Enrol face');
  await giveConsent(page, t);
  await capturePoses(page, t);
  await pressButtons(page, 'Save enrolment', 'Done');
  await pressButtons(page, 'Continue', 'Take photo', 'Done');

  expect(await fetchPunches(manager)).toMatchObject([
    { method: 'face', outcome: 'accepted' },
  ]);
});

test('a photo of another person fails the face check', async ({
  company,
  openApp,
}) => {
  await enrolDefaultPortrait(company.supervisor, company.employee);
  const page = await openApp(company.employee, { cameraPicture: 'hopper' });

  await pressButtons(page, 'Punch in', 'Continue', 'Take photo');

  await expect(page.getByText('Face not recognised')).toBeVisible();
  await expect(page.getByText('Use a selfie instead')).toBeHidden();
  expect(await fetchPunches(company.employee)).toMatchObject([
    { outcome: 'rejected', reason: 'face_mismatch' },
  ]);
});

test('a selfie is allowed after three failed face checks, and goes to review', async ({
  company,
  openApp,
}) => {
  await enrolDefaultPortrait(company.supervisor, company.employee);
  const page = await openApp(company.employee, { cameraPicture: 'hopper' });
  await pressButtons(page, 'Punch in', 'Continue', 'Take photo');
  await pressButtons(page, 'Try again', 'Take photo');
  await pressButtons(page, 'Try again', 'Take photo');

  await pressButtons(page, 'Use a selfie instead', 'Take photo');

  await expect(page.getByText('Photo instead of a face check')).toBeVisible();
  const punches = await fetchPunches(company.employee);
  expect(punches.map(punch => punch.reason)).toEqual([
    'face_mismatch',
    'face_mismatch',
    'face_mismatch',
    'selfie_fallback',
  ]);
});

test('an enrolment with a photo of someone else succeeds once that photo is retaken', async ({
  company,
  openApp,
  t,
}) => {
  const page = await openApp(company.supervisor);
  await openMemberDetail(page, t, 'Asha Rao');
  await pressButtons(page, 'Enrol face');
  await giveConsent(page, t);
  await capturePoses(page, t, ['front', 'left']);
  await updateDevice(page, { cameraPicture: 'hopper' });
  await pressButtons(page, 'Take photo', 'Save enrolment');
  await expect(page.getByText('Doesn’t look like the person')).toBeVisible();

  await updateDevice(page, { cameraPicture: 'astronaut' });
  await pressButtons(
    page,
    'Retake: Slightly right',
    'Take photo',
    'Save enrolment',
  );

  await expect(
    page.getByText('Asha Rao can now be verified by face'),
  ).toBeVisible();
});

test('a supervisor deletes the face data of a member', async ({
  company,
  openApp,
  t,
}) => {
  await enrolDefaultPortrait(company.supervisor, company.employee);
  const { client } = await connectApi(company.employee);
  const page = await openApp(company.supervisor);
  await openMemberDetail(page, t, 'Asha Rao');

  await pressButtons(page, 'More actions');
  await page.getByRole('button', { name: 'Delete face data' }).click();
  await pressButtons(page, 'Delete');

  await expect(page.getByText('Face not enrolled')).toBeVisible();
  expect((await getProfile({ client })).data.faceEnrolledAt).toBeNull();
});
