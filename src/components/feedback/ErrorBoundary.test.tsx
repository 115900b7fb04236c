import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { Text } from '../display/Text';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function renderFailingChild() {
  const onError = jest.fn();
  const Child = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  renderWithTheme(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, onError };
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());
afterAll(() => jest.restoreAllMocks());

it('reports a render error', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('remounts its children on Restart', () => {
  const { Child } = renderFailingChild();
  Child.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
