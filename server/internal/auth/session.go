package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/store"
)

const sessionLifetime = 7 * 24 * time.Hour

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	FacilityID uuid.UUID `json:"fid,omitzero"`
}

// StartSession signs in the owner of email, which the caller has verified.
// The token is scoped to the user's facility if there is exactly one.
func (s *Service) StartSession(ctx context.Context, email string) (api.Session, error) {
	queries := store.New(s.pool)
	user, err := queries.UpsertUser(ctx, email)
	if err != nil {
		return api.Session{}, fmt.Errorf("upsert user: %w", err)
	}
	sessionID, err := queries.InsertSession(ctx, store.InsertSessionParams{UserID: user.ID, ExpiresAt: s.now().Add(sessionLifetime)})
	if err != nil {
		return api.Session{}, fmt.Errorf("insert session of user %s: %w", user.ID, err)
	}
	actor := access.Actor{SessionID: sessionID, UserID: user.ID}
	session, err := s.GetSession(ctx, actor)
	if err != nil || len(session.Memberships) != 1 {
		return session, err
	}
	return s.SelectFacility(ctx, actor, session.Memberships[0].Facility.ID)
}

// SelectFacility returns the actor's session with a token scoped to facilityID, and audits the sign-in there.
func (s *Service) SelectFacility(ctx context.Context, actor access.Actor, facilityID uuid.UUID) (api.Session, error) {
	actor.FacilityID = facilityID
	session, err := s.GetSession(ctx, actor)
	if err != nil {
		return api.Session{}, err
	}
	if !slices.ContainsFunc(session.Memberships, func(membership api.Membership) bool { return membership.Facility.ID == facilityID }) {
		return api.Session{}, apperr.ErrForbidden
	}
	return session, audit.Record(ctx, store.New(s.pool), actor, audit.Entry{Action: "session.signIn", ResourceID: actor.SessionID, At: s.now()})
}

// GetSession returns the actor's session with current memberships. Its token expires when the session does.
func (s *Service) GetSession(ctx context.Context, actor access.Actor) (api.Session, error) {
	queries := store.New(s.pool)
	row, err := queries.GetSessionUser(ctx, actor.SessionID)
	if err != nil {
		return api.Session{}, fmt.Errorf("get session %s: %w", actor.SessionID, err)
	}
	if slices.Contains(row.RevokedFacilityIds, actor.FacilityID) {
		return api.Session{}, apperr.ErrUnauthenticated
	}
	memberships, err := facility.ListMemberships(ctx, queries, actor.UserID)
	if err != nil {
		return api.Session{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)},
		SessionID:        actor.SessionID,
		FacilityID:       actor.FacilityID,
	}).SignedString(s.tokenKey)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token of session %s: %w", actor.SessionID, err)
	}
	session := api.Session{Token: token, User: api.User{ID: row.User.ID, Email: row.User.Email}, Memberships: memberships}
	if session.IsPatient, err = queries.HasAccountLink(ctx, actor.UserID); err != nil {
		return api.Session{}, fmt.Errorf("check account links of user %s: %w", actor.UserID, err)
	}
	if actor.FacilityID != uuid.Nil {
		session.FacilityID = &actor.FacilityID
	}
	return session, nil
}

// SignOut revokes every token of the actor's session.
func (s *Service) SignOut(ctx context.Context, actor access.Actor) error {
	return store.New(s.pool).RevokeSession(ctx, store.RevokeSessionParams{ID: actor.SessionID, Now: s.now()})
}

// Authenticate returns the actor of token. It reads the session and membership from the database on every call,
// so that a sign-out, deactivation or role change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Actor, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return access.Actor{}, apperr.ErrUnauthenticated
	}
	row, err := store.New(s.pool).AuthenticateSession(ctx, store.AuthenticateSessionParams{ID: claims.SessionID, FacilityID: claims.FacilityID})
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Actor{}, apperr.ErrUnauthenticated
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("authenticate session %s: %w", claims.SessionID, err)
	}
	actor := access.Actor{SessionID: claims.SessionID, UserID: row.UserID}
	if row.TimeZone != nil {
		actor.FacilityID = claims.FacilityID
		actor.Roles = row.Roles
		actor.UnitIDs = row.UnitIds
		actor.Modules = row.EnabledModules
		actor.TimeZone = api.TimeZone(*row.TimeZone)
	}
	return actor, nil
}
