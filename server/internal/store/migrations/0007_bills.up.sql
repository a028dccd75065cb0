-- Every write to a bill or its lines holds the lock of the bill's visit. Amounts are whole rupiah.

CREATE TABLE bills (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  visit_id uuid NOT NULL,
  supplementary boolean NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'pending', 'paid', 'claimed', 'cancelled')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
CREATE UNIQUE INDEX ON bills (facility_id, visit_id) WHERE status = 'open';
CREATE INDEX ON bills (facility_id, visit_id);

CREATE TABLE bill_lines (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  bill_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('consultation', 'test', 'procedure', 'medicine', 'bedDay', 'other')),
  source_id uuid NOT NULL,
  description text NOT NULL,
  quantity int NOT NULL CHECK (quantity > 0),
  -- NULL until the cashier sets the price of an unpriced line.
  unit_price bigint CHECK (unit_price >= 0),
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  -- Set without voided_at if the source was cancelled after settlement: the line then still counts.
  void_reason text,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, kind, source_id),
  FOREIGN KEY (facility_id, bill_id) REFERENCES bills
);
CREATE INDEX ON bill_lines (facility_id, bill_id, position);
