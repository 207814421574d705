CREATE TABLE invoices (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id           uuid,
    trip_id             uuid NOT NULL,
    customer_id         uuid NOT NULL,
    number              text NOT NULL CHECK (length(number) <= 16),
    issue_date          date NOT NULL,
    customer_name       text NOT NULL,
    customer_tax_id     text NOT NULL,
    trip_number         text NOT NULL,
    tax_scheme          text NOT NULL CHECK (tax_scheme IN ('plain', 'cgst_sgst', 'igst')),
    place_of_supply     text NOT NULL,
    sac                 text NOT NULL,
    reverse_charge      boolean NOT NULL,
    subtotal            numeric(11, 2) NOT NULL,
    discount            numeric(11, 2) NOT NULL,
    taxable_value       numeric(11, 2) NOT NULL CHECK (taxable_value = subtotal - discount),
    tax_pct             numeric(5, 2) NOT NULL,
    cgst                numeric(11, 2) NOT NULL,
    sgst                numeric(11, 2) NOT NULL CHECK (sgst = cgst),
    igst                numeric(11, 2) NOT NULL,
    tax_amount          numeric(11, 2) NOT NULL CHECK (tax_scheme = 'plain' OR tax_amount = cgst + sgst + igst),
    round_off           numeric(11, 2) NOT NULL,
    total               numeric(11, 2) NOT NULL CHECK (total = taxable_value + tax_amount + round_off),
    -- The parties, journey, line items and terms as they were at issue.
    snapshot            jsonb NOT NULL,
    credit_note_number  text CHECK (length(credit_note_number) <= 16),
    credit_note_date    date,
    credit_note_reason  text,
    created_at          timestamptz NOT NULL,
    UNIQUE (org_id, id),
    CONSTRAINT invoices_client_id_key UNIQUE (org_id, client_id),
    CONSTRAINT invoices_number_key UNIQUE (org_id, number),
    CONSTRAINT invoices_credit_note_number_key UNIQUE (org_id, credit_note_number),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips (org_id, id),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers (org_id, id),
    CONSTRAINT invoices_credit_note_check CHECK (
        num_nulls(credit_note_number, credit_note_date, credit_note_reason) IN (0, 3)
    )
);
CREATE UNIQUE INDEX invoices_live_trip_key ON invoices (trip_id) WHERE credit_note_number IS NULL;
CREATE INDEX invoices_list_idx ON invoices (org_id, created_at, id);
CREATE INDEX invoices_credited_idx ON invoices (org_id, created_at, id) WHERE credit_note_number IS NOT NULL;
CREATE INDEX invoices_trip_idx ON invoices (trip_id, created_at, id);
CREATE INDEX invoices_issue_date_idx ON invoices (org_id, issue_date);
CREATE INDEX invoices_credit_note_date_idx ON invoices (org_id, credit_note_date) WHERE credit_note_date IS NOT NULL;
CREATE INDEX invoices_search_idx ON invoices USING gin ((number || ' ' || trip_number || ' ' || customer_name) gin_trgm_ops);

ALTER TABLE trips ADD CONSTRAINT trips_invoice_fkey FOREIGN KEY (org_id, invoice_id) REFERENCES invoices (org_id, id);
CREATE INDEX trips_invoice_idx ON trips (invoice_id) WHERE invoice_id IS NOT NULL;

-- The only change that an invoice allows is receiving its credit note, once.
CREATE FUNCTION reject_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    credit_note_columns text[] := ARRAY['credit_note_number', 'credit_note_date', 'credit_note_reason'];
BEGIN
    IF OLD.credit_note_number IS NOT NULL OR to_jsonb(NEW) - credit_note_columns <> to_jsonb(OLD) - credit_note_columns THEN
        RAISE EXCEPTION 'invoice % is immutable', OLD.number;
    END IF;
    RETURN NEW;
END;
$$;
CREATE TRIGGER invoices_immutable BEFORE UPDATE ON invoices FOR EACH ROW EXECUTE FUNCTION reject_invoice_change();
