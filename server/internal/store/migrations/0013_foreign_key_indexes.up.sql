-- Deleting a draft, a bed or a unit checks every table that refers to it. Without these, each check scans the
-- facility's whole history.
CREATE INDEX ON encounters (facility_id, addendum_to_id) WHERE addendum_to_id IS NOT NULL;
CREATE INDEX ON prescriptions (facility_id, replaces_id) WHERE replaces_id IS NOT NULL;

CREATE INDEX ON visits (facility_id, bed_id) WHERE bed_id IS NOT NULL;
CREATE INDEX ON visit_moves (facility_id, from_bed_id) WHERE from_bed_id IS NOT NULL;
CREATE INDEX ON visit_moves (facility_id, to_bed_id) WHERE to_bed_id IS NOT NULL;

CREATE INDEX ON visit_moves (facility_id, from_unit_id);
CREATE INDEX ON visit_moves (facility_id, to_unit_id);
CREATE INDEX ON prescriptions (facility_id, location_id) WHERE location_id IS NOT NULL;
CREATE INDEX ON stock_batches (facility_id, location_id);
CREATE INDEX ON goods_receipts (facility_id, location_id);
CREATE INDEX ON transfers (facility_id, from_unit_id);
CREATE INDEX ON transfers (facility_id, to_unit_id);
CREATE INDEX ON consults (facility_id, unit_id);
