import { ApiError } from '@arrivolt/core';
import type { Request, RequestHandler } from 'express';
import { type Auth, type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

declare module 'express-serve-static-core' {
  interface Locals {
    /** The uid of the verified ID token. */
    uid: string;
  }
}

/** Any other code is a fault of the server or of Firebase Auth, not of the caller's token. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyBearerToken(
  auth: Auth,
  request: Request,
  { checkRevoked }: { checkRevoked: boolean }
): Promise<DecodedIdToken> {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'The Authorization header must hold a Bearer token');
  }

  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code)) {
      throw new ApiError('unauthenticated', `The ID token was rejected with ${error.code}`);
    }
    throw error;
  }
}

/** Accepts any valid ID token, a guest's anonymous one included, and sets `locals.uid`. */
export function requireSession(auth: Auth): RequestHandler {
  return async (request, response, next) => {
    const token = await verifyBearerToken(auth, request, { checkRevoked: false });
    response.locals.uid = token.uid;
    next();
  };
}

/**
 * An ID token outlives its account by up to an hour. The revocation check costs a call to Firebase
 * Auth, and keeps a second device from uploading records to a deleted account.
 */
export function requireAccount(auth: Auth): RequestHandler {
  return async (request, _response, next) => {
    const token = await verifyBearerToken(auth, request, { checkRevoked: true });
    if (token.firebase.sign_in_provider === 'anonymous') {
      throw new ApiError('forbidden', 'An anonymous session has no cloud data');
    }
    next();
  };
}
