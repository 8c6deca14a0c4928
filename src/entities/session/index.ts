export { setAccount, useAccount } from './model/sessionStore';
