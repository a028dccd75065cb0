// Package home assembles the Home screen's data for the caller's roles.
package home

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/alert"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/consult"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/order"
	"selasar.id/server/internal/pharmacy"
	"selasar.id/server/internal/store"
)

// countAdder sets the counts of one module that the actor may see, and leaves the others nil.
type countAdder func(ctx context.Context, queries *store.Queries, actor access.Actor, now time.Time, counts *api.HomeCounts) error

var countAdders = []countAdder{
	addBillingCounts,
	addCareCounts,
	consult.AddHomeCounts,
	addSyncJobCounts,
	order.AddHomeCounts,
	pharmacy.AddHomeCounts,
	addRegistrationCounts,
}

// Service reads the Home screen's data.
type Service struct {
	pool       *pgxpool.Pool
	facilities *facility.Service
	alerts     *alert.Service
	now        func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, facilities *facility.Service, alerts *alert.Service, now func() time.Time) *Service {
	return &Service{pool: pool, facilities: facilities, alerts: alerts, now: now}
}

// GetHome returns the actor's membership, the facility's units, and the counts and alerts that the actor may see.
func (s *Service) GetHome(ctx context.Context, actor access.Actor) (api.Home, error) {
	queries := store.New(s.pool)
	memberships, err := facility.ListMemberships(ctx, queries, actor.UserID)
	if err != nil {
		return api.Home{}, err
	}
	index := slices.IndexFunc(memberships, func(membership api.Membership) bool { return membership.Facility.ID == actor.FacilityID })
	if index < 0 {
		return api.Home{}, apperr.ErrForbidden
	}
	home := api.Home{Membership: memberships[index], Alerts: []api.Alert{}}
	if home.Units, err = s.facilities.ListUnits(ctx, actor); err != nil {
		return api.Home{}, err
	}
	if actor.IsClinician() {
		if home.Alerts, err = s.alerts.ListOpenAlerts(ctx, actor); err != nil {
			return api.Home{}, err
		}
		home.Counts.HighAlerts = new(len(home.Alerts))
	}
	for _, addCounts := range countAdders {
		if err := addCounts(ctx, queries, actor, s.now(), &home.Counts); err != nil {
			return api.Home{}, err
		}
	}
	return home, nil
}

func addCareCounts(ctx context.Context, queries *store.Queries, actor access.Actor, now time.Time, counts *api.HomeCounts) error {
	if !actor.HasRole(api.RoleDoctor, api.RoleNurse, api.RoleClerk) {
		return nil
	}
	visits, err := queries.CountVisitsInCare(ctx, store.CountVisitsInCareParams{
		FacilityID: actor.FacilityID, UserID: actor.UserID, UnitIds: actor.UnitIDs, Now: now,
	})
	if err != nil {
		return fmt.Errorf("count active visits: %w", err)
	}
	if actor.HasModule(api.ModuleInpatient) {
		counts.Inpatients = &visits.Inpatients
	}
	if actor.HasModule(api.ModuleEmergency) {
		counts.EmergencyPatients = &visits.EmergencyPatients
	}
	if actor.HasModule(api.ModuleOutpatient) {
		counts.Outpatients = &visits.Outpatients
	}
	if !actor.IsClinician() {
		return nil
	}

	counts.MyPatients = &visits.InUnits
	if actor.HasRole(api.RoleDoctor) {
		counts.MyPatients = &visits.Attended
	}
	if actor.HasModule(api.ModuleInpatient, api.ModuleEmergency) {
		counts.VitalsOverdue = &visits.VitalsOverdue
	}
	draftCount, err := queries.CountEncounterDrafts(ctx, store.CountEncounterDraftsParams{FacilityID: actor.FacilityID, AuthorID: actor.UserID})
	if err != nil {
		return fmt.Errorf("count drafts: %w", err)
	}
	counts.UnsignedDrafts = &draftCount
	return nil
}
