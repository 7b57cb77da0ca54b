import type { Plan, Usage } from '../../services/api';
import { formatDate } from '../../shared/utils';

/** The limits that the upgrade sheet advertises. The server enforces them. */
export const MONTHLY_PARSE_LIMITS: Record<Plan, number> = {
  free: 10,
  paid: 500,
};

/** The quota month is in UTC, so the date is that of the UTC timestamp. */
export function formatResetDate(usage: Usage): string {
  return formatDate(usage.resetsAt.split('T')[0], 'dayMonthLong');
}
