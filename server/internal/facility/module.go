package facility

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/store"
)

var errModuleNotSubscribed = apperr.NewConflict("moduleNotSubscribed", "module is not in the facility's subscription")

// SetModuleEnabled enables a subscribed module, or disables a module. A disabled module keeps its data.
func (s *Service) SetModuleEnabled(ctx context.Context, actor access.Actor, module api.Module, enabled bool) (updated api.Facility, err error) {
	err = s.runLocked(ctx, actor, func(queries *store.Queries, row store.Facility) error {
		updated = convertFacility(row)
		if enabled == slices.Contains(row.EnabledModules, module) {
			return nil
		}
		entry := audit.Entry{Action: "module.enable", ResourceID: row.ID, Detail: new(string(module)), At: s.now()}
		switch {
		case !enabled:
			entry.Action = "module.disable"
			updated.EnabledModules = slices.DeleteFunc(row.EnabledModules, func(other api.Module) bool { return other == module })
		case slices.Contains(row.SubscribedModules, module):
			updated.EnabledModules = intersect(AllModules, append(row.EnabledModules, module))
		default:
			return errModuleNotSubscribed
		}
		if err := queries.SetEnabledModules(ctx, store.SetEnabledModulesParams{ID: row.ID, EnabledModules: updated.EnabledModules}); err != nil {
			return fmt.Errorf("set modules of facility %s: %w", row.ID, err)
		}
		return audit.Record(ctx, queries, actor, entry)
	})
	return updated, err
}

// SetSubscription is the operator's change of the modules that a facility may enable. It disables every other module.
func (s *Service) SetSubscription(ctx context.Context, facilityID uuid.UUID, modules []api.Module) error {
	operator := access.Actor{FacilityID: facilityID}
	err := s.runLocked(ctx, operator, func(queries *store.Queries, row store.Facility) error {
		subscribed := intersect(AllModules, modules)
		err := queries.SetSubscription(ctx, store.SetSubscriptionParams{
			ID: facilityID, SubscribedModules: subscribed, EnabledModules: intersect(row.EnabledModules, subscribed),
		})
		if err != nil {
			return fmt.Errorf("set subscription of facility %s: %w", facilityID, err)
		}
		return audit.Record(ctx, queries, operator, audit.Entry{Action: "subscription.set", ResourceID: facilityID, Detail: new(JoinNames(subscribed)), At: s.now()})
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("no facility has the ID %s", facilityID)
	}
	return err
}

// ParseModules parses "all", "none" or a comma-separated list of modules, ignoring letter case and white space.
func ParseModules(text string) ([]api.Module, error) {
	switch strings.ToLower(strings.TrimSpace(text)) {
	case "all":
		return AllModules, nil
	case "none":
		return []api.Module{}, nil
	}
	var modules []api.Module
	for name := range strings.SplitSeq(text, ",") {
		index := slices.IndexFunc(AllModules, func(module api.Module) bool { return strings.EqualFold(string(module), strings.TrimSpace(name)) })
		if index < 0 {
			return nil, fmt.Errorf("unknown module %q: expected all, none or a list of %s", name, JoinNames(AllModules))
		}
		modules = append(modules, AllModules[index])
	}
	return modules, nil
}

// JoinNames returns names separated by commas.
func JoinNames[Name ~string](names []Name) string {
	return strings.Join(store.ConvertRows(names, func(name Name) string { return string(name) }), ",")
}

// intersect returns the elements of ordered that occur in selected, in the order of ordered. The result is never nil.
func intersect[Element comparable](ordered, selected []Element) []Element {
	return slices.DeleteFunc(append([]Element{}, ordered...), func(element Element) bool { return !slices.Contains(selected, element) })
}
