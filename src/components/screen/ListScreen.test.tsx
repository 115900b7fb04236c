import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { Text } from '../display/Text';
import { ListScreen } from './ListScreen';

function renderList(data: number[] | undefined) {
  renderWithTheme(
    <ListScreen
      query={{ data, isFetching: false, refetch: jest.fn() }}
      items={data}
      getItemKey={String}
      renderItem={item => <Text>Row {item}</Text>}
      listHeader={<Text>Filters</Text>}
      emptyState={<Text>No rows</Text>}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the list header and the skeleton until there is data', () => {
  renderList(undefined);

  expect(screen.getByText('Filters')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No rows')).toBeNull();
});

it('shows the empty state when the data has no items', () => {
  renderList([]);

  expect(screen.getByText('No rows')).toBeOnTheScreen();
});

it('mounts only the rows near the viewport', () => {
  renderList(Array.from({ length: 10_000 }, (_, index) => index));

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(30);
});
