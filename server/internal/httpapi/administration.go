package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) GetFacilitySetup(ctx context.Context, _ api.GetFacilitySetupRequestObject) (api.GetFacilitySetupResponseObject, error) {
	setup, err := s.Facilities.GetSetup(ctx, getActor(ctx))
	return api.GetFacilitySetup200JSONResponse(setup), err
}

func (s *Server) UpdateFacility(ctx context.Context, request api.UpdateFacilityRequestObject) (api.UpdateFacilityResponseObject, error) {
	updated, err := s.Facilities.UpdateFacility(ctx, getActor(ctx), *request.Body)
	return api.UpdateFacility200JSONResponse(updated), err
}

func (s *Server) SetModuleEnabled(ctx context.Context, request api.SetModuleEnabledRequestObject) (api.SetModuleEnabledResponseObject, error) {
	updated, err := s.Facilities.SetModuleEnabled(ctx, getActor(ctx), request.Module, request.Body.Enabled)
	return api.SetModuleEnabled200JSONResponse(updated), err
}

func (s *Server) CreateUnit(ctx context.Context, request api.CreateUnitRequestObject) (api.CreateUnitResponseObject, error) {
	unit, err := s.Facilities.CreateUnit(ctx, getActor(ctx), *request.Body)
	return api.CreateUnit201JSONResponse(unit), err
}

func (s *Server) UpdateUnit(ctx context.Context, request api.UpdateUnitRequestObject) (api.UpdateUnitResponseObject, error) {
	unit, err := s.Facilities.UpdateUnit(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateUnit200JSONResponse(unit), err
}

func (s *Server) DeleteUnit(ctx context.Context, request api.DeleteUnitRequestObject) (api.DeleteUnitResponseObject, error) {
	return api.DeleteUnit204Response{}, s.Facilities.DeleteUnit(ctx, getActor(ctx), request.ID)
}

func (s *Server) CreateBeds(ctx context.Context, request api.CreateBedsRequestObject) (api.CreateBedsResponseObject, error) {
	beds, err := s.Facilities.CreateBeds(ctx, getActor(ctx), *request.Body)
	return api.CreateBeds201JSONResponse{Items: beds}, err
}

func (s *Server) UpdateBed(ctx context.Context, request api.UpdateBedRequestObject) (api.UpdateBedResponseObject, error) {
	return api.UpdateBed204Response{}, s.Facilities.UpdateBed(ctx, getActor(ctx), request.ID, *request.Body)
}

func (s *Server) DeleteBed(ctx context.Context, request api.DeleteBedRequestObject) (api.DeleteBedResponseObject, error) {
	return api.DeleteBed204Response{}, s.Facilities.DeleteBed(ctx, getActor(ctx), request.ID)
}

func (s *Server) ListMembers(ctx context.Context, _ api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := s.Facilities.ListMembers(ctx, getActor(ctx))
	return api.ListMembers200JSONResponse{Items: members}, err
}

func (s *Server) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	member, err := s.Facilities.InviteMember(ctx, getActor(ctx), *request.Body)
	return api.InviteMember201JSONResponse(member), err
}

func (s *Server) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := s.Consults.UpdateMember(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateMember200JSONResponse(member), err
}

func (s *Server) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	page, err := s.AuditLog.ListEntries(ctx, getActor(ctx), request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}
