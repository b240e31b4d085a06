CREATE TABLE clients (
  id uuid PRIMARY KEY,
  firm_id uuid NOT NULL REFERENCES firms,
  name text NOT NULL CHECK (name <> ''),
  contact_email text,
  version integer NOT NULL DEFAULT 1,
  -- Raised by every write to the client's records. The structure's ETag is made from it.
  revision bigint NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (firm_id, id)
);

CREATE TABLE access (
  firm_id uuid NOT NULL,
  user_id uuid NOT NULL,
  client_id uuid NOT NULL,
  level text NOT NULL CHECK (level IN ('read', 'edit')),
  PRIMARY KEY (user_id, client_id),
  FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id),
  FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id)
);
CREATE INDEX ON access (client_id);

-- The columns that every record has. Each table below copies them.
CREATE TEMPORARY TABLE record_columns (
  id uuid PRIMARY KEY,
  client_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  version integer NOT NULL DEFAULT 1 CHECK (version > 0),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_by_name text NOT NULL,
  deleted_at timestamptz(3)
) ON COMMIT DROP;

CREATE TABLE entities (
  LIKE record_columns INCLUDING ALL,
  legal_name text NOT NULL CHECK (legal_name <> ''),
  jurisdiction text NOT NULL CHECK (jurisdiction ~ '^[A-Z]{2}(-[A-Z0-9]{1,3})?$'),
  type text NOT NULL CHECK (type IN ('corporation', 'LLC', 'partnership', 'trust', 'other')),
  status text NOT NULL CHECK (status IN ('active', 'dissolved', 'amalgamated')),
  incorporated_on date,
  registered_office text NOT NULL,
  fiscal_year_end text CHECK (fiscal_year_end ~ '^(0[1-9]|1[0-2])-[0-3][0-9]$'),
  FOREIGN KEY (client_id) REFERENCES clients,
  UNIQUE (id, client_id)
);
CREATE INDEX ON entities (client_id, position) WHERE deleted_at IS NULL;

CREATE TABLE officers (
  LIKE record_columns INCLUDING ALL,
  entity_id uuid NOT NULL,
  person_name text NOT NULL CHECK (person_name <> ''),
  role text NOT NULL CHECK (role IN ('director', 'president', 'secretary', 'treasurer', 'other')),
  start_on date NOT NULL,
  end_on date CHECK (end_on >= start_on),
  FOREIGN KEY (entity_id, client_id) REFERENCES entities (id, client_id)
);
CREATE INDEX ON officers (entity_id, position);

CREATE TABLE holders (
  LIKE record_columns INCLUDING ALL,
  holder_type text NOT NULL CHECK (holder_type IN ('person', 'entity')),
  holder_name text NOT NULL CHECK (holder_name <> ''),
  holder_entity_id uuid REFERENCES entities,
  CHECK (holder_type = 'entity' OR holder_entity_id IS NULL),
  FOREIGN KEY (client_id) REFERENCES clients,
  UNIQUE (id, client_id)
);
CREATE INDEX ON holders (client_id, position);
CREATE UNIQUE INDEX ON holders (holder_entity_id, client_id) WHERE deleted_at IS NULL;

CREATE TABLE share_classes (
  LIKE record_columns INCLUDING ALL,
  entity_id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  voting_rights boolean NOT NULL,
  votes_per_share bigint NOT NULL CHECK (votes_per_share BETWEEN 1 AND 9007199254740991),
  earlier_votes jsonb NOT NULL CHECK (jsonb_typeof(earlier_votes) = 'array'),
  rights_summary text NOT NULL,
  FOREIGN KEY (entity_id, client_id) REFERENCES entities (id, client_id),
  UNIQUE (id, entity_id)
);
CREATE INDEX ON share_classes (entity_id, position);
CREATE INDEX ON share_classes (client_id);

CREATE TABLE share_transactions (
  LIKE record_columns INCLUDING ALL,
  entity_id uuid NOT NULL,
  share_class_id uuid NOT NULL,
  sequence integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('issue', 'transfer', 'cancel')),
  from_holder_id uuid CHECK ((from_holder_id IS NULL) = (kind = 'issue')),
  to_holder_id uuid CHECK ((to_holder_id IS NULL) = (kind = 'cancel')),
  shares bigint NOT NULL CHECK (shares BETWEEN 1 AND 9007199254740991),
  effective_on date NOT NULL,
  void_reason text CHECK (void_reason <> ''),
  CHECK (from_holder_id <> to_holder_id),
  CONSTRAINT entries_are_voided_not_deleted CHECK (deleted_at IS NULL),
  FOREIGN KEY (entity_id, client_id) REFERENCES entities (id, client_id),
  FOREIGN KEY (share_class_id, entity_id) REFERENCES share_classes (id, entity_id),
  FOREIGN KEY (from_holder_id, client_id) REFERENCES holders (id, client_id),
  FOREIGN KEY (to_holder_id, client_id) REFERENCES holders (id, client_id),
  UNIQUE (entity_id, sequence)
);
CREATE INDEX ON share_transactions (share_class_id);
CREATE INDEX ON share_transactions (client_id);
CREATE INDEX ON share_transactions (from_holder_id);
CREATE INDEX ON share_transactions (to_holder_id);

CREATE TABLE files (
  key uuid PRIMARY KEY,
  sha256 text NOT NULL CHECK (sha256 ~ '^[0-9a-f]{64}$'),
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE documents (
  LIKE record_columns INCLUDING ALL,
  entity_id uuid NOT NULL,
  category text NOT NULL CHECK (
    category IN ('articles', 'bylaws', 'resolution', 'minutes', 'register', 'agreement', 'other')
  ),
  title text NOT NULL CHECK (title <> ''),
  doc_date date NOT NULL,
  file_version integer NOT NULL CHECK (file_version > 0),
  FOREIGN KEY (entity_id, client_id) REFERENCES entities (id, client_id),
  UNIQUE (id, entity_id)
);
CREATE INDEX ON documents (entity_id, position);

CREATE TABLE document_versions (
  document_id uuid NOT NULL REFERENCES documents,
  file_version integer NOT NULL CHECK (file_version > 0),
  -- The document's version when this file arrived. Renaming raises that, but adds no file.
  document_version integer NOT NULL CHECK (document_version >= file_version),
  file_key uuid NOT NULL REFERENCES files,
  file_name text NOT NULL,
  uploaded_by uuid REFERENCES users,
  uploaded_by_name text NOT NULL,
  uploaded_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (document_id, file_version)
);
CREATE INDEX ON document_versions (file_key);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON document_versions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

ALTER TABLE documents ADD CONSTRAINT document_has_its_file FOREIGN KEY (id, file_version)
  REFERENCES document_versions DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE filings (
  LIKE record_columns INCLUDING ALL,
  entity_id uuid NOT NULL,
  authority text NOT NULL CHECK (authority <> ''),
  form_code text NOT NULL CHECK (form_code <> ''),
  due_on date NOT NULL,
  filed_on date,
  document_id uuid,
  FOREIGN KEY (entity_id, client_id) REFERENCES entities (id, client_id),
  FOREIGN KEY (document_id, entity_id) REFERENCES documents (id, entity_id)
);
CREATE INDEX ON filings (entity_id, position);
CREATE INDEX ON filings (client_id, due_on) WHERE filed_on IS NULL AND deleted_at IS NULL;
