import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '../../dev/preview/previewApi';
import { enrolFace } from '../../src/api/generated';
import { type Pose, POSES } from '../../src/screens/team/enrol/poses';
import { connectApi, readPortrait } from './api';

/** Enrols `member` through the API with the portrait that the preview's camera shows by default. */
export async function enrolDefaultPortrait(
  supervisor: Credentials,
  member: Credentials,
): Promise<void> {
  const { client } = await connectApi(supervisor);
  const { userId } = await connectApi(member);
  await enrolFace({
    client,
    path: { userId },
    body: {
      front: readPortrait('astronaut-front'),
      left: readPortrait('astronaut-left'),
      right: readPortrait('astronaut-right'),
      consentAt: new Date().toISOString(),
      consentVersion: '1',
    },
  });
}

export async function openTeamBoard(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('team.title') }).click();
}

export async function openMemberDetail(
  page: Page,
  t: TFunction,
  name: string,
): Promise<void> {
  await openTeamBoard(page, t);
  await page.getByLabel(t('team.search')).fill(name);
  await page.getByRole('button', { name }).last().click();
  await page.getByRole('heading', { name: t('team.member.history') }).waitFor();
}

/** Goes from the consent step to the first capture. */
export async function giveConsent(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('faces.consent.start') }).click();
}

export async function capturePoses(
  page: Page,
  t: TFunction,
  poses: Pose[] = [...POSES],
): Promise<void> {
  for (const pose of poses) {
    await page.getByText(t(`faces.pose.${pose}.title`)).waitFor();
    await page
      .getByRole('button', { name: t('punch.camera.takePhoto') })
      .click();
    await page
      .getByText(t(`faces.pose.${pose}.title`))
      .waitFor({ state: 'hidden' });
  }
}
