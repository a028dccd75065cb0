package httpapi_test

import (
	"fmt"
	"net"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
)

const signInEmail = "dewi@mail.example"

var signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

func sendCodeRequest(t *testing.T, server *apptest.Server, email string) apptest.Response {
	return server.NewClient("").Send(t, http.MethodPost, "/auth/request-code", api.SignInCodeInput{Email: email})
}

func sendVerification(t *testing.T, server *apptest.Server, email, code string) apptest.Response {
	return server.NewClient("").Send(t, http.MethodPost, "/auth/verify", api.VerificationInput{Email: email, Code: code})
}

// requestSignInCode returns the code that the SMTP server received.
func requestSignInCode(t *testing.T, server *apptest.Server, email string) string {
	t.Helper()
	sendCodeRequest(t, server, email).RequireSuccess(t)
	code := signInCodePattern.FindString(server.Fakes.Mailbox.ListEmails(strings.TrimSpace(email))[0].Text)
	require.NotEmpty(t, code)
	return code
}

func signInWithCode(t *testing.T, server *apptest.Server, email string) api.Session {
	t.Helper()
	return apptest.Decode[api.Session](t, sendVerification(t, server, email, requestSignInCode(t, server, email)))
}

// buildWrongCode returns a different wrong code for each index.
func buildWrongCode(code string, index int) string {
	number, _ := strconv.Atoi(code)
	return fmt.Sprintf("%06d", (number+index+1)%1_000_000)
}

func sendSessionRequest(t *testing.T, server *apptest.Server, token string) apptest.Response {
	return server.NewClient(token).Send(t, http.MethodGet, "/auth/session", nil)
}

func createSecondClinic(t *testing.T, client *apptest.Client) api.Facility {
	return apptest.Post[api.Facility](t, client, "/facilities", api.FacilityInput{
		ID: uuid.New(), Name: "Klinik Sehat", Type: api.FacilityTypeClinic, TimeZone: api.TimeZoneWITA, AdminName: "Dewi",
	})
}

func sendFacilitySelection(t *testing.T, client *apptest.Client, facilityID uuid.UUID) apptest.Response {
	return client.Send(t, http.MethodPost, "/auth/select-facility", api.FacilitySelectionInput{FacilityID: facilityID})
}

// selectFacility returns a client of the same session that is scoped to facilityID.
func selectFacility(t *testing.T, server *apptest.Server, client *apptest.Client, facilityID uuid.UUID) *apptest.Client {
	return server.NewClient(apptest.Decode[api.Session](t, sendFacilitySelection(t, client, facilityID)).Token)
}

func TestSignInWithOneMembershipGivesScopedToken(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	session := signInWithCode(t, f.Server, f.Nurse.Email)

	require.Equal(t, &f.ID, session.FacilityID)
	require.Equal(t, []api.Role{api.RoleNurse}, apptest.Get[api.Home](t, f.Server.NewClient(session.Token), "/home").Membership.Roles)
}

func TestSignInOfNewAccountHasNoMembership(t *testing.T) {
	t.Parallel()
	session := signInWithCode(t, apptest.NewServer(t), signInEmail)

	require.Empty(t, session.Memberships)
	require.Nil(t, session.FacilityID)
}

func TestSignInCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestSignInCode(t, server, signInEmail)

	var hash []byte
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT code_hash FROM sign_in_codes").Scan(&hash))

	require.Len(t, hash, 32)
	require.NotContains(t, string(hash), code)
}

func TestSignInCodeIsAcceptedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestSignInCode(t, server, signInEmail)

	responses := apptest.RunConcurrently(32, func(int) apptest.Response { return sendVerification(t, server, signInEmail, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 31}, apptest.CountStatuses(responses))
}

func TestSignInCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for age, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized} {
		code := requestSignInCode(t, server, signInEmail)
		server.Clock.Advance(age)
		require.Equal(t, expectedStatus, sendVerification(t, server, signInEmail, code).Status, age)
	}
}

func TestSignInCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := requestSignInCode(t, server, signInEmail)
		for index := range wrongCount {
			sendVerification(t, server, signInEmail, buildWrongCode(code, index)).RequireError(t, http.StatusUnauthorized, "invalidCode")
		}
		require.Equal(t, expectedStatus, sendVerification(t, server, signInEmail, code).Status, wrongCount)
	}
}

func TestConcurrentGuessesAreEvaluatedFiveTimes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestSignInCode(t, server, signInEmail)

	apptest.RunConcurrently(32, func(index int) apptest.Response {
		return sendVerification(t, server, signInEmail, buildWrongCode(code, index))
	})

	var attemptCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT attempts FROM sign_in_codes").Scan(&attemptCount))
	require.Equal(t, 5, attemptCount)
	sendVerification(t, server, signInEmail, code).RequireError(t, http.StatusUnauthorized, "invalidCode")
}

func TestSignInCodeBelongsToItsEmail(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestSignInCode(t, server, signInEmail)

	sendVerification(t, server, "other@mail.example", code).RequireError(t, http.StatusUnauthorized, "invalidCode")
}

