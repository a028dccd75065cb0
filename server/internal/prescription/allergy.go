package prescription

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/drug"
	"selasar.id/server/internal/store"
)

var errUnacknowledged = apperr.NewConflict("allergyUnacknowledged", "a medicine matches an allergy that is not in acknowledgedAllergyIds")

// ListAllergies returns the current allergies of the patients of visitIDs, by visit.
func ListAllergies(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID) (store.Groups[store.ListAllergiesOfVisitsRow], error) {
	if len(visitIDs) == 0 {
		return nil, nil
	}
	rows, err := queries.ListAllergiesOfVisits(ctx, store.ListAllergiesOfVisitsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs})
	if err != nil {
		return nil, fmt.Errorf("list allergies of visits: %w", err)
	}
	return store.GroupRows(rows, func(row store.ListAllergiesOfVisitsRow) uuid.UUID { return row.VisitID }), nil
}

// AppendWarnings appends a warning for each of allergies that matches the medicine and has none in warnings yet.
func AppendWarnings(warnings []api.AllergyWarning, allergies []store.ListAllergiesOfVisitsRow, name, ingredients string) []api.AllergyWarning {
	for _, allergy := range allergies {
		if slices.ContainsFunc(warnings, func(warning api.AllergyWarning) bool { return warning.AllergyID == allergy.ID }) {
			continue
		}
		if match, isMatch := drug.MatchAllergy(allergy.Substance, name+" "+ingredients); isMatch {
			warnings = append(warnings, api.AllergyWarning{AllergyID: allergy.ID, Substance: allergy.Substance, Match: match})
		}
	}
	return warnings
}

// Acknowledge records the actor's acknowledgement of the open warnings of line that allergyIDs name, and updates line.
func Acknowledge(ctx context.Context, queries *store.Queries, actor access.Actor, line *api.PrescriptionLine, allergyIDs []uuid.UUID, now time.Time) error {
	if len(allergyIDs) == 0 || !slices.ContainsFunc(line.AllergyWarnings, isUnacknowledged) {
		return nil
	}
	member, err := queries.GetMember(ctx, store.GetMemberParams{FacilityID: actor.FacilityID, UserID: actor.UserID})
	if err != nil {
		return fmt.Errorf("get member %s: %w", actor.UserID, err)
	}
	for index := range line.AllergyWarnings {
		if warning := &line.AllergyWarnings[index]; isUnacknowledged(*warning) && slices.Contains(allergyIDs, warning.AllergyID) {
			warning.AcknowledgedByID, warning.AcknowledgedByName, warning.AcknowledgedAt = &actor.UserID, &member.DisplayName, new(now.UTC())
		}
	}
	err = queries.SetAcknowledgedWarnings(ctx, store.SetAcknowledgedWarningsParams{
		FacilityID: actor.FacilityID, ID: line.ID, AcknowledgedWarnings: slices.DeleteFunc(slices.Clone(line.AllergyWarnings), isUnacknowledged),
	})
	if err != nil {
		return fmt.Errorf("store acknowledgements of prescription line %s: %w", line.ID, err)
	}
	return nil
}

// RequireAcknowledged returns a conflict that lists the unacknowledged warnings of checked, if it has any.
func RequireAcknowledged(checked api.Prescription) error {
	var warnings []map[string]any
	for lineIndex, line := range checked.Items {
		for _, warning := range line.AllergyWarnings {
			if isUnacknowledged(warning) {
				warnings = append(warnings, map[string]any{"lineIndex": lineIndex, "allergyId": warning.AllergyID, "match": warning.Match})
			}
		}
	}
	if len(warnings) > 0 {
		return errUnacknowledged.WithDetails(map[string]any{"warnings": warnings})
	}
	return nil
}

func isUnacknowledged(warning api.AllergyWarning) bool {
	return warning.AcknowledgedAt == nil
}
