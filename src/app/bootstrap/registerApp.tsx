import '../styles/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppDependencies } from '@/shared/dependencies';

import { App } from './App';

export function registerApp(dependencies: AppDependencies): void {
  preventAutoHideAsync().catch(dependencies.crashReporter.reportError);
  registerRootComponent(() => <App dependencies={dependencies} />);
}
