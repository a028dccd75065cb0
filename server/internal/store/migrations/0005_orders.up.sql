CREATE TABLE price_list_entries (
  facility_id uuid NOT NULL REFERENCES facilities,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('consultation', 'bedDay', 'procedure', 'test')),
  name text NOT NULL,
  -- Whole rupiah. NULL means that the admin has not set a price, which differs from a price of 0.
  price bigint CHECK (price >= 0),
  unit_id uuid CHECK ((unit_id IS NOT NULL) = (kind IN ('consultation', 'bedDay'))),
  icd9cm text CHECK ((icd9cm IS NOT NULL) = (kind = 'procedure')),
  order_kind text CHECK (order_kind IN ('lab', 'radiology')) CHECK ((order_kind IS NOT NULL) = (kind = 'test')),
  category text,
  analytes jsonb NOT NULL DEFAULT '[]',
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, unit_id) REFERENCES units
);
CREATE UNIQUE INDEX price_list_unit ON price_list_entries (facility_id, kind, unit_id) WHERE active;
CREATE UNIQUE INDEX price_list_procedure ON price_list_entries (facility_id, icd9cm) WHERE active;
CREATE UNIQUE INDEX price_list_test ON price_list_entries (facility_id, lower(name)) WHERE active AND kind = 'test';

CREATE TABLE attachments (
  facility_id uuid NOT NULL REFERENCES facilities,
  id uuid NOT NULL,
  -- The file's random name in the attachment directory.
  storage_name text NOT NULL,
  file_name text NOT NULL,
  content_type text NOT NULL,
  byte_count int NOT NULL,
  width int,
  height int,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id)
);

CREATE TABLE orders (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  visit_id uuid NOT NULL,
  test_id uuid NOT NULL,
  -- kind, test_name and category are copied from the catalogue, so that editing it changes no record.
  kind text NOT NULL CHECK (kind IN ('lab', 'radiology')),
  test_name text NOT NULL,
  category text,
  urgent boolean NOT NULL DEFAULT false,
  note text,
  status text NOT NULL DEFAULT 'ordered'
    CHECK (status IN ('ordered', 'inProgress', 'resulted', 'cancelled', 'rejected')),
  ordered_by uuid NOT NULL,
  ordered_at timestamptz NOT NULL,
  -- When the specimen was taken or the examination began: the date of the result's values.
  started_at timestamptz,
  -- The current row of results, or 0 before the first.
  result_version int NOT NULL DEFAULT 0 CHECK ((result_version > 0) = (status = 'resulted')),
  -- When the order was last resulted, corrected, cancelled or rejected.
  completed_at timestamptz CHECK ((completed_at IS NULL) = (status IN ('ordered', 'inProgress'))),
  stopped_by uuid,
  stop_reason text,
  reviewed_by uuid,
  reviewed_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits,
  FOREIGN KEY (facility_id, test_id) REFERENCES price_list_entries,
  FOREIGN KEY (facility_id, ordered_by) REFERENCES members,
  FOREIGN KEY (facility_id, stopped_by) REFERENCES members,
  FOREIGN KEY (facility_id, reviewed_by) REFERENCES members
);
CREATE INDEX ON orders (facility_id, visit_id) INCLUDE (id, test_id, status, ordered_at, reviewed_at);
CREATE INDEX ON orders (facility_id, ordered_at) WHERE status IN ('ordered', 'inProgress');
CREATE INDEX ON orders (facility_id, completed_at) WHERE status IN ('resulted', 'rejected') AND reviewed_at IS NULL;
CREATE INDEX ON orders (facility_id, completed_at DESC, id DESC) WHERE completed_at IS NOT NULL;
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON orders EXECUTE FUNCTION reject_change();

CREATE TABLE order_images (
  facility_id uuid NOT NULL,
  order_id uuid NOT NULL,
  attachment_id uuid NOT NULL,
  PRIMARY KEY (facility_id, order_id, attachment_id),
  FOREIGN KEY (facility_id, order_id) REFERENCES orders,
  FOREIGN KEY (facility_id, attachment_id) REFERENCES attachments
);

-- A correction is a new row with the next version.
CREATE TABLE results (
  facility_id uuid NOT NULL,
  order_id uuid NOT NULL,
  version int NOT NULL,
  -- An array of the API's ResultValue.
  result_values jsonb NOT NULL,
  report text NOT NULL DEFAULT '',
  image_ids uuid[] NOT NULL DEFAULT '{}',
  correction_reason text CHECK ((correction_reason IS NULL) = (version = 1)),
  entered_by uuid NOT NULL,
  entered_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, order_id, version),
  FOREIGN KEY (facility_id, order_id) REFERENCES orders,
  FOREIGN KEY (facility_id, entered_by) REFERENCES members
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON results EXECUTE FUNCTION reject_change();

ALTER TABLE alerts ADD FOREIGN KEY (facility_id, order_id) REFERENCES orders;
CREATE UNIQUE INDEX ON alerts (facility_id, order_id) WHERE kind = 'criticalResult' AND status = 'open';

-- An order with its current result.
CREATE VIEW order_details AS
SELECT o.*, r.result_values, r.report, r.image_ids, r.correction_reason,
  orderer.display_name AS ordered_by_name, enterer.display_name AS entered_by_name,
  stopper.display_name AS stopped_by_name, reviewer.display_name AS reviewed_by_name
FROM orders o
JOIN members orderer ON orderer.facility_id = o.facility_id AND orderer.user_id = o.ordered_by
LEFT JOIN results r ON r.facility_id = o.facility_id AND r.order_id = o.id AND r.version = o.result_version
LEFT JOIN members enterer ON enterer.facility_id = o.facility_id AND enterer.user_id = r.entered_by
LEFT JOIN members stopper ON stopper.facility_id = o.facility_id AND stopper.user_id = o.stopped_by
LEFT JOIN members reviewer ON reviewer.facility_id = o.facility_id AND reviewer.user_id = o.reviewed_by;
