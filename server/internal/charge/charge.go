// Package charge writes bill lines. Package billing settles the bills.
//
// Each function takes the queries of the caller's transaction and acquires the visit's row lock,
// which serializes it with a payment.
package charge

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/store"
)

// Kind is the category of a charge.
type Kind string

// The kinds of charge.
const (
	KindConsultation Kind = "consultation"
	KindTest         Kind = "test"
	KindProcedure    Kind = "procedure"
	KindMedicine     Kind = "medicine"
	KindBedDay       Kind = "bedDay"
	KindOther        Kind = "other"
)

// Line is one charge.
type Line struct {
	VisitID uuid.UUID
	Kind    Kind
	// SourceID identifies what caused the charge, such as an order or a prescription item. A consultation's is VisitID.
	SourceID    uuid.UUID
	Description string
	Quantity    int
	// UnitPrice is in whole rupiah. If it is nil, the bill cannot be settled until the cashier sets a price.
	UnitPrice *int64
	At        time.Time
}

// Add writes line to the visit's open bill, which is a new supplementary bill if the earlier one is invoiced or settled.
// It does nothing if the billing module is off, or if line.Kind and line.SourceID were already charged.
func Add(ctx context.Context, queries *store.Queries, actor access.Actor, line Line) error {
	if !actor.HasModule(api.ModuleBilling) {
		return nil
	}
	visit, err := lockVisit(ctx, queries, actor, line.VisitID)
	if err != nil {
		return err
	}
	if _, exists, err := findCharge(ctx, queries, actor, line.Kind, line.SourceID); exists || err != nil {
		return err
	}
	billID, err := EnsureOpenBill(ctx, queries, actor, line.VisitID, line.At)
	if err != nil {
		return err
	}
	return AddToBill(ctx, queries, actor, visit, billID, line)
}

// AddToBill writes line to billID, an unsettled bill of a visit that the caller has locked.
func AddToBill(ctx context.Context, queries *store.Queries, actor access.Actor, visit store.Visit, billID uuid.UUID, line Line) error {
	lineID, err := queries.InsertBillLine(ctx, store.InsertBillLineParams{
		FacilityID:  actor.FacilityID,
		BillID:      billID,
		Kind:        string(line.Kind),
		SourceID:    line.SourceID,
		Description: line.Description,
		Quantity:    line.Quantity,
		UnitPrice:   line.UnitPrice,
		CreatedAt:   line.At,
	})
	if err != nil {
		return fmt.Errorf("insert %s charge for source %s: %w", line.Kind, line.SourceID, err)
	}
	return audit.Record(ctx, queries, actor, audit.Entry{Action: "charge.add", ResourceID: lineID, PatientID: &visit.PatientID, At: line.At})
}

// Void removes the charge of kind and sourceID, if there is one, from its bill's total.
// A settled bill keeps its total, and its line only records reason.
func Void(ctx context.Context, queries *store.Queries, actor access.Actor, kind Kind, sourceID uuid.UUID, reason string, at time.Time) error {
	unlockedLine, exists, err := findCharge(ctx, queries, actor, kind, sourceID)
	if !exists {
		return err
	}
	visit, err := lockVisit(ctx, queries, actor, unlockedLine.VisitID)
	if err != nil {
		return err
	}
	// Read again: a payment may have committed while this transaction waited for the lock.
	line, _, err := findCharge(ctx, queries, actor, kind, sourceID)
	if err != nil || line.VoidReason != nil {
		return err
	}
	voidedAt := &at
	if line.BillStatus == "paid" || line.BillStatus == "claimed" {
		voidedAt = nil
	}
	err = queries.VoidBillLine(ctx, store.VoidBillLineParams{FacilityID: actor.FacilityID, ID: line.ID, VoidedAt: voidedAt, VoidReason: reason})
	if err != nil {
		return fmt.Errorf("void bill line %s: %w", line.ID, err)
	}
	err = queries.CancelEmptySupplementaryBill(ctx, store.CancelEmptySupplementaryBillParams{FacilityID: actor.FacilityID, ID: line.BillID})
	if err != nil {
		return fmt.Errorf("cancel empty bill %s: %w", line.BillID, err)
	}
	return audit.Record(ctx, queries, actor, audit.Entry{Action: "charge.void", ResourceID: line.ID, PatientID: &visit.PatientID, At: at})
}

// VoidVisit voids every charge of a visit, which the caller has locked and is cancelling, and cancels its bill.
func VoidVisit(ctx context.Context, queries *store.Queries, actor access.Actor, visitID uuid.UUID, reason string, at time.Time) error {
	sources, err := queries.ListVisitChargeSources(ctx, store.ListVisitChargeSourcesParams{FacilityID: actor.FacilityID, VisitID: visitID})
	if err != nil {
		return fmt.Errorf("list charges of visit %s: %w", visitID, err)
	}
	for _, source := range sources {
		if err := Void(ctx, queries, actor, Kind(source.Kind), source.SourceID, reason, at); err != nil {
			return err
		}
	}
	if err := queries.CancelVisitBills(ctx, store.CancelVisitBillsParams{FacilityID: actor.FacilityID, VisitID: visitID}); err != nil {
		return fmt.Errorf("cancel bills of visit %s: %w", visitID, err)
	}
	return nil
}

// EnsureOpenBill returns the ID of the open bill of a visit that the caller has locked, and creates one if there is none.
func EnsureOpenBill(ctx context.Context, queries *store.Queries, actor access.Actor, visitID uuid.UUID, at time.Time) (uuid.UUID, error) {
	billID, err := queries.GetOpenBillID(ctx, store.GetOpenBillIDParams{FacilityID: actor.FacilityID, VisitID: visitID})
	if errors.Is(err, pgx.ErrNoRows) {
		billID, err = queries.InsertBill(ctx, store.InsertBillParams{FacilityID: actor.FacilityID, VisitID: visitID, CreatedAt: at})
	}
	if err != nil {
		return billID, fmt.Errorf("open bill of visit %s: %w", visitID, err)
	}
	return billID, nil
}

// lockVisit duplicates visit.Lock because package visit imports this package.
func lockVisit(ctx context.Context, queries *store.Queries, actor access.Actor, visitID uuid.UUID) (store.Visit, error) {
	visit, err := queries.LockVisit(ctx, store.LockVisitParams{FacilityID: actor.FacilityID, ID: visitID})
	if err != nil {
		return visit, fmt.Errorf("lock visit %s for a charge: %w", visitID, err)
	}
	return visit, nil
}

func findCharge(ctx context.Context, queries *store.Queries, actor access.Actor, kind Kind, sourceID uuid.UUID) (line store.GetChargeBySourceRow, exists bool, err error) {
	line, err = queries.GetChargeBySource(ctx, store.GetChargeBySourceParams{FacilityID: actor.FacilityID, Kind: string(kind), SourceID: sourceID})
	if errors.Is(err, pgx.ErrNoRows) {
		return line, false, nil
	}
	if err != nil {
		return line, false, fmt.Errorf("get %s charge for source %s: %w", kind, sourceID, err)
	}
	return line, true, nil
}
