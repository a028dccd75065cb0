CREATE TABLE items (
  facility_id uuid NOT NULL REFERENCES facilities,
  id uuid NOT NULL,
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL,
  -- The words of name and ingredients, as typed and in canonical spelling, each after a space.
  search_words text NOT NULL,
  ingredients text NOT NULL,
  form text NOT NULL,
  unit text NOT NULL,
  min_stock int NOT NULL CHECK (min_stock >= 0),
  price bigint NOT NULL CHECK (price >= 0),
  active boolean NOT NULL,
  PRIMARY KEY (facility_id, id)
);
CREATE INDEX ON items (facility_id, sort_name, id);
CREATE INDEX ON items USING gin (search_words gin_trgm_ops);
CREATE UNIQUE INDEX items_name_form ON items (facility_id, sort_name, lower(form));

CREATE TABLE prescriptions (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  visit_id uuid NOT NULL,
  -- For an outside prescription, the pharmacist who recorded it.
  prescriber_id uuid NOT NULL,
  outside_prescriber_name text,
  reported_allergy text,
  replaces_id uuid,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'submitted', 'returned', 'dispensed', 'cancelled')),
  -- True if the prescription was submitted to the facility's pharmacy; false if the patient fills it elsewhere.
  for_pharmacy boolean NOT NULL DEFAULT false,
  -- The time of the last save of a draft, then the time of submission.
  written_at timestamptz NOT NULL,
  -- Who returned, dispensed or cancelled the prescription, when and why.
  resolved_by uuid,
  resolved_at timestamptz,
  reason text,
  location_id uuid,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits,
  FOREIGN KEY (facility_id, prescriber_id) REFERENCES members,
  FOREIGN KEY (facility_id, replaces_id) REFERENCES prescriptions,
  FOREIGN KEY (facility_id, resolved_by) REFERENCES members,
  FOREIGN KEY (facility_id, location_id) REFERENCES units
);
CREATE INDEX ON prescriptions (facility_id, visit_id);
CREATE INDEX ON prescriptions (facility_id, written_at, id) WHERE status = 'submitted' AND for_pharmacy;
CREATE INDEX ON prescriptions (facility_id, resolved_at, id) WHERE status = 'dispensed';
CREATE INDEX ON prescriptions (facility_id, prescriber_id) WHERE status = 'returned';
CREATE TRIGGER final_immutable BEFORE UPDATE ON prescriptions
  FOR EACH ROW WHEN (OLD.status IN ('dispensed', 'cancelled')) EXECUTE FUNCTION reject_change();
CREATE TRIGGER never_deleted BEFORE DELETE ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION reject_change();

CREATE TABLE prescription_lines (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  prescription_id uuid NOT NULL,
  position int NOT NULL,
  -- NULL for a free-text medicine.
  item_id uuid,
  name text NOT NULL,
  unit text,
  qty int NOT NULL CHECK (qty > 0),
  dose text NOT NULL,
  frequency text NOT NULL,
  days int NOT NULL CHECK (days > 0),
  instructions text,
  -- Each allergy warning as it was shown, with who acknowledged it and when.
  acknowledged_warnings jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, prescription_id, position),
  FOREIGN KEY (facility_id, prescription_id) REFERENCES prescriptions ON DELETE CASCADE,
  FOREIGN KEY (facility_id, item_id) REFERENCES items
);
CREATE TRIGGER no_truncate BEFORE TRUNCATE ON prescription_lines EXECUTE FUNCTION reject_change();

CREATE TABLE stock_batches (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  location_id uuid NOT NULL,
  batch text NOT NULL,
  expiry date NOT NULL,
  qty int NOT NULL CHECK (qty >= 0),
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, item_id, location_id, expiry, batch),
  FOREIGN KEY (facility_id, item_id) REFERENCES items,
  FOREIGN KEY (facility_id, location_id) REFERENCES units
);
CREATE INDEX ON stock_batches (facility_id, item_id, location_id, expiry) WHERE qty > 0;

