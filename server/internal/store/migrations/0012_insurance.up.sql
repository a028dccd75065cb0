-- The insurer's answers for a visit. Every write holds the visit's lock.
CREATE TABLE visit_insurance (
  facility_id uuid NOT NULL,
  visit_id uuid NOT NULL,
  -- The last answered lookup, in the API's schema Eligibility.
  last_check jsonb,
  -- A copy of visits.sep_no, for the index below.
  sep_no text,
  sep_status text CHECK (sep_status IN ('unverified', 'verified', 'notFound', 'mismatch')),
  death_certificate_no text,
  discharge_reported_at timestamptz,
  insurer_message text,
  PRIMARY KEY (facility_id, visit_id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
-- A mistyped number that BPJS has refused does not block the visit that it belongs to.
CREATE UNIQUE INDEX visit_insurance_sep_no ON visit_insurance (facility_id, sep_no) WHERE sep_status IN ('unverified', 'verified');
