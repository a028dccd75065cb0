package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) CreateUnidentifiedPatient(ctx context.Context, request api.CreateUnidentifiedPatientRequestObject) (api.CreateUnidentifiedPatientResponseObject, error) {
	patient, err := s.Patients.CreateUnidentifiedPatient(ctx, getActor(ctx), *request.Body)
	return api.CreateUnidentifiedPatient201JSONResponse(patient), err
}

func (s *Server) UpdatePatient(ctx context.Context, request api.UpdatePatientRequestObject) (api.UpdatePatientResponseObject, error) {
	patient, err := s.Patients.UpdatePatient(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePatient200JSONResponse(patient), err
}

func (s *Server) GetRegistration(ctx context.Context, request api.GetRegistrationRequestObject) (api.GetRegistrationResponseObject, error) {
	record, err := s.Registration.GetRegistration(ctx, getActor(ctx), request.ID)
	return api.GetRegistration200JSONResponse(record), err
}

func (s *Server) MergePatients(ctx context.Context, request api.MergePatientsRequestObject) (api.MergePatientsResponseObject, error) {
	record, err := s.Registration.MergePatients(ctx, getActor(ctx), *request.Body)
	return api.MergePatients201JSONResponse(record), err
}

func (s *Server) UndoPatientMerge(ctx context.Context, request api.UndoPatientMergeRequestObject) (api.UndoPatientMergeResponseObject, error) {
	record, err := s.Registration.UndoMerge(ctx, getActor(ctx), request.ID)
	return api.UndoPatientMerge200JSONResponse(record), err
}

func (s *Server) ListVisits(ctx context.Context, request api.ListVisitsRequestObject) (api.ListVisitsResponseObject, error) {
	page, err := s.Registration.ListVisits(ctx, getActor(ctx), request.Params)
	return api.ListVisits200JSONResponse(page), err
}

func (s *Server) MoveVisit(ctx context.Context, request api.MoveVisitRequestObject) (api.MoveVisitResponseObject, error) {
	visit, err := s.Visits.MoveVisit(ctx, getActor(ctx), request.ID, *request.Body)
	return api.MoveVisit201JSONResponse(visit), err
}

func (s *Server) CancelVisit(ctx context.Context, request api.CancelVisitRequestObject) (api.CancelVisitResponseObject, error) {
	visit, err := s.Visits.CancelVisit(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.CancelVisit200JSONResponse(visit), err
}
