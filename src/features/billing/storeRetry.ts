const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

/** The React Query options that repeat a call to `Billing` after a transient error. */
export const STORE_RETRY_OPTIONS = {
  retry: (retryCount: number, error: Error): boolean =>
    retryCount < MAX_RETRY_COUNT &&
    'code' in error &&
    error.code === 'transient_store_error',
  retryDelay: RETRY_DELAY_MS,
};
