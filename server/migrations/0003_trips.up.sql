CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE quotation_status AS ENUM ('draft', 'sent', 'accepted', 'rejected', 'expired', 'converted');
CREATE TYPE trip_status AS ENUM ('unassigned', 'scheduled', 'in_progress', 'completed', 'closed', 'cancelled');
CREATE TYPE entry_type AS ENUM (
    'status', 'odometer', 'checkpoint', 'expense', 'payment', 'refund', 'note', 'photo',
    'price_change', 'odometer_correction'
);
CREATE TYPE expense_category AS ENUM ('fuel', 'toll', 'parking', 'food', 'driver_allowance', 'repair', 'other');
CREATE TYPE payment_method AS ENUM ('cash', 'upi', 'card', 'bank', 'other');
CREATE TYPE odometer_reading AS ENUM ('start', 'end');

CREATE TABLE quotations (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id       uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id    uuid,
    number       text NOT NULL,
    customer_id  uuid NOT NULL,
    pickup       text NOT NULL CHECK (pickup <> ''),
    "drop"       text NOT NULL CHECK ("drop" <> ''),
    start_at     timestamptz NOT NULL,
    end_at       timestamptz NOT NULL,
    vehicle_type text NOT NULL DEFAULT '',
    pax          integer NOT NULL CHECK (pax > 0),
    tax_pct      numeric(5, 2) NOT NULL CHECK (tax_pct BETWEEN 0 AND 100),
    discount     numeric(11, 2) NOT NULL,
    subtotal     numeric(11, 2) NOT NULL,
    total        numeric(11, 2) NOT NULL CHECK (total >= 0),
    valid_until  date NOT NULL,
    status       quotation_status NOT NULL,
    trip_id      uuid,
    created_at   timestamptz NOT NULL DEFAULT now(),
    updated_at   timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CONSTRAINT quotations_client_id_key UNIQUE (org_id, client_id),
    CONSTRAINT quotations_number_key UNIQUE (org_id, number),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers (org_id, id),
    CONSTRAINT quotations_interval_check CHECK (end_at > start_at),
    CONSTRAINT quotations_discount_check CHECK (discount BETWEEN 0 AND subtotal),
    CONSTRAINT quotations_conversion_check CHECK ((status = 'converted') = (trip_id IS NOT NULL))
);
CREATE INDEX quotations_list_idx ON quotations (org_id, created_at, id);
CREATE INDEX quotations_status_idx ON quotations (org_id, status, created_at, id);
CREATE INDEX quotations_customer_idx ON quotations (customer_id, created_at, id);
CREATE INDEX quotations_trip_idx ON quotations (trip_id) WHERE trip_id IS NOT NULL;
CREATE INDEX quotations_expiry_idx ON quotations (valid_until) WHERE status IN ('draft', 'sent');
CREATE INDEX quotations_search_idx ON quotations USING gin ((number || ' ' || pickup || ' ' || "drop") gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);

CREATE TABLE quote_items (
    quotation_id uuid NOT NULL REFERENCES quotations ON DELETE CASCADE,
    position     integer NOT NULL,
    description  text NOT NULL CHECK (description <> ''),
    qty          numeric(8, 2) NOT NULL CHECK (qty > 0),
    rate         numeric(11, 2) NOT NULL CHECK (rate > 0),
    PRIMARY KEY (quotation_id, position)
);

