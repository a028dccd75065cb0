package consult

import (
	"context"
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/store"
)

const consultPageSize = 50

// ListDoctorConsults returns one page of the actor's consults as a doctor.
func (s *Service) ListDoctorConsults(ctx context.Context, actor access.Actor, params api.ListConsultsParams) (api.ConsultList, error) {
	queries := store.New(s.pool)
	return listPage(params.Period, params.Cursor, func(position cursor.Position) ([]store.ConsultDetail, error) {
		if params.Period == api.ConsultPeriodPast {
			return queries.ListPastDoctorConsults(ctx, store.ListPastDoctorConsultsParams{
				FacilityID: actor.FacilityID, DoctorID: actor.UserID, BeforeTime: position.Time, BeforeID: position.ID, RowLimit: consultPageSize + 1,
			})
		}
		return queries.ListUpcomingDoctorConsults(ctx, store.ListUpcomingDoctorConsultsParams{
			FacilityID: actor.FacilityID, DoctorID: actor.UserID, AfterTime: position.Time, AfterID: position.ID, RowLimit: consultPageSize + 1,
		})
	})
}

// ListPatientConsults returns one page of the consults of the actor's active account links, in every facility.
func (s *Service) ListPatientConsults(ctx context.Context, actor access.Actor, params api.ListMyConsultsParams) (api.ConsultList, error) {
	queries := store.New(s.pool)
	return listPage(params.Period, params.Cursor, func(position cursor.Position) ([]store.ConsultDetail, error) {
		if params.Period == api.ConsultPeriodPast {
			return queries.ListPastPatientConsults(ctx, store.ListPastPatientConsultsParams{
				UserID: actor.UserID, BeforeTime: position.Time, BeforeID: position.ID, RowLimit: consultPageSize + 1,
			})
		}
		return queries.ListUpcomingPatientConsults(ctx, store.ListUpcomingPatientConsultsParams{
			UserID: actor.UserID, AfterTime: position.Time, AfterID: position.ID, RowLimit: consultPageSize + 1,
		})
	})
}

func listPage(period api.ConsultPeriod, encodedCursor *string, listRows func(cursor.Position) ([]store.ConsultDetail, error)) (api.ConsultList, error) {
	var start cursor.Position
	if period == api.ConsultPeriodPast {
		start = cursor.Latest
	}
	position, err := cursor.Decode(encodedCursor, start)
	if err != nil {
		return api.ConsultList{}, err
	}
	rows, err := listRows(position)
	if err != nil {
		return api.ConsultList{}, fmt.Errorf("list %s consults: %w", period, err)
	}
	rows, nextCursor := cursor.CutPage(rows, consultPageSize, func(row store.ConsultDetail) cursor.Position {
		return cursor.Position{Time: row.SlotAt, ID: row.ID}
	})
	return api.ConsultList{Items: store.ConvertRows(rows, convertConsult), NextCursor: nextCursor}, nil
}

// ListBookedSlots returns the actor's booked and live slots that overlap date, a calendar date of the facility.
func (s *Service) ListBookedSlots(ctx context.Context, actor access.Actor, date time.Time) ([]api.BookedSlot, error) {
	rows, err := store.New(s.pool).ListBookedSlots(ctx, store.ListBookedSlotsParams{
		FacilityID: actor.FacilityID, DoctorID: actor.UserID, DayStart: actor.StartOfDay(date),
	})
	if err != nil {
		return nil, fmt.Errorf("list booked slots of doctor %s: %w", actor.UserID, err)
	}
	return store.ConvertRows(rows, func(row store.ListBookedSlotsRow) api.BookedSlot {
		return api.BookedSlot{ConsultID: row.ID, SlotAt: row.SlotAt, EndsAt: row.SlotEndsAt}
	}), nil
}

// AddHomeCounts sets ConsultsToday for a doctor: their live consults, and those still booked for the facility's today.
func AddHomeCounts(ctx context.Context, queries *store.Queries, actor access.Actor, now time.Time, counts *api.HomeCounts) error {
	if !actor.HasRole(api.RoleDoctor) || !actor.HasModule(api.ModuleTelemedicine) {
		return nil
	}
	consultCount, err := queries.CountOpenConsults(ctx, store.CountOpenConsultsParams{
		FacilityID: actor.FacilityID, DoctorID: actor.UserID, DayStart: actor.StartOfDay(actor.LocalDate(now)),
	})
	if err != nil {
		return fmt.Errorf("count today's consults: %w", err)
	}
	counts.ConsultsToday = &consultCount
	return nil
}
