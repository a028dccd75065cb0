package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) CreateFacility(ctx context.Context, request api.CreateFacilityRequestObject) (api.CreateFacilityResponseObject, error) {
	created, err := s.Facilities.CreateFacility(ctx, getActor(ctx), *request.Body)
	return api.CreateFacility201JSONResponse(created), err
}

func (s *Server) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	home, err := s.Home.GetHome(ctx, getActor(ctx))
	return api.GetHome200JSONResponse(home), err
}

func (s *Server) ListUnits(ctx context.Context, _ api.ListUnitsRequestObject) (api.ListUnitsResponseObject, error) {
	units, err := s.Facilities.ListUnits(ctx, getActor(ctx))
	return api.ListUnits200JSONResponse{Items: units}, err
}

func (s *Server) ListBeds(ctx context.Context, request api.ListBedsRequestObject) (api.ListBedsResponseObject, error) {
	beds, err := s.Facilities.ListBeds(ctx, getActor(ctx), request.Params.Unit)
	return api.ListBeds200JSONResponse{Items: beds}, err
}

func (s *Server) ListDoctors(ctx context.Context, _ api.ListDoctorsRequestObject) (api.ListDoctorsResponseObject, error) {
	items, err := s.Facilities.ListDoctors(ctx, getActor(ctx))
	return api.ListDoctors200JSONResponse{Items: items}, err
}
