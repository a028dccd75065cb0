// Package demo loads the invented hospital RS Harapan through the production services, dated relative to now.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/store"
)

// Domain is the email domain of the demo logins.
const Domain = "harapan.example"

const day = 24 * time.Hour

// steps run in order. Visits stay active until finishVisits, so that earlier steps can add entries to them.
var steps = []func(*loader, context.Context) error{
	// Catalogues and settings
	(*loader).loadPriceList,

	(*loader).loadPatients,

	// Orders and results
	(*loader).loadOrders,

	// Prescriptions
	(*loader).loadPharmacy,

	(*loader).loadRecentVisits,
	(*loader).finishVisits,

	// Payments and claims
	(*loader).loadInsurance,
	(*loader).loadPayments,

	// Other modules
	(*loader).loadAdministration,
	(*loader).loadDictation,
	(*loader).loadRegistrationDesk,
	(*loader).loadConsults,
	(*loader).loadConsultPayments,
	(*loader).loadNationalSubmissions,
}

type loader struct {
	app      *app.App
	services *fake.Services
	facility *fixture.Facility
	// clock is the services' clock. A step sets it to the time of the entry that it writes.
	clock  *fixture.Clock
	now    time.Time
	random *rand.Rand
	// visits holds every visit, oldest first for each patient.
	visits []demoVisit
}

type demoVisit struct {
	api.Visit
	patient api.Patient
	doctor  access.Actor
	// condition is the zero value for a visit that no clinician has seen yet.
	condition condition
	// finishesAt is zero for a visit that is still active.
	finishesAt time.Time
}

// LoadOnce loads the demo hospital unless the database already has it.
func LoadOnce(ctx context.Context, config app.Config, pool *pgxpool.Pool, services *fake.Services) error {
	queries := store.New(pool)
	admin, err := queries.UpsertUser(ctx, "admin@"+Domain)
	if err != nil {
		return fmt.Errorf("upsert admin: %w", err)
	}
	if memberships, err := queries.ListMemberships(ctx, admin.ID); err != nil || len(memberships) > 0 {
		return err
	}

	l := &loader{services: services, clock: &fixture.Clock{}, now: time.Now(), random: rand.New(rand.NewPCG(1, 2))}
	if l.app, err = app.New(config, pool, l.clock.Now); err != nil {
		return err
	}
	if l.facility, err = fixture.CreateFacility(ctx, l.app, "RS Harapan", Domain); err != nil {
		return err
	}
	for _, step := range steps {
		l.clock.Set(l.now)
		if err := step(l, ctx); err != nil {
			return err
		}
	}
	return nil
}

func (l *loader) getActor(role api.Role) access.Actor {
	return l.facility.Members[role].Actor
}

func (l *loader) getUnitID(kind api.UnitKind) uuid.UUID {
	return l.facility.UnitIDs[kind]
}

func (l *loader) finishVisits(ctx context.Context) error {
	for _, visit := range l.visits {
		if visit.finishesAt.IsZero() {
			continue
		}
		l.clock.Set(visit.finishesAt)
		if _, err := l.app.Visits.FinishVisit(ctx, visit.doctor, visit.ID, api.VisitOutcomeHome); err != nil {
			return err
		}
	}
	return nil
}
