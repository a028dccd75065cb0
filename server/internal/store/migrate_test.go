package store_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/store"
)

// oneVisitSQL stores a visit with an order, a signed note and a draft, in the schema of migration 13. The facility,
// patient, unit and order have the IDs below.
const oneVisitSQL = `
CREATE FUNCTION pg_temp.id(number int) RETURNS uuid LANGUAGE sql RETURN lpad(number::text, 32, '0')::uuid;
INSERT INTO facilities (id, name, type, time_zone, subscribed_modules, enabled_modules, created_at)
VALUES (pg_temp.id(1), 'Klinik Sehat', 'clinic', 'WIB', '{}', '{}', now());
INSERT INTO users VALUES (pg_temp.id(7), 'doctor@clinic.example');
INSERT INTO members VALUES (pg_temp.id(1), pg_temp.id(7), 'dr. Arif', '{doctor}');
INSERT INTO units VALUES (pg_temp.id(1), pg_temp.id(4), 'Poli Umum', 'outpatient');
INSERT INTO price_list_entries (facility_id, id, kind, name, order_kind) VALUES (pg_temp.id(1), pg_temp.id(6), 'test', 'Blood count', 'lab');
INSERT INTO patients (facility_id, id, mrn, name, search_name, birth_date, sex, created_at)
VALUES (pg_temp.id(1), pg_temp.id(2), '000001', 'Kartini', 'kartini', '1980-04-21', 'female', now());
INSERT INTO visits (facility_id, id, patient_id, unit_id, payer, opened_at) VALUES (pg_temp.id(1), pg_temp.id(3), pg_temp.id(2), pg_temp.id(4), 'general', now());
INSERT INTO orders (facility_id, id, visit_id, test_id, kind, test_name, ordered_by, ordered_at)
VALUES (pg_temp.id(1), pg_temp.id(5), pg_temp.id(3), pg_temp.id(6), 'lab', 'Blood count', pg_temp.id(7), now());
INSERT INTO encounters (facility_id, id, visit_id, author_id, version, edit_session_id, updated_at)
SELECT pg_temp.id(1), pg_temp.id(number), pg_temp.id(3), pg_temp.id(7), 1, pg_temp.id(0), now() FROM generate_series(8, 9) number;
INSERT INTO diagnoses (facility_id, encounter_id, position, icd10, text, is_primary) VALUES
  (pg_temp.id(1), pg_temp.id(8), 0, 'A91', 'Dengue', true), (pg_temp.id(1), pg_temp.id(9), 0, 'J18.9', 'Pneumonia', true);
UPDATE encounters SET status = 'signed', signed_at = now() WHERE id = pg_temp.id(8);`

var facilityID, patientID, unitID, orderID = uuid.UUID{15: 1}, uuid.UUID{15: 2}, uuid.UUID{15: 4}, uuid.UUID{15: 5}

// upgradeDatabase runs dataSQL on the schema of migration 13, and then applies the later migrations.
func upgradeDatabase(t *testing.T, dataSQL string) *pgxpool.Pool {
	t.Helper()
	pool := newEmptyPool(t)
	source, err := iofs.New(store.Migrations, "migrations")
	require.NoError(t, err)
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*pool.Config().ConnConfig), &migratepgx.Config{})
	require.NoError(t, err)
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(13))
	runSQL(t, pool, dataSQL)
	require.NoError(t, store.Migrate(t.Context(), pool))
	return pool
}

func TestUpgradeKeepsSignedDiagnosesInTheHistory(t *testing.T) {
	t.Parallel()
	queries := store.New(upgradeDatabase(t, oneVisitSQL))

	rows, err := queries.ListPastDiagnoses(t.Context(), store.ListPastDiagnosesParams{FacilityID: facilityID, PatientID: patientID})

	require.NoError(t, err)
	require.Equal(t, []string{"A91"}, store.ConvertRows(rows, func(row store.ListPastDiagnosesRow) string { return row.Icd10 }))
}

func TestUpgradeGivesAnOrderThePatientOfItsVisit(t *testing.T) {
	t.Parallel()
	queries := store.New(upgradeDatabase(t, oneVisitSQL))

	row, err := queries.GetOrder(t.Context(), store.GetOrderParams{FacilityID: facilityID, ID: orderID})

	require.NoError(t, err)
	require.Equal(t, patientID, row.PatientID)
}

func TestUpgradeGivesThePatientAReportedAllergyButNotADenial(t *testing.T) {
	t.Parallel()
	queries := store.New(upgradeDatabase(t, oneVisitSQL+`
		INSERT INTO prescriptions (facility_id, id, visit_id, prescriber_id, reported_allergy, written_at)
		SELECT pg_temp.id(1), gen_random_uuid(), pg_temp.id(3), pg_temp.id(7), answer, now()
		FROM unnest(ARRAY['Sulfa', 'Tidak ada', NULL]) answer`))

	rows, err := queries.ListAllergies(t.Context(), store.ListAllergiesParams{FacilityID: facilityID, PatientID: patientID})

	require.NoError(t, err)
	require.Equal(t, []string{"Sulfa"}, store.ConvertRows(rows, func(row store.ListAllergiesRow) string { return row.Allergy.Substance }))
}

func TestUpgradeKeepsStockSearchable(t *testing.T) {
	t.Parallel()
	queries := store.New(upgradeDatabase(t, oneVisitSQL+`
		INSERT INTO items (facility_id, id, name, sort_name, search_words, ingredients, form, unit, min_stock, price, active)
		VALUES (pg_temp.id(1), pg_temp.id(10), 'Antasida', 'antasida', ' antasida', '', 'tablet', 'tablet', 0, 500, true);
		INSERT INTO stock_levels VALUES (pg_temp.id(1), pg_temp.id(10), pg_temp.id(4), 'antasida', true)`))
	patterns := []string{"% anta%"}

	rows, err := queries.ListStockLevels(t.Context(), store.ListStockLevelsParams{
		FacilityID: facilityID, LocationID: unitID, TypedPatterns: patterns, CanonicalPatterns: patterns, RowLimit: 1,
	})

	require.NoError(t, err)
	require.Len(t, rows, 1)
}

func TestUpgradeAddsAReportedAllergyToTheMergeThatMovedItsVisit(t *testing.T) {
	t.Parallel()
	queries := store.New(upgradeDatabase(t, oneVisitSQL+`
		INSERT INTO prescriptions (facility_id, id, visit_id, prescriber_id, reported_allergy, written_at)
		VALUES (pg_temp.id(1), pg_temp.id(6), pg_temp.id(3), pg_temp.id(7), 'Sulfa', now());
		INSERT INTO patients (facility_id, id, mrn, name, search_name, birth_date, sex, created_at)
		VALUES (pg_temp.id(1), pg_temp.id(10), '000002', 'Kartini', 'kartini', '1980-04-21', 'female', now());
		INSERT INTO patient_merges (facility_id, id, source_id, target_id, visit_ids, allergy_ids, redirected_patient_ids, merged_by, merged_at)
		VALUES (pg_temp.id(1), pg_temp.id(8), pg_temp.id(10), pg_temp.id(2), ARRAY[pg_temp.id(3)], '{}', '{}', pg_temp.id(7), now())`))

	merge, err := queries.GetPatientMerge(t.Context(), store.GetPatientMergeParams{FacilityID: facilityID, ID: uuid.UUID{15: 8}})

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{{15: 6}}, merge.AllergyIds)
}
