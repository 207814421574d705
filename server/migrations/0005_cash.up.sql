CREATE TYPE cash_transfer_type AS ENUM ('driver_advance', 'handover', 'adjustment');

CREATE TABLE cash_transfers (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id         uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id      uuid NOT NULL,
    cash_member_id uuid NOT NULL,
    author_id      uuid NOT NULL,
    type           cash_transfer_type NOT NULL,
    amount         numeric(11, 2) NOT NULL,
    note           text NOT NULL DEFAULT '',
    created_at     timestamptz NOT NULL DEFAULT now(),
    voided         boolean NOT NULL DEFAULT false,
    void_reason    text,
    CONSTRAINT cash_transfers_client_id_key UNIQUE (org_id, client_id),
    FOREIGN KEY (org_id, cash_member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id),
    CONSTRAINT cash_transfers_amount_check CHECK (
        CASE WHEN type = 'adjustment' THEN amount <> 0 AND note <> '' ELSE amount > 0 END
    ),
    CONSTRAINT cash_transfers_void_check CHECK (voided = (void_reason IS NOT NULL))
);
CREATE INDEX cash_transfers_ledger_idx ON cash_transfers (cash_member_id, created_at, id) INCLUDE (type, amount, voided);

-- The signed effect of a trip entry or a cash transfer on the cash that a driver holds.
CREATE FUNCTION calculate_cash_change(type text, amount numeric) RETURNS numeric
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN type IN ('expense', 'refund', 'handover') THEN -amount ELSE amount END;

-- The running sum of each member's movements that are not voided. Summing a large fleet's history on every
-- request is too slow, so the triggers below keep this current in the transaction that moves the cash.
CREATE TABLE cash_balances (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    balance   numeric(16, 2) NOT NULL
) WITH (fillfactor = 50);

-- A movement is inserted once and voided at most once; its member, type and amount never change.
CREATE FUNCTION update_cash_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change numeric := calculate_cash_change(NEW.type::text, NEW.amount);
BEGIN
    INSERT INTO cash_balances (member_id, balance)
    VALUES (NEW.cash_member_id, CASE WHEN NEW.voided THEN -change ELSE change END)
    ON CONFLICT (member_id) DO UPDATE SET balance = cash_balances.balance + excluded.balance;
    RETURN NULL;
END $$;

CREATE TRIGGER trip_entries_cash_insert AFTER INSERT ON trip_entries FOR EACH ROW
    WHEN (NEW.cash_member_id IS NOT NULL AND NOT NEW.voided) EXECUTE FUNCTION update_cash_balance();
CREATE TRIGGER trip_entries_cash_void AFTER UPDATE OF voided ON trip_entries FOR EACH ROW
    WHEN (NEW.cash_member_id IS NOT NULL AND NEW.voided <> OLD.voided) EXECUTE FUNCTION update_cash_balance();
CREATE TRIGGER cash_transfers_insert AFTER INSERT ON cash_transfers FOR EACH ROW
    WHEN (NOT NEW.voided) EXECUTE FUNCTION update_cash_balance();
CREATE TRIGGER cash_transfers_void AFTER UPDATE OF voided ON cash_transfers FOR EACH ROW
    WHEN (NEW.voided <> OLD.voided) EXECUTE FUNCTION update_cash_balance();

CREATE INDEX trips_cancellation_fee_idx ON trips (org_id, cancelled_at) WHERE cancellation_fee > 0;
CREATE INDEX activity_logs_rejection_idx ON activity_logs (org_id, at) WHERE client_id IS NOT NULL;
