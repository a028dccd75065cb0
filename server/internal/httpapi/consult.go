package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) GetPatientAccount(ctx context.Context, request api.GetPatientAccountRequestObject) (api.GetPatientAccountResponseObject, error) {
	account, err := s.Consults.GetPatientAccount(ctx, getActor(ctx), request.ID)
	return api.GetPatientAccount200JSONResponse(account), err
}

func (s *Server) CreateAccountLink(ctx context.Context, request api.CreateAccountLinkRequestObject) (api.CreateAccountLinkResponseObject, error) {
	account, err := s.Consults.CreateAccountLink(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateAccountLink201JSONResponse(account), err
}

func (s *Server) RemoveAccountLink(ctx context.Context, request api.RemoveAccountLinkRequestObject) (api.RemoveAccountLinkResponseObject, error) {
	return api.RemoveAccountLink204Response{}, s.Consults.RemoveAccountLink(ctx, getActor(ctx), request.ID)
}

func (s *Server) ListConsults(ctx context.Context, request api.ListConsultsRequestObject) (api.ListConsultsResponseObject, error) {
	page, err := s.Consults.ListDoctorConsults(ctx, getActor(ctx), request.Params)
	return api.ListConsults200JSONResponse(page), err
}

func (s *Server) ListMyConsults(ctx context.Context, request api.ListMyConsultsRequestObject) (api.ListMyConsultsResponseObject, error) {
	page, err := s.Consults.ListPatientConsults(ctx, getActor(ctx), request.Params)
	return api.ListMyConsults200JSONResponse(page), err
}

func (s *Server) ListBookedSlots(ctx context.Context, request api.ListBookedSlotsRequestObject) (api.ListBookedSlotsResponseObject, error) {
	slots, err := s.Consults.ListBookedSlots(ctx, getActor(ctx), request.Params.Date.Time)
	return api.ListBookedSlots200JSONResponse{Items: slots}, err
}

func (s *Server) BookConsult(ctx context.Context, request api.BookConsultRequestObject) (api.BookConsultResponseObject, error) {
	consult, err := s.Consults.BookConsult(ctx, getActor(ctx), *request.Body)
	return api.BookConsult201JSONResponse(consult), err
}

func (s *Server) GetConsultRoom(ctx context.Context, request api.GetConsultRoomRequestObject) (api.GetConsultRoomResponseObject, error) {
	room, err := s.Consults.GetRoom(ctx, getActor(ctx), request.ID)
	return api.GetConsultRoom200JSONResponse(room), err
}

func (s *Server) MoveConsult(ctx context.Context, request api.MoveConsultRequestObject) (api.MoveConsultResponseObject, error) {
	consult, err := s.Consults.MoveConsult(ctx, getActor(ctx), request.ID, *request.Body)
	return api.MoveConsult200JSONResponse(consult), err
}

func (s *Server) CancelConsult(ctx context.Context, request api.CancelConsultRequestObject) (api.CancelConsultResponseObject, error) {
	consult, err := s.Consults.CancelConsult(ctx, getActor(ctx), request.ID)
	return api.CancelConsult200JSONResponse(consult), err
}

func (s *Server) MarkConsultNoShow(ctx context.Context, request api.MarkConsultNoShowRequestObject) (api.MarkConsultNoShowResponseObject, error) {
	consult, err := s.Consults.MarkNoShow(ctx, getActor(ctx), request.ID)
	return api.MarkConsultNoShow200JSONResponse(consult), err
}

func (s *Server) StartConsult(ctx context.Context, request api.StartConsultRequestObject) (api.StartConsultResponseObject, error) {
	consult, err := s.Consults.StartConsult(ctx, getActor(ctx), request.ID)
	return api.StartConsult200JSONResponse(consult), err
}

func (s *Server) EndConsult(ctx context.Context, request api.EndConsultRequestObject) (api.EndConsultResponseObject, error) {
	consult, err := s.Consults.EndConsult(ctx, getActor(ctx), request.ID, *request.Body)
	return api.EndConsult200JSONResponse(consult), err
}

func (s *Server) ListConsultMessages(ctx context.Context, request api.ListConsultMessagesRequestObject) (api.ListConsultMessagesResponseObject, error) {
	page, err := s.Consults.ListMessages(ctx, getActor(ctx), request.ID, request.Params.After)
	return api.ListConsultMessages200JSONResponse(page), err
}

func (s *Server) SendConsultMessage(ctx context.Context, request api.SendConsultMessageRequestObject) (api.SendConsultMessageResponseObject, error) {
	message, err := s.Consults.SendMessage(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SendConsultMessage201JSONResponse(message), err
}

func (s *Server) UploadConsultAttachment(ctx context.Context, request api.UploadConsultAttachmentRequestObject) (api.UploadConsultAttachmentResponseObject, error) {
	saved, err := s.Consults.UploadAttachment(ctx, getActor(ctx), request.ID, request.Body)
	return api.UploadConsultAttachment201JSONResponse(saved), err
}

func (s *Server) GetConsultAttachment(ctx context.Context, request api.GetConsultAttachmentRequestObject) (api.GetConsultAttachmentResponseObject, error) {
	file, err := s.Consults.OpenAttachment(ctx, getActor(ctx), request.ID, request.AttachmentID)
	return api.GetConsultAttachment200AsteriskResponse{Body: file.Content, ContentType: file.ContentType}, err
}
