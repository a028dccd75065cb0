package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
	page, err := s.Stock.ListItems(ctx, getActor(ctx), request.Params)
	return api.ListItems200JSONResponse(page), err
}

func (s *Server) CreateItem(ctx context.Context, request api.CreateItemRequestObject) (api.CreateItemResponseObject, error) {
	item, err := s.Stock.CreateItem(ctx, getActor(ctx), *request.Body)
	return api.CreateItem201JSONResponse(item), err
}

func (s *Server) UpdateItem(ctx context.Context, request api.UpdateItemRequestObject) (api.UpdateItemResponseObject, error) {
	item, err := s.Stock.UpdateItem(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateItem200JSONResponse(item), err
}

func (s *Server) GetItemStock(ctx context.Context, request api.GetItemStockRequestObject) (api.GetItemStockResponseObject, error) {
	itemStock, err := s.Stock.GetItemStock(ctx, getActor(ctx), request.ID)
	return api.GetItemStock200JSONResponse(itemStock), err
}

func (s *Server) ListStockMoves(ctx context.Context, request api.ListStockMovesRequestObject) (api.ListStockMovesResponseObject, error) {
	page, err := s.Stock.ListMoves(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListStockMoves200JSONResponse(page), err
}

func (s *Server) ListStock(ctx context.Context, request api.ListStockRequestObject) (api.ListStockResponseObject, error) {
	page, err := s.Stock.ListStock(ctx, getActor(ctx), request.Params)
	return api.ListStock200JSONResponse(page), err
}

func (s *Server) AdjustStock(ctx context.Context, request api.AdjustStockRequestObject) (api.AdjustStockResponseObject, error) {
	move, err := s.Stock.AdjustStock(ctx, getActor(ctx), *request.Body)
	return api.AdjustStock201JSONResponse(move), err
}

func (s *Server) ListGoodsReceipts(ctx context.Context, request api.ListGoodsReceiptsRequestObject) (api.ListGoodsReceiptsResponseObject, error) {
	page, err := s.Stock.ListGoodsReceipts(ctx, getActor(ctx), request.Params)
	return api.ListGoodsReceipts200JSONResponse(page), err
}

func (s *Server) CreateGoodsReceipt(ctx context.Context, request api.CreateGoodsReceiptRequestObject) (api.CreateGoodsReceiptResponseObject, error) {
	receipt, err := s.Stock.CreateGoodsReceipt(ctx, getActor(ctx), *request.Body)
	return api.CreateGoodsReceipt201JSONResponse(receipt), err
}

func (s *Server) ListTransfers(ctx context.Context, request api.ListTransfersRequestObject) (api.ListTransfersResponseObject, error) {
	page, err := s.Stock.ListTransfers(ctx, getActor(ctx), request.Params)
	return api.ListTransfers200JSONResponse(page), err
}

func (s *Server) SendTransfer(ctx context.Context, request api.SendTransferRequestObject) (api.SendTransferResponseObject, error) {
	transfer, err := s.Stock.SendTransfer(ctx, getActor(ctx), *request.Body)
	return api.SendTransfer201JSONResponse(transfer), err
}

func (s *Server) ReceiveTransfer(ctx context.Context, request api.ReceiveTransferRequestObject) (api.ReceiveTransferResponseObject, error) {
	transfer, err := s.Stock.ReceiveTransfer(ctx, getActor(ctx), request.ID)
	return api.ReceiveTransfer200JSONResponse(transfer), err
}
