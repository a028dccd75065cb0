package demo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"mime/multipart"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/access"
)

const consultMinutes = 15

type chatLine struct {
	isFromDoctor bool
	text         string
	hasPhoto     bool
}

var (
	rashChat = []chatLine{
		{text: "Good evening, doctor. The rash on my arm has been itching for three days."},
		{isFromDoctor: true, text: "Good evening. Could you send a photo in good light? Any new soap or medicine?"},
		{text: "A new detergent, since last week.", hasPhoto: true},
	}
	stomachChat = []chatLine{
		{text: "Doctor, my stomach burns when I skip lunch. It started two weeks ago."},
		{isFromDoctor: true, text: "Any vomiting, black stools or weight loss?"},
		{text: "No, none of those."},
		{isFromDoctor: true, text: "I will prescribe a capsule to take before breakfast. Eat at regular times, and come in if it gets worse."},
	}
)

// loadConsults gives patient@ a past, a live and an upcoming consult, and the doctor one more booking for today.
func (l *loader) loadConsults(ctx context.Context) error {
	l.clock.Set(l.now.Add(-3 * day))
	putriID, putri, err := l.linkAccount(ctx, "Putri Lestari", "patient")
	if err != nil {
		return err
	}
	budiID, _, err := l.linkAccount(ctx, "Budi Santoso", "budi")
	if err != nil {
		return err
	}
	currentSlot := l.now.Add(-4 * time.Minute).Truncate(consultMinutes * time.Minute)
	morning := l.getActor(api.RoleDoctor).StartOfDay(l.getActor(api.RoleDoctor).LocalDate(l.now)).Add(9 * time.Hour)

	past, err := l.holdConsult(ctx, putriID, putri, morning.Add(-day+7*time.Hour), stomachChat)
	if err != nil {
		return err
	}
	if err := l.endConsult(ctx, past); err != nil {
		return err
	}
	if _, err := l.holdConsult(ctx, putriID, putri, currentSlot, rashChat); err != nil {
		return err
	}
	if _, err := l.bookConsult(ctx, budiID, currentSlot.Add(45*time.Minute)); err != nil {
		return err
	}
	_, err = l.bookConsult(ctx, putriID, morning.Add(7*day+90*time.Minute))
	return err
}

func (l *loader) linkAccount(ctx context.Context, patientName, login string) (uuid.UUID, access.Actor, error) {
	patientID := l.visits[slices.IndexFunc(l.visits, func(visit demoVisit) bool { return visit.patient.Name == patientName })].PatientID
	email := login + "@" + Domain
	input := api.AccountLinkInput{ID: uuid.New(), Email: email, EmailConfirmation: email, Language: api.LanguageEn}
	if _, err := l.app.Consults.CreateAccountLink(ctx, l.getActor(api.RoleClerk), patientID, input); err != nil {
		return uuid.Nil, access.Actor{}, fmt.Errorf("link account %s: %w", login, err)
	}
	account, err := fixture.SignIn(ctx, l.app, email)
	return patientID, account.Actor, err
}

func (l *loader) bookConsult(ctx context.Context, patientID uuid.UUID, slotAt time.Time) (api.Consult, error) {
	return l.app.Consults.BookConsult(ctx, l.getActor(api.RoleDoctor), api.ConsultInput{
		ID: uuid.New(), PatientID: patientID, UnitID: l.getUnitID(api.UnitKindOutpatient), SlotAt: slotAt, DurationMinutes: consultMinutes,
	})
}

// holdConsult books and starts a consult at slotAt, and sends one line of chat each minute.
func (l *loader) holdConsult(ctx context.Context, patientID uuid.UUID, account access.Actor, slotAt time.Time, chat []chatLine) (api.Consult, error) {
	doctor := l.getActor(api.RoleDoctor)
	l.clock.Set(slotAt)
	consult, err := l.bookConsult(ctx, patientID, slotAt)
	if err != nil {
		return consult, err
	}
	if consult, err = l.app.Consults.StartConsult(ctx, doctor, consult.ID); err != nil {
		return consult, err
	}
	l.clock.Advance(time.Minute)
	if _, err := l.app.Consults.ListMessages(ctx, account, consult.ID, 0); err != nil {
		return consult, err
	}
	for _, line := range chat {
		sender, message := account, api.ConsultMessageInput{ID: uuid.New(), Text: line.text}
		if line.isFromDoctor {
			sender = doctor
		}
		if line.hasPhoto {
			photo, err := l.uploadRashPhoto(ctx, sender, consult.ID)
			if err != nil {
				return consult, err
			}
			message.AttachmentID = &photo.ID
		}
		if _, err := l.app.Consults.SendMessage(ctx, sender, consult.ID, message); err != nil {
			return consult, err
		}
		l.clock.Advance(time.Minute)
	}
	return consult, nil
}

