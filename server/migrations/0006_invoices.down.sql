DROP INDEX trips_invoice_idx;
ALTER TABLE trips DROP CONSTRAINT trips_invoice_fkey;
UPDATE trips SET invoice_id = NULL WHERE invoice_id IS NOT NULL;
DROP TABLE invoices;
DROP FUNCTION reject_invoice_change;
