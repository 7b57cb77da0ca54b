export { BillingHost } from './components/BillingHost';
export { LegalLinks } from './components/LegalLinks';
export { PlanCard } from './components/PlanCard';
export { RestorePurchasesRow } from './components/RestorePurchasesRow';
export { useUpgradeSheet } from './hooks/useUpgradeSheet';
