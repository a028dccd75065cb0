CREATE TABLE encounters (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  visit_id uuid NOT NULL,
  addendum_to_id uuid,
  author_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'signed')),
  version int NOT NULL,
  edit_session_id uuid NOT NULL,
  complaint text NOT NULL DEFAULT '',
  subjective text NOT NULL DEFAULT '',
  objective text NOT NULL DEFAULT '',
  assessment text NOT NULL DEFAULT '',
  plan text NOT NULL DEFAULT '',
  care_plan text NOT NULL DEFAULT '',
  dictation text NOT NULL DEFAULT '',
  ai_assisted boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  signed_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits,
  FOREIGN KEY (facility_id, addendum_to_id) REFERENCES encounters,
  FOREIGN KEY (facility_id, author_id) REFERENCES members,
  CHECK ((status = 'signed') = (signed_at IS NOT NULL))
);
CREATE INDEX ON encounters (facility_id, visit_id) INCLUDE (id, status, updated_at, signed_at);
CREATE INDEX ON encounters (facility_id, author_id) WHERE status = 'draft';
CREATE TRIGGER signed_immutable BEFORE UPDATE OR DELETE ON encounters
  FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION reject_change();
CREATE TRIGGER no_truncate BEFORE TRUNCATE ON encounters EXECUTE FUNCTION reject_change();

CREATE TABLE diagnoses (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  encounter_id uuid NOT NULL,
  position int NOT NULL,
  icd10 text COLLATE "C" NOT NULL,
  text text NOT NULL,
  is_primary boolean NOT NULL,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, encounter_id) REFERENCES encounters
);
CREATE INDEX ON diagnoses (facility_id, encounter_id) INCLUDE (icd10, text, is_primary, position);

CREATE TABLE procedures (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  encounter_id uuid NOT NULL,
  position int NOT NULL,
  icd9cm text NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, encounter_id) REFERENCES encounters
);
CREATE INDEX ON procedures (facility_id, encounter_id);

-- FOR SHARE makes a concurrent signature wait, so that no row can be added after it commits.
CREATE FUNCTION require_draft_encounter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'signed' IN (
    SELECT status FROM encounters
    WHERE (facility_id, id) IN ((OLD.facility_id, OLD.encounter_id), (NEW.facility_id, NEW.encounter_id))
    FOR SHARE
  ) THEN
    RAISE '% on % rejected: encounter is signed', TG_OP, TG_TABLE_NAME USING ERRCODE = 'HM001';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER draft_only BEFORE INSERT OR UPDATE OR DELETE ON diagnoses
  FOR EACH ROW EXECUTE FUNCTION require_draft_encounter();
CREATE TRIGGER draft_only BEFORE INSERT OR UPDATE OR DELETE ON procedures
  FOR EACH ROW EXECUTE FUNCTION require_draft_encounter();
CREATE TRIGGER no_truncate BEFORE TRUNCATE ON diagnoses EXECUTE FUNCTION reject_change();
CREATE TRIGGER no_truncate BEFORE TRUNCATE ON procedures EXECUTE FUNCTION reject_change();
