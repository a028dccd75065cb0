package bpjs

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// SEP is the eligibility letter (Surat Eligibilitas Peserta) that BPJS issues for one hospital visit.
type SEP struct {
	CardNo string
	Date   time.Time
}

// GetSEP looks up sepNo in VClaim.
func (c Client) GetSEP(ctx context.Context, sepNo string) (SEP, error) {
	var found struct {
		Date        string `json:"tglSep"`
		Participant struct {
			CardNo string `json:"noKartu"`
		} `json:"peserta"`
	}
	if err := c.callAPI(ctx, http.MethodGet, "/SEP/"+url.PathEscape(sepNo), nil, &found); err != nil {
		return SEP{}, err
	}
	date := parseDate(time.DateOnly, found.Date)
	if date == nil || found.Participant.CardNo == "" {
		return SEP{}, fmt.Errorf("%w: the SEP has no date or card number", ErrUnavailable)
	}
	return SEP{CardNo: found.Participant.CardNo, Date: *date}, nil
}

// DischargeStatus is VClaim's statusPulang.
type DischargeStatus string

// The discharge statuses.
const (
	DischargeApproved   DischargeStatus = "1"
	DischargeOwnRequest DischargeStatus = "3"
	DischargeDied       DischargeStatus = "4"
	DischargeOther      DischargeStatus = "5"
)

// Discharge ends an inpatient SEP.
type Discharge struct {
	SEPNo  string
	Date   time.Time
	Status DischargeStatus
	// DeathCertificateNo is sent only with DischargeDied.
	DeathCertificateNo string
	OperatorName       string
}

// ReportDischarge sets the discharge date of a SEP in VClaim.
func (c Client) ReportDischarge(ctx context.Context, discharge Discharge) error {
	fields := map[string]string{
		"noSep":            discharge.SEPNo,
		"statusPulang":     string(discharge.Status),
		"tglPulang":        discharge.Date.Format(time.DateOnly),
		"user":             discharge.OperatorName,
		"noSuratMeninggal": "",
		"tglMeninggal":     "",
		"noLPManual":       "",
	}
	if discharge.Status == DischargeDied {
		fields["noSuratMeninggal"], fields["tglMeninggal"] = discharge.DeathCertificateNo, fields["tglPulang"]
	}
	return c.callAPI(ctx, http.MethodPut, "/SEP/2.0/updtglplg", map[string]any{"request": map[string]any{"t_sep": fields}}, nil)
}
