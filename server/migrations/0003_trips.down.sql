DROP TABLE location_pings, trip_entries, trip_former_drivers, trip_signatures, trip_items, trips, quote_items, quotations;
DROP TYPE odometer_reading, payment_method, expense_category, entry_type, trip_status, quotation_status;
