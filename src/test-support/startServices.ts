import { renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';

import {
  type AppServices,
  createAppServices,
} from '../services/createAppServices';
import { startAppServices } from '../services/startAppServices';
import { attendanceApi } from '../store/endpoints/attendance';
import { profileApi } from '../store/endpoints/profile';
import type { TestPhone } from './createTestPhone';

/** Runs the app's background work and the reads of `ProfileGate`, without screens, until the test ends. */
export async function startServices(phone: TestPhone): Promise<AppServices> {
  const services = createAppServices(phone.device);
  renderHook(() => useEffect(() => startAppServices(services), []));
  await jest.advanceTimersByTimeAsync(100);
  services.store.dispatch(profileApi.endpoints.getProfile.initiate());
  services.store.dispatch(profileApi.endpoints.listOwnAssignments.initiate());
  services.store.dispatch(attendanceApi.endpoints.getToday.initiate());
  await jest.advanceTimersByTimeAsync(100);
  return services;
}
