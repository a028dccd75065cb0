-- Every write to a bill or its lines holds the lock of the bill's visit. Amounts are whole rupiah.

CREATE TABLE bills (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  visit_id uuid NOT NULL,
  supplementary boolean NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'pending', 'paid', 'claimed', 'cancelled')),
  created_at timestamptz NOT NULL,
  -- Assigned when the bill is invoiced or settled.
  number int,
  invoice_token text UNIQUE,
  invoice_expires_at timestamptz,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, number),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
CREATE UNIQUE INDEX ON bills (facility_id, visit_id) WHERE status = 'open';
CREATE INDEX ON bills (facility_id, visit_id);
CREATE INDEX ON bills (facility_id, created_at, id) WHERE status IN ('open', 'pending');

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
  -- Why the cashier added the line.
  reason text,
  voided_at timestamptz,
  -- Set without voided_at if the source was cancelled after settlement: the line then still counts.
  void_reason text,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, kind, source_id),
  FOREIGN KEY (facility_id, bill_id) REFERENCES bills
);
CREATE INDEX ON bill_lines (facility_id, bill_id, position);

CREATE TABLE bill_counters (
  facility_id uuid PRIMARY KEY REFERENCES facilities,
  last_number int NOT NULL
);

-- The settlement of a bill. A row with the method claim is a prepared claim: a receivable, not money received.
CREATE TABLE payments (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  bill_id uuid NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'online', 'claim')),
  total bigint NOT NULL,
  received bigint CHECK (received >= total) CHECK ((received IS NOT NULL) = (method = 'cash')),
  reference text CHECK ((reference IS NOT NULL) = (method = 'online')),
  cashier_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, bill_id),
  FOREIGN KEY (facility_id, bill_id) REFERENCES bills,
  FOREIGN KEY (facility_id, cashier_id) REFERENCES members
);
CREATE INDEX ON payments (facility_id, at, bill_id);
CREATE INDEX ON payments (facility_id, at, bill_id) WHERE method = 'claim';
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payments EXECUTE FUNCTION reject_change();

CREATE TABLE billing_settings (
  facility_id uuid PRIMARY KEY REFERENCES facilities,
  bank_name text NOT NULL DEFAULT '',
  account_no text NOT NULL DEFAULT '',
  account_holder text NOT NULL DEFAULT '',
  qris_attachment_id uuid,
  FOREIGN KEY (facility_id, qris_attachment_id) REFERENCES attachments
);
