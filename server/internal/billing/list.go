package billing

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

const pageSize = 30

// ListBills returns the matches of params.Search, or else one page of params.Filter, with today's totals.
func (s *Service) ListBills(ctx context.Context, actor access.Actor, params api.ListBillsParams) (list api.BillList, err error) {
	queries := store.New(s.pool)
	var billIDs []uuid.UUID
	if search := normalize.Optional(params.Search); search != nil {
		billIDs, err = searchBillIDs(ctx, queries, actor, *search)
	} else {
		billIDs, list.NextCursor, err = listBillIDs(ctx, queries, actor, params)
	}
	if err != nil {
		return list, fmt.Errorf("list bills: %w", err)
	}
	rows, err := listSummaryRows(ctx, queries, actor, billIDs)
	if err != nil {
		return list, err
	}
	list.Items = store.ConvertRows(rows, convertSummary)

	dayStart := actor.StartOfDay(actor.LocalDate(s.now()))
	totals, err := queries.SumPaymentsByMethod(ctx, store.SumPaymentsByMethodParams{
		FacilityID: actor.FacilityID, FromTime: dayStart, ToTime: dayStart.AddDate(0, 0, 1),
	})
	if err != nil {
		return list, fmt.Errorf("sum today's payments: %w", err)
	}
	list.Today = store.ConvertRows(totals, func(row store.SumPaymentsByMethodRow) api.PaymentTotal {
		return api.PaymentTotal{Method: api.PaymentMethod(row.Method), BillCount: row.BillCount, Total: row.Total}
	})
	return list, nil
}

func listBillIDs(ctx context.Context, queries *store.Queries, actor access.Actor, params api.ListBillsParams) ([]uuid.UUID, *string, error) {
	filter := api.BillFilterDue
	if params.Filter != nil {
		filter = *params.Filter
	}
	start, err := cursor.Decode(params.Cursor, cursor.Latest)
	if err != nil {
		return nil, nil, err
	}

	var positions []cursor.Position
	if filter == api.BillFilterSettled {
		var rows []store.ListSettledBillIDsRow
		rows, err = queries.ListSettledBillIDs(ctx, store.ListSettledBillIDsParams{
			FacilityID: actor.FacilityID, BeforeTime: start.Time, BeforeID: start.ID, RowLimit: pageSize + 1,
		})
		positions = store.ConvertRows(rows, func(row store.ListSettledBillIDsRow) cursor.Position {
			return cursor.Position{Time: row.At, ID: row.ID}
		})
	} else {
		var rows []store.ListUnsettledBillIDsRow
		rows, err = queries.ListUnsettledBillIDs(ctx, store.ListUnsettledBillIDsParams{
			FacilityID: actor.FacilityID, InCare: filter == api.BillFilterInCare, BeforeTime: start.Time, BeforeID: start.ID, RowLimit: pageSize + 1,
		})
		positions = store.ConvertRows(rows, func(row store.ListUnsettledBillIDsRow) cursor.Position {
			return cursor.Position{Time: row.At, ID: row.ID}
		})
	}
	page, nextCursor := cursor.CutPage(positions, pageSize, func(position cursor.Position) cursor.Position { return position })
	return store.ConvertRows(page, func(position cursor.Position) uuid.UUID { return position.ID }), nextCursor, err
}

func searchBillIDs(ctx context.Context, queries *store.Queries, actor access.Actor, text string) ([]uuid.UUID, error) {
	words := normalize.Words(text)
	if len(words) == 0 {
		return nil, nil
	}
	params := store.SearchBillIDsParams{
		FacilityID:   actor.FacilityID,
		NamePatterns: store.ConvertRows(words, func(word string) string { return "%" + word + "%" }),
		RowLimit:     pageSize,
	}
	digits, hasPrefix := strings.CutPrefix(strings.Join(words, ""), "b")
	if number, err := strconv.ParseInt(digits, 10, 32); hasPrefix && err == nil {
		params.Number = int(number)
		return queries.SearchBillIDs(ctx, params)
	}
	patients, err := patient.Search(ctx, queries, actor.FacilityID, text)
	if err != nil {
		return nil, err
	}
	params.PatientIds = store.ConvertRows(patients, func(row store.Patient) uuid.UUID { return row.ID })
	return queries.SearchBillIDs(ctx, params)
}

// listSummaryRows returns one row for each of billIDs, in their order.
func listSummaryRows(ctx context.Context, queries *store.Queries, actor access.Actor, billIDs []uuid.UUID) ([]store.ListBillSummariesRow, error) {
	rows, err := queries.ListBillSummaries(ctx, store.ListBillSummariesParams{FacilityID: actor.FacilityID, Ids: billIDs})
	if err != nil {
		return nil, fmt.Errorf("list bill summaries: %w", err)
	}
	return rows, nil
}

func convertSummary(row store.ListBillSummariesRow) api.BillSummary {
	return api.BillSummary{
		ID:            row.ID,
		VisitID:       row.VisitDetail.ID,
		Patient:       patient.ConvertIdentity(row.Patient),
		Visit:         visit.Convert(row.VisitDetail),
		Supplementary: row.Supplementary,
		Status:        api.BillStatus(row.Status),
		Total:         row.Total,
		UnpricedCount: row.UnpricedCount,
		Method:        (*api.PaymentMethod)(row.Method),
		SettledAt:     row.SettledAt,
	}
}
