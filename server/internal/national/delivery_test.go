package national_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/dev/process"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/syncjob"
)

// The tests of this file set AcceptsDuplicates where they can, so that the platform cannot hide a second POST.

func requireSentExactlyOnce(t *testing.T, f *apptest.ConnectedFacility) {
	t.Helper()
	require.Equal(t, documentedVisitCounts, countResources(f))
	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
	counts := f.CountSyncJobs(t)
	require.Zero(t, counts.Queued+counts.Failed)
}

func runNextAttempts(t *testing.T, f *apptest.ConnectedFacility, delay time.Duration, options satusehat.Options) {
	t.Helper()
	f.SetPlatformOptions(options)
	f.Server.Clock.Advance(delay)
	f.Server.RunDueJobs(t)
}

func TestEachResourceIsStoredOnceAfterAFault(t *testing.T) {
	t.Parallel()
	for _, fault := range []satusehat.Fault{satusehat.FaultResponseLost, satusehat.FaultRateLimited} {
		for resourceType := range documentedVisitCounts {
			t.Run(string(fault)+" on "+resourceType, func(t *testing.T) {
				t.Parallel()
				f := apptest.NewConnectedFacility(t)
				f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
				runNextAttempts(t, f, 0, satusehat.Options{Fault: fault, FaultResourceType: resourceType, AcceptsDuplicates: true})
				require.Positive(t, f.CountSyncJobs(t).Queued)

				runNextAttempts(t, f, time.Minute, satusehat.Options{AcceptsDuplicates: true})

				requireSentExactlyOnce(t, f)
			})
		}
	}
}

func TestRecoverySearchReadsEveryPageAndSkipsSuppressedEntries(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	lateReading := apptest.BuildNormalVitals(visit.ID)
	lateReading.TakenAt = &visit.OpenedAt
	f.RecordVitals(t, lateReading)
	runNextAttempts(t, f, 0, satusehat.Options{Fault: satusehat.FaultResponseLost})

	runNextAttempts(t, f, time.Minute, satusehat.Options{AcceptsDuplicates: true, PageSize: 2, AddsSuppressedEntries: true})

	require.Len(t, f.ListPlatformResources("Observation"), 12)
}

func TestDuplicateThatSearchCannotFindYetIsRetriedLater(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	runNextAttempts(t, f, 0, satusehat.Options{Fault: satusehat.FaultResponseLost, FaultResourceType: "Condition"})

	runNextAttempts(t, f, time.Minute, satusehat.Options{SearchDelay: 4 * time.Minute})
	require.Equal(t, new(api.SyncFailureReasonConfirmationPending), f.GetSyncJob(t, visit.ID, api.SyncResourceTypeCondition).LastError)

	runNextAttempts(t, f, 5*time.Minute, satusehat.Options{SearchDelay: 4 * time.Minute})
	requireSentExactlyOnce(t, f)
}

func TestResourceIsStoredOnceAfterATimeout(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.National.RequestTimeout = 2 * time.Second }).AddFacility(t).Connect(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	runNextAttempts(t, f, 0, satusehat.Options{Fault: satusehat.FaultResponseDelayed, FaultResourceType: "Encounter"})

	runNextAttempts(t, f, time.Minute, satusehat.Options{AcceptsDuplicates: true})

	requireSentExactlyOnce(t, f)
}

func TestTokenThatExpiresEarlyIsRenewedWithinTheAttempt(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	require.True(t, testConnection(t, f).Connected)
	f.Server.Fakes.National.ExpireTokens()
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	runNextAttempts(t, f, 0, satusehat.Options{AcceptsDuplicates: true})

	requireSentExactlyOnce(t, f)
	require.Equal(t, 2, countTokenRequests(f))
}

func TestRequestsAreSpacedByTheRateLimit(t *testing.T) {
	t.Parallel()
	const requestsPerSecond = 10
	f := apptest.NewServer(t, func(config *app.Config) { config.National.RequestsPerSecond = requestsPerSecond }).AddFacility(t).Connect(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	startedAt := time.Now()

	f.Server.RunDueJobs(t)

	// This is a lower bound, so a slow machine cannot fail it.
	requestTimes := f.Server.Fakes.National.GetUsage(f.OrganizationID).RequestTimes
	require.NotEmpty(t, requestTimes)
	for index, requestTime := range requestTimes {
		require.GreaterOrEqual(t, requestTime.Sub(startedAt), time.Duration(index)*time.Second/requestsPerSecond)
	}
}

// startProcesses runs processCount production servers on the facility's database.
func startProcesses(t *testing.T, f *apptest.ConnectedFacility, processCount int) (servers []*process.Server) {
	t.Helper()
	outputDirectory := t.TempDir()
	binaryPath, err := process.BuildBinary(t.Context(), outputDirectory)
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(outputDirectory, "server.log"))
	require.NoError(t, err)
	defer logFile.Close()

	config := f.Server.Config
	config.DatabaseURL = f.Server.Pool.Config().ConnString()
	for range processCount {
		config.Port, err = process.FindFreePort()
		require.NoError(t, err)
		server, err := process.StartServer(t.Context(), binaryPath, config, logFile)
		require.NoError(t, err)
		t.Cleanup(server.Kill)
		servers = append(servers, server)
	}
	return servers
}

func TestResourceIsStoredOnceAfterTheServerIsKilledMidJob(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.SetPlatformOptions(satusehat.Options{Fault: satusehat.FaultResponseDelayed, FaultResourceType: "Condition"})
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	server := startProcesses(t, f, 1)[0]
	require.Eventually(t, func() bool { return len(f.ListPlatformResources("Condition")) > 0 }, time.Minute, 20*time.Millisecond)

	server.Kill()
	require.Equal(t, api.SyncStatusQueued, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeCondition).Status)
	f.SetPlatformOptions(satusehat.Options{AcceptsDuplicates: true})
	f.Server.Clock.Advance(syncjob.LeaseDuration)
	f.Server.StartWorkers(t)

	f.WaitUntilJobsSent(t)
	requireSentExactlyOnce(t, f)
}

func TestTwoProcessesStoreEachResourceOnceAfterLostResponses(t *testing.T) {
	t.Parallel()
	const facilityCount = 4
	server := apptest.NewServer(t)
	var facilities []*apptest.ConnectedFacility
	for range facilityCount {
		facilities = append(facilities, server.AddFacility(t).Connect(t))
	}
	startProcesses(t, facilities[0], 2)
	for _, f := range facilities {
		f.SetPlatformOptions(satusehat.Options{Fault: satusehat.FaultResponseLost, FaultResourceType: "Observation", AcceptsDuplicates: true})
		f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	}

	for _, f := range facilities {
		require.Eventually(t, func() bool { return len(f.ListPlatformResources("Observation")) > 0 }, time.Minute, 20*time.Millisecond)
		f.SetPlatformOptions(satusehat.Options{AcceptsDuplicates: true})
	}
	server.Fakes.National.ExpireTokens()

	for _, f := range facilities {
		require.Eventually(t, func() bool { return retryAllJobs(t, f) == 1 }, time.Minute, 20*time.Millisecond)
	}
	for _, f := range facilities {
		f.WaitUntilJobsSent(t)
		requireSentExactlyOnce(t, f)
	}
}
