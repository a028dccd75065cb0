package main

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"time"

	"selasar.id/server/dev/apiclient"
	"selasar.id/server/dev/process"
)

const (
	retryInterval = 250 * time.Millisecond
	retryTimeout  = time.Minute
	// One write in duplicateInterval is sent to both servers at once, like a retry that overtakes its original.
	duplicateInterval = 10
	outcomeSuccess    = "2xx"
)

// errConflictOnRepeat is a 409 to a request whose earlier attempt may have been applied.
var errConflictOnRepeat = errors.New("status 409 on a repeated request")

// client stands in for the app and the load balancer: it spreads requests over the servers, and repeats a request
// without a definite response.
type client struct {
	serverURLs []string

	mutex         sync.Mutex
	outcomeCounts map[string]int
	latencies     []time.Duration
	lastSuccessAt time.Time
	longestOutage time.Duration
}

func newClient(servers []*process.Server) *client {
	c := &client{outcomeCounts: map[string]int{}}
	for _, server := range servers {
		c.serverURLs = append(c.serverURLs, server.URL)
	}
	return c
}

// send returns the body of a successful response to request.
func (c *client) send(ctx context.Context, request apiclient.Request) ([]byte, error) {
	serverIndex := rand.IntN(serverCount)
	isDuplicated := request.Method != http.MethodGet && rand.IntN(duplicateInterval) == 0
	if isDuplicated {
		var duplicate sync.WaitGroup
		duplicate.Go(func() { _, _ = c.sendOnce(ctx, request, serverIndex+1) }) // Only the original's outcome counts.
		defer duplicate.Wait()
	}
	deadline := time.Now().Add(retryTimeout)
	for attemptIndex := 0; ; attemptIndex++ {
		body, err := c.sendOnce(ctx, request, serverIndex+attemptIndex)
		statusError, hasStatus := errors.AsType[*apiclient.StatusError](err)
		switch {
		case hasStatus && statusError.Status == http.StatusConflict && (isDuplicated || attemptIndex > 0):
			return nil, fmt.Errorf("%w: %w", errConflictOnRepeat, err)
		case err == nil, hasStatus && statusError.Status < http.StatusInternalServerError, ctx.Err() != nil, time.Now().After(deadline):
			return body, err
		}
		sleep(ctx, retryInterval)
	}
}

func (c *client) sendOnce(ctx context.Context, request apiclient.Request, serverIndex int) ([]byte, error) {
	startedAt := time.Now()
	body, err := request.Send(ctx, c.serverURLs[serverIndex%serverCount])
	finishedAt := time.Now()

	c.mutex.Lock()
	defer c.mutex.Unlock()
	if statusError, hasStatus := errors.AsType[*apiclient.StatusError](err); hasStatus {
		c.outcomeCounts[fmt.Sprint(statusError.Status)]++
	} else if err != nil {
		c.outcomeCounts["no response"]++
	} else {
		c.outcomeCounts[outcomeSuccess]++
		if len(c.latencies) > 0 {
			c.longestOutage = max(c.longestOutage, finishedAt.Sub(c.lastSuccessAt))
		}
		c.latencies, c.lastSuccessAt = append(c.latencies, finishedAt.Sub(startedAt)), finishedAt
	}
	return body, err
}

// reportRequests prints the outcomes and latencies. It returns an error if any response had status 500.
func (c *client) reportRequests() error {
	fmt.Print("\n| Response | Count |\n| --- | --: |\n")
	for _, outcome := range slices.Sorted(maps.Keys(c.outcomeCounts)) {
		fmt.Printf("| %s | %d |\n", outcome, c.outcomeCounts[outcome])
	}
	slices.Sort(c.latencies)
	fmt.Printf("\nSuccessful requests: p50 %s, p99 %s. Longest time without one: %s.\n",
		c.latencies[len(c.latencies)/2].Round(100*time.Microsecond), c.latencies[len(c.latencies)*99/100].Round(time.Millisecond),
		c.longestOutage.Round(time.Millisecond))
	if count := c.outcomeCounts[fmt.Sprint(http.StatusInternalServerError)]; count > 0 {
		return fmt.Errorf("%d responses had status 500", count)
	}
	return nil
}
