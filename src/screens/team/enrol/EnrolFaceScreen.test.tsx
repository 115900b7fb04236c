import { screen } from '@testing-library/react-native';

import { buildTimestamp, USER_ID } from '../../../test-support/builders';
import {
  buildErrorResponse,
  type TestPhone,
} from '../../../test-support/createTestPhone';
import { pressControl } from '../../../test-support/renderApp';
import {
  createPhoneWithMember,
  MEMBER_ID,
  openMemberDetail,
} from '../../../test-support/team';

const ENROL_ROUTE = `POST /faces/${MEMBER_ID}/enrol` as const;
const ENROLMENT = {
  userId: MEMBER_ID,
  enrolledBy: USER_ID,
  consentAt: buildTimestamp('09:00'),
  consentVersion: '1',
  templateRef: MEMBER_ID,
  createdAt: buildTimestamp('09:00'),
};

async function openConsent(phone: TestPhone) {
  await openMemberDetail(phone);
  await pressControl('Enrol face');
}

async function captureThreePhotos() {
  const phone = await createPhoneWithMember();
  phone.apiAdapter.setResponse(ENROL_ROUTE, { status: 201, data: ENROLMENT });
  await openConsent(phone);
  await pressControl(/^I agree/, 'checkbox');
  await pressControl('Start capture');
  await pressControl('Take photo');
  await pressControl('Take photo');
  await pressControl('Take photo');
  return phone;
}

it('does not start the camera without consent', async () => {
  await openConsent(await createPhoneWithMember());

  expect(screen.getByRole('button', { name: 'Start capture' })).toBeDisabled();
});

it('warns before replacing an enrolment', async () => {
  await openConsent(
    await createPhoneWithMember({ faceEnrolledAt: ENROLMENT.createdAt }),
  );

  expect(screen.getByText(/Mina Das is already enrolled/)).toBeOnTheScreen();
});

it('sends the consent and leaves no photo on the phone', async () => {
  const { apiAdapter, device } = await captureThreePhotos();

  await pressControl('Save enrolment');

  expect(apiAdapter.listRequests(ENROL_ROUTE)[0]?.body).toMatchObject({
    consentVersion: '1',
  });
  expect(
    screen.getByRole('heading', { name: 'Face enrolled' }),
  ).toBeOnTheScreen();
  expect(await device.photoStore.listPhotos()).toEqual([]);
});

it('blocks saving until the refused capture is retaken', async () => {
  const { apiAdapter } = await captureThreePhotos();
  apiAdapter.setResponse(
    ENROL_ROUTE,
    buildErrorResponse(422, 'left_face_not_detected'),
  );
  await pressControl('Save enrolment');
  expect(screen.getByText(/^No face found/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save enrolment' })).toBeDisabled();

  await pressControl('Retake: Slightly left');
  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: 'Save enrolment' })).toBeEnabled();
});

it('keeps the photos after a network error', async () => {
  const { apiAdapter, device } = await captureThreePhotos();
  apiAdapter.setResponse(ENROL_ROUTE, 'network_error');

  await pressControl('Save enrolment');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(await device.photoStore.listPhotos()).toHaveLength(3);
});

it('deletes the photos when the user discards them', async () => {
  const { device } = await captureThreePhotos();

  await pressControl('Close');
  await pressControl('Discard');

  expect(await device.photoStore.listPhotos()).toEqual([]);
});
