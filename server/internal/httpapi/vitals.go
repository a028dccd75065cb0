package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) RecordVitals(ctx context.Context, request api.RecordVitalsRequestObject) (api.RecordVitalsResponseObject, error) {
	reading, err := s.Vitals.RecordVitals(ctx, getActor(ctx), *request.Body)
	return api.RecordVitals201JSONResponse(reading), err
}

func (s *Server) VoidVitals(ctx context.Context, request api.VoidVitalsRequestObject) (api.VoidVitalsResponseObject, error) {
	reading, err := s.Vitals.VoidVitals(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.VoidVitals200JSONResponse(reading), err
}

func (s *Server) ListVitals(ctx context.Context, request api.ListVitalsRequestObject) (api.ListVitalsResponseObject, error) {
	page, err := s.Vitals.ListVitals(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListVitals200JSONResponse(page), err
}

func (s *Server) SetSpo2Scale(ctx context.Context, request api.SetSpo2ScaleRequestObject) (api.SetSpo2ScaleResponseObject, error) {
	return api.SetSpo2Scale204Response{}, s.Vitals.SetSpo2Scale(ctx, getActor(ctx), request.ID, request.Body.Spo2Scale)
}

func (s *Server) ListAlerts(ctx context.Context, _ api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	alerts, err := s.Alerts.ListOpenAlerts(ctx, getActor(ctx))
	return api.ListAlerts200JSONResponse{Items: alerts}, err
}

func (s *Server) RespondToAlert(ctx context.Context, request api.RespondToAlertRequestObject) (api.RespondToAlertResponseObject, error) {
	return api.RespondToAlert204Response{}, s.Alerts.RespondToAlert(ctx, getActor(ctx), request.ID, *request.Body)
}