func TestUsingNewSignInCodeDoesNotRestoreTheEarlierOne(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	earlierCode := requestSignInCode(t, server, signInEmail)

	signInWithCode(t, server, signInEmail)

	sendVerification(t, server, signInEmail, earlierCode).RequireError(t, http.StatusUnauthorized, "invalidCode")
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	spellings := []string{signInEmail, strings.ToUpper(signInEmail), " " + signInEmail}

	responses := apptest.RunConcurrently(12, func(index int) apptest.Response { return sendCodeRequest(t, server, spellings[index%3]) })

	require.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, apptest.CountStatuses(responses))
	require.Len(t, server.Fakes.Mailbox.ListEmails(signInEmail), 5)
	sendCodeRequest(t, server, "colleague@mail.example").RequireSuccess(t)
}

func TestCodeRequestsAreLimitedToTwentyPerDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for range 20 {
		sendCodeRequest(t, server, signInEmail).RequireSuccess(t)
		server.Clock.Advance(5 * time.Minute)
	}

	sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusTooManyRequests, "tooManyCodes")
	server.Clock.Advance(24 * time.Hour)
	sendCodeRequest(t, server, signInEmail).RequireSuccess(t)
}

func TestSignInIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	code := requestSignInCode(t, f.Server, " "+strings.ToUpper(f.Nurse.Email)+"\n")

	session := apptest.Decode[api.Session](t, sendVerification(t, f.Server, f.Nurse.Email+" ", code[:3]+" "+code[3:]))

	require.Equal(t, f.Nurse.ID, session.User.ID)
}

func TestCodeRequestNeedsOnePlainAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for _, email := range []string{"", "dewi", "Dewi <dewi@mail.example>", "a@mail.example, b@mail.example", "a@mail.example\r\nBcc: b@mail.example"} {
		sendCodeRequest(t, server, email).RequireFieldError(t, "email", "invalidEmail")
	}
}

func TestUndeliveredCodesNeitherCountNorReplaceTheDeliveredOne(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestSignInCode(t, server, signInEmail)
	server.Fakes.Mailbox.Close()

	for range 6 {
		sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusServiceUnavailable, "mailUnavailable")
	}

	sendVerification(t, server, signInEmail, code).RequireSuccess(t)
}

func TestUndeliveredCodesCountOnceTheyAreGuessedAt(t *testing.T) {
	t.Parallel()
	smtpListener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer smtpListener.Close()
	server := apptest.NewServer(t, func(config *app.Config) { config.SMTP.Port = smtpListener.Addr().(*net.TCPAddr).Port })
	// Each delivery fails after one guess at its code.
	go func() {
		for connection, err := smtpListener.Accept(); err == nil; connection, err = smtpListener.Accept() {
			sendVerification(t, server, signInEmail, "guess")
			_ = connection.Close()
		}
	}()

	for range 5 {
		sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusServiceUnavailable, "mailUnavailable")
	}

	sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusTooManyRequests, "tooManyCodes")
}

func TestSessionLastsSevenDaysEvenIfItsTokenIsReissued(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := signInWithCode(t, server, signInEmail).Token

	server.Clock.Advance(7*24*time.Hour - time.Hour)
	reissuedToken := apptest.Decode[api.Session](t, sendSessionRequest(t, server, token)).Token
	server.Clock.Advance(time.Hour)

	sendSessionRequest(t, server, reissuedToken).RequireError(t, http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesEveryTokenOfThatSessionOnly(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	otherSession := signInWithCode(t, f.Server, f.Nurse.Email)
	clinicClient := selectFacility(t, f.Server, f.Nurse, createSecondClinic(t, f.Nurse).ID)

	f.Nurse.Send(t, http.MethodPost, "/auth/sign-out", nil).RequireSuccess(t)

	for _, token := range []string{f.Nurse.Token, clinicClient.Token} {
		sendSessionRequest(t, f.Server, token).RequireError(t, http.StatusUnauthorized, "unauthenticated")
	}
	sendSessionRequest(t, f.Server, otherSession.Token).RequireSuccess(t)
}

func TestTokenNeedsTheServersSignature(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	claims := jwt.MapClaims{"sid": f.Doctor.SessionID, "fid": f.ID, "exp": time.Now().Add(time.Hour).Unix()}
	otherKeyToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{otherKeyToken, unsignedToken, "malformed"} {
		sendSessionRequest(t, f.Server, token).RequireError(t, http.StatusUnauthorized, "unauthenticated")
	}
}

func TestMemberOfSeveralFacilitiesSelectsOne(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	clinic := createSecondClinic(t, f.Nurse)

	session := signInWithCode(t, f.Server, f.Nurse.Email)

	require.Len(t, session.Memberships, 2)
	client := f.Server.NewClient(session.Token)
	client.Send(t, http.MethodGet, "/home", nil).RequireError(t, http.StatusForbidden, "noMembership")
	for facilityID, expectedRole := range map[uuid.UUID]api.Role{f.ID: api.RoleNurse, clinic.ID: api.RoleAdmin} {
		scopedClient := selectFacility(t, f.Server, client, facilityID)
		require.Equal(t, []api.Role{expectedRole}, apptest.Get[api.Home](t, scopedClient, "/home").Membership.Roles)
	}
}

func TestSelectingFacilityNeedsMembership(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendFacilitySelection(t, f.Nurse, f.Server.AddFacility(t).ID).RequireError(t, http.StatusForbidden, "forbidden")
}
