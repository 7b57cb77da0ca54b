export { AccountDeletion } from './AccountDeletion';
export { SessionStore } from './SessionStore';
