import type { DateRange } from '../../shared/utils/periods';
import type { InvoiceStatus } from '../api';
import type { SqlValue } from '../device';
import { createPlaceholders, foldSearchText } from './columnValues';

/** The criteria combine with AND; the values of `tagIds` and of `statuses` with OR. */
export interface InvoiceFilter {
  search?: string;
  period?: DateRange;
  tagIds?: string[];
  statuses?: InvoiceStatus[];
  uploadedBy?: string;
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function buildFilterCondition(
  workspaceId: string,
  {
    search = '',
    period,
    tagIds = [],
    statuses = [],
    uploadedBy,
  }: InvoiceFilter,
): SqlCondition {
  const conditions: SqlCondition[] = [
    { sql: 'workspace_id = ?', parameters: [workspaceId] },
  ];
  const searchText = foldSearchText(search.trim());
  if (searchText) {
    // Unlike LIKE, instr() gives `%` and `_` no meaning.
    conditions.push({ sql: 'instr(search_text, ?)', parameters: [searchText] });
  }
  if (period) {
    conditions.push({
      sql: 'effective_date BETWEEN ? AND ?',
      parameters: [period.from, period.to],
    });
  }
  if (tagIds.length > 0) {
    conditions.push({
      sql: `(${tagIds.map(() => 'instr(tag_ids, ?)').join(' OR ')})`,
      parameters: tagIds.map(tagId => JSON.stringify(tagId)),
    });
  }
  if (statuses.length > 0) {
    conditions.push({
      sql: `status IN (${createPlaceholders(statuses)})`,
      parameters: statuses,
    });
  }
  if (uploadedBy) {
    conditions.push({ sql: 'uploaded_by = ?', parameters: [uploadedBy] });
  }
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}
