package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) ListPatients(ctx context.Context, request api.ListPatientsRequestObject) (api.ListPatientsResponseObject, error) {
	page, err := s.Worklist.ListPatients(ctx, getActor(ctx), request.Params)
	return api.ListPatients200JSONResponse(page), err
}

func (s *Server) CreatePatient(ctx context.Context, request api.CreatePatientRequestObject) (api.CreatePatientResponseObject, error) {
	patient, err := s.Patients.CreatePatient(ctx, getActor(ctx), *request.Body)
	return api.CreatePatient201JSONResponse(patient), err
}

func (s *Server) GetPatient(ctx context.Context, request api.GetPatientRequestObject) (api.GetPatientResponseObject, error) {
	patient, err := s.Patients.GetPatient(ctx, getActor(ctx), request.ID)
	return api.GetPatient200JSONResponse(patient), err
}

func (s *Server) AddAllergy(ctx context.Context, request api.AddAllergyRequestObject) (api.AddAllergyResponseObject, error) {
	allergies, err := s.Patients.AddAllergy(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AddAllergy201JSONResponse(allergies), err
}

func (s *Server) RemoveAllergy(ctx context.Context, request api.RemoveAllergyRequestObject) (api.RemoveAllergyResponseObject, error) {
	allergies, err := s.Patients.RemoveAllergy(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.RemoveAllergy200JSONResponse(allergies), err
}

func (s *Server) ConfirmNoKnownAllergies(ctx context.Context, request api.ConfirmNoKnownAllergiesRequestObject) (api.ConfirmNoKnownAllergiesResponseObject, error) {
	allergies, err := s.Patients.ConfirmNoKnownAllergies(ctx, getActor(ctx), request.ID)
	return api.ConfirmNoKnownAllergies200JSONResponse(allergies), err
}
