export { AccountPage } from './ui/AccountPage';
export { PasswordResetPage } from './ui/PasswordResetPage';
