// Package access describes the authenticated caller.
package access

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// Actor is the caller of a request. The facility fields are zero unless the token is scoped to an active membership.
type Actor struct {
	SessionID  uuid.UUID
	UserID     uuid.UUID
	FacilityID uuid.UUID
	Roles      []api.Role
	// UnitIDs is empty for a member who works in every unit.
	UnitIDs  []uuid.UUID
	Modules  []api.Module
	TimeZone api.TimeZone
}

// HasRole reports whether the actor has at least one of roles.
func (a Actor) HasRole(roles ...api.Role) bool {
	return slices.ContainsFunc(roles, func(role api.Role) bool { return slices.Contains(a.Roles, role) })
}

// IsClinician reports whether the actor may read clinical data.
func (a Actor) IsClinician() bool {
	return a.HasRole(api.RoleDoctor, api.RoleNurse)
}

// HasModule reports whether the facility has enabled at least one of modules.
func (a Actor) HasModule(modules ...api.Module) bool {
	return slices.ContainsFunc(modules, func(module api.Module) bool { return slices.Contains(a.Modules, module) })
}

// WorksInUnit reports whether unitID is one of the actor's units.
func (a Actor) WorksInUnit(unitID uuid.UUID) bool {
	return len(a.UnitIDs) == 0 || slices.Contains(a.UnitIDs, unitID)
}

var unitModules = map[api.UnitKind]api.Module{
	api.UnitKindOutpatient: api.ModuleOutpatient,
	api.UnitKindInpatient:  api.ModuleInpatient,
	api.UnitKindEmergency:  api.ModuleEmergency,
	api.UnitKindLab:        api.ModuleLaboratory,
	api.UnitKindRadiology:  api.ModuleRadiology,
	api.UnitKindPharmacy:   api.ModulePharmacy,
	api.UnitKindCashier:    api.ModuleBilling,
}

// IsUnitKindEnabled reports whether the module that units of kind belong to, if any, is enabled.
func (a Actor) IsUnitKindEnabled(kind api.UnitKind) bool {
	module, isGated := unitModules[kind]
	return !isGated || a.HasModule(module)
}

// LocalDate returns the facility's calendar date at instant, as midnight UTC, the form in which dates are stored.
func (a Actor) LocalDate(instant time.Time) time.Time {
	year, month, day := instant.In(GetLocation(a.TimeZone)).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

var locations = map[api.TimeZone]*time.Location{
	api.TimeZoneWIB:  time.FixedZone("WIB", 7*60*60),
	api.TimeZoneWITA: time.FixedZone("WITA", 8*60*60),
	api.TimeZoneWIT:  time.FixedZone("WIT", 9*60*60),
}

// GetLocation returns the fixed offset of timeZone. Indonesia has no daylight saving time.
func GetLocation(timeZone api.TimeZone) *time.Location {
	return locations[timeZone]
}