-- The free space per page lets a position update stay in its page and skip every index.
CREATE TABLE trips (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id             uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id          uuid,
    number             text NOT NULL,
    quotation_id       uuid CONSTRAINT trips_quotation_key UNIQUE,
    customer_id        uuid NOT NULL,
    pickup             text NOT NULL CHECK (pickup <> ''),
    "drop"             text NOT NULL CHECK ("drop" <> ''),
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL,
    vehicle_type       text NOT NULL DEFAULT '',
    pax                integer NOT NULL CHECK (pax > 0),
    driver_id          uuid,
    vehicle_id         uuid,
    status             trip_status NOT NULL,
    tax_pct            numeric(5, 2) NOT NULL DEFAULT 0 CHECK (tax_pct BETWEEN 0 AND 100),
    discount           numeric(11, 2) NOT NULL DEFAULT 0,
    subtotal           numeric(11, 2) NOT NULL,
    total              numeric(11, 2) NOT NULL CHECK (total >= 0),
    cancellation_fee   numeric(11, 2) NOT NULL DEFAULT 0 CHECK (cancellation_fee >= 0),
    agreed_amount      numeric(11, 2) NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status = 'cancelled' THEN cancellation_fee ELSE total END
    ) STORED,
    -- Running sums of the entries that are not voided; paid_amount is payments less refunds.
    paid_amount        numeric(16, 2) NOT NULL DEFAULT 0 CHECK (paid_amount >= 0),
    expense_amount     numeric(16, 2) NOT NULL DEFAULT 0 CHECK (expense_amount >= 0),
    written_off_amount numeric(11, 2) NOT NULL DEFAULT 0 CHECK (written_off_amount >= 0),
    balance_due        numeric(16, 2) NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status = 'cancelled' THEN cancellation_fee ELSE total END - paid_amount - written_off_amount
    ) STORED,
    -- Set while the trip has an invoice that no credit note has reversed.
    invoice_id         uuid,
    start_odo          integer CHECK (start_odo >= 0),
    end_odo            integer,
    started_at         timestamptz,
    ended_at           timestamptz,
    closed_at          timestamptz,
    cancelled_at       timestamptz,
    location_shared    boolean NOT NULL DEFAULT true,
    last_lat           double precision,
    last_lng           double precision,
    last_loc_at        timestamptz,
    created_at         timestamptz NOT NULL DEFAULT now(),
    updated_at         timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CONSTRAINT trips_client_id_key UNIQUE (org_id, client_id),
    CONSTRAINT trips_number_key UNIQUE (org_id, number),
    FOREIGN KEY (org_id, quotation_id) REFERENCES quotations (org_id, id),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers (org_id, id),
    FOREIGN KEY (org_id, driver_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id),
    CONSTRAINT trips_interval_check CHECK (end_at > start_at),
    CONSTRAINT trips_discount_check CHECK (discount BETWEEN 0 AND subtotal),
    CONSTRAINT trips_distance_check CHECK (end_odo - start_odo BETWEEN 0 AND 3000),
    CONSTRAINT trips_assignment_check CHECK (
        status = 'cancelled' OR (status = 'unassigned') = (driver_id IS NULL OR vehicle_id IS NULL)
    ),
    CONSTRAINT trips_start_check CHECK (
        status NOT IN ('in_progress', 'completed', 'closed') OR (start_odo IS NOT NULL AND started_at IS NOT NULL)
    ),
    CONSTRAINT trips_end_check CHECK (
        status NOT IN ('completed', 'closed') OR (end_odo IS NOT NULL AND ended_at IS NOT NULL)
    ),
    CONSTRAINT trips_driver_overlap EXCLUDE USING gist (driver_id WITH =, tstzrange(start_at, end_at, '[]') WITH &&)
        WHERE (status <> 'cancelled' AND driver_id IS NOT NULL),
    CONSTRAINT trips_vehicle_overlap EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start_at, end_at, '[]') WITH &&)
        WHERE (status <> 'cancelled' AND vehicle_id IS NOT NULL)
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX trips_driver_in_progress_key ON trips (driver_id) WHERE status = 'in_progress';
CREATE UNIQUE INDEX trips_vehicle_in_progress_key ON trips (vehicle_id) WHERE status = 'in_progress';
CREATE INDEX trips_list_idx ON trips (org_id, start_at, id);
CREATE INDEX trips_duration_idx ON trips (org_id, (end_at - start_at));
CREATE INDEX trips_created_idx ON trips (org_id, created_at);
CREATE INDEX trips_status_idx ON trips (org_id, status, start_at, id);
CREATE INDEX trips_customer_idx ON trips (customer_id, start_at, id);
CREATE INDEX trips_driver_idx ON trips (driver_id, start_at, id);
CREATE INDEX trips_vehicle_idx ON trips (vehicle_id, start_at, id);
CREATE INDEX trips_ended_idx ON trips (org_id, ended_at) INCLUDE (status, vehicle_id, start_odo, end_odo)
    WHERE ended_at IS NOT NULL;
