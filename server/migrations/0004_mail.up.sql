-- A message is written in the transaction that causes it, so an outage of Redis or SMTP only delays it.
CREATE TABLE mail_messages (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    kind        text NOT NULL,
    recipient   text NOT NULL,
    subject     text NOT NULL,
    body        text NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now(),
    -- Set once the SMTP server has accepted the message or refused it permanently.
    finished_at timestamptz
);
CREATE INDEX mail_messages_org_idx ON mail_messages (org_id, kind, created_at);
CREATE INDEX mail_messages_pending_idx ON mail_messages (created_at) WHERE finished_at IS NULL;
