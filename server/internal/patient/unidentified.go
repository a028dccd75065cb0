package patient

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// aliasWords make the names of patients who arrive together sound different, which consecutive numbers do not.
// The spelling alphabet's personal and place names are left out, because they would read as facts about the patient.
var aliasWords = []string{
	"Alfa", "Bravo", "Delta", "Echo", "Foxtrot", "Golf", "Kilo", "Sierra", "Tango", "Uniform", "Yankee", "Zulu",
}

// CreateUnidentifiedPatient registers a patient under a generated name, such as "Pasien X Bravo", and an estimated age.
func (s *Service) CreateUnidentifiedPatient(ctx context.Context, actor access.Actor, input api.UnidentifiedPatientInput) (api.Patient, error) {
	return s.createOnce(ctx, actor, input.ID, input, func(queries *store.Queries, recordNumber int) error {
		params := buildInsertParams(actor, api.PatientInput{
			ID:                 input.ID,
			Name:               "Pasien X " + aliasWords[(recordNumber-1)%len(aliasWords)],
			Sex:                input.Sex,
			BirthDate:          types.Date{Time: actor.LocalDate(s.now()).AddDate(-input.EstimatedAge, 0, 0)},
			BirthDateEstimated: true,
		}, recordNumber, s.now())
		params.Unidentified = true
		return s.insertPatient(ctx, queries, actor, params)
	})
}
