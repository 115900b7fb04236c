import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { TabHeader } from '../../components/screen/TabHeader';
import { renderWithTheme } from '../../test-support/renderWithTheme';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function TabScreen() {
  return <TabHeader title="Title" />;
}

function renderTabs() {
  const onPunchPress = jest.fn();
  renderWithTheme(
    <NavigationContainer>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => (
          <TabBar {...props} punchType="out" onPunchPress={onPunchPress} />
        )}
      >
        <Tab.Screen
          name="HomeTab"
          component={TabScreen}
          options={{ title: 'Home' }}
        />
        <Tab.Screen
          name="ApprovalsTab"
          component={TabScreen}
          options={{ title: 'Approvals', tabBarBadge: 6 }}
        />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  return { onPunchPress };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('selects the pressed tab', () => {
  renderTabs();

  fireEvent.press(screen.getByLabelText('Approvals (6)'));

  expect(screen.getByLabelText('Approvals (6)')).toBeSelected();
  expect(screen.getByLabelText('Home')).not.toBeSelected();
});

it('calls onPunchPress from the button named by punchType', () => {
  const { onPunchPress } = renderTabs();

  fireEvent.press(screen.getByRole('button', { name: 'Punch out' }));

  expect(onPunchPress).toHaveBeenCalledTimes(1);
});

it('shows no back button on a tab screen', () => {
  renderTabs();

  expect(screen.queryByLabelText('Back')).toBeNull();
});
