import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { Text } from '../display/Text';
import { CardSkeleton } from '../feedback/CardSkeleton';
import { QueryBoundary } from './QueryBoundary';
import type { QueryResult } from './queryResult';

const MINUTE_MS = 60_000;
const NETWORK_ERROR = { code: 'network_error' };

function renderBoundary(overrides: Partial<QueryResult<string>>) {
  renderWithTheme(
    <QueryBoundary
      query={{ isFetching: false, refetch: jest.fn(), ...overrides }}
      skeleton={<CardSkeleton />}
    >
      {data => <Text>{data}</Text>}
    </QueryBoundary>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the skeleton until there is data', () => {
  renderBoundary({ isFetching: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it.each([
  ['network_error', 'You are offline'],
  ['server_error', 'Couldn’t load this'],
])('describes %s when there is no cached data', (code, expected) => {
  renderBoundary({ error: { code } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([undefined, 'cached'])('refetches on Retry when data is %s', data => {
  const refetch = jest.fn();
  renderBoundary({ data, error: NETWORK_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('shows no banner during a background refetch', () => {
  renderBoundary({ data: 'cached', isFetching: true });

  expect(screen.getByText('cached')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it.each([
  [0, 'just now'],
  [59, '59 minutes ago'],
  [60, '1 hour ago'],
  [3000, '2 days ago'],
])('shows data cached for %i minutes with its age', (ageMinutes, expected) => {
  renderBoundary({
    data: 'cached',
    error: NETWORK_ERROR,
    fulfilledTimeStamp: Date.now() - ageMinutes * MINUTE_MS,
  });

  expect(screen.getByText('cached')).toBeOnTheScreen();
  expect(screen.getByText(`Offline · updated ${expected}`)).toBeOnTheScreen();
});

it('updates the age of cached data every minute', () => {
  renderBoundary({
    data: 'cached',
    error: NETWORK_ERROR,
    fulfilledTimeStamp: Date.now(),
  });

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(screen.getByText(/1 minute ago/)).toBeOnTheScreen();
});
