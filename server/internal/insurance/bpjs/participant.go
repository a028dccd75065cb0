package bpjs

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	nationalIDLength = 16
	pcareDateLayout  = "02-01-2006"
)

// Participant is a member of the scheme.
type Participant struct {
	Active bool
	// StatusText is BPJS's wording, such as "NON AKTIF KARENA PREMI".
	StatusText string
	CardNo     string
	Name       string
	// BirthDate is nil if BPJS sent no valid date.
	BirthDate     *time.Time
	Class         string
	PrimaryClinic string
}

type codedValue struct {
	Code string `json:"kode"`
	Text string `json:"keterangan"`
	Name string `json:"nama"`
}

type provider struct {
	Name string `json:"nmProvider"`
}

var errNoStatus = fmt.Errorf("%w: the participant has no status", ErrUnavailable)

// GetParticipant looks up number, a 13-digit card number or a 16-digit national ID. PCare ignores serviceDate.
func (c Client) GetParticipant(ctx context.Context, number string, serviceDate time.Time) (Participant, error) {
	if c.Service == ServicePCare {
		return c.getPCareParticipant(ctx, number)
	}
	var result struct {
		Participant struct {
			CardNo        string     `json:"noKartu"`
			Name          string     `json:"nama"`
			BirthDate     string     `json:"tglLahir"`
			Status        codedValue `json:"statusPeserta"`
			Class         codedValue `json:"hakKelas"`
			PrimaryClinic provider   `json:"provUmum"`
		} `json:"peserta"`
	}
	path := "/Peserta/" + buildLookupPath("nokartu", number) + "/tglSEP/" + serviceDate.Format(time.DateOnly)
	if err := c.callAPI(ctx, http.MethodGet, path, nil, &result); err != nil {
		return Participant{}, err
	}
	found := result.Participant
	if found.Status.Code == "" {
		return Participant{}, errNoStatus
	}
	return Participant{
		Active: found.Status.Code == "0", StatusText: found.Status.Text, CardNo: found.CardNo, Name: found.Name,
		BirthDate: parseDate(time.DateOnly, found.BirthDate), Class: found.Class.Text, PrimaryClinic: found.PrimaryClinic.Name,
	}, nil
}

func (c Client) getPCareParticipant(ctx context.Context, number string) (Participant, error) {
	var found struct {
		CardNo        string     `json:"noKartu"`
		Name          string     `json:"nama"`
		BirthDate     string     `json:"tglLahir"`
		StatusText    string     `json:"ketAktif"`
		Class         codedValue `json:"jnsKelas"`
		PrimaryClinic provider   `json:"kdProviderPst"`
	}
	if err := c.callAPI(ctx, http.MethodGet, "/peserta/"+buildLookupPath("noka", number), nil, &found); err != nil {
		return Participant{}, err
	}
	if found.StatusText == "" {
		return Participant{}, errNoStatus
	}
	return Participant{
		Active: strings.HasPrefix(found.StatusText, "AKTIF"), StatusText: found.StatusText, CardNo: found.CardNo, Name: found.Name,
		BirthDate: parseDate(pcareDateLayout, found.BirthDate), Class: found.Class.Name, PrimaryClinic: found.PrimaryClinic.Name,
	}, nil
}

func buildLookupPath(cardSegment, number string) string {
	if len(number) == nationalIDLength {
		return "nik/" + url.PathEscape(number)
	}
	return cardSegment + "/" + url.PathEscape(number)
}

func parseDate(layout, text string) *time.Time {
	date, err := time.Parse(layout, text)
	if err != nil {
		return nil
	}
	return &date
}
