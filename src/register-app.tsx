import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';

export function registerApp(dependencies: AppDependencies): void {
  // RootNavigator hides the splash screen once the first screen is ready.
  void preventAutoHideAsync();
  dependencies.fileStore.deleteTemporaryFiles?.();
  registerRootComponent(() => <AppRoot dependencies={dependencies} />);
}
