import { expect, setOnline, submitCredentials, test } from './support';

test('a wrong company code shows "Unknown company code"', async ({
  openApp,
}) => {
  const page = await openApp();

  await page.getByLabel('Company code').fill('NOSUCHCODE');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Unknown company code')).toBeVisible();
});

test('a user who signed in still sees Home after an offline restart', async ({
  company: { employee },
  openApp,
}) => {
  const page = await openApp();
  await submitCredentials(page, {
    ...employee,
    companyCode: ` ${employee.companyCode.toLowerCase()}`,
  });
  await expect(page.getByText('This week')).toBeVisible();
  await expect(page.getByText('Not started')).toBeVisible();

  await setOnline(page, false);
  await page.reload();

  await expect(page.getByText('Offline · updated just now')).toBeVisible();
  await expect(page.getByText('Not started')).toBeVisible();
});
