// Package access describes the authenticated caller.
package access

import (
	"slices"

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
