package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) DraftSoapNote(ctx context.Context, request api.DraftSoapNoteRequestObject) (api.DraftSoapNoteResponseObject, error) {
	draft, err := s.Assistant.DraftSoapNote(ctx, getActor(ctx), *request.Body)
	return api.DraftSoapNote200JSONResponse(draft), err
}

func (s *Server) SummarizeHistory(ctx context.Context, request api.SummarizeHistoryRequestObject) (api.SummarizeHistoryResponseObject, error) {
	summary, err := s.Assistant.SummarizeHistory(ctx, getActor(ctx), *request.Body)
	return api.SummarizeHistory200JSONResponse(summary), err
}
