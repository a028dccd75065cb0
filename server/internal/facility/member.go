package facility

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

var allRoles = []api.Role{
	api.RoleDoctor, api.RoleNurse, api.RoleClerk, api.RolePharmacist, api.RoleLabStaff, api.RoleCashier, api.RoleAdmin,
}

var (
	errLastAdmin        = apperr.NewConflict("lastAdmin", "the facility must keep at least one active admin")
	errAdminIsClinician = apperr.NewInvalidField("roles", "adminIsClinician", "must not combine admin with doctor or nurse")
)

// ListMembers returns every member, active ones first, by name.
func (s *Service) ListMembers(ctx context.Context, actor access.Actor) ([]api.Member, error) {
	rows, err := store.New(s.pool).ListMembers(ctx, store.ListMembersParams{FacilityID: actor.FacilityID})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return store.ConvertRows(rows, convertMember), nil
}

// UpdateMember replaces a member's name, roles, units and active flag, and audits each of them that changed.
func (s *Service) UpdateMember(ctx context.Context, actor access.Actor, userID uuid.UUID, input api.MemberInput) (api.Member, error) {
	return s.UpdateMemberWithCallback(ctx, actor, userID, input, func(*store.Queries) error { return nil })
}

// UpdateMemberWithCallback is UpdateMember, and calls onUpdated in its transaction.
func (s *Service) UpdateMemberWithCallback(ctx context.Context, actor access.Actor, userID uuid.UUID, input api.MemberInput, onUpdated func(*store.Queries) error) (updated api.Member, err error) {
	err = s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		previous, err := getMember(ctx, queries, actor, userID)
		if err != nil {
			return err
		}
		grant, err := resolveGrant(ctx, queries, actor, input.Roles, input.UnitIds)
		if err != nil {
			return err
		}
		updated = previous
		updated.DisplayName, updated.Roles, updated.UnitIds, updated.Active = normalize.Line(input.DisplayName), grant.roles, grant.unitIDs, input.Active
		err = queries.UpdateMember(ctx, store.UpdateMemberParams{
			FacilityID: actor.FacilityID, UserID: userID,
			DisplayName: updated.DisplayName, Roles: updated.Roles, UnitIds: updated.UnitIds, Active: updated.Active,
		})
		if err != nil {
			return fmt.Errorf("update member %s: %w", userID, err)
		}
		hasAdmin, err := queries.HasActiveAdmin(ctx, actor.FacilityID)
		if err != nil {
			return fmt.Errorf("check admins: %w", err)
		}
		if !hasAdmin {
			return errLastAdmin
		}
		// A member may have been deactivated because their phone was lost, so its token must not work here again.
		// Other facilities are not affected, because anyone can create a facility and add any email to it.
		if !previous.Active && updated.Active {
			err := queries.RevokeUserSessionsInFacility(ctx, store.RevokeUserSessionsInFacilityParams{FacilityID: actor.FacilityID, UserID: userID})
			if err != nil {
				return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
			}
		}
		for _, entry := range listMemberChanges(previous, updated, grant.unitNames) {
			entry.ResourceID, entry.At = userID, s.now()
			if err := audit.Record(ctx, queries, actor, entry); err != nil {
				return err
			}
		}
		return onUpdated(queries)
	})
	return updated, err
}

func listMemberChanges(previous, updated api.Member, unitNames []string) []audit.Entry {
	var entries []audit.Entry
	if previous.DisplayName != updated.DisplayName {
		entries = append(entries, audit.Entry{Action: "member.rename", Detail: new(previous.DisplayName + " → " + updated.DisplayName)})
	}
	if !hasSameElements(previous.Roles, updated.Roles) {
		entries = append(entries, audit.Entry{Action: "member.setRoles", Detail: new(JoinNames(updated.Roles))})
	}
	if !hasSameElements(previous.UnitIds, updated.UnitIds) {
		entries = append(entries, audit.Entry{Action: "member.setUnits", Detail: new(strings.Join(unitNames, ", "))})
	}
	if previous.Active && !updated.Active {
		entries = append(entries, audit.Entry{Action: "member.deactivate"})
	}
	if !previous.Active && updated.Active {
		entries = append(entries, audit.Entry{Action: "member.reactivate"})
	}
	return entries
}

func hasSameElements[Element comparable](a, b []Element) bool {
	return len(a) == len(b) && len(intersect(a, b)) == len(a)
}

// memberGrant holds a member's validated roles and units, without repetitions.
type memberGrant struct {
	roles     []api.Role
	unitIDs   []uuid.UUID
	unitNames []string
}

func resolveGrant(ctx context.Context, queries *store.Queries, actor access.Actor, roles []api.Role, unitIDs []uuid.UUID) (memberGrant, error) {
	if member := (access.Actor{Roles: roles}); member.HasRole(api.RoleAdmin) && member.IsClinician() {
		return memberGrant{}, errAdminIsClinician
	}
	units, err := queries.ListUnits(ctx, actor.FacilityID)
	if err != nil {
		return memberGrant{}, fmt.Errorf("list units: %w", err)
	}
	grant := memberGrant{roles: intersect(allRoles, roles), unitIDs: []uuid.UUID{}}
	for _, unit := range units {
		if slices.Contains(unitIDs, unit.ID) {
			grant.unitIDs, grant.unitNames = append(grant.unitIDs, unit.ID), append(grant.unitNames, unit.Name)
		}
	}
	if len(intersect(unitIDs, grant.unitIDs)) != len(unitIDs) {
		return memberGrant{}, apperr.ErrForbidden
	}
	return grant, nil
}

func getMember(ctx context.Context, queries *store.Queries, actor access.Actor, userID uuid.UUID) (api.Member, error) {
	rows, err := queries.ListMembers(ctx, store.ListMembersParams{FacilityID: actor.FacilityID, UserID: &userID})
	if err != nil {
		return api.Member{}, fmt.Errorf("get member %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return api.Member{}, apperr.ErrForbidden
	}
	return convertMember(rows[0]), nil
}

func convertMember(row store.ListMembersRow) api.Member {
	return api.Member{
		ID:          row.Member.UserID,
		Email:       row.Email,
		DisplayName: row.Member.DisplayName,
		Roles:       row.Member.Roles,
		UnitIds:     row.Member.UnitIds,
		Active:      row.Member.Active,
		HasSignedIn: row.HasSignedIn,
	}
}
