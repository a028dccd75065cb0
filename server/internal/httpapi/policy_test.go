package httpapi

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
)

// ListOperationIDs returns the operations of openapi.yaml, for the tests in package httpapi_test.
func ListOperationIDs(t *testing.T) []string {
	routes, err := loadRoutes()
	require.NoError(t, err)
	var operationIDs []string
	for _, route := range routes {
		operationIDs = append(operationIDs, route.Operation.OperationID)
	}
	return operationIDs
}

func TestPolicyTableMatchesOpenAPIDocument(t *testing.T) {
	t.Parallel()
	require.ElementsMatch(t, ListOperationIDs(t), slices.Collect(maps.Keys(policies)))
}

func TestOperationWithoutPolicyIsDenied(t *testing.T) {
	t.Parallel()
	admin := access.Actor{FacilityID: uuid.New(), Roles: []api.Role{api.RoleAdmin}}
	require.ErrorIs(t, policies["unlistedOperation"].authorize(admin), apperr.ErrForbidden)
}
