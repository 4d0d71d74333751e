// A browser resizes the page for its keyboard, so the library would be downloaded to do nothing.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
