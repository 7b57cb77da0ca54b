export { SessionStore } from './SessionStore';
