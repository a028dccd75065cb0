package demo

import (
	"context"
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/syncjob"
)

const (
	nationalOrganizationID = "100099001"
	// Older visits are only marked as sent, because sending them all would delay the dev server's start.
	maxSentVisitAge = 14 * day
)

// loadNationalSubmissions sends the closed visits. A few fail, for reasons that a clerk or an admin can fix.
func (l *loader) loadNationalSubmissions(ctx context.Context) error {
	if err := l.facility.ConnectNationalPlatform(ctx, nationalOrganizationID); err != nil {
		return err
	}
	if err := l.introduceNationalIDErrors(ctx); err != nil {
		return err
	}
	_, err := l.app.Pool.Exec(ctx, `
		UPDATE sync_jobs j SET status = 'sent', attempts = 1, last_attempt_at = v.closed_at, sent_at = v.closed_at, next_attempt_at = NULL, last_error = NULL
		FROM visits v
		WHERE v.facility_id = j.facility_id AND v.id = j.visit_id AND j.facility_id = $1 AND j.target = 'national' AND v.opened_at < $2`,
		l.facility.ID, l.now.Add(-maxSentVisitAge))
	if err != nil {
		return fmt.Errorf("mark old jobs as sent: %w", err)
	}

	l.clock.Set(l.now.Add(-40 * time.Minute))
	for _, delay := range append([]time.Duration{0}, syncjob.DefaultRetryDelays...) {
		l.clock.Advance(delay)
		if err := l.app.SyncJobs.RunDueJobs(ctx); err != nil {
			return err
		}
	}
	return nil
}

// introduceNationalIDErrors removes one doctor's and one patient's national ID, and mistypes another patient's.
func (l *loader) introduceNationalIDErrors(ctx context.Context) error {
	nationalIDs := map[string]*string{"Wulan Sari": nil, "Ratna Dewanti": new("990101470581" + satusehat.UnknownSuffix)}
	for name, nationalID := range nationalIDs {
		if _, err := l.app.Pool.Exec(ctx, "UPDATE patients SET national_id = $3 WHERE facility_id = $1 AND name = $2", l.facility.ID, name, nationalID); err != nil {
			return fmt.Errorf("change national ID: %w", err)
		}
	}
	for _, visit := range l.visits {
		if visit.doctor.UserID != l.getActor(api.RoleDoctor).UserID {
			return l.app.National.SetClinicianNationalID(ctx, l.getActor(api.RoleAdmin), visit.doctor.UserID, "")
		}
	}
	return nil
}
