ALTER TABLE files
  -- 'waiting' is for LibreOffice to be installed.
  ADD COLUMN processing text NOT NULL DEFAULT 'done'
    CHECK (processing IN ('queued', 'waiting', 'failed', 'done')),
  -- Tries that began and never ended, as when the file took its server down.
  ADD COLUMN open_tries integer NOT NULL DEFAULT 0,
  ADD COLUMN preview text NOT NULL DEFAULT 'ready'
    CHECK (preview IN ('pending', 'ready', 'unavailable')),
  -- The PDF made from a Word or Excel file. Other files are their own preview.
  ADD COLUMN preview_key uuid CHECK (preview_key IS NULL OR preview = 'ready'),
  -- Null until the file has been read.
  ADD COLUMN searchable boolean;
CREATE INDEX ON files (processing) WHERE processing <> 'done';

-- The text on each page of a file's preview. A page with none has no row.
CREATE TABLE file_pages (
  file_key uuid NOT NULL REFERENCES files,
  page integer NOT NULL CHECK (page > 0),
  text text NOT NULL,
  PRIMARY KEY (file_key, page)
);

-- Each line of text with its place on the page, which comparisons work from.
CREATE TABLE file_layouts (
  file_key uuid PRIMARY KEY REFERENCES files,
  layout json NOT NULL
);
