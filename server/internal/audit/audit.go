// Package audit writes the append-only audit log.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// Entry is one audited act.
type Entry struct {
	// Action has the form "resource.verb", such as "chart.open".
	Action     string
	ResourceID uuid.UUID
	// PatientID is nil if the act concerns no patient.
	PatientID *uuid.UUID
	// Detail is the new value of a changed setting. It never holds a patient field.
	Detail *string
	At     time.Time
}

// Record stores entry. For a write, pass the transaction's queries, so that both commit together.
func Record(ctx context.Context, queries *store.Queries, actor access.Actor, entry Entry) error {
	err := queries.InsertAuditEntry(ctx, store.InsertAuditEntryParams{
		FacilityID: actor.FacilityID,
		UserID:     actor.UserID,
		Action:     entry.Action,
		ResourceID: entry.ResourceID,
		PatientID:  entry.PatientID,
		Detail:     entry.Detail,
		At:         entry.At,
	})
	if err != nil {
		return fmt.Errorf("audit %s of %s: %w", entry.Action, entry.ResourceID, err)
	}
	return nil
}
