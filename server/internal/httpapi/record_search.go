package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) SearchPatientRecord(ctx context.Context, request api.SearchPatientRecordRequestObject) (api.SearchPatientRecordResponseObject, error) {
	matches, err := s.Charts.SearchRecord(ctx, getActor(ctx), request.ID, request.Params)
	return api.SearchPatientRecord200JSONResponse(matches), err
}
