package bpjs_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/insurance/bpjs"
)

const consumerID = "99001"

var serviceDate = time.Date(2026, time.March, 2, 0, 0, 0, 0, time.UTC)

func startClient(t *testing.T, service bpjs.Service) (bpjs.Client, *fake.BPJS) {
	insurer := fake.StartBPJS()
	t.Cleanup(insurer.Close)
	baseURL := map[bpjs.Service]string{bpjs.ServiceVClaim: insurer.VClaimURL, bpjs.ServicePCare: insurer.PCareURL}[service]
	return bpjs.Client{Service: service, BaseURL: baseURL, Credentials: fake.GetBPJSCredentials(consumerID), Timeout: time.Minute}, insurer
}

func runForEachService(t *testing.T, test func(*testing.T, bpjs.Client, *fake.BPJS)) {
	for _, service := range []bpjs.Service{bpjs.ServiceVClaim, bpjs.ServicePCare} {
		t.Run(string(service), func(t *testing.T) {
			client, insurer := startClient(t, service)
			test(t, client, insurer)
		})
	}
}

func TestActiveParticipantIsFoundByCardNumberAndNationalID(t *testing.T) {
	runForEachService(t, func(t *testing.T, client bpjs.Client, _ *fake.BPJS) {
		for _, number := range []string{fake.BPJSActiveParticipant.CardNo, fake.BPJSActiveParticipant.NationalID} {
			participant, err := client.GetParticipant(t.Context(), number, serviceDate)
			require.NoError(t, err)
			require.Equal(t, bpjs.Participant{
				Active: true, StatusText: "AKTIF", CardNo: "0009990000011", Name: "SARI CONTOH LESTARI",
				BirthDate: new(time.Date(1990, time.March, 2, 0, 0, 0, 0, time.UTC)), Class: "KELAS II", PrimaryClinic: "KLINIK CONTOH SEHAT",
			}, participant)
		}
	})
}

func TestNonAktifIsInactive(t *testing.T) {
	runForEachService(t, func(t *testing.T, client bpjs.Client, _ *fake.BPJS) {
		participant, err := client.GetParticipant(t.Context(), fake.BPJSUnpaidParticipant.CardNo, serviceDate)
		require.NoError(t, err)
		require.False(t, participant.Active)
		require.Equal(t, "NON AKTIF KARENA PREMI", participant.StatusText)
		require.Equal(t, "ANDRÉ MA’RUF CONTOH 陈𠮷", participant.Name)
	})
}

func TestUnknownNumberIsNotFound(t *testing.T) {
	runForEachService(t, func(t *testing.T, client bpjs.Client, _ *fake.BPJS) {
		for _, number := range []string{"0009990000099", "9999014203900099"} {
			_, err := client.GetParticipant(t.Context(), number, serviceDate)
			require.True(t, bpjs.IsNotFound(err), "%v", err)
		}
	})
}

func TestFaultIsAnErrorWithoutTheCardNumber(t *testing.T) {
	runForEachService(t, func(t *testing.T, client bpjs.Client, insurer *fake.BPJS) {
		for _, fault := range fake.BPJSFaults {
			t.Run(string(fault), func(t *testing.T) {
				client := client
				if fault == fake.BPJSFaultTimeout {
					client.Timeout = 20 * time.Millisecond
				}
				insurer.SetFault(consumerID, fault)

				participant, err := client.GetParticipant(t.Context(), fake.BPJSActiveParticipant.CardNo, serviceDate)

				require.Error(t, err)
				require.Zero(t, participant)
				require.False(t, bpjs.IsNotFound(err))
				require.Equal(t, fault != fake.BPJSFaultCode201, errors.Is(err, bpjs.ErrUnavailable))
				require.NotContains(t, err.Error(), fake.BPJSActiveParticipant.CardNo)
			})
		}
	})
}

func TestMisconfigurationIsUnauthorized(t *testing.T) {
	for name, misconfigure := range map[string]func(*bpjs.Client, *fake.BPJS){
		"secret":     func(client *bpjs.Client, _ *fake.BPJS) { client.Credentials.Secret = "wrong" },
		"user key":   func(client *bpjs.Client, _ *fake.BPJS) { client.Credentials.UserKey = "wrong" },
		"password":   func(client *bpjs.Client, _ *fake.BPJS) { client.Credentials.Password = "wrong" },
		"base URL":   func(client *bpjs.Client, _ *fake.BPJS) { client.BaseURL += "/v1" },
		"clock skew": func(_ *bpjs.Client, insurer *fake.BPJS) { insurer.SetClockOffset(10 * time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			client, insurer := startClient(t, bpjs.ServicePCare)
			misconfigure(&client, insurer)

			_, err := client.GetParticipant(t.Context(), fake.BPJSActiveParticipant.CardNo, serviceDate)

			require.ErrorIs(t, err, bpjs.ErrUnauthorized)
		})
	}
}

func TestDischargeBeforeTheSEPDateIsRejectedWithTheMessage(t *testing.T) {
	client, insurer := startClient(t, bpjs.ServiceVClaim)
	insurer.AddSEP(fake.BPJSSEP{SEPNo: "9999R0010326V000009", CardNo: "0009990000011", Date: "2026-03-03"})

	err := client.ReportDischarge(t.Context(), bpjs.Discharge{
		SEPNo: "9999R0010326V000009", Date: serviceDate, Status: bpjs.DischargeApproved, OperatorName: "Maya",
	})

	require.Equal(t, &bpjs.RejectionError{Code: "201", Message: "Tanggal pulang harus di antara tanggal SEP dan hari ini"}, err)
}
