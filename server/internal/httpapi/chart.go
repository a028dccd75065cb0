package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) GetPatientHistory(ctx context.Context, request api.GetPatientHistoryRequestObject) (api.GetPatientHistoryResponseObject, error) {
	chart, err := s.Charts.GetHistory(ctx, getActor(ctx), request.ID, request.Params)
	return api.GetPatientHistory200JSONResponse(chart), err
}

func (s *Server) GetVisitRecord(ctx context.Context, request api.GetVisitRecordRequestObject) (api.GetVisitRecordResponseObject, error) {
	chart, err := s.Charts.GetVisitRecord(ctx, getActor(ctx), request.ID, request.Params)
	return api.GetVisitRecord200JSONResponse(chart), err
}

func (s *Server) RecordChartOpen(ctx context.Context, request api.RecordChartOpenRequestObject) (api.RecordChartOpenResponseObject, error) {
	return api.RecordChartOpen204Response{}, s.Charts.RecordChartOpen(ctx, getActor(ctx), *request.Body)
}
