package app_test

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"selasar.id/server/dev/apiclient"
	"selasar.id/server/dev/process"
	"selasar.id/server/internal/ai"
	"selasar.id/server/internal/app"
)

func waitUntilListening(t *testing.T, address string, isExpected bool) {
	t.Helper()
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", address)
		if err == nil {
			_ = connection.Close()
		}
		return (err == nil) == isExpected
	}, time.Minute, 5*time.Millisecond)
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	port, err := process.FindFreePort()
	require.NoError(t, err)
	return fmt.Sprintf("127.0.0.1:%d", port)
}

// captureHTTPServer returns the http.Server with which Serve handles a request.
func captureHTTPServer(t *testing.T) *http.Server {
	t.Helper()
	address, servers := findFreeAddress(t), make(chan *http.Server, 1)
	handler := http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		servers <- request.Context().Value(http.ServerContextKey).(*http.Server)
	})
	var group errgroup.Group
	group.Go(func() error { return app.Serve(t.Context(), address, handler) })
	t.Cleanup(func() { require.NoError(t, group.Wait()) })
	waitUntilListening(t, address, true)
	_, err := apiclient.Request{Method: http.MethodGet, Path: "/"}.Send(t.Context(), "http://"+address)
	require.NoError(t, err)
	return <-servers
}

func TestEveryPhaseOfAConnectionHasATimeout(t *testing.T) {
	server := captureHTTPServer(t)

	require.Positive(t, server.ReadHeaderTimeout)
	require.Greater(t, server.ReadTimeout, server.ReadHeaderTimeout)
	require.Positive(t, server.WriteTimeout)
	require.Positive(t, server.IdleTimeout)
}

func TestWriteTimeoutOutlastsTheSlowestAIRequest(t *testing.T) {
	require.Greater(t, captureHTTPServer(t).WriteTimeout, ai.MaxTimeout)
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	address := findFreeAddress(t)
	requestStarted, listenerClosed := make(chan struct{}), make(chan struct{})
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		close(requestStarted)
		<-listenerClosed
		fmt.Fprintf(writer, "context error: %v", request.Context().Err())
	})
	ctx, shutDown := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return app.Serve(ctx, address, handler) })
	waitUntilListening(t, address, true)
	var body []byte
	group.Go(func() (err error) {
		body, err = apiclient.Request{Method: http.MethodGet, Path: "/"}.Send(t.Context(), "http://"+address)
		return err
	})

	<-requestStarted
	shutDown()
	waitUntilListening(t, address, false)
	close(listenerClosed)

	require.NoError(t, group.Wait())
	require.Equal(t, "context error: <nil>", string(body))
}
