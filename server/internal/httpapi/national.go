package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) GetNationalSettings(ctx context.Context, _ api.GetNationalSettingsRequestObject) (api.GetNationalSettingsResponseObject, error) {
	settings, err := s.National.GetSettings(ctx, getActor(ctx))
	return api.GetNationalSettings200JSONResponse(settings), err
}

func (s *Server) SaveNationalCredentials(ctx context.Context, request api.SaveNationalCredentialsRequestObject) (api.SaveNationalCredentialsResponseObject, error) {
	return api.SaveNationalCredentials204Response{}, s.National.SaveCredentials(ctx, getActor(ctx), *request.Body)
}

func (s *Server) DeleteNationalCredentials(ctx context.Context, _ api.DeleteNationalCredentialsRequestObject) (api.DeleteNationalCredentialsResponseObject, error) {
	return api.DeleteNationalCredentials204Response{}, s.National.DeleteCredentials(ctx, getActor(ctx))
}

func (s *Server) TestNationalConnection(ctx context.Context, _ api.TestNationalConnectionRequestObject) (api.TestNationalConnectionResponseObject, error) {
	result, err := s.National.TestConnection(ctx, getActor(ctx))
	return api.TestNationalConnection200JSONResponse(result), err
}

func (s *Server) SetClinicianNationalID(ctx context.Context, request api.SetClinicianNationalIDRequestObject) (api.SetClinicianNationalIDResponseObject, error) {
	return api.SetClinicianNationalID204Response{}, s.National.SetClinicianNationalID(ctx, getActor(ctx), request.ID, request.Body.NationalID)
}
