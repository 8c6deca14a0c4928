rules_version = '2';

// The `api` function is the only access path: it takes the uid from the verified token and uses
// the Admin SDK, which these rules do not restrict. A direct write, even by the document's owner,
// would bypass validation and the sync cursor, and could set a field such as `role` or `plan`.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
