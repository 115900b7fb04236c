import { act, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { MINUTE_MS } from '../domain/time';
import {
  preferencesChanged,
  selectPreferences,
} from '../store/preferencesSlice';
import { selectSessionStatus } from '../store/sessionSlice';
import { createTestPhone } from '../test-support/createTestPhone';
import { advanceTime, renderApp, suspendApp } from '../test-support/renderApp';

function failNextKeystoreRead({ device }) {
  jest
    .spyOn(device.keystore, 'getSession')
    .mockRejectedValueOnce(new Error('keystore is locked'));
}

it('restores the session in the foreground if the keystore was locked at start', async () => {
  const phone = await createTestPhone();
  failNextKeystoreRead(phone);
  const { store } = await renderApp(phone);

  await suspendApp(MINUTE_MS);

  expect(selectSessionStatus(store.getState())).toBe('signed_in');
});

it('keeps the session in memory when Android recreates the activity', async () => {
  const phone = await createTestPhone();
  const services = await renderApp(phone);
  screen.unmount();
  failNextKeystoreRead(phone);

  render(<App services={services} />);
  await advanceTime(MINUTE_MS);

  expect(selectSessionStatus(services.store.getState())).toBe('signed_in');
});

it('keeps the preferences when storage is slow at start', async () => {
  const phone = await createTestPhone();
  const { storage } = phone.device;
  const { getItem } = storage;
  const services = await renderApp(phone);
  act(
    () =>
      void services.store.dispatch(preferencesChanged({ appearance: 'dark' })),
  );
  await advanceTime();
  screen.unmount();
  storage.getItem = key =>
    new Promise(resolve => setTimeout(resolve, 6000, getItem(key)));

  const { store } = await renderApp(phone);
  await advanceTime(MINUTE_MS);

  expect(selectPreferences(store.getState()).appearance).toBe('dark');
});
