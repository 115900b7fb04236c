import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import {
  type AppServices,
  createAppServices,
} from '../services/createAppServices';
import type { TestPhone } from './createTestPhone';

/** Runs the timers and promises that fall due within `durationMs`. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects of the first round's renders can start further requests.
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts the whole app on `phone`. To simulate a restart, call `screen.unmount()` and then this again. */
export async function renderApp(phone: TestPhone): Promise<AppServices> {
  const services = createAppServices(phone.device);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Suspends the app for `durationMs`, in which no timer runs, and returns it to the foreground. */
export async function suspendApp(durationMs: number): Promise<void> {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener('background')));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => listeners.forEach(listener => listener('active')));
  await advanceTime();
}

export async function startPunch(
  phone: TestPhone,
  buttonName = 'Punch in',
): Promise<void> {
  await renderApp(phone);
  await pressControl(buttonName);
  await pressControl('Continue');
}
