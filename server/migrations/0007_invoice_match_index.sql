-- With the date and the number in the index, a search for duplicates no longer reads every invoice
-- of a recurring charge.
CREATE INDEX invoices_match_idx
    ON invoices (vendor_id, total, invoice_date, normalize_invoice_number(invoice_number));

-- The same rule as before, written as one alternative for each index condition.
CREATE OR REPLACE VIEW invoice_matches AS
SELECT invoice.id AS invoice_id, other.id AS match_id, other.created_at AS match_created_at
FROM invoices AS invoice
JOIN invoices AS other ON (
    other.workspace_id = invoice.workspace_id AND other.file_sha256 = invoice.file_sha256
    AND NOT (other.allows_duplicate OR invoice.allows_duplicate)
) OR (
    other.vendor_id = invoice.vendor_id AND other.total = invoice.total AND other.currency = invoice.currency
    AND other.file_sha256 <> invoice.file_sha256
    AND normalize_invoice_number(other.invoice_number) = normalize_invoice_number(invoice.invoice_number)
) OR (
    other.vendor_id = invoice.vendor_id AND other.total = invoice.total AND other.currency = invoice.currency
    AND other.file_sha256 <> invoice.file_sha256
    -- The dates decide if either invoice has no number.
    AND other.invoice_date = invoice.invoice_date
    AND (normalize_invoice_number(other.invoice_number) IS NULL OR normalize_invoice_number(invoice.invoice_number) IS NULL)
)
WHERE other.id <> invoice.id AND other.deleted_at IS NULL
  AND other.status IN ('parsed', 'needs_review') AND invoice.status IN ('parsed', 'needs_review')
  AND other.duplicate_of_id IS DISTINCT FROM invoice.id;

DROP INDEX invoices_vendor_id_total_idx;
