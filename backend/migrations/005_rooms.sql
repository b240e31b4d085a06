CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  firm_id uuid NOT NULL,
  client_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  expires_on date,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id),
  FOREIGN KEY (firm_id, owner_id) REFERENCES users (firm_id, id),
  UNIQUE (id, client_id)
);
CREATE INDEX ON rooms (owner_id);

-- The one spelling of each party's name, which members and audiences repeat.
CREATE TABLE room_parties (
  room_id uuid NOT NULL REFERENCES rooms,
  name text NOT NULL CHECK (name <> ''),
  PRIMARY KEY (room_id, name)
);

-- The owner has a row too.
CREATE TABLE room_members (
  id uuid NOT NULL,
  room_id uuid NOT NULL REFERENCES rooms,
  user_id uuid NOT NULL REFERENCES users,
  email text NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  role text NOT NULL CHECK (role IN ('viewer', 'editor')),
  -- Null for the firm's own participants.
  party text,
  version integer NOT NULL DEFAULT 1,
  invited_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  mail_failed boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3),
  removed_at timestamptz(3),
  PRIMARY KEY (room_id, id),
  UNIQUE (user_id, room_id),
  FOREIGN KEY (room_id, party) REFERENCES room_parties
);

-- A null audience is everyone. A null party is the firm, to which everything is open.
CREATE FUNCTION is_open_to(audience text[], party text) RETURNS boolean LANGUAGE sql IMMUTABLE
  AS 'SELECT party IS NULL OR audience IS NULL OR party = ANY (audience)';

ALTER TABLE documents
  ALTER entity_id DROP NOT NULL,
  ADD room_id uuid,
  ADD CONSTRAINT in_a_minute_book_or_a_room CHECK ((entity_id IS NULL) <> (room_id IS NULL)),
  ADD FOREIGN KEY (room_id, client_id) REFERENCES rooms (id, client_id);

CREATE SEQUENCE room_positions;

CREATE TABLE room_documents (
  document_id uuid PRIMARY KEY REFERENCES documents,
  room_id uuid NOT NULL REFERENCES rooms,
  source_document_id uuid REFERENCES documents,
  audience text[],
  folder text NOT NULL CHECK (folder <> ''),
  folder_position bigint NOT NULL,
  position bigint NOT NULL DEFAULT nextval('room_positions'),
  added_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON room_documents (room_id, folder);

-- A version's audience narrows its document's and never changes, so no reader's numbers shift.
CREATE TABLE room_versions (
  document_id uuid NOT NULL REFERENCES room_documents,
  file_version integer NOT NULL,
  audience text[],
  uploader_party text,
  source_file_version integer,
  PRIMARY KEY (document_id, file_version),
  FOREIGN KEY (document_id, file_version) REFERENCES document_versions
);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON room_versions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE room_events (
  room_id uuid NOT NULL REFERENCES rooms,
  sequence bigint NOT NULL,
  id uuid NOT NULL,
  action text NOT NULL CHECK (action IN ('view', 'edit', 'download', 'add', 'remove')),
  user_id uuid NOT NULL,
  name text NOT NULL,
  email text NOT NULL,
  party text,
  document_id uuid NOT NULL,
  title text NOT NULL,
  file_version integer NOT NULL,
  -- The same version as this participant's party counts them.
  party_version integer NOT NULL,
  at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  hash bytea NOT NULL,
  PRIMARY KEY (room_id, sequence),
  UNIQUE (id)
);
CREATE INDEX ON room_events (room_id, user_id, sequence);
CREATE INDEX ON room_events (room_id, document_id, sequence);
CREATE INDEX ON room_events (room_id, user_id, document_id, sequence);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON room_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE FUNCTION room_event_hash(previous bytea, e room_events) RETURNS bytea LANGUAGE sql STABLE AS $$
  SELECT sha256(coalesce(previous, '') || convert_to(json_build_array(
    e.room_id, e.sequence, e.id, e.action, e.user_id, e.name, e.email, e.party, e.document_id,
    e.title, e.file_version, e.party_version,
    (extract(epoch FROM e.at) * 1000)::bigint, (extract(epoch FROM e.received_at) * 1000)::bigint
  )::text, 'UTF8'))
$$;

CREATE FUNCTION room_chain_link(previous bytea, head bytea, e room_events) RETURNS bytea
  LANGUAGE sql STABLE AS 'SELECT room_event_hash(coalesce(previous, head), e)';

-- As a window function, this hashes a run of new events onto the log's head.
CREATE AGGREGATE room_chain(bytea, room_events) (SFUNC = room_chain_link, STYPE = bytea);

-- Where each log ends, so that rows missing from its end show too.
CREATE TABLE room_logs (
  room_id uuid PRIMARY KEY REFERENCES rooms,
  length bigint NOT NULL DEFAULT 0,
  head bytea,
  check_started_at timestamptz(3),
  checked_at timestamptz(3),
  broken_at bigint
);

-- Totals of the log, so that the activity grid never reads it.
CREATE TABLE room_counts (
  room_id uuid NOT NULL REFERENCES rooms,
  user_id uuid NOT NULL REFERENCES users,
  document_id uuid NOT NULL REFERENCES room_documents,
  views bigint NOT NULL,
  edits bigint NOT NULL,
  downloads bigint NOT NULL,
  PRIMARY KEY (room_id, user_id, document_id)
);
