package facility_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/facility"
)

func TestParseModules(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string][]api.Module{
		"all":                    facility.AllModules,
		"None":                   {},
		"pharmacy, NATIONALSYNC": {api.ModulePharmacy, api.ModuleNationalSync},
	} {
		modules, err := facility.ParseModules(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, modules, text)
	}
}

func TestParseModulesNamesUnknownModule(t *testing.T) {
	t.Parallel()
	_, err := facility.ParseModules("pharmacy,lab")

	require.ErrorContains(t, err, `unknown module "lab"`)
}
