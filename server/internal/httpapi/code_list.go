package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) SearchCodes(ctx context.Context, request api.SearchCodesRequestObject) (api.SearchCodesResponseObject, error) {
	matches, err := s.CodeLists.SearchCodes(ctx, getActor(ctx), request.Params)
	return api.SearchCodes200JSONResponse(matches), err
}
