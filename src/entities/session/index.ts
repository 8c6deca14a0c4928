export { prepareSignOut, setAccount, useAccount, useIsSessionExpired } from './model/sessionStore';
