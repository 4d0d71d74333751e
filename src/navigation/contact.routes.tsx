import type { PathConfigMap } from '@react-navigation/native';

import { ContactProfileScreen } from '@/features/contacts/screens/contact-profile.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const contactPaths: PathConfigMap<RootStackParamList> = {
  ContactProfile: 'contacts/:userId',
};

export const contactScreens = <RootStack.Screen name="ContactProfile" component={ContactProfileScreen} />;
