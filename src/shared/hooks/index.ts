export { useBackButton } from './useBackButton';
export { useDebouncedValue } from './useDebouncedValue';
export { useDiscardGuard } from './useDiscardGuard';
export { useErrorToast } from './useErrorToast';
export { useIsCramped } from './useIsCramped';
export { useLastPresentValue } from './useLastPresentValue';
