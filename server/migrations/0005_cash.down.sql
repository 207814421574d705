DROP INDEX activity_logs_rejection_idx, trips_cancellation_fee_idx;
DROP TRIGGER trip_entries_cash_insert ON trip_entries;
DROP TRIGGER trip_entries_cash_void ON trip_entries;
DROP TABLE cash_balances, cash_transfers;
DROP FUNCTION update_cash_balance, calculate_cash_change;
DROP TYPE cash_transfer_type;
