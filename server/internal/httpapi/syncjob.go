package httpapi

import (
	"context"

	"selasar.id/server/api"
)

func (s *Server) ListSyncJobs(ctx context.Context, request api.ListSyncJobsRequestObject) (api.ListSyncJobsResponseObject, error) {
	list, err := s.SyncJobs.ListJobs(ctx, getActor(ctx), request.Params)
	return api.ListSyncJobs200JSONResponse(list), err
}

func (s *Server) ListSyncVisits(ctx context.Context, request api.ListSyncVisitsRequestObject) (api.ListSyncVisitsResponseObject, error) {
	list, err := s.SyncJobs.ListVisits(ctx, getActor(ctx), request.Params)
	return api.ListSyncVisits200JSONResponse(list), err
}

func (s *Server) RetrySyncJob(ctx context.Context, request api.RetrySyncJobRequestObject) (api.RetrySyncJobResponseObject, error) {
	job, err := s.SyncJobs.RetryJob(ctx, getActor(ctx), request.ID)
	return api.RetrySyncJob200JSONResponse(job), err
}

func (s *Server) RetryAllSyncJobs(ctx context.Context, request api.RetryAllSyncJobsRequestObject) (api.RetryAllSyncJobsResponseObject, error) {
	result, err := s.SyncJobs.RetryAllJobs(ctx, getActor(ctx), *request.Body)
	return api.RetryAllSyncJobs200JSONResponse(result), err
}
