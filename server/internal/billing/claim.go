package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/insurance"
	"selasar.id/server/internal/store"
)

// claim is a claimed bill with the data that the coder needs.
type claim struct {
	store.ListClaimsRow
	summary store.ListBillSummariesRow
}

// ListClaims returns one page of prepared claims, newest first.
func (s *Service) ListClaims(ctx context.Context, actor access.Actor, encodedCursor *string) (api.ClaimList, error) {
	start, err := cursor.Decode(encodedCursor, cursor.Latest)
	if err != nil {
		return api.ClaimList{}, err
	}
	claims, err := listClaims(ctx, store.New(s.pool), actor, time.Time{}, start, pageSize+1)
	if err != nil {
		return api.ClaimList{}, err
	}
	page, nextCursor := cursor.CutPage(claims, pageSize, func(c claim) cursor.Position { return cursor.Position{Time: c.At, ID: c.BillID} })
	items := store.ConvertRows(page, func(c claim) api.Claim { return api.Claim{Bill: convertSummary(c.summary), Missing: c.listGaps()} })
	return api.ClaimList{Items: items, NextCursor: nextCursor}, nil
}

func listClaims(ctx context.Context, queries *store.Queries, actor access.Actor, from time.Time, before cursor.Position, limit int) ([]claim, error) {
	rows, err := queries.ListClaims(ctx, store.ListClaimsParams{
		FacilityID: actor.FacilityID, FromTime: from, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: limit,
	})
	if err != nil {
		return nil, fmt.Errorf("list claims: %w", err)
	}
	summaries, err := listSummaryRows(ctx, queries, actor, store.ConvertRows(rows, func(row store.ListClaimsRow) uuid.UUID { return row.BillID }))
	if err != nil {
		return nil, err
	}
	claims := make([]claim, len(rows))
	for index, row := range rows {
		claims[index] = claim{ListClaimsRow: row, summary: summaries[index]}
	}
	return claims, nil
}

func (c claim) listGaps() []api.ClaimGap {
	gaps := []api.ClaimGap{}
	if insurance.UsesSep(c.FacilityType) {
		switch {
		case c.SepStatus == nil:
			gaps = append(gaps, api.ClaimGapSepNo)
		case *c.SepStatus != string(api.SepStatusVerified) || !c.hasPatientsCard():
			gaps = append(gaps, api.ClaimGapSepVerification)
		}
		if insurance.NeedsDeathCertificate(c.summary.VisitDetail) && c.DeathCertificateNo == nil {
			gaps = append(gaps, api.ClaimGapDeathCertificate)
		}
	}
	if c.PrimaryDiagnosis == "" {
		gaps = append(gaps, api.ClaimGapPrimaryDiagnosis)
	}
	return gaps
}

// hasPatientsCard is false once a correction or an undone merge has separated the patient from the claim's card.
// The card of a patient without a card number was found by their national ID.
func (c claim) hasPatientsCard() bool {
	if c.summary.Patient.InsuranceNo == nil {
		return c.summary.Patient.NationalID != nil
	}
	return *c.summary.Patient.InsuranceNo == c.CardNo
}
