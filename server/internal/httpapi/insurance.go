package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) CheckEligibility(ctx context.Context, request api.CheckEligibilityRequestObject) (api.CheckEligibilityResponseObject, error) {
	eligibility, err := s.Insurance.CheckEligibility(ctx, getActor(ctx), *request.Body)
	return api.CheckEligibility200JSONResponse(eligibility), err
}

func (s *Server) GetVisitInsurance(ctx context.Context, request api.GetVisitInsuranceRequestObject) (api.GetVisitInsuranceResponseObject, error) {
	insurance, err := s.Insurance.GetVisitInsurance(ctx, getActor(ctx), request.ID)
	return api.GetVisitInsurance200JSONResponse(insurance), err
}

func (s *Server) RecheckEligibility(ctx context.Context, request api.RecheckEligibilityRequestObject) (api.RecheckEligibilityResponseObject, error) {
	insurance, err := s.Insurance.RecheckEligibility(ctx, getActor(ctx), request.ID)
	return api.RecheckEligibility200JSONResponse(insurance), err
}

func (s *Server) SetSep(ctx context.Context, request api.SetSepRequestObject) (api.SetSepResponseObject, error) {
	insurance, err := s.Insurance.SetSep(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SetSep200JSONResponse(insurance), err
}

func (s *Server) ChangePayer(ctx context.Context, request api.ChangePayerRequestObject) (api.ChangePayerResponseObject, error) {
	insurance, err := s.Insurance.ChangePayer(ctx, getActor(ctx), request.ID, request.Body.Payer)
	return api.ChangePayer200JSONResponse(insurance), err
}

func (s *Server) GetInsuranceSettings(ctx context.Context, _ api.GetInsuranceSettingsRequestObject) (api.GetInsuranceSettingsResponseObject, error) {
	settings, err := s.Insurance.GetSettings(ctx, getActor(ctx))
	return api.GetInsuranceSettings200JSONResponse(settings), err
}

func (s *Server) SaveInsuranceCredentials(ctx context.Context, request api.SaveInsuranceCredentialsRequestObject) (api.SaveInsuranceCredentialsResponseObject, error) {
	settings, err := s.Insurance.SaveCredentials(ctx, getActor(ctx), *request.Body)
	return api.SaveInsuranceCredentials200JSONResponse(settings), err
}

func (s *Server) TestInsuranceConnection(ctx context.Context, _ api.TestInsuranceConnectionRequestObject) (api.TestInsuranceConnectionResponseObject, error) {
	return api.TestInsuranceConnection204Response{}, s.Insurance.TestConnection(ctx, getActor(ctx))
}
