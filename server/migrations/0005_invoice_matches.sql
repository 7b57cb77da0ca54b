-- Whether the user chose to upload the file although the workspace already had it.
ALTER TABLE invoices ADD COLUMN allows_duplicate boolean NOT NULL DEFAULT false;

-- For each invoice, the other invoices that are not deleted and appear to be the same purchase.
CREATE VIEW invoice_matches AS
SELECT invoice.id AS invoice_id, other.id AS match_id, other.created_at AS match_created_at
FROM invoices AS invoice
JOIN invoices AS other ON (
    other.workspace_id = invoice.workspace_id AND other.file_sha256 = invoice.file_sha256
    AND NOT (other.allows_duplicate OR invoice.allows_duplicate)
) OR (
    other.vendor_id = invoice.vendor_id AND other.total = invoice.total AND other.currency = invoice.currency
    AND other.file_sha256 <> invoice.file_sha256
    -- The dates decide if either invoice has no number.
    AND coalesce(
        normalize_invoice_number(other.invoice_number) = normalize_invoice_number(invoice.invoice_number),
        other.invoice_date = invoice.invoice_date
    )
)
WHERE other.id <> invoice.id AND other.deleted_at IS NULL
  AND other.status IN ('parsed', 'needs_review') AND invoice.status IN ('parsed', 'needs_review')
  AND other.duplicate_of_id IS DISTINCT FROM invoice.id;
