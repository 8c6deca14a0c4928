import { z } from 'zod';

/** Excludes `/`, which Firestore would read as a path separator. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const timestampSchema = z.iso.datetime();

export const tombstoneSchema = z.object({
  id: recordIdSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(true),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
