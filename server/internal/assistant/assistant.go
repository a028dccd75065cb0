// Package assistant turns clinical text into AI drafts. It stores no output.
package assistant

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/ai"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

// Service writes SOAP drafts and history summaries.
type Service struct {
	pool   *pgxpool.Pool
	client *ai.Client
	now    func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, client *ai.Client, now func() time.Time) *Service {
	return &Service{pool: pool, client: client, now: now}
}

// runTask audits the disclosure of input before it sends it, so that a failed request is audited too.
func (s *Service) runTask(ctx context.Context, actor access.Actor, entry audit.Entry, task ai.Task, input string, result any) error {
	if err := s.client.CheckInput(task, input); err != nil {
		return err
	}
	if err := audit.Record(ctx, store.New(s.pool), actor, entry); err != nil {
		return err
	}
	return s.client.Complete(ctx, task, input, result)
}

// describePatient returns the lines that start every input: sex, age and allergies.
func describePatient(ctx context.Context, queries *store.Queries, row store.Patient, today time.Time) (string, error) {
	allergies, err := patient.GetAllergies(ctx, queries, row)
	if err != nil {
		return "", err
	}
	allergyText := "not asked"
	switch allergies.Status {
	case api.AllergyStatusNoneKnown:
		allergyText = "none known"
	case api.AllergyStatusListed:
		allergyText = strings.Join(store.ConvertRows(allergies.Items, func(allergy api.Allergy) string { return allergy.Substance }), "; ")
	}
	return formatLine("Sex", row.Sex) + formatLine("Age", formatAge(row.BirthDate, today)) + formatLine("Allergies", allergyText), nil
}

func formatAge(birthDate, today time.Time) string {
	monthCount := (today.Year()-birthDate.Year())*12 + int(today.Month()-birthDate.Month())
	if today.Day() < birthDate.Day() {
		monthCount--
	}
	switch {
	case monthCount >= 24:
		return fmt.Sprintf("%d years", monthCount/12)
	case monthCount >= 1:
		return fmt.Sprintf("%d months", monthCount)
	default:
		return fmt.Sprintf("%d days", int(today.Sub(birthDate).Hours()/24))
	}
}

// formatLine returns "label: text" and a line break, or "" if text is blank.
func formatLine(label, text string) string {
	if strings.TrimSpace(text) == "" {
		return ""
	}
	return label + ": " + strings.TrimSpace(text) + "\n"
}

// newRedactor returns a function that replaces the patient's full name and identifiers where a clinician typed them.
// It keeps a part of a name, because many Indonesian names are also clinical words.
func newRedactor(row store.Patient) func(text string) string {
	namePattern := regexp.QuoteMeta(row.Name)
	if strings.Contains(row.Name, " ") {
		namePattern = "(?i:" + namePattern + ")"
	}
	patterns := []string{namePattern, row.Mrn}
	for _, identifier := range []*string{row.NationalID, row.InsuranceNo, row.Phone} {
		if identifier != nil && len(*identifier) >= len(row.Mrn) {
			patterns = append(patterns, regexp.QuoteMeta(*identifier))
		}
	}
	pattern := regexp.MustCompile(strings.Join(patterns, "|"))
	pattern.Longest()
	return func(text string) string {
		for _, match := range slices.Backward(pattern.FindAllStringIndex(text, -1)) {
			before, after := text[:match[0]], text[match[1]:]
			previous, _ := utf8.DecodeLastRuneInString(before)
			next, _ := utf8.DecodeRuneInString(after)
			if !unicode.In(previous, unicode.Letter, unicode.Digit) && !unicode.In(next, unicode.Letter, unicode.Digit) {
				text = before + "[patient]" + after
			}
		}
		return text
	}
}

// buildObjectSchema returns the schema of an object that has all of properties and no other.
func buildObjectSchema(properties ...schemaProperty) *openapi3.Schema {
	schema := openapi3.NewObjectSchema().WithoutAdditionalProperties()
	for _, property := range properties {
		schema.WithProperty(property.name, property.schema)
		schema.Required = append(schema.Required, property.name)
	}
	return schema
}

type schemaProperty struct {
	name   string
	schema *openapi3.Schema
}

func getLanguageName(language *api.Language) string {
	if language != nil && *language == api.LanguageID {
		return "Indonesian"
	}
	return "English"
}
