export const billing = {
  plans: {
    free: 'Free',
    paid: 'Paid',
  },
  planTitles: {
    free: 'Free plan',
    paid: 'Paid plan',
  },
  upgrade: 'Upgrade',
  manage: 'Manage',
  manageSubscription: 'Manage subscription',
  usage: '{{usedCount}} of {{limit}} parses used',
  resets: 'resets {{date}}',
  paidThrough: 'Paid through {{date}}',
  usageUnavailable: 'Usage appears once you’re connected.',
  activeTitle: 'Your paid plan is active',
  upgradeTitle: 'Room for every invoice',
  upgradeSubtitle:
    'The paid plan covers {{workspaceName}} and everyone you invite to it.',
  exhaustedTitle: 'You’ve used all {{limit}} parses',
  exhaustedSubtitle: 'Upgrade now, or carry on from {{date}}.',
  resumeSubtitle: 'You can carry on from {{date}}.',
  parsesPerMonth: 'parses a month',
  upgradeWithPrice: 'Upgrade · {{price}} a month',
  restore: 'Restore purchases',
  renewalTerms: 'Renews monthly until you cancel in your store account.',
  terms: 'Terms of Use',
  privacy: 'Privacy Policy',
  ownerOnly:
    'Ask the owner of {{workspaceName}} to upgrade. Only they can change its plan.',
  offline: 'Connect to the internet to upgrade.',
  storeUnavailable: 'We couldn’t reach the store. Your plan hasn’t changed.',
  confirmationDelayed:
    'We couldn’t confirm your purchase yet. It’s safe, and we’ll try again automatically.',
  pending:
    'Your purchase is waiting for approval. The plan starts as soon as the store confirms it.',
  activated: '{{workspaceName}} is on the paid plan',
  nothingToRestore: 'This store account has no active subscription.',
};
