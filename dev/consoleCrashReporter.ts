import type { CrashReporter } from '@/shared/dependencies';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error(error),
  addBreadcrumb: (category, message) => console.debug(`${category}: ${message}`),
};
