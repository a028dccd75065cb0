-- The ministry's code lists are shared by every facility.
CREATE TABLE code_lists (
  system text PRIMARY KEY CHECK (system IN ('icd10', 'icd9cm')),
  -- Grows with every import, so that each server process knows when to rebuild its search index.
  revision int NOT NULL
);

CREATE TABLE code_list_entries (
  system text NOT NULL REFERENCES code_lists,
  code text COLLATE "C" NOT NULL,
  title text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (system, code)
);

-- Serves an author's recent codes.
CREATE INDEX ON encounters (facility_id, author_id, signed_at DESC) WHERE status = 'signed';
