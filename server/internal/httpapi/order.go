package httpapi

import (
	"context"

	"selasar.id/server/api"
	"selasar.id/server/internal/attachment"
)

func (s *Server) CreateOrders(ctx context.Context, request api.CreateOrdersRequestObject) (api.CreateOrdersResponseObject, error) {
	orders, err := s.Orders.CreateOrders(ctx, getActor(ctx), *request.Body)
	return api.CreateOrders201JSONResponse{Items: orders}, err
}

func (s *Server) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	queue, err := s.Orders.ListQueue(ctx, getActor(ctx), request.Params)
	return api.ListOrders200JSONResponse(queue), err
}

func (s *Server) ListPatientOrders(ctx context.Context, request api.ListPatientOrdersRequestObject) (api.ListPatientOrdersResponseObject, error) {
	page, err := s.Orders.ListPatientOrders(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListPatientOrders200JSONResponse(page), err
}

func (s *Server) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	record, err := s.Orders.GetOrderRecord(ctx, getActor(ctx), request.ID)
	return api.GetOrder200JSONResponse(record), err
}

func (s *Server) StartOrder(ctx context.Context, request api.StartOrderRequestObject) (api.StartOrderResponseObject, error) {
	order, err := s.Orders.StartOrder(ctx, getActor(ctx), request.ID)
	return api.StartOrder200JSONResponse(order), err
}

func (s *Server) CancelOrder(ctx context.Context, request api.CancelOrderRequestObject) (api.CancelOrderResponseObject, error) {
	order, err := s.Orders.CancelOrder(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.CancelOrder200JSONResponse(order), err
}

func (s *Server) RejectOrder(ctx context.Context, request api.RejectOrderRequestObject) (api.RejectOrderResponseObject, error) {
	order, err := s.Orders.RejectOrder(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.RejectOrder200JSONResponse(order), err
}

func (s *Server) RecordResult(ctx context.Context, request api.RecordResultRequestObject) (api.RecordResultResponseObject, error) {
	order, err := s.Orders.RecordResult(ctx, getActor(ctx), request.ID, *request.Body)
	return api.RecordResult201JSONResponse(order), err
}

func (s *Server) ReviewResults(ctx context.Context, request api.ReviewResultsRequestObject) (api.ReviewResultsResponseObject, error) {
	return api.ReviewResults204Response{}, s.Orders.ReviewResults(ctx, getActor(ctx), request.Body.Items)
}

func (s *Server) UploadOrderImage(ctx context.Context, request api.UploadOrderImageRequestObject) (api.UploadOrderImageResponseObject, error) {
	upload, err := attachment.ReadUpload(request.Body, attachment.ImageTypes)
	if err != nil {
		return nil, err
	}
	image, err := s.Orders.AddImage(ctx, getActor(ctx), request.ID, upload)
	return api.UploadOrderImage201JSONResponse(image), err
}

func (s *Server) GetOrderImage(ctx context.Context, request api.GetOrderImageRequestObject) (api.GetOrderImageResponseObject, error) {
	file, err := s.Orders.OpenImage(ctx, getActor(ctx), request.ID, request.ImageID)
	return api.GetOrderImage200ImageResponse{Body: file.Content, ContentType: file.ContentType}, err
}
