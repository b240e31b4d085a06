-- An uploaded file's rows, kept between its preview and its confirmation.
CREATE TABLE staged_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL REFERENCES clients,
  file_name text NOT NULL,
  -- JSON as text, because a problem may quote characters that jsonb refuses.
  reading text NOT NULL,
  expires_at timestamptz(3) NOT NULL DEFAULT now() + interval '1 day'
);
