import { View } from 'react-native';

/** The library throws on import under the Android preset. Tests fire `valueChange` on this view. */
export default function DateTimePicker(props: object) {
  return <View testID="date-time-picker" {...props} />;
}
