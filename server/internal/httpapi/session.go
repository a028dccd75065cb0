package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"selasar.id/server/api"
)

func (s *Server) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	return api.RequestSignInCode204Response{}, s.Auth.RequestCode(ctx, clientIP, *request.Body)
}

func (s *Server) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(session), err
}

func (s *Server) GetSession(ctx context.Context, _ api.GetSessionRequestObject) (api.GetSessionResponseObject, error) {
	session, err := s.Auth.GetSession(ctx, getActor(ctx))
	return api.GetSession200JSONResponse(session), err
}

func (s *Server) SelectFacility(ctx context.Context, request api.SelectFacilityRequestObject) (api.SelectFacilityResponseObject, error) {
	session, err := s.Auth.SelectFacility(ctx, getActor(ctx), request.Body.FacilityID)
	return api.SelectFacility200JSONResponse(session), err
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getActor(ctx))
}
