package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) CreateVisit(ctx context.Context, request api.CreateVisitRequestObject) (api.CreateVisitResponseObject, error) {
	visit, err := s.Insurance.CreateVisit(ctx, getActor(ctx), *request.Body)
	return api.CreateVisit201JSONResponse(visit), err
}

func (s *Server) FinishVisit(ctx context.Context, request api.FinishVisitRequestObject) (api.FinishVisitResponseObject, error) {
	visit, err := s.Visits.FinishVisit(ctx, getActor(ctx), request.ID, request.Body.Outcome)
	return api.FinishVisit200JSONResponse(visit), err
}
