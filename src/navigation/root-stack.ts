import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes.types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

type RootStackType = typeof RootStack;

// Types `useNavigation()` in every feature without an import from this layer.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
