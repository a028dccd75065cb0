package apptest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
)

// ConnectedFacility is a Facility that is connected to the national platform. Billing is off, so finishing a visit closes it.
type ConnectedFacility struct {
	*Facility
	OrganizationID string
}

// NewConnectedFacility returns a ConnectedFacility on a new Server.
func NewConnectedFacility(t *testing.T) *ConnectedFacility {
	t.Helper()
	return NewFacility(t).Connect(t)
}

// Connect connects the facility to the stand-in platform, which then follows the server's clock.
func (f *Facility) Connect(t *testing.T) *ConnectedFacility {
	t.Helper()
	f.Server.Fakes.National.SetClock(f.Server.Clock.Now)
	f.DisableModules(t, api.ModuleBilling)
	require.NoError(t, f.ConnectNationalPlatform(t.Context(), f.ID.String()))
	return &ConnectedFacility{Facility: f, OrganizationID: f.ID.String()}
}

// CreateIdentifiedVisit opens a visit in the unit of kind for a new patient whom the platform knows.
func (f *ConnectedFacility) CreateIdentifiedVisit(t *testing.T, kind api.UnitKind) api.Visit {
	t.Helper()
	input := BuildPatientInput("Siti Rahmawati")
	input.NationalID = new(fmt.Sprintf("99%s000001", input.BirthDate.Format("20060102")))
	return f.OpenVisit(t, Post[api.Patient](t, f.Clerk, "/patients", input).ID, kind)
}

// CloseDocumentedVisit creates and closes a visit with one reading and one signed note.
func (f *ConnectedFacility) CloseDocumentedVisit(t *testing.T, kind api.UnitKind) api.Visit {
	t.Helper()
	visit := f.CreateIdentifiedVisit(t, kind)
	f.RecordVitals(t, BuildNormalVitals(visit.ID))
	f.SignNote(t, BuildEncounterInput(visit.ID))
	return f.FinishVisit(t, visit.ID)
}

// SetPlatformOptions changes how the platform treats the facility.
func (f *ConnectedFacility) SetPlatformOptions(options satusehat.Options) {
	f.Server.Fakes.National.SetOptions(f.OrganizationID, options)
}

// ListPlatformResources returns the resources of resourceType that the platform holds, or all if it is empty.
func (f *ConnectedFacility) ListPlatformResources(resourceType string) []satusehat.Resource {
	var matches []satusehat.Resource
	for _, resource := range f.Server.Fakes.National.ListResources(f.OrganizationID) {
		if resourceType == "" || resource["resourceType"] == resourceType {
			matches = append(matches, resource)
		}
	}
	return matches
}
