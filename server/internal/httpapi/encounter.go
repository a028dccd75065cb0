package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) SaveEncounter(ctx context.Context, request api.SaveEncounterRequestObject) (api.SaveEncounterResponseObject, error) {
	note, err := s.Encounters.SaveEncounter(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SaveEncounter200JSONResponse(note), err
}

func (s *Server) DiscardEncounter(ctx context.Context, request api.DiscardEncounterRequestObject) (api.DiscardEncounterResponseObject, error) {
	return api.DiscardEncounter204Response{}, s.Encounters.DiscardEncounter(ctx, getActor(ctx), request.ID)
}

func (s *Server) SignEncounter(ctx context.Context, request api.SignEncounterRequestObject) (api.SignEncounterResponseObject, error) {
	note, err := s.Encounters.SignEncounter(ctx, getActor(ctx), request.ID, request.Body.Version)
	return api.SignEncounter200JSONResponse(note), err
}

func (s *Server) ListEncounterDrafts(ctx context.Context, _ api.ListEncounterDraftsRequestObject) (api.ListEncounterDraftsResponseObject, error) {
	drafts, err := s.Encounters.ListDrafts(ctx, getActor(ctx))
	return api.ListEncounterDrafts200JSONResponse{Items: drafts}, err
}
