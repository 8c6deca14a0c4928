import { z } from 'zod';

const engineUrlSchema = z.url({ protocol: /^https?$/ });

export function parseEngineUrl(variableName: string, value: string): string {
  const result = engineUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`The environment variable ${variableName} must be an http or https URL`);
  }
  return result.data;
}
