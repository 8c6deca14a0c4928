export const AccountPage = (): null => null;
export const PasswordResetPage = (): null => null;
