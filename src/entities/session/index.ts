export { endSession, setAccount, useAccount, useIsSessionExpired } from './model/sessionStore';
