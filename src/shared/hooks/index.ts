export { useBackButton } from './useBackButton';
export { useDebouncedValue } from './useDebouncedValue';
export { useDiscardGuard } from './useDiscardGuard';
