export const errors = {
  api: {
    unknown: 'Something went wrong. Please try again.',
    network_error:
      'Can’t reach Tallyfold. Check your connection and try again.',
    unauthorized: 'Your session has ended. Please sign in again.',
    owner_required: 'Only the workspace owner can do this.',
    not_found: 'This no longer exists, or you no longer have access to it.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    invalid_code: 'That code is wrong or has expired.',
    invalid_identity_token:
      'We couldn’t confirm that sign-in. Please try again.',
    provider_unavailable:
      'This way of signing in isn’t available. Use your email instead.',
    quota_exceeded: 'This workspace has used all of this month’s parses.',
    duplicate_file: 'You’ve already uploaded this file.',
    file_too_large: 'This file is larger than 15 MB.',
    unsupported_type: 'Only PDF, JPG or PNG invoices are supported.',
    invoice_processing:
      'This invoice is still being read. Try again in a moment.',
    invoice_not_failed: 'This invoice has already been read.',
    version_conflict:
      'Someone else has just changed this invoice. Check it and try again.',
    transfer_required: 'Transfer or delete your shared workspaces first.',
    workspace_limit_reached: 'One person can own up to 3 free workspaces.',
    already_member: 'This person is already a member.',
    member_limit_reached: 'This workspace can’t have more members.',
    tag_limit_reached: 'This workspace can’t have more tags. Delete one first.',
    invalid_receipt: 'The store didn’t confirm this purchase.',
    purchase_in_use:
      'Your store account’s subscription already belongs to another workspace.',
    tag_name_taken: 'A tag with this name already exists.',
  },
  failures: {
    unsupported_type: 'Only PDF, JPG or PNG invoices are supported.',
    password_protected: 'This PDF is protected by a password.',
    damaged: 'This file is damaged and can’t be opened.',
    too_many_pages: 'This PDF has more than 20 pages.',
    too_complex: 'This file is too complex to read.',
    not_an_invoice: "This doesn't look like an invoice.",
    internal: 'Something went wrong while reading this file.',
  },
};
