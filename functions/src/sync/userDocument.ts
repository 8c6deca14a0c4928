import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

const userDocumentSchema = z
  .object({ lastSequenceMs: z.number(), deletedAtMs: z.number() })
  .default({ lastSequenceMs: 0, deletedAtMs: 0 });

export type UserDocument = z.infer<typeof userDocumentSchema>;

export function getUserRef(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}

/** The read locks the document, which serialises the transactions of one user. */
export async function readUserDocument(
  transaction: Transaction,
  userRef: DocumentReference
): Promise<UserDocument> {
  const snapshot = await transaction.get(userRef);
  return userDocumentSchema.parse(snapshot.data());
}

export function getNextSequenceMs({ lastSequenceMs }: UserDocument): number {
  return Math.max(Date.now(), lastSequenceMs + 1);
}
