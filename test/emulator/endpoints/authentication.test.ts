import { adminAuth } from '../support/admin';
import { postJson } from '../support/requests';
import { createAccountUser, createAnonymousUser } from '../support/users';
import { REQUEST_BODIES } from './requestBodies';

const UNAUTHENTICATED = { status: 401, body: { error: { code: 'unauthenticated' } } };

function postWithToken(path, idToken) {
  return postJson(path, REQUEST_BODIES[path], { idToken });
}

/** The Auth emulator's tokens are unsigned, so a test can edit their claims. */
function replaceClaims(idToken, claims) {
  const [header, payload, signature] = idToken.split('.');
  const newClaims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims };
  return [header, Buffer.from(JSON.stringify(newClaims)).toString('base64url'), signature].join(
    '.'
  );
}

describe.each(Object.keys(REQUEST_BODIES))('%s', (path) => {
  it('answers 401 without a token', async () => {
    expect(await postWithToken(path, undefined)).toMatchObject(UNAUTHENTICATED);
  });

  it('answers 401 to an invalid token', async () => {
    expect(await postWithToken(path, 'not-a-token')).toMatchObject(UNAUTHENTICATED);
  });
});

it.each([
  ['has expired', { iat: 1_600_000_000, exp: 1_600_003_600 }],
  ['belongs to another project', { aud: 'demo-other' }],
])('answers 401 to a token that %s', async (_, claims) => {
  const { idToken } = await createAnonymousUser();

  const response = await postWithToken('/geocode', replaceClaims(idToken, claims));

  expect(response).toMatchObject(UNAUTHENTICATED);
});

describe.each(['/sync', '/deleteCloudData'])('the account endpoint %s', (path) => {
  it('answers 200 to an account', async () => {
    const { idToken } = await createAccountUser();

    expect(await postWithToken(path, idToken)).toMatchObject({ status: 200 });
  });

  it('answers 403 to an anonymous session', async () => {
    const { idToken } = await createAnonymousUser();

    const response = await postWithToken(path, idToken);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'forbidden' } } });
  });

  it('answers 401 to the unexpired token of a deleted account', async () => {
    const { uid, idToken } = await createAccountUser();
    await adminAuth.deleteUser(uid);

    expect(await postWithToken(path, idToken)).toMatchObject(UNAUTHENTICATED);
  });
});
