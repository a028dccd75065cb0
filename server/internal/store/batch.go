package store

import (
	"cmp"
	"context"
	"iter"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"selasar.id/server/internal/parallel"
)

// batchSender is a pool, a transaction or a taskConn.
type batchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// RunBatched runs independent tasks and returns the first error. It sends the first statement of every task in one
// round trip, then the second of every task, and so on. A task must use the Queries that it is given, and may call
// RunBatched on it.
//
// sqlc's methods cannot be queued in a pgx.Batch, so each task is a coroutine that pauses at every statement. Only one
// task runs at a time, always in the same order, so each reads the results of its own statements.
func (q *Queries) RunBatched(ctx context.Context, tasks ...func(*Queries) error) error {
	var firstErr error
	shared := &roundTrip{nextBatch: &pgx.Batch{}}
	resumeFuncs := ConvertRows(tasks, func(task func(*Queries) error) func() (struct{}, bool) {
		// The loop below runs every coroutine to its end, so none needs to be stopped.
		resume, _ := iter.Pull(func(pause func(struct{}) bool) {
			err := parallel.RecoverPanic(func() error { return task(New(taskConn{roundTrip: shared, pause: pause})) })
			firstErr = cmp.Or(firstErr, err)
		})
		return resume
	})
	resumeTasks := func() {
		resumeFuncs = slices.DeleteFunc(resumeFuncs, func(resume func() (struct{}, bool)) bool {
			_, isPaused := resume()
			return !isPaused
		})
	}

	resumeTasks()
	for len(resumeFuncs) > 0 {
		shared.results = q.db.(batchSender).SendBatch(ctx, shared.nextBatch)
		shared.nextBatch = &pgx.Batch{}
		resumeTasks()
		// Outside a transaction, Close is what reports a failed commit.
		firstErr = cmp.Or(firstErr, shared.results.Close())
	}
	return firstErr
}

// roundTrip is shared by the tasks of one RunBatched. In its turn, each task reads from results and adds to nextBatch.
type roundTrip struct {
	results   pgx.BatchResults
	nextBatch *pgx.Batch
}

// taskConn is the connection of one task.
type taskConn struct {
	*roundTrip
	pause func(struct{}) bool
}

func (c taskConn) SendBatch(_ context.Context, batch *pgx.Batch) pgx.BatchResults {
	c.nextBatch.QueuedQueries = append(c.nextBatch.QueuedQueries, batch.QueuedQueries...)
	c.pause(struct{}{})
	return nestedResults{c.results}
}

func (c taskConn) sendStatement(sql string, arguments []any) pgx.BatchResults {
	c.nextBatch.Queue(sql, arguments...)
	c.pause(struct{}{})
	return c.results
}

func (c taskConn) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return c.sendStatement(sql, arguments).Exec()
}

func (c taskConn) Query(_ context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return c.sendStatement(sql, arguments).Query()
}

func (c taskConn) QueryRow(_ context.Context, sql string, arguments ...any) pgx.Row {
	return c.sendStatement(sql, arguments).QueryRow()
}

// nestedResults leaves closing to the outermost RunBatched, whose other tasks have yet to read.
type nestedResults struct {
	pgx.BatchResults
}

func (nestedResults) Close() error { return nil }
