import type { NetworkStatus } from '../../../src/services/device';

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, subscription);
    window.addEventListener('offline', reportStatus, subscription);
    reportStatus();
    return () => subscription.abort();
  },
};
