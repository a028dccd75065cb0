package order

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

// queueRow is the shape that the rows of all three queue queries have.
type queueRow = store.ListOpenOrdersRow

// ListQueue returns one page of the actor's open, completed or unreviewed orders.
func (s *Service) ListQueue(ctx context.Context, actor access.Actor, params api.ListOrdersParams) (api.OrderQueue, error) {
	queries := store.New(s.pool)
	actorScope, err := getScope(ctx, queries, actor)
	if err != nil {
		return api.OrderQueue{}, err
	}
	queue := api.OrderQueue{Kinds: store.ConvertRows(actorScope.kinds, func(kind string) api.OrderKind { return api.OrderKind(kind) })}
	if params.Kind != nil {
		actorScope.kinds = slices.DeleteFunc(actorScope.kinds, func(kind string) bool { return kind != string(*params.Kind) })
	}

	var rows []queueRow
	if params.Status == nil || *params.Status == api.OrderFilterOpen {
		rows, queue.NextCursor, err = listOpenRows(ctx, queries, actor, actorScope, params.Cursor)
	} else {
		rows, queue.NextCursor, err = listCompletedRows(ctx, queries, actor, actorScope, *params.Status, params.Cursor)
	}
	if err != nil {
		return api.OrderQueue{}, err
	}

	identities, err := patient.GetIdentities(ctx, queries, actor.FacilityID, store.ConvertRows(rows, func(row queueRow) uuid.UUID { return row.PatientID }))
	queue.Items = store.ConvertRows(rows, func(row queueRow) api.OrderQueueItem {
		return api.OrderQueueItem{Order: convertOrder(row.OrderDetail), Patient: identities[row.PatientID], UnitName: row.UnitName, Bed: row.BedName}
	})
	return queue, err
}

func listOpenRows(ctx context.Context, queries *store.Queries, actor access.Actor, actorScope scope, encodedCursor *string) ([]queueRow, *string, error) {
	position, err := cursor.Decode(encodedCursor, cursor.Position{})
	if err != nil {
		return nil, nil, err
	}
	rows, err := queries.ListOpenOrders(ctx, store.ListOpenOrdersParams{
		FacilityID: actor.FacilityID, UserID: actor.UserID, Kinds: actorScope.kinds, UnitIds: actorScope.unitIDs,
		AfterRank: int64(position.Number), AfterTime: position.Time, AfterID: position.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list open orders: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row queueRow) cursor.Position {
		rank := 1
		if row.OrderDetail.Urgent {
			rank = 0
		}
		return cursor.Position{Number: rank, Time: row.OrderDetail.OrderedAt, ID: row.OrderDetail.ID}
	})
	return rows, nextCursor, nil
}

func listCompletedRows(ctx context.Context, queries *store.Queries, actor access.Actor, actorScope scope, filter api.OrderFilter, encodedCursor *string) ([]queueRow, *string, error) {
	position, err := cursor.Decode(encodedCursor, cursor.Latest)
	if err != nil {
		return nil, nil, err
	}
	var rows []queueRow
	switch {
	case filter == api.OrderFilterCompleted:
		var completedRows []store.ListCompletedOrdersRow
		completedRows, err = queries.ListCompletedOrders(ctx, store.ListCompletedOrdersParams{
			FacilityID: actor.FacilityID, UserID: actor.UserID, Kinds: actorScope.kinds, UnitIds: actorScope.unitIDs,
			BeforeTime: position.Time, BeforeID: position.ID, RowLimit: pageSize + 1,
		})
		rows = store.ConvertRows(completedRows, func(row store.ListCompletedOrdersRow) queueRow { return queueRow(row) })
	case actor.HasRole(api.RoleDoctor):
		var unreviewedRows []store.ListUnreviewedOrdersRow
		unreviewedRows, err = queries.ListUnreviewedOrders(ctx, store.ListUnreviewedOrdersParams{
			FacilityID: actor.FacilityID, UserID: actor.UserID, Kinds: actorScope.kinds,
			BeforeTime: position.Time, BeforeID: position.ID, RowLimit: pageSize + 1,
		})
		rows = store.ConvertRows(unreviewedRows, func(row store.ListUnreviewedOrdersRow) queueRow { return queueRow(row) })
	default:
		return nil, nil, apperr.ErrForbidden
	}
	if err != nil {
		return nil, nil, fmt.Errorf("list %s orders: %w", filter, err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row queueRow) cursor.Position {
		return cursor.Position{Time: *row.OrderDetail.CompletedAt, ID: row.OrderDetail.ID}
	})
	return rows, nextCursor, nil
}

// AddHomeCounts sets the lengths of the actor's open and unreviewed lists.
func AddHomeCounts(ctx context.Context, queries *store.Queries, actor access.Actor, _ time.Time, counts *api.HomeCounts) error {
	if !actor.HasRole(api.RoleDoctor, api.RoleNurse, api.RoleLabStaff) || !actor.HasModule(api.ModuleLaboratory, api.ModuleRadiology) {
		return nil
	}
	actorScope, err := getScope(ctx, queries, actor)
	if err != nil {
		return err
	}
	isDoctor := actor.HasRole(api.RoleDoctor)
	row, err := queries.CountOrders(ctx, store.CountOrdersParams{
		FacilityID: actor.FacilityID, UserID: actor.UserID, Kinds: actorScope.kinds, UnitIds: actorScope.unitIDs, IsDoctor: isDoctor,
	})
	if err != nil {
		return fmt.Errorf("count orders: %w", err)
	}
	counts.OpenOrders = &row.OpenCount
	if isDoctor {
		counts.UnreviewedResults = &row.UnreviewedCount
	}
	return nil
}
