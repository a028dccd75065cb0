package fake

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"slices"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
)

// BPJSParticipant is an invented member of the scheme.
type BPJSParticipant struct {
	CardNo     string `json:"cardNo"`
	NationalID string `json:"nationalId"`
	Name       string `json:"name"`
	// BirthDate has the form 2006-01-02.
	BirthDate string `json:"birthDate"`
	// InactiveReason is empty for an active participant.
	InactiveReason string `json:"inactiveReason"`
}

// BPJSSEP is a SEP that staff created in BPJS's own application. Dates have the form 2006-01-02.
type BPJSSEP struct {
	SEPNo  string `json:"sepNo"`
	CardNo string `json:"cardNo"`
	Date   string `json:"date"`
	// DischargeDate and DischargeStatus are set by the discharge update.
	DischargeDate   string `json:"dischargeDate"`
	DischargeStatus string `json:"dischargeStatus"`
}

// The participants that the stand-in always knows.
var (
	BPJSActiveParticipant   = BPJSParticipant{"0009990000011", "9999014203900001", "SARI CONTOH LESTARI", "1990-03-02", ""}
	BPJSUnpaidParticipant   = BPJSParticipant{"0009990000022", "9999010203850002", "ANDRÉ MA’RUF CONTOH 陈𠮷", "1985-03-02", "NON AKTIF KARENA PREMI"}
	BPJSDeceasedParticipant = BPJSParticipant{"0009990000033", "9999010203400003", "KARTO CONTOH", "1940-03-02", "MENINGGAL"}

	fixedBPJSParticipants = []BPJSParticipant{BPJSActiveParticipant, BPJSUnpaidParticipant, BPJSDeceasedParticipant}
)

// AddParticipant adds participant, which takes precedence over an earlier one with the same number.
func (b *BPJS) AddParticipant(participant BPJSParticipant) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.participants = slices.Insert(b.participants, 0, participant)
}

// AddSEP adds or replaces sep.
func (b *BPJS) AddSEP(sep BPJSSEP) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.seps[sep.SEPNo] = sep
}

// GetStoredSEP returns the SEP with sepNo, or the zero value.
func (b *BPJS) GetStoredSEP(sepNo string) BPJSSEP {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.seps[sepNo]
}

func (b *BPJS) findParticipant(r *http.Request, cardKey string) (participant BPJSParticipant, isValid, exists bool) {
	key, number := r.PathValue("key"), r.PathValue("number")
	if digitCount := map[string]int{cardKey: 13, "nik": 16}[key]; len(number) != digitCount {
		return participant, false, false
	}
	index := slices.IndexFunc(b.participants, func(p BPJSParticipant) bool { return p.CardNo == number || p.NationalID == number })
	if index < 0 {
		return participant, true, false
	}
	return b.participants[index], true, true
}

func (p BPJSParticipant) getStatus() (code, text string) {
	if p.InactiveReason == "" {
		return "0", "AKTIF"
	}
	return "99", p.InactiveReason
}

func (b *BPJS) getVClaimParticipant(r *http.Request) bpjsReply {
	participant, isValid, exists := b.findParticipant(r, "nokartu")
	if _, err := time.Parse(time.DateOnly, r.PathValue("date")); err != nil || !isValid {
		return rejectBPJSRequest("Format nomor atau tanggal tidak sesuai")
	}
	if !exists {
		return rejectBPJSRequest("Peserta Tidak Ditemukan")
	}
	statusCode, statusText := participant.getStatus()
	return bpjsReply{code: 200, message: "OK", result: map[string]any{"peserta": map[string]any{
		"noKartu": participant.CardNo, "nik": participant.NationalID, "nama": participant.Name, "tglLahir": participant.BirthDate,
		"statusPeserta": map[string]string{"kode": statusCode, "keterangan": statusText},
		"hakKelas":      map[string]string{"kode": "2", "keterangan": "KELAS II"},
		"provUmum":      map[string]string{"kdProvider": "9999U001", "nmProvider": "KLINIK CONTOH SEHAT"},
		"mr":            map[string]any{"noMR": nil, "noTelepon": nil},
	}}}
}

