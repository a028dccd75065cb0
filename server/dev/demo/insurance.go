package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
)

const bpjsConsumerID = "99001"

// SeedInsurer copies the demo's patients and SEPs into the BPJS stand-in, which keeps nothing between runs.
// Putri Lestari is the one inactive participant.
func SeedInsurer(ctx context.Context, pool *pgxpool.Pool, insurer *fake.BPJS) error {
	rows, _ := pool.Query(ctx, `
		SELECT insurance_no, coalesce(national_id, ''), upper(name), birth_date::text,
			CASE name WHEN 'Putri Lestari' THEN 'NON AKTIF KARENA PREMI' ELSE '' END
		FROM patients WHERE insurance_no LIKE '000990%'`)
	participants, err := pgx.CollectRows(rows, pgx.RowToStructByPos[fake.BPJSParticipant])
	if err != nil {
		return fmt.Errorf("list demo participants: %w", err)
	}
	for _, participant := range participants {
		insurer.AddParticipant(participant)
	}

	rows, _ = pool.Query(ctx, `
		SELECT v.sep_no, p.insurance_no, (v.opened_at AT TIME ZONE 'Asia/Jakarta')::date::text, '', ''
		FROM visits v JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
		WHERE v.sep_no LIKE '9999R001%' AND p.insurance_no LIKE '000990%'`)
	seps, err := pgx.CollectRows(rows, pgx.RowToStructByPos[fake.BPJSSEP])
	if err != nil {
		return fmt.Errorf("list demo SEPs: %w", err)
	}
	for _, sep := range seps {
		insurer.AddSEP(sep)
	}
	return nil
}

// isInsured selects Siti Rahmawati and about a third of the other patients.
func isInsured(patient api.Patient) bool {
	switch patient.Name {
	case "Siti Rahmawati":
		return true
	case "Budi Santoso", "Agus Salim", "Putri Lestari":
		return false
	default:
		return patient.InsuranceNo != nil && len(patient.Name)%3 == 0
	}
}

// loadInsurance gives every insured visit a verified SEP, except those that finished in the last three days.
func (l *loader) loadInsurance(ctx context.Context) error {
	credentials, clerk := fake.GetBPJSCredentials(bpjsConsumerID), l.getActor(api.RoleClerk)
	_, err := l.app.Insurance.SaveCredentials(ctx, l.getActor(api.RoleAdmin), api.InsuranceCredentialsInput{
		ConsumerID: credentials.ConsumerID, Secret: credentials.Secret, UserKey: credentials.UserKey,
	})
	if err != nil {
		return err
	}
	if err := SeedInsurer(ctx, l.app.Pool, l.services.BPJS); err != nil {
		return err
	}
	for index, visit := range l.visits {
		if !isInsured(visit.patient) {
			continue
		}
		l.clock.Set(visit.OpenedAt.Add(time.Minute))
		if _, err := l.app.Insurance.ChangePayer(ctx, clerk, visit.ID, api.PayerInsurance); err != nil {
			return err
		}
		if visit.finishesAt.After(l.now.Add(-3 * day)) {
			continue
		}
		sepNo := fmt.Sprintf("9999R001%sV%06d", visit.OpenedAt.Format("0106"), index+1)
		if _, err := l.app.Insurance.SetSep(ctx, clerk, visit.ID, api.SepInput{SepNo: sepNo}); err != nil {
			return err
		}
		l.services.BPJS.AddSEP(fake.BPJSSEP{SEPNo: sepNo, CardNo: *visit.patient.InsuranceNo, Date: clerk.LocalDate(visit.OpenedAt).Format(time.DateOnly)})
		if err := l.app.SyncJobs.RunDueJobs(ctx); err != nil {
			return err
		}
	}
	return nil
}
