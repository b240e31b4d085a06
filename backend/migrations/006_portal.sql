CREATE EXTENSION IF NOT EXISTS unaccent;

ALTER TABLE users ADD COLUMN mobile text CHECK (mobile ~ '^\+[1-9][0-9]{6,14}$');

-- Each filter of the audit trail reads its page straight from one of these.
CREATE INDEX ON clients (firm_id, name COLLATE "und-x-icu", id);

CREATE INDEX ON audit_events (firm_id, at, id);
CREATE INDEX ON audit_events (firm_id, collection, at, id);
CREATE INDEX ON audit_events (firm_id, action, at, id);
CREATE INDEX ON audit_events (user_id, at, id) WHERE user_id IS NOT NULL;
CREATE INDEX ON audit_events (client_id, at, id) WHERE client_id IS NOT NULL;

CREATE INDEX ON entities (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON officers (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON holders (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON share_classes (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON filings (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON documents (deleted_at) WHERE deleted_at IS NOT NULL;
