export type {
  AppDependencies,
  CrashReporter,
  LocationPermission,
  LocationService,
  TextFile,
} from './appDependencies';
export type { Account, AuthService, Credentials } from './authService';
export { DependenciesContext, useDependencies } from './DependenciesContext';
