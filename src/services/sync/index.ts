export { AccountCache, clearAccountCache } from './AccountCache';
export { SyncEngine } from './SyncEngine';
export { SyncScheduler } from './SyncScheduler';
