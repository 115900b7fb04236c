import { preferencesChanged } from '../store/preferencesSlice';
import { buildProfile } from '../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
  type TestPhone,
} from '../test-support/createTestPhone';
import { startServices } from '../test-support/startServices';

function listSavedChanges({ apiAdapter }: TestPhone) {
  return apiAdapter.listRequests('PATCH /me').map(({ body }) => body);
}

it('saves nothing when the profile already has the language of the app', async () => {
  const phone = await createTestPhone();

  await startServices(phone);

  expect(listSavedChanges(phone)).toEqual([]);
});

it('applies a language offline, and saves it on reconnection', async () => {
  const phone = await createTestPhone();
  const { store, i18n } = await startServices(phone);
  phone.device.network.setOnline(false);

  store.dispatch(preferencesChanged({ language: 'hi' }));
  expect(i18n.language).toBe('hi');
  phone.device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(listSavedChanges(phone)).toEqual([{ language: 'hi' }]);
});

it('does not repeat a failed save in a loop', async () => {
  const phone = await createTestPhone({
    profile: buildProfile({ user: { language: 'es' } }),
  });
  phone.apiAdapter.setResponse(
    'PATCH /me',
    buildErrorResponse(500, 'server_error'),
  );

  await startServices(phone);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listSavedChanges(phone)).toEqual([{ language: 'en' }]);
});
