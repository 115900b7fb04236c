import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };
