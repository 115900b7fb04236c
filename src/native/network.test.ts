import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://crewmark.example.com';

function collectReports(states) {
  const reports = [];
  createNetworkService(API_URL).watchConnectivity(isOnline =>
    reports.push(isOnline),
  );
  const [onState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => onState(state));
  return reports;
}

it("tests reachability against the app's own server", () => {
  createNetworkService(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://crewmark.example.com/api/v1/health',
  });
});

it('treats a pending reachability check as online', () => {
  expect(
    collectReports([{ isConnected: true, isInternetReachable: null }]),
  ).toEqual([true]);
});

it('reports only changes', () => {
  const reports = collectReports([
    { isConnected: false, isInternetReachable: false },
    { isConnected: true, isInternetReachable: false },
    { isConnected: true, isInternetReachable: true },
  ]);

  expect(reports).toEqual([false, true]);
});

it('refreshes when the app returns to the foreground', () => {
  createNetworkService(API_URL);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
