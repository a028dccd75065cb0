package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apptest"
)

// uncheckedIDFields accept any ID: it is client-generated, or ignored unless it names one of the patient's allergies.
var uncheckedIDFields = []string{"id", "editSessionId", "items.0.acknowledgedAllergyIds.0"}

// TestForeignIDInOneFieldIsRefused puts another facility's ID into one field at a time of an otherwise valid request.
// A field that the valid request omits gets an unknown ID. A list may answer a filter with no rows instead of refusing it.
func TestForeignIDInOneFieldIsRefused(t *testing.T) {
	t.Parallel()
	runForEachCase(t, func(t *testing.T, operationID string, target *mutationTarget) {
		fields := slices.DeleteFunc(listInputFields(t, operationID, target.request), func(field inputField) bool { return field.schema.Format != "uuid" })
		if len(fields) == 0 {
			return
		}
		foreign := newMutationTarget(t, target.server, target.testCase)
		foreignFacility, foreignRequest := foreign.facility, foreign.request
		foreign.send(t, foreignRequest).RequireSuccess(t)

		for _, field := range fields {
			foreignID, isPresent := field.getValue(t, foreignRequest).(string)
			if !isPresent {
				foreignID = uuid.NewString()
			}
			response := target.send(t, field.replaceValue(t, target.request, foreignID))

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", field, response.Body)
			if !field.isQuery && !slices.Contains(uncheckedIDFields, field.String()) {
				assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "%s was accepted", field)
			}
			privateIDs := listRecordIDs(t, foreignFacility)
			for _, id := range uuidPattern.FindAllString(string(response.Body), -1) {
				assert.False(t, id != foreignID && slices.Contains(privateIDs, id), "%s disclosed the ID %s", field, id)
			}
		}
	})
}

// listRecordIDs returns the ID of facility, and the IDs of members and of rows in any table that only facility has.
func listRecordIDs(t *testing.T, facility *apptest.Facility) []string {
	var sql string
	err := facility.Server.Pool.QueryRow(t.Context(), `
		SELECT string_agg(format('SELECT id, facility_id FROM %I', table_name), ' UNION ALL ')
		FROM information_schema.columns id JOIN information_schema.columns tenant USING (table_schema, table_name)
		WHERE table_schema = 'public' AND id.column_name = 'id' AND id.data_type = 'uuid' AND tenant.column_name = 'facility_id'`).Scan(&sql)
	require.NoError(t, err)
	rows, err := facility.Server.Pool.Query(t.Context(), `
		SELECT id::text FROM (`+sql+` UNION ALL SELECT user_id, facility_id FROM members) records
		GROUP BY id HAVING every(facility_id = $1)`, facility.ID)
	require.NoError(t, err)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return append(ids, facility.ID.String())
}
