package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func buildWardInput(name string) api.UnitInput {
	return api.UnitInput{ID: uuid.New(), Name: name, Kind: api.UnitKindInpatient}
}

func createWard(t *testing.T, f *apptest.Facility) api.Unit {
	return apptest.Post[api.Unit](t, f.Admin, "/units", buildWardInput("Mawar"))
}

func buildBedBatch(unitID uuid.UUID, names ...string) api.BedBatchInput {
	return api.BedBatchInput{ID: uuid.New(), UnitID: unitID, Names: names}
}

func listUnitBeds(t *testing.T, f *apptest.Facility, unitID uuid.UUID) []api.Bed {
	return apptest.Get[api.BedList](t, f.Clerk, "/beds?unit="+unitID.String()).Items
}

func sendDeactivation(t *testing.T, f *apptest.Facility, path string) apptest.Response {
	return f.Admin.Send(t, http.MethodPut, path, api.NameAndActiveInput{Name: "Lama", Active: false})
}

func TestUnitNameIsUniqueWhateverItsCaseAndSpacing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.Admin.Send(t, http.MethodPost, "/units", buildWardInput("  MELATI ")).RequireFieldError(t, "name", "nameTaken")
}

func TestReplayedUnitCreationReturnsTheSameUnit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildWardInput("Mawar")
	first := apptest.Post[api.Unit](t, f.Admin, "/units", input)

	require.Equal(t, first, apptest.Post[api.Unit](t, f.Admin, "/units", input))
}

func TestUnitOfDisabledModuleIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleInpatient)

	f.Admin.Send(t, http.MethodPost, "/units", buildWardInput("Mawar")).RequireError(t, http.StatusForbidden, "moduleDisabled")
}

func TestUnusedUnitIsDeletedWithItsBeds(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	ward := createWard(t, f)
	apptest.Post[api.BedList](t, f.Admin, "/beds", buildBedBatch(ward.ID, "1", "2"))

	f.Admin.Send(t, http.MethodDelete, "/units/"+ward.ID.String(), nil).RequireSuccess(t)

	require.NotContains(t, apptest.Get[api.UnitList](t, f.Admin, "/units").Items, ward)
}

func TestUnitWithPastVisitCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	clinic := apptest.Post[api.Unit](t, f.Admin, "/units", api.UnitInput{ID: uuid.New(), Name: "Poli Gigi", Kind: api.UnitKindOutpatient})
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindOutpatient)
	input.UnitID = clinic.ID
	f.FinishVisit(t, apptest.Post[api.Visit](t, f.Clerk, "/visits", input).ID)

	f.Admin.Send(t, http.MethodDelete, "/units/"+clinic.ID.String(), nil).RequireError(t, http.StatusConflict, "unitUsed")
}

func TestUnitAssignedToMemberCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.Admin.Send(t, http.MethodDelete, "/units/"+f.UnitIDs[api.UnitKindLab].String(), nil).RequireError(t, http.StatusConflict, "unitUsed")
}

func TestUnitWithActiveVisitCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendDeactivation(t, f, "/units/"+createWardVisit(t, f).UnitID.String()).RequireError(t, http.StatusConflict, "unitOccupied")
}

func TestDeactivatedUnitTakesNoVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindOutpatient)
	sendDeactivation(t, f, "/units/"+input.UnitID.String()).RequireSuccess(t)

	f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireFieldError(t, "unitId", "invalid")
}

func TestBedsAreListedInNumericOrder(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	beds := apptest.Post[api.BedList](t, f.Admin, "/beds", buildBedBatch(createWard(t, f).ID, "10", " 2 ", "1")).Items

	require.Equal(t, []string{"1", "2", "10"}, store.ConvertRows(beds, func(bed api.Bed) string { return bed.Name }))
}

func TestBedBatchWithRepeatedNameAddsNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	ward := createWard(t, f)

	f.Admin.Send(t, http.MethodPost, "/beds", buildBedBatch(ward.ID, "1A", "1B", "1a")).RequireFieldError(t, "names.2", "nameTaken")

	require.Empty(t, listUnitBeds(t, f, ward.ID))
}

func TestOutpatientUnitTakesNoBeds(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.Admin.Send(t, http.MethodPost, "/beds", buildBedBatch(f.UnitIDs[api.UnitKindOutpatient], "1")).RequireFieldError(t, "unitId", "invalid")
}

func TestOccupiedBedCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendDeactivation(t, f, "/beds/"+createWardVisit(t, f).BedID.String()).RequireError(t, http.StatusConflict, "bedHasPatient")
}

func TestBedThatPatientMovedOutOfCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	sendVisitMove(t, f, visit.ID, buildWardMove(f, 5)).RequireSuccess(t)

	f.Admin.Send(t, http.MethodDelete, "/beds/"+visit.BedID.String(), nil).RequireError(t, http.StatusConflict, "bedUsed")
}

func TestDeactivatedBedTakesNoVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindInpatient)
	sendDeactivation(t, f, "/beds/"+input.BedID.String()).RequireSuccess(t)

	f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireFieldError(t, "bedId", "invalid")
}
