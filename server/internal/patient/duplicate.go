package patient

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

const maxDuplicateCount = 5

var errPossibleDuplicate = apperr.NewConflict("possibleDuplicate", "other records have a similar name and the same birthDate, or the same insuranceNo")

// checkDuplicates refuses another patient's national ID, and a resemblance unless input.AllowDuplicate is set.
// The error's details list the surviving records concerned.
func checkDuplicates(ctx context.Context, queries *store.Queries, actor access.Actor, input api.PatientInput) error {
	candidates, err := queries.ListDuplicateCandidates(ctx, store.ListDuplicateCandidatesParams{
		FacilityID: actor.FacilityID, BirthDate: input.BirthDate.Time, NationalID: input.NationalID, InsuranceNo: input.InsuranceNo,
	})
	if err != nil {
		return fmt.Errorf("list duplicate candidates of patient %s: %w", input.ID, err)
	}
	var duplicateIDs []uuid.UUID
	for _, candidate := range candidates {
		survivorID := *cmp.Or(candidate.MergedIntoID, &candidate.ID)
		switch {
		case survivorID == input.ID:
		case isSameIdentifier(candidate.NationalID, input.NationalID):
			return errNationalIDTaken.WithDetails(map[string]any{"patientIds": []uuid.UUID{survivorID}})
		case isSameIdentifier(candidate.InsuranceNo, input.InsuranceNo) || isSimilarName(candidate.Name, input.Name):
			duplicateIDs = append(duplicateIDs, survivorID)
		}
	}
	if duplicateIDs = removeDuplicates(duplicateIDs); input.AllowDuplicate || len(duplicateIDs) == 0 {
		return nil
	}
	return errPossibleDuplicate.WithDetails(map[string]any{"patientIds": duplicateIDs[:min(len(duplicateIDs), maxDuplicateCount)]})
}

func isSameIdentifier(a, b *string) bool {
	return a != nil && b != nil && *a == *b
}

// isSimilarName reports whether, in canonical spelling, one name has all words of the other or is one typo from it.
func isSimilarName(a, b string) bool {
	wordsA, wordsB := store.ConvertRows(normalize.Words(a), getCanonicalWord), store.ConvertRows(normalize.Words(b), getCanonicalWord)
	return containsAll(wordsA, wordsB) || containsAll(wordsB, wordsA) || isWithinOneEdit(strings.Join(wordsA, ""), strings.Join(wordsB, ""))
}

func containsAll(words, subset []string) bool {
	return !slices.ContainsFunc(subset, func(word string) bool { return !slices.Contains(words, word) })
}

// isWithinOneEdit reports whether at most one deletion, insertion, substitution or transposition turns a into b.
func isWithinOneEdit(a, b string) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for a != "" && b != "" && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	isTransposition := len(a) == 2 && len(b) == 2 && a[0] == b[1] && a[1] == b[0]
	return (len(a) <= 1 && len(b) <= 1) || isTransposition
}
