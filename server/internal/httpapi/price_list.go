package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) ListPriceListEntries(ctx context.Context, _ api.ListPriceListEntriesRequestObject) (api.ListPriceListEntriesResponseObject, error) {
	entries, err := s.PriceList.ListEntries(ctx, getActor(ctx))
	return api.ListPriceListEntries200JSONResponse{Items: entries}, err
}

func (s *Server) SavePriceListEntry(ctx context.Context, request api.SavePriceListEntryRequestObject) (api.SavePriceListEntryResponseObject, error) {
	entry, err := s.PriceList.SaveEntry(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SavePriceListEntry200JSONResponse(entry), err
}

func (s *Server) RemovePriceListEntry(ctx context.Context, request api.RemovePriceListEntryRequestObject) (api.RemovePriceListEntryResponseObject, error) {
	return api.RemovePriceListEntry204Response{}, s.PriceList.RemoveEntry(ctx, getActor(ctx), request.ID)
}

func (s *Server) LoadStarterTests(ctx context.Context, request api.LoadStarterTestsRequestObject) (api.LoadStarterTestsResponseObject, error) {
	entries, err := s.PriceList.LoadStarterTests(ctx, getActor(ctx), request.Body.Language)
	return api.LoadStarterTests200JSONResponse{Items: entries}, err
}

func (s *Server) ListOrderableTests(ctx context.Context, _ api.ListOrderableTestsRequestObject) (api.ListOrderableTestsResponseObject, error) {
	tests, err := s.PriceList.ListOrderableTests(ctx, getActor(ctx))
	return api.ListOrderableTests200JSONResponse{Items: tests}, err
}
