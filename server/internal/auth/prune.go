package auth

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"selasar.id/server/internal/store"
)

const (
	pruneInterval = time.Hour
	// codeRetention is the longest window over which code requests are counted.
	codeRetention = 24 * time.Hour
)

// PruneUntilCancelled calls Prune now and every pruneInterval. Several processes may run it at once.
func (s *Service) PruneUntilCancelled(ctx context.Context) {
	for {
		if err := s.Prune(ctx); err != nil && ctx.Err() == nil {
			slog.Error("pruning failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pruneInterval):
		}
	}
}

// Prune deletes expired sessions, and the sign-in codes that no longer count against a limit.
func (s *Service) Prune(ctx context.Context) error {
	queries := store.New(s.pool)
	if err := queries.DeleteOldSignInCodes(ctx, s.now().Add(-codeRetention)); err != nil {
		return fmt.Errorf("delete old sign-in codes: %w", err)
	}
	if err := queries.DeleteExpiredSessions(ctx, s.now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
