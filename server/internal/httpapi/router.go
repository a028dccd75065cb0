package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
)

const (
	maxJSONBytes = 1 << 20
	// maxUploadBytes is the attachment limit of 15 MB plus the multipart framing.
	maxUploadBytes = 15<<20 + 64<<10
	// A smaller response fits the first flight of TCP packets, so compressing it saves no round trip.
	minCompressedBytes = 12 << 10
)

type actorKey struct{}

func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}

// NewRouter returns the HTTP handler of server. trustedProxies lists the addresses whose X-Forwarded-For is believed.
func NewRouter(server *Server, trustedProxies []string) (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic))
	router.NoRoute(func(c *gin.Context) {
		c.JSON(http.StatusNotFound, api.Error{Code: "unknownRoute", Message: "no operation has this method and path"})
	})

	guarded := router.Group("", func(c *gin.Context) {
		if err := server.checkRequest(c, routes[c.Request.Method+" "+c.FullPath()]); err != nil {
			writeError(c, err)
		}
	})
	handler := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeMalformedRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(guarded, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequest(c, err) },
	})
	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create compression handler: %w", err)
	}
	return compress(router), nil
}

// checkRequest limits the body, then authenticates, authorizes and validates the request.
func (s *Server) checkRequest(c *gin.Context, route route) error {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")

	maxBytes := int64(maxJSONBytes)
	if route.isUpload {
		maxBytes = maxUploadBytes
	}
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)

	operationPolicy := policies[route.Operation.OperationID]
	if operationPolicy.level != levelPublic {
		token, hasToken := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		if !hasToken {
			return apperr.ErrUnauthenticated
		}
		actor, err := s.Auth.Authenticate(c.Request.Context(), token)
		if err != nil {
			return err
		}
		if err := operationPolicy.authorize(actor); err != nil {
			return err
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), actorKey{}, actor))
	}
	return validateRequest(c, route)
}

// copyContext detaches the handler's context from Gin's pool, because pgx may read it after the request has ended.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

// logRequest logs the route pattern, never the URL, which can hold a search term.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	slog.Info("request", "method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"duration", time.Since(startedAt), "client_ip", c.ClientIP())
}

func recoverPanic(c *gin.Context, value any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
