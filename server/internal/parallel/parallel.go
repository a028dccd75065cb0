// Package parallel runs the independent reads of one request at the same time.
package parallel

import (
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

// Run runs tasks concurrently, waits for all of them, and returns the first error. The tasks must query a pool, not a
// transaction or a batch.
func Run(tasks ...func() error) error {
	var group errgroup.Group
	for _, task := range tasks {
		group.Go(func() error { return RecoverPanic(task) })
	}
	return group.Wait()
}

// RecoverPanic runs task and returns its panic as an error, because the router cannot recover one from another goroutine.
func RecoverPanic(task func() error) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return task()
}
