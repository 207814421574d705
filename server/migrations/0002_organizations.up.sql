CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE member_role AS ENUM ('owner', 'admin', 'driver');
CREATE TYPE member_status AS ENUM ('invited', 'active', 'deactivated');

CREATE TABLE organizations (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name            text NOT NULL CHECK (name <> ''),
    currency        char(3) NOT NULL,
    timezone        text NOT NULL,
    address         text NOT NULL DEFAULT '',
    phone           text NOT NULL DEFAULT '',
    gstin           text NOT NULL DEFAULT '',
    state_code      text NOT NULL DEFAULT '',
    sac_code        text NOT NULL DEFAULT '',
    upi_address     text NOT NULL DEFAULT '',
    default_tax_pct numeric(5, 2) NOT NULL DEFAULT 0 CHECK (default_tax_pct BETWEEN 0 AND 100),
    terms           text NOT NULL DEFAULT '',
    created_at      timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE members (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id           uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    client_id        uuid,
    email            text CHECK (email = lower(email) AND email <> ''),
    name             text NOT NULL DEFAULT '',
    phone            text NOT NULL DEFAULT '',
    role             member_role NOT NULL,
    status           member_status NOT NULL,
    can_drive        boolean NOT NULL DEFAULT false,
    location_sharing boolean NOT NULL DEFAULT true,
    licence_no       text,
    licence_expiry   date,
    anonymized       boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CONSTRAINT members_client_id_key UNIQUE (org_id, client_id),
    CONSTRAINT members_email_key UNIQUE (email, org_id),
    CONSTRAINT members_user_key UNIQUE (user_id, org_id)
);
CREATE INDEX members_list_idx ON members (org_id, lower(coalesce(nullif(name, ''), email, '')), id);

-- A row lock held until commit makes document numbers gapless, which a sequence cannot.
CREATE TABLE counters (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name   text NOT NULL,
    value  bigint NOT NULL CHECK (value > 0),
    PRIMARY KEY (org_id, name)
);

CREATE TABLE customers (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id       uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id    uuid,
    name         text NOT NULL CHECK (name <> ''),
    phone        text NOT NULL CHECK (phone <> ''),
    phone_digits text NOT NULL GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED,
    email        text,
    tax_id       text,
    address      text NOT NULL DEFAULT '',
    state_code   text NOT NULL DEFAULT '',
    notes        text NOT NULL DEFAULT '',
    archived     boolean NOT NULL DEFAULT false,
    created_by   uuid NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now(),
    updated_at   timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CONSTRAINT customers_client_id_key UNIQUE (org_id, client_id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
);
CREATE INDEX customers_list_idx ON customers (org_id, archived, lower(name), id);
CREATE INDEX customers_phone_idx ON customers (org_id, right(phone_digits, 10));
-- Every search reads a GIN index's pending list, which may otherwise grow to 4 MB.
CREATE INDEX customers_search_idx ON customers USING gin (name gin_trgm_ops, phone_digits gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);

CREATE TABLE vehicles (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id           uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id        uuid,
    reg_no           text NOT NULL,
    -- reg_no in upper case without separators, so that spelling variants collide.
    reg_key          text NOT NULL CHECK (reg_key <> ''),
    type             text NOT NULL CHECK (type <> ''),
    seats            integer NOT NULL CHECK (seats > 0),
    odometer_km      integer NOT NULL CHECK (odometer_km >= 0),
    active           boolean NOT NULL DEFAULT true,
    insurance_expiry date,
    permit_expiry    date,
    fitness_expiry   date,
    pollution_expiry date,
    created_at       timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CONSTRAINT vehicles_client_id_key UNIQUE (org_id, client_id),
    CONSTRAINT vehicles_reg_no_key UNIQUE (org_id, reg_key)
);

CREATE TABLE saved_rates (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id       uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    client_id    uuid,
    description  text NOT NULL CHECK (description <> ''),
    rate         numeric(11, 2) NOT NULL CHECK (rate > 0),
    vehicle_type text,
    CONSTRAINT saved_rates_client_id_key UNIQUE (org_id, client_id)
);
CREATE INDEX saved_rates_list_idx ON saved_rates (org_id, lower(description), id);

CREATE TABLE activity_logs (
    id           bigint GENERATED ALWAYS AS IDENTITY,
    org_id       uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    -- Null for a scheduled job.
    actor_id     uuid,
    entity       text NOT NULL,
    entity_id    uuid NOT NULL,
    entity_label text NOT NULL DEFAULT '',
    trip_id      uuid,
    action       text NOT NULL,
    diff         jsonb NOT NULL DEFAULT '{}',
    -- Set only on a rejected driver action, which is logged once however often it is retried.
    client_id    uuid,
    at           timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id)
);
-- Most rows are creations, which the primary key finds soon enough.
CREATE INDEX activity_logs_action_idx ON activity_logs (org_id, action, id) WHERE action <> 'create';
CREATE INDEX activity_logs_actor_idx ON activity_logs (org_id, actor_id, id);
CREATE INDEX activity_logs_trip_idx ON activity_logs (org_id, trip_id, id) WHERE trip_id IS NOT NULL;
CREATE UNIQUE INDEX activity_logs_client_id_key ON activity_logs (org_id, client_id) WHERE client_id IS NOT NULL;
