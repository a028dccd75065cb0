package demo

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// loadDictation leaves the doctor an unsigned note that has only a dictation, ready for an AI draft.
func (l *loader) loadDictation(ctx context.Context) error {
	index := slices.IndexFunc(l.visits, func(visit demoVisit) bool { return visit.condition.icd10 == dengue.icd10 && visit.finishesAt.IsZero() })
	if index < 0 {
		return errors.New("load dictation: no active dengue visit exists")
	}
	l.clock.Set(l.now.Add(-10 * time.Minute))
	_, err := l.app.Encounters.SaveEncounter(ctx, l.getActor(api.RoleDoctor), uuid.New(), api.EncounterInput{
		VisitID: l.visits[index].ID, EditSessionID: uuid.New(), Version: 1,
		Dictation: "day 5 of fever, drinking well, no more gum bleeding. abdomen soft, liver edge still tender. " +
			"dengue, likely in the critical phase. continue ringer's lactate. repeat blood count in 12 hours",
	})
	return err
}
