package consult

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/localtime"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/store"
)

// emailText is the wording of one email. body has one %s verb, for the facility's name.
type emailText struct {
	heading, body, instruction string
}

type emailTemplate map[api.Language]emailText

const (
	joinInstructionEN = "At that time, open the Selasar app and sign in with this email address. In an emergency, do not wait: call 119."
	joinInstructionID = "Pada waktu tersebut, buka aplikasi Selasar dan masuk dengan alamat email ini. Dalam keadaan darurat, jangan menunggu: hubungi 119."
)

var (
	bookedEmail = emailTemplate{
		api.LanguageEn: {"Your consult is booked", "%s has booked an online consult for you.", joinInstructionEN},
		api.LanguageID: {"Konsultasi Anda telah dijadwalkan", "%s telah menjadwalkan konsultasi daring untuk Anda.", joinInstructionID},
	}
	movedEmail = emailTemplate{
		api.LanguageEn: {"Your consult has a new time", "%s has moved your online consult to this time.", joinInstructionEN},
		api.LanguageID: {"Jadwal konsultasi Anda berubah", "%s telah memindahkan konsultasi daring Anda ke waktu ini.", joinInstructionID},
	}
	cancelledEmail = emailTemplate{
		api.LanguageEn: {"Your consult is cancelled", "%s has cancelled your online consult at this time.", "Contact them to book another."},
		api.LanguageID: {"Konsultasi Anda dibatalkan", "%s telah membatalkan konsultasi daring Anda pada waktu ini.", "Hubungi mereka untuk membuat jadwal baru."},
	}
)

// changeAndNotify commits change, then emails the patient unless an email about the consult's present state was sent.
// A failed delivery does not undo the change: the result has EmailSent false, and repeating the request sends again.
func (s *Service) changeAndNotify(ctx context.Context, actor access.Actor, consultID uuid.UUID, template emailTemplate, change func(tx pgx.Tx) error) (api.Consult, error) {
	row, err := s.changeConsult(ctx, actor, consultID, change)
	if err != nil {
		return api.Consult{}, err
	}
	return s.notifyPatient(ctx, row, template)
}

func (s *Service) notifyPatient(ctx context.Context, row store.ConsultDetail, template emailTemplate) (api.Consult, error) {
	if row.EmailSent || row.LinkRemovedAt != nil {
		return convertConsult(row), nil
	}
	if err := s.sendEmail(ctx, row, template); err != nil {
		slog.WarnContext(ctx, "consult email was not sent", "consult_id", row.ID, "error", err)
		return convertConsult(row), nil
	}
	err := store.New(s.pool).MarkConsultEmailSent(ctx, store.MarkConsultEmailSentParams{FacilityID: row.FacilityID, ID: row.ID, SlotAt: row.SlotAt, Status: row.Status})
	if err != nil {
		return api.Consult{}, fmt.Errorf("mark email of consult %s as sent: %w", row.ID, err)
	}
	row.EmailSent = true
	return convertConsult(row), nil
}

func (s *Service) sendEmail(ctx context.Context, row store.ConsultDetail, template emailTemplate) error {
	if err := s.services.Mail.CountNotification(ctx, store.New(s.pool), row.DoctorID, row.PatientEmail, s.now()); err != nil {
		return err
	}
	return s.services.Mail.Send(ctx, buildEmail(template, row))
}

// buildEmail names the facility and the time only. The patient, the doctor and the unit could reveal a condition.
func buildEmail(template emailTemplate, row store.ConsultDetail) mail.Message {
	language := api.Language(row.Language)
	text := template[language]
	return mail.Message{
		To:         row.PatientEmail,
		Subject:    text.heading,
		Heading:    text.heading,
		Highlight:  localtime.Format(row.SlotAt, api.TimeZone(row.TimeZone), language),
		Paragraphs: []string{fmt.Sprintf(text.body, row.FacilityName), text.instruction},
	}
}
