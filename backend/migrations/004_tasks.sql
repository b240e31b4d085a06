CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  firm_id uuid NOT NULL REFERENCES firms,
  name text NOT NULL CHECK (name <> ''),
  key_hash bytea NOT NULL UNIQUE,
  ends_with text NOT NULL,
  created_by_name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3),
  revoked_at timestamptz(3)
);

-- What the desktop system calls each of our records.
CREATE TABLE desktop_refs (
  firm_id uuid NOT NULL REFERENCES firms,
  collection text NOT NULL,
  ref text NOT NULL CHECK (ref <> ''),
  record_id uuid NOT NULL,
  -- The fields as the desktop last left them, by which it is kept from undoing an edit unawares.
  known jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (firm_id, collection, ref),
  UNIQUE (record_id, collection)
);

CREATE TABLE workflows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  firm_id uuid NOT NULL REFERENCES firms,
  name text NOT NULL CHECK (name <> ''),
  on_tablet boolean NOT NULL,
  UNIQUE (firm_id, id)
);

CREATE TABLE workflow_steps (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  firm_id uuid NOT NULL,
  client_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('desktop', 'portal')),
  external_ref text NOT NULL,
  workflow_id uuid CHECK (workflow_id IS NOT NULL OR source = 'portal'),
  document_id uuid NOT NULL REFERENCES documents,
  assignee_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('review', 'approval')),
  due_on date NOT NULL,
  handed_over_at timestamptz(3) NOT NULL DEFAULT now(),
  status text NOT NULL DEFAULT 'pending',
  decision text CHECK (decision IN ('approved', 'changes_requested', 'rejected')),
  comment text CHECK (comment <> ''),
  decided_at timestamptz(3) CHECK ((decided_at IS NULL) = (decision IS NULL)),
  decided_file_version integer,
  completed_elsewhere boolean NOT NULL DEFAULT false,
  withdrawn_at timestamptz(3) CHECK (withdrawn_at IS NULL OR decision IS NULL),
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT status_follows_decision CHECK (
    CASE WHEN decision IS NULL THEN status IN ('pending', 'in_progress')
    ELSE status IN (decision, 'returned') END
  ),
  CONSTRAINT objection_has_its_comment CHECK (
    decision = 'approved' OR comment IS NOT NULL OR completed_elsewhere
  ),
  FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id),
  FOREIGN KEY (firm_id, workflow_id) REFERENCES workflows (firm_id, id),
  FOREIGN KEY (firm_id, assignee_id) REFERENCES users (firm_id, id),
  FOREIGN KEY (document_id, decided_file_version) REFERENCES document_versions
);
CREATE INDEX ON workflow_steps (firm_id, position);
CREATE INDEX ON workflow_steps (firm_id, position) WHERE status = decision AND NOT completed_elsewhere;
CREATE INDEX ON workflow_steps (assignee_id, decided_at) WHERE withdrawn_at IS NULL;
CREATE INDEX ON workflow_steps (document_id) WHERE decision IS NULL AND withdrawn_at IS NULL;

CREATE TABLE step_comments (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  step_id uuid NOT NULL REFERENCES workflow_steps,
  author_name text NOT NULL CHECK (author_name <> ''),
  text text NOT NULL CHECK (text <> ''),
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON step_comments (step_id);

CREATE INDEX ON audit_events (firm_id, transaction_id) WHERE source <> 'desktop';