func (l *loader) endConsult(ctx context.Context, consult api.Consult) error {
	doctor := l.getActor(api.RoleDoctor)
	note, err := l.app.Encounters.SaveEncounter(ctx, doctor, uuid.New(), api.EncounterInput{
		VisitID: *consult.VisitID, EditSessionID: uuid.New(), Version: 1,
		Complaint: "Burning stomach pain for two weeks", Subjective: "Worse when she skips lunch. No vomiting, melaena or weight loss.",
		Objective: "Not examined: text consult.", Assessment: "Dyspepsia without alarm signs.", Plan: "Omeprazole for 14 days. Regular meals.",
		Diagnoses: []api.Diagnosis{{Icd10: dyspepsia.icd10, Text: dyspepsia.diagnosis, Primary: true}},
	})
	if err != nil {
		return err
	}
	draft, err := l.app.Prescriptions.SaveDraft(ctx, doctor, uuid.New(), api.PrescriptionDraftInput{
		VisitID: *consult.VisitID,
		Items: []api.PrescriptionLineInput{
			{ItemID: new(getItemID("Omeprazole 20 mg")), Qty: 14, Dose: "1 capsule", Frequency: "once a day", Days: 14, Instructions: new("Before breakfast")},
		},
	})
	if err != nil {
		return err
	}
	_, err = l.app.Consults.EndConsult(ctx, doctor, consult.ID, api.EndConsultInput{
		EncounterID: note.ID, Version: note.Version, Outcome: api.VisitOutcomeHome, PrescriptionLineIds: []uuid.UUID{draft.Items[0].ID},
	})
	return err
}

func (l *loader) uploadRashPhoto(ctx context.Context, sender access.Actor, consultID uuid.UUID) (api.Attachment, error) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	if err := writer.WriteField("id", uuid.NewString()); err != nil {
		return api.Attachment{}, err
	}
	part, err := writer.CreateFormFile("file", "arm.jpg")
	if err != nil {
		return api.Attachment{}, err
	}
	if err := errors.Join(jpeg.Encode(part, l.drawRash(), nil), writer.Close()); err != nil {
		return api.Attachment{}, err
	}
	return l.app.Consults.UploadAttachment(ctx, sender, consultID, multipart.NewReader(&body, writer.Boundary()))
}

// drawRash draws a shaded forearm with red patches on a pale background.
func (l *loader) drawRash() image.Image {
	const width, height = 720, 480
	getAxisY := func(x float64) float64 { return 310 - 0.2*x }
	patches := make([][3]float64, 45)
	for index := range patches {
		x := 360 + 85*l.random.NormFloat64()
		patches[index] = [3]float64{x, getAxisY(x) + 36*l.random.NormFloat64(), 5 + 14*l.random.Float64()}
	}
	picture := image.NewRGBA(image.Rect(0, 0, width, height))
	for index := range width * height {
		x, y := float64(index%width), float64(index/width)
		offset := (y - getAxisY(x)) / (160 - 0.07*x)
		pixel := color.RGBA{R: 214, G: 219, B: 226, A: 255}
		if math.Abs(offset) < 1 {
			redness := 0.0
			for _, patch := range patches {
				distance := math.Hypot(x-patch[0], y-patch[1]) / patch[2]
				redness += 0.55 * math.Exp(-distance*distance)
			}
			redness, shade := min(redness, 1), 0.72+0.28*math.Sqrt(1-offset*offset)
			pixel = color.RGBA{R: uint8(shade * (220 - 12*redness)), G: uint8(shade * (170 - 68*redness)), B: uint8(shade * (134 - 40*redness)), A: 255}
		}
		picture.SetRGBA(index%width, index/width, pixel)
	}
	return picture
}
