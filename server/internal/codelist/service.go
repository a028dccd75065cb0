package codelist

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// Service imports code lists, and searches them through an in-memory index of each system.
type Service struct {
	pool *pgxpool.Pool

	mutex   sync.Mutex
	indexes map[api.CodeSystem]*index
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool, indexes: map[api.CodeSystem]*index{}}
}

// SearchCodes returns the best matches of params.Search, or the actor's recent codes if it has no word.
func (s *Service) SearchCodes(ctx context.Context, actor access.Actor, params api.SearchCodesParams) (api.CodeMatchList, error) {
	queries := store.New(s.pool)
	codeIndex, err := s.getIndex(ctx, queries, params.System)
	if err != nil {
		return api.CodeMatchList{}, err
	}
	recentRows, err := queries.ListRecentCodes(ctx, store.ListRecentCodesParams{FacilityID: actor.FacilityID, AuthorID: actor.UserID, System: string(params.System)})
	if err != nil {
		return api.CodeMatchList{}, fmt.Errorf("list recent codes of user %s: %w", actor.UserID, err)
	}
	recentEntries := codeIndex.listRecentEntries(recentRows)
	language := *cmp.Or(params.Language, new(api.LanguageEn))

	items := store.ConvertRows(codeIndex.search(parseQuery(params.Search), recentEntries), func(entry indexEntry) api.CodeMatch {
		match := api.CodeMatch{Code: entry.code, Text: entry.title, Recent: containsCode(recentEntries, entry.code)}
		if entry.synonym != nil {
			name := entry.synonym.names[language]
			match.Text = cmp.Or(entry.title, name)
			if !strings.EqualFold(name, match.Text) {
				match.EverydayName = &name
			}
		}
		return match
	})
	return api.CodeMatchList{Items: items, ListImported: codeIndex.revision > 0}, nil
}

// getIndex returns the index of system, rebuilt if any process has imported a list since the last call.
func (s *Service) getIndex(ctx context.Context, queries *store.Queries, system api.CodeSystem) (*index, error) {
	revision, err := queries.GetCodeListRevision(ctx, string(system))
	if err != nil {
		return nil, fmt.Errorf("get revision of %s: %w", system, err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if cached := s.indexes[system]; cached != nil && cached.revision == revision {
		return cached, nil
	}
	var rows []store.ListActiveCodesRow
	if revision > 0 {
		if rows, err = queries.ListActiveCodes(ctx, string(system)); err != nil {
			return nil, fmt.Errorf("list active codes of %s: %w", system, err)
		}
	}
	s.indexes[system] = buildIndex(system, revision, rows)
	return s.indexes[system], nil
}
