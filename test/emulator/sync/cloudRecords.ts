import { adminFirestore } from '../support/admin';

export async function readCloudRecords(user, collectionName) {
  const { docs } = await adminFirestore.collection(`users/${user.uid}/${collectionName}`).get();
  return docs.map((doc) => doc.get('record'));
}
