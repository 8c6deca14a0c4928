export { createFirebaseAuthService } from './firebaseAuthService';
