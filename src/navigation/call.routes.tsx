import type { PathConfigMap } from '@react-navigation/native';

import { DialPadScreen } from '@/features/calls/screens/dial-pad.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const callPaths: PathConfigMap<RootStackParamList> = {
  DialPad: 'calls/dial-pad',
};

export const callScreens = <RootStack.Screen name="DialPad" component={DialPadScreen} />;
