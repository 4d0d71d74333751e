import type { PathConfigMap } from '@react-navigation/native';

import { LocationMapScreen } from '@/features/location/screens/location-map.screen';
import { LocationPickerScreen } from '@/features/location/screens/location-picker.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const locationPaths: PathConfigMap<RootStackParamList> = {
  LocationPicker: 'chats/:conversationId/share-location',
  LocationMap: 'location',
};

// From iOS 26 a swipe anywhere goes back by default, which would conflict with panning the map.
export const locationScreens = (
  <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <RootStack.Screen name="LocationPicker" component={LocationPickerScreen} />
    <RootStack.Screen name="LocationMap" component={LocationMapScreen} />
  </RootStack.Group>
);
