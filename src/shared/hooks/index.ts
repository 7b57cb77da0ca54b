export { useBackButton } from './useBackButton';
export { useDebouncedValue } from './useDebouncedValue';
export { useDiscardGuard } from './useDiscardGuard';
export { useErrorToast } from './useErrorToast';
export { useIsCompactLayout } from './useIsCompactLayout';
export { useLastPresentValue } from './useLastPresentValue';
