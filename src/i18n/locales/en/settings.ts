export const settings = {
  appearance: 'Appearance',
  appearances: {
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  defaultCurrency: 'Default currency',
  workspace: 'Workspace and members',
  recentlyDeleted: 'Recently deleted',
  exportCsv: 'Export all as CSV',
  exportSubtitle: 'Every invoice in {{workspaceName}}, for a spreadsheet.',
  exportRows: {
    invoices: 'One row per invoice',
    line_items: 'One row per line item',
  },
  exportFileNames: {
    invoices: '{{workspaceName}} invoices {{date}}',
    line_items: '{{workspaceName}} line items {{date}}',
  },
  export: 'Export',
  signOut: 'Sign out',
  signOutTitle: 'Sign out before uploading?',
  signOutMessage_one:
    '{{count}} file hasn’t been uploaded. It stays on this phone until you sign in again.',
  signOutMessage_other:
    '{{count}} files haven’t been uploaded. They stay on this phone until you sign in again.',
  deleteAccount: 'Delete account',
  deletion: {
    heading: 'This can’t be undone',
    summary:
      'The account {{email}} will be deleted for good. If you need your records, export them first.',
    sharedSection: 'Hand over first',
    sharedDetail: 'Make a member the owner, or delete it',
    personalSection: 'Deleted with your account',
    personalDetail: 'All its invoices, files and tags',
    joinedSection: 'Stays with its owner',
    joinedDetail: 'Invoices you uploaded stay, without your name',
    subscriptionTitle: 'Cancel your subscription too',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your own workspaces and their invoices are deleted for good. Invoices in other people’s workspaces stay, without your name.',
    confirm: 'Delete for good',
  },
};