CREATE INDEX trips_due_idx ON trips (org_id, start_at, id)
    INCLUDE (customer_id, invoice_id, paid_amount, written_off_amount, balance_due, ended_at, cancelled_at)
    WHERE status IN ('completed', 'cancelled') AND balance_due > 0;
CREATE INDEX trips_search_idx ON trips USING gin ((number || ' ' || pickup || ' ' || "drop") gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);

ALTER TABLE quotations ADD CONSTRAINT quotations_trip_fkey FOREIGN KEY (org_id, trip_id) REFERENCES trips (org_id, id);

CREATE TABLE trip_items (
    trip_id     uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    position    integer NOT NULL,
    description text NOT NULL CHECK (description <> ''),
    qty         numeric(8, 2) NOT NULL CHECK (qty > 0),
    rate        numeric(11, 2) NOT NULL CHECK (rate > 0),
    PRIMARY KEY (trip_id, position)
);

-- The guest's signature as SVG path data, apart from trips so that lists never read it.
CREATE TABLE trip_signatures (
    trip_id uuid PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
    path    text NOT NULL
);

-- Drivers who were taken off a trip. Their phones may still hold actions for it.
CREATE TABLE trip_former_drivers (
    trip_id   uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    PRIMARY KEY (trip_id, member_id)
);

CREATE TABLE trip_entries (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id            uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    trip_id           uuid NOT NULL,
    author_id         uuid NOT NULL,
    client_id         uuid NOT NULL,
    type              entry_type NOT NULL,
    status            trip_status,
    amount            numeric(11, 2) CHECK (amount >= 0),
    previous_amount   numeric(11, 2),
    category          expense_category,
    method            payment_method,
    cash_member_id    uuid,
    odometer          integer CHECK (odometer >= 0),
    previous_odometer integer,
    reading           odometer_reading,
    place             text,
    text              text,
    photo_key         text,
    lat               double precision CHECK (lat BETWEEN -90 AND 90),
    lng               double precision CHECK (lng BETWEEN -180 AND 180),
    created_at        timestamptz NOT NULL,
    received_at       timestamptz NOT NULL DEFAULT now(),
    voided            boolean NOT NULL DEFAULT false,
    void_reason       text,
    voided_by         uuid,
    voided_at         timestamptz,
    CONSTRAINT trip_entries_client_id_key UNIQUE (org_id, client_id),
    FOREIGN KEY (org_id, trip_id) REFERENCES trips (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, cash_member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, voided_by) REFERENCES members (org_id, id),
    CONSTRAINT trip_entries_money_check CHECK (
        CASE WHEN type IN ('expense', 'payment', 'refund') THEN coalesce(amount, 0) > 0 ELSE cash_member_id IS NULL END
    ),
    CONSTRAINT trip_entries_category_check CHECK ((type = 'expense') = (category IS NOT NULL)),
    CONSTRAINT trip_entries_method_check CHECK ((type IN ('payment', 'refund')) = (method IS NOT NULL)),
    CONSTRAINT trip_entries_status_check CHECK ((type = 'status') = (status IS NOT NULL)),
    CONSTRAINT trip_entries_void_check CHECK (voided = (voided_at IS NOT NULL))
);
CREATE INDEX trip_entries_timeline_idx ON trip_entries (trip_id, created_at, id);
CREATE INDEX trip_entries_money_idx ON trip_entries (org_id, created_at) INCLUDE (type, amount, category, trip_id)
    WHERE type IN ('expense', 'payment', 'refund') AND NOT voided;
CREATE INDEX trip_entries_cash_idx ON trip_entries (cash_member_id, created_at, id) INCLUDE (type, amount, voided)
    WHERE cash_member_id IS NOT NULL;

-- The highest-volume table has one index and one foreign key; its organization is its trip's.
CREATE TABLE location_pings (
    id          bigint GENERATED ALWAYS AS IDENTITY,
    trip_id     uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    driver_id   uuid NOT NULL,
    lat         double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng         double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    speed_kmh   double precision CHECK (speed_kmh >= 0),
    recorded_at timestamptz NOT NULL,
    PRIMARY KEY (trip_id, recorded_at)
);