func (b *BPJS) getPCareParticipant(r *http.Request) bpjsReply {
	credentials := GetBPJSCredentials(r.Header.Get("X-cons-id"))
	login := base64.StdEncoding.EncodeToString([]byte(credentials.Username + ":" + credentials.Password + ":095"))
	participant, isValid, exists := b.findParticipant(r, "noka")
	switch {
	case r.Header.Get("X-authorization") != "Basic "+login:
		return bpjsReply{code: 401, message: "Username atau password salah"}
	case !isValid:
		return bpjsReply{code: 412, message: "PRECONDITION_FAILED"}
	// Not found has two forms: an envelope for a national ID, and an empty HTTP 204 for a card number.
	case !exists && r.PathValue("key") == "nik":
		return bpjsReply{code: 204, message: "NO_CONTENT"}
	case !exists:
		return bpjsReply{code: 204}
	}
	_, statusText := participant.getStatus()
	birthDate, _ := time.Parse(time.DateOnly, participant.BirthDate)
	return bpjsReply{code: 200, message: "OK", result: map[string]any{
		"noKartu": participant.CardNo, "noKTP": participant.NationalID, "nama": participant.Name,
		"tglLahir": birthDate.Format("02-01-2006"), "ketAktif": statusText,
		"jnsKelas":      map[string]string{"kode": "2", "nama": "KELAS II"},
		"kdProviderPst": map[string]string{"kdProvider": "9999U001", "nmProvider": "KLINIK CONTOH SEHAT"},
	}}
}

func (b *BPJS) getSEP(r *http.Request) bpjsReply {
	sep, exists := b.seps[r.PathValue("sepNo")]
	if !exists {
		return rejectBPJSRequest("Data SEP Tidak Ditemukan")
	}
	return bpjsReply{code: 200, message: "Sukses", result: map[string]any{
		"noSep": sep.SEPNo, "tglSep": sep.Date, "noRujukan": "", "peserta": map[string]string{"noKartu": sep.CardNo},
	}}
}

func (b *BPJS) updateDischarge(r *http.Request) bpjsReply {
	var body struct {
		Request struct {
			Fields map[string]string `json:"t_sep"`
		} `json:"request"`
	}
	if json.NewDecoder(r.Body).Decode(&body) != nil {
		return rejectBPJSRequest("Format JSON tidak sesuai")
	}
	fields := body.Request.Fields
	for _, key := range []string{"noSep", "statusPulang", "noSuratMeninggal", "tglMeninggal", "tglPulang", "noLPManual", "user"} {
		if _, exists := fields[key]; !exists {
			return rejectBPJSRequest(key + " harus dikirim")
		}
	}
	today := time.Now().Add(b.clockOffset).In(access.GetLocation(api.TimeZoneWIB)).Format(time.DateOnly)
	_, dateErr := time.Parse(time.DateOnly, fields["tglPulang"])
	sep, exists := b.seps[fields["noSep"]]
	switch {
	case !exists:
		return rejectBPJSRequest("Data SEP Tidak Ditemukan")
	case fields["user"] == "" || !slices.Contains([]string{"1", "3", "4", "5"}, fields["statusPulang"]):
		return rejectBPJSRequest("User atau status pulang tidak sesuai")
	case dateErr != nil || fields["tglPulang"] < sep.Date || fields["tglPulang"] > today:
		return rejectBPJSRequest("Tanggal pulang harus di antara tanggal SEP dan hari ini")
	case fields["statusPulang"] == "4" && (len(fields["noSuratMeninggal"]) < 5 || fields["tglMeninggal"] == ""):
		return rejectBPJSRequest("Nomor surat meninggal minimal 5 karakter")
	}
	sep.DischargeDate, sep.DischargeStatus = fields["tglPulang"], fields["statusPulang"]
	b.seps[sep.SEPNo] = sep
	return bpjsReply{code: 200, message: "Ok"}
}
