import { z } from 'zod';

export interface StorageFormat<Value, Input = unknown> {
  version: number;
  /** Accepts the data of `version` and of every earlier version. */
  schema: z.ZodType<Value, Input>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeEnvelope(version: number, data: unknown): string {
  return JSON.stringify({ version, data });
}

/** Returns null when `text` is malformed, fails `schema` or has a version above `version`. */
export function parseEnvelope<Value>(
  text: string,
  { version, schema }: StorageFormat<Value>
): Value | null {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    return envelope.version > version ? null : schema.parse(envelope.data);
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return null;
    throw error;
  }
}
