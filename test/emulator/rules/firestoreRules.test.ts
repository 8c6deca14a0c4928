import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

const PERMISSION_DENIED = { code: 'permission-denied' };
const DOCUMENT_PATHS = [
  'users/owner',
  'users/owner/vehicles/vehicle-1',
  'users/owner/trips/trip-1',
  'users/owner/prefs/default',
];

let environment;

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: 'demo-arrivolt',
    firestore: { rules: readFileSync(require.resolve('../../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(DOCUMENT_PATHS.map((path) => setDoc(doc(firestore, path), {})));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['the owner', () => environment.authenticatedContext('owner')],
  ['another user', () => environment.authenticatedContext('other')],
  [
    'an anonymous user',
    () =>
      environment.authenticatedContext('owner', { firebase: { sign_in_provider: 'anonymous' } }),
  ],
  ['a signed-out client', () => environment.unauthenticatedContext()],
])('%s', (_caller, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  describe.each([
    ['read', (ref) => getDoc(ref)],
    ['query the collection of', (ref) => getDocs(collectionGroup(firestore, ref.parent.id))],
    ['create a sibling of', (ref) => setDoc(doc(ref.parent, 'new'), {})],
    ['update', (ref) => updateDoc(ref, { sequenceMs: 1 })],
    ['delete', (ref) => deleteDoc(ref)],
  ])('cannot %s', (_operation, accessDocument) => {
    it.each(DOCUMENT_PATHS)('%s', async (path) => {
      await expect(accessDocument(doc(firestore, path))).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });

  it.each([{ role: 'admin' }, { plan: 'premium' }])('cannot set %j on the user', async (fields) => {
    const write = setDoc(doc(firestore, 'users/owner'), fields, { merge: true });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
