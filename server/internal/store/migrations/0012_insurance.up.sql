CREATE UNIQUE INDEX visits_sep_no ON visits (facility_id, sep_no) WHERE sep_no IS NOT NULL;

-- The insurer's answers for a visit. Every write holds the visit's lock.
CREATE TABLE visit_insurance (
  facility_id uuid NOT NULL,
  visit_id uuid NOT NULL,
  -- The last answered lookup, in the API's schema Eligibility.
  last_check jsonb,
  sep_status text CHECK (sep_status IN ('unverified', 'verified', 'notFound', 'mismatch')),
  death_certificate_no text,
  discharge_reported_at timestamptz,
  insurer_message text,
  PRIMARY KEY (facility_id, visit_id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