-- One row for each item that a location has ever held, derived from stock_batches under the item's row lock.
CREATE TABLE stock_levels (
  facility_id uuid NOT NULL,
  item_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- Copied from items, so that the stock list is sorted on this table alone.
  sort_name text COLLATE "C" NOT NULL,
  item_active boolean NOT NULL,
  -- The first date on which the unexpired quantity is below the minimum. NULL if no minimum applies.
  below_minimum_from date,
  -- The earliest expiry of a batch that is not empty.
  first_expiry date,
  PRIMARY KEY (facility_id, item_id, location_id),
  FOREIGN KEY (facility_id, item_id) REFERENCES items
);
CREATE INDEX ON stock_levels (facility_id, location_id, sort_name, item_id);
CREATE INDEX ON stock_levels (facility_id, location_id, below_minimum_from);

CREATE TABLE stock_moves (
  facility_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('receipt', 'dispense', 'transferOut', 'transferIn', 'adjust')),
  item_id uuid NOT NULL,
  location_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  qty int NOT NULL CHECK (qty <> 0),
  -- The item's quantity at the location after this move, expired batches included.
  balance int NOT NULL CONSTRAINT stock_balance_limit CHECK (balance <= 100000000),
  -- The receipt, prescription, transfer or adjustment, and the index of its line.
  ref_id uuid NOT NULL,
  line_index int NOT NULL,
  note text,
  unit_cost bigint,
  at timestamptz NOT NULL,
  by_user_id uuid NOT NULL,
  PRIMARY KEY (facility_id, item_id, location_id, id),
  FOREIGN KEY (facility_id, batch_id) REFERENCES stock_batches
);
CREATE INDEX ON stock_moves (facility_id, ref_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_moves EXECUTE FUNCTION reject_change();

CREATE VIEW stock_move_details AS
SELECT m.*, b.batch, b.expiry, i.name AS item_name, i.unit, u.display_name AS by_name
FROM stock_moves m
JOIN stock_batches b ON b.facility_id = m.facility_id AND b.id = m.batch_id
JOIN items i ON i.facility_id = m.facility_id AND i.id = m.item_id
JOIN members u ON u.facility_id = m.facility_id AND u.user_id = m.by_user_id;

-- The lines of a goods receipt or transfer are its stock_moves.
CREATE TABLE goods_receipts (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  location_id uuid NOT NULL,
  supplier text NOT NULL,
  invoice_no text NOT NULL,
  -- supplier and invoice_no without letter case, punctuation and the company's legal form.
  invoice_key text NOT NULL,
  received_by uuid NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, location_id) REFERENCES units,
  FOREIGN KEY (facility_id, received_by) REFERENCES members
);
CREATE INDEX ON goods_receipts (facility_id, invoice_key);
CREATE INDEX ON goods_receipts (facility_id, received_at, id);

CREATE VIEW goods_receipt_details AS
SELECT r.*, u.name AS location_name, m.display_name AS received_by_name
FROM goods_receipts r
JOIN units u ON u.facility_id = r.facility_id AND u.id = r.location_id
JOIN members m ON m.facility_id = r.facility_id AND m.user_id = r.received_by;

CREATE TABLE transfers (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  from_unit_id uuid NOT NULL,
  to_unit_id uuid NOT NULL CHECK (to_unit_id <> from_unit_id),
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'received')),
  sent_by uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  received_by uuid,
  received_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, from_unit_id) REFERENCES units,
  FOREIGN KEY (facility_id, to_unit_id) REFERENCES units,
  FOREIGN KEY (facility_id, sent_by) REFERENCES members,
  FOREIGN KEY (facility_id, received_by) REFERENCES members
);
CREATE INDEX ON transfers (facility_id, status, sent_at, id);
CREATE INDEX ON transfers (facility_id, to_unit_id) WHERE status = 'sent';

CREATE VIEW transfer_details AS
SELECT t.*, source.name AS from_unit_name, destination.name AS to_unit_name, s.display_name AS sent_by_name,
  r.display_name AS received_by_name
FROM transfers t
JOIN units source ON source.facility_id = t.facility_id AND source.id = t.from_unit_id
JOIN units destination ON destination.facility_id = t.facility_id AND destination.id = t.to_unit_id
JOIN members s ON s.facility_id = t.facility_id AND s.user_id = t.sent_by
LEFT JOIN members r ON r.facility_id = t.facility_id AND r.user_id = t.received_by;
