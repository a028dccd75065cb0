package consult

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

// UpdateMember updates a member. Unless they are then an active doctor, it closes their open consults in the same
// transaction, and emails the patient of each cancelled one.
func (s *Service) UpdateMember(ctx context.Context, actor access.Actor, userID uuid.UUID, input api.MemberInput) (api.Member, error) {
	var cancelledIDs []uuid.UUID
	member, err := s.services.Facilities.UpdateMemberWithCallback(ctx, actor, userID, input, func(queries *store.Queries) (err error) {
		if !input.Active || !slices.Contains(input.Roles, api.RoleDoctor) {
			cancelledIDs, err = s.closeConsultsOfDoctor(ctx, queries, actor, userID)
		}
		return err
	})
	if err != nil {
		return api.Member{}, err
	}
	// A repeated request finds no open consult, so the emails must outlive a client timeout.
	ctx = context.WithoutCancel(ctx)
	for _, consultID := range cancelledIDs {
		row, err := getDetail(ctx, store.New(s.pool), actor, consultID)
		if err != nil {
			return api.Member{}, err
		}
		if _, err := s.notifyPatient(ctx, row, cancelledEmail); err != nil {
			return api.Member{}, err
		}
	}
	return member, nil
}

// closeConsultsOfDoctor cancels the open consults of doctorID. One whose visit cannot be cancelled is ended instead,
// and its visit is left for another doctor to finish.
func (s *Service) closeConsultsOfDoctor(ctx context.Context, queries *store.Queries, actor access.Actor, doctorID uuid.UUID) (cancelledIDs []uuid.UUID, err error) {
	openConsults, err := queries.ListOpenConsultsOfDoctor(ctx, store.ListOpenConsultsOfDoctorParams{FacilityID: actor.FacilityID, DoctorID: doctorID})
	if err != nil {
		return nil, fmt.Errorf("list open consults of doctor %s: %w", doctorID, err)
	}
	for _, listed := range openConsults {
		row, err := lockConsult(ctx, queries, actor, listed.ID, listed.VisitID)
		if err != nil {
			return nil, err
		}
		if !isOpen(row.Status) {
			continue
		}
		err = s.cancelVisitAndClose(ctx, queries, actor, row, statusCancelled)
		if errors.Is(err, visit.ErrCareStarted) {
			err = s.closeConsult(ctx, queries, actor, row, statusEnded)
		} else {
			cancelledIDs = append(cancelledIDs, row.ID)
		}
		if err != nil {
			return nil, err
		}
	}
	return cancelledIDs, nil
}
