import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { PermissionsPrimerLauncher } from '../screens/auth/PermissionsPrimerLauncher';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectUserId } from '../store/sessionSlice';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { NotificationTapHandler } from './NotificationTapHandler';
import { ProfileGate } from './ProfileGate';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, STACK_OPTIONS } from './stack';

export function RootNavigator(): ReactElement | null {
  const { hideSplashScreen } = useDeviceServices();
  const theme = useNavigationTheme();
  const userId = useAppSelector(selectUserId);
  const isRestored = useAppSelector(selectSessionStatus) !== 'restoring';

  useEffect(() => {
    if (isRestored) {
      void hideSplashScreen();
    }
  }, [isRestored, hideSplashScreen]);

  if (!isRestored) {
    return null;
  }
  // The key drops one account's navigation state before the next account's is built.
  return (
    <NavigationContainer key={userId} theme={theme}>
      {userId ? (
        <ProfileGate>
          <SignedInNavigator />
          <NotificationTapHandler />
          <PermissionsPrimerLauncher />
        </ProfileGate>
      ) : (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
