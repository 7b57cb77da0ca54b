export { BillingHost } from './components/BillingHost';
export { PlanCard } from './components/PlanCard';
export { RestorePurchasesRow } from './components/RestorePurchasesRow';
export { useLegalLinks } from './hooks/useLegalLinks';
export { useUpgradeSheet } from './hooks/useUpgradeSheet';
