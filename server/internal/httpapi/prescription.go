package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) SubmitPrescription(ctx context.Context, request api.SubmitPrescriptionRequestObject) (api.SubmitPrescriptionResponseObject, error) {
	submitted, err := s.Prescriptions.SubmitPrescription(ctx, getActor(ctx), *request.Body)
	return api.SubmitPrescription201JSONResponse(submitted), err
}

func (s *Server) GetPrescription(ctx context.Context, request api.GetPrescriptionRequestObject) (api.GetPrescriptionResponseObject, error) {
	detail, err := s.Prescriptions.GetPrescription(ctx, getActor(ctx), request.ID, request.Params)
	return api.GetPrescription200JSONResponse(detail), err
}

func (s *Server) SavePrescriptionDraft(ctx context.Context, request api.SavePrescriptionDraftRequestObject) (api.SavePrescriptionDraftResponseObject, error) {
	draft, err := s.Prescriptions.SaveDraft(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SavePrescriptionDraft200JSONResponse(draft), err
}

func (s *Server) DiscardPrescriptionDraft(ctx context.Context, request api.DiscardPrescriptionDraftRequestObject) (api.DiscardPrescriptionDraftResponseObject, error) {
	return api.DiscardPrescriptionDraft204Response{}, s.Prescriptions.DiscardDraft(ctx, getActor(ctx), request.ID)
}

func (s *Server) CancelPrescription(ctx context.Context, request api.CancelPrescriptionRequestObject) (api.CancelPrescriptionResponseObject, error) {
	cancelled, err := s.Prescriptions.CancelPrescription(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.CancelPrescription200JSONResponse(cancelled), err
}
