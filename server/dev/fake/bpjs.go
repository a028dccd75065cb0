package fake

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"time"

	"selasar.id/server/internal/insurance/bpjs"
)

const maxBPJSClockSkew = 300 * time.Second

// BPJSFault is a failure mode of the BPJS stand-in.
type BPJSFault string

// The failure modes.
const (
	BPJSFaultNone              BPJSFault = ""
	BPJSFaultTimeout           BPJSFault = "timeout"
	BPJSFaultReset             BPJSFault = "reset"
	BPJSFaultHTML200           BPJSFault = "html200"
	BPJSFaultHTML500           BPJSFault = "html500"
	BPJSFaultEmptyBody         BPJSFault = "emptyBody"
	BPJSFaultCode0             BPJSFault = "code0"
	BPJSFaultCode201           BPJSFault = "code201"
	BPJSFaultCorruptCiphertext BPJSFault = "corruptCiphertext"
	BPJSFaultPartialBlock      BPJSFault = "partialBlock"
)

// BPJSFaults lists every failure mode.
var BPJSFaults = []BPJSFault{
	BPJSFaultTimeout, BPJSFaultReset, BPJSFaultHTML200, BPJSFaultHTML500, BPJSFaultEmptyBody,
	BPJSFaultCode0, BPJSFaultCode201, BPJSFaultCorruptCiphertext, BPJSFaultPartialBlock,
}

// BPJS stands in for VClaim and PCare. It accepts every consumer ID with the secrets of GetBPJSCredentials.
type BPJS struct {
	VClaimURL, PCareURL string

	server *httptest.Server
	mutex  sync.Mutex
	// clockOffset is added to the real time, to simulate clock skew.
	clockOffset  time.Duration
	faults       map[string]BPJSFault
	participants []BPJSParticipant
	seps         map[string]BPJSSEP
	// onNextRequest is nil unless SetNextRequestCallback has been called since the last request.
	onNextRequest func()
}

// bpjsReply is an envelope before encryption. A nil result is sent as null.
type bpjsReply struct {
	code    int
	message string
	result  any
}

// GetBPJSCredentials returns the credentials that the stand-in accepts for consumerID.
func GetBPJSCredentials(consumerID string) bpjs.Credentials {
	return bpjs.Credentials{
		ConsumerID: consumerID, Secret: "secret-" + consumerID, UserKey: "key-" + consumerID,
		Username: "user-" + consumerID, Password: "password-" + consumerID,
	}
}

// StartBPJS starts the stand-in on loopback.
func StartBPJS() *BPJS {
	b := &BPJS{faults: map[string]BPJSFault{}, seps: map[string]BPJSSEP{}}
	for _, participant := range fixedBPJSParticipants {
		b.AddParticipant(participant)
	}
	mux := http.NewServeMux()
	mux.Handle("GET /vclaim/Peserta/{key}/{number}/tglSEP/{date}", b.wrapOperation(b.getVClaimParticipant))
	mux.Handle("GET /vclaim/SEP/{sepNo}", b.wrapOperation(b.getSEP))
	mux.Handle("PUT /vclaim/SEP/2.0/updtglplg", b.wrapOperation(b.updateDischarge))
	mux.Handle("GET /pcare/peserta/{key}/{number}", b.wrapOperation(b.getPCareParticipant))
	mux.HandleFunc("/", func(w http.ResponseWriter, _ *http.Request) { writeBPJSErrorPage(w, http.StatusNotFound) })
	b.server = httptest.NewServer(mux)
	b.VClaimURL, b.PCareURL = b.server.URL+"/vclaim", b.server.URL+"/pcare"
	return b
}

// Close stops the stand-in.
func (b *BPJS) Close() {
	b.server.CloseClientConnections()
	b.server.Close()
}

// SetFault makes every later request of consumerID fail with fault.
func (b *BPJS) SetFault(consumerID string, fault BPJSFault) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.faults[consumerID] = fault
}

// SetClockOffset moves the stand-in's clock by offset from the real time.
func (b *BPJS) SetClockOffset(offset time.Duration) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.clockOffset = offset
}

