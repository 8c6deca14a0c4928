import { z } from 'zod';

const engineUrlSchema = z.url({ protocol: /^https?$/ });

/** Throws an error that names the variable, so that a wrong address fails at start-up. */
export function readEngineUrl(environment: NodeJS.Dict<string>, variableName: string): string {
  const result = engineUrlSchema.safeParse(environment[variableName]);
  if (!result.success) {
    throw new Error(`The environment variable ${variableName} must be an http or https URL`);
  }
  return result.data;
}
