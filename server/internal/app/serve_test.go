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

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	port, err := process.FindFreePort()
	require.NoError(t, err)
	address := fmt.Sprintf("127.0.0.1:%d", port)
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