// SetNextRequestCallback makes the next request wait for callback before it is answered.
func (b *BPJS) SetNextRequestCallback(callback func()) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.onNextRequest = callback
}

// wrapOperation adds the faults, authentication and the envelope to operation, which runs under the mutex.
func (b *BPJS) wrapOperation(operation func(*http.Request) bpjsReply) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		credentials := GetBPJSCredentials(r.Header.Get("X-cons-id"))
		b.mutex.Lock()
		fault, now, callback := b.faults[credentials.ConsumerID], time.Now().Add(b.clockOffset), b.onNextRequest
		b.onNextRequest = nil
		b.mutex.Unlock()
		if callback != nil {
			callback()
		}

		switch {
		case fault == BPJSFaultTimeout:
			<-r.Context().Done()
		case fault == BPJSFaultReset:
			panic(http.ErrAbortHandler)
		case fault == BPJSFaultHTML500:
			writeBPJSErrorPage(w, http.StatusInternalServerError)
		case fault == BPJSFaultHTML200, r.Method != http.MethodGet && r.Header.Get("Content-Type") != "application/x-www-form-urlencoded":
			writeBPJSErrorPage(w, http.StatusOK)
		case fault == BPJSFaultEmptyBody:
			w.WriteHeader(http.StatusOK)
		case r.Header.Get("user_key") != credentials.UserKey:
			http.Error(w, "Authentication failed", http.StatusForbidden)
		case !isBPJSSignatureValid(r, credentials, now):
			writeBPJSReply(w, r, fault, rejectBPJSRequest("Signature Service Tidak Sesuai"))
		case fault == BPJSFaultCode0:
			writeBPJSReply(w, r, fault, bpjsReply{code: 0, message: "Timeout"})
		case fault == BPJSFaultCode201:
			writeBPJSReply(w, r, fault, rejectBPJSRequest("Layanan sedang dalam pemeliharaan"))
		default:
			b.mutex.Lock()
			defer b.mutex.Unlock()
			writeBPJSReply(w, r, fault, operation(r))
		}
	}
}

func isBPJSSignatureValid(r *http.Request, credentials bpjs.Credentials, now time.Time) bool {
	timestamp := r.Header.Get("X-timestamp")
	seconds, err := strconv.ParseInt(timestamp, 10, 64)
	expected := hmac.New(sha256.New, []byte(credentials.Secret))
	fmt.Fprintf(expected, "%s&%s", credentials.ConsumerID, timestamp)
	return err == nil && now.Sub(time.Unix(seconds, 0)).Abs() <= maxBPJSClockSkew &&
		r.Header.Get("X-signature") == base64.StdEncoding.EncodeToString(expected.Sum(nil))
}

func rejectBPJSRequest(message string) bpjsReply {
	return bpjsReply{code: 201, message: message}
}

func writeBPJSReply(w http.ResponseWriter, r *http.Request, fault BPJSFault, reply bpjsReply) {
	if reply.code == http.StatusNoContent && reply.message == "" {
		w.WriteHeader(http.StatusNoContent)
		return
	}
	var code, response any = strconv.Itoa(reply.code), nil
	if strings.HasPrefix(r.URL.Path, "/pcare/") {
		code = reply.code
	}
	if reply.result != nil {
		plaintext, _ := json.Marshal(reply.result) // Results hold only maps and strings.
		ciphertext := EncryptBPJSResponse(GetBPJSCredentials(r.Header.Get("X-cons-id")), r.Header.Get("X-timestamp"), string(plaintext))
		// 64 Base64 characters are three whole AES blocks; 4 are a partial one.
		removedCount := map[BPJSFault]int{BPJSFaultCorruptCiphertext: 64, BPJSFaultPartialBlock: 4}[fault]
		response = ciphertext[removedCount:]
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]any{"metaData": map[string]any{"code": code, "message": reply.message}, "response": response})
}

func writeBPJSErrorPage(w http.ResponseWriter, status int) {
	w.Header().Set("Content-Type", "text/html")
	w.WriteHeader(status)
	fmt.Fprint(w, "<html><head><title>Request Error</title></head><body>The server encountered an error.</body></html>")
}
