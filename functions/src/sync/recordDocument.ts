import { z } from 'zod';

/** `record` was validated in full before it was stored, so its other fields pass through. */
export const recordDocumentSchema = z.object({
  sequenceMs: z.number(),
  record: z.looseObject({ id: z.string(), updatedAt: z.string() }),
});
