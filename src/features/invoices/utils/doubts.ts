import { FIELD_NAMES, isFieldDoubtful } from '../../../services/api';
import type { FieldName, Invoice, InvoicePatch } from '../../../services/api';
import { findEvidence } from './fields';

/** The values that the user picked among the alternatives and has not saved yet. */
export type FieldChoices = Partial<Record<FieldName, string>>;

export interface FieldDoubt {
  field: FieldName;
  /** The extracted value. */
  value: string | null;
  /** `value`, unless it is null, followed by its alternatives. */
  options: string[];
  printedText: string | null;
}

/** The fields to ask the user about; none unless the invoice needs review. */
export function findFieldDoubts(invoice: Invoice): FieldDoubt[] {
  if (invoice.status !== 'needs_review') {
    return [];
  }
  return FIELD_NAMES.filter(field => isFieldDoubtful(invoice, field)).map(
    field => {
      const evidence = findEvidence(invoice, field);
      const values = new Set([
        invoice[field],
        ...(evidence?.alternativeValues ?? []),
      ]);
      return {
        field,
        value: invoice[field],
        options: [...values].filter(value => value !== null),
        printedText: evidence?.printedText ?? null,
      };
    },
  );
}

type ChoiceChanges = FieldChoices & Pick<InvoicePatch, 'taxLines'>;

/** The changes that `choices` make. The tax lines must sum to the tax, so they follow it. */
export function getChoiceChanges(
  invoice: Invoice,
  choices: FieldChoices,
): ChoiceChanges {
  const changes: FieldChoices = Object.fromEntries(
    FIELD_NAMES.filter(
      field => field in choices && choices[field] !== invoice[field],
    ).map(field => [field, choices[field]]),
  );
  const { tax } = changes;
  if (tax === undefined) {
    return changes;
  }
  const taxLines =
    invoice.taxLines.length === 1
      ? invoice.taxLines.map(line => ({ ...line, taxAmount: tax }))
      : [];
  return { ...changes, taxLines };
}

export function applyChoices(invoice: Invoice, choices: FieldChoices): Invoice {
  return { ...invoice, ...getChoiceChanges(invoice, choices) };
}
