ALTER TABLE users ADD COLUMN mobile text CHECK (mobile ~ '^\+[1-9][0-9]{6,14}$');
