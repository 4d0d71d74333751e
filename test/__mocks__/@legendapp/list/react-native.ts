// Jest applies this file to every test. It is the real list, with the synchronous layout that a phone supplies.
import { Dimensions, type MeasureOnSuccessCallback, ScrollView, View } from 'react-native';

const ROW_HEIGHT_PX = 60;

function createMeasure(getHeight: () => number) {
  return (callback: MeasureOnSuccessCallback) =>
    callback(0, 0, Dimensions.get('window').width, getHeight(), 0, 0);
}

Object.assign(View.prototype, { measure: createMeasure(() => ROW_HEIGHT_PX) });
Object.assign(ScrollView.prototype, { measure: createMeasure(() => Dimensions.get('window').height) });

// The list reads this global once, on import, to detect the New Architecture.
Reflect.set(globalThis, 'nativeFabricUIManager', {});
export const { LegendList } = jest.requireActual('@legendapp/list/react-native');
Reflect.deleteProperty(globalThis, 'nativeFabricUIManager');
