// Package app constructs the server. Production, the dev entry and the tests all use New.
package app

import (
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/internal/ai"
	"selasar.id/server/internal/alert"
	"selasar.id/server/internal/assistant"
	"selasar.id/server/internal/attachment"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/auth"
	"selasar.id/server/internal/billing"
	"selasar.id/server/internal/chart"
	"selasar.id/server/internal/codelist"
	"selasar.id/server/internal/consult"
	"selasar.id/server/internal/credential"
	"selasar.id/server/internal/encounter"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/home"
	"selasar.id/server/internal/httpapi"
	"selasar.id/server/internal/insurance"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/national"
	"selasar.id/server/internal/order"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/pharmacy"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/pricelist"
	"selasar.id/server/internal/prune"
	"selasar.id/server/internal/registration"
	"selasar.id/server/internal/stock"
	"selasar.id/server/internal/syncjob"
	"selasar.id/server/internal/visit"
	"selasar.id/server/internal/vitals"
	"selasar.id/server/internal/worklist"
)

// App holds the services and the HTTP handler that serves them.
type App struct {
	*httpapi.Server
	Handler http.Handler
	Pruner  *prune.Service
}

// New constructs every service on pool. now is the clock of all business rules.
func New(config Config, pool *pgxpool.Pool, now func() time.Time) (*App, error) {
	aiClient, err := ai.NewClient(config.AI)
	if err != nil {
		return nil, err
	}
	mailSender, err := mail.NewSender(config.SMTP)
	if err != nil {
		return nil, err
	}
	credentials, err := credential.NewStore(config.EncryptionKey)
	if err != nil {
		return nil, err
	}

	server := &httpapi.Server{Pool: pool}
	if server.Attachments, err = attachment.NewStore(config.AttachmentDirectory, now); err != nil {
		return nil, err
	}
	server.Orders = order.NewService(pool, server.Attachments, now)
	server.PriceList = pricelist.NewService(pool, now)
	server.SyncJobs = syncjob.NewService(pool, config.SyncJobs, now)
	server.National = national.NewService(pool, config.National, credentials, now)
	server.National.RegisterHandlers(server.SyncJobs)
	server.Auth = auth.NewService(pool, mailSender, config.SecretKey, now)
	server.Facilities = facility.NewService(pool, mailSender, now)
	server.AuditLog = audit.NewService(pool)
	server.Patients = patient.NewService(pool, insurance.InvalidateEligibility, now)
	server.Registration = registration.NewService(pool, now)
	server.Worklist = worklist.NewService(pool)
	server.Visits = visit.NewService(pool, now)
	server.Billing = billing.NewService(pool, server.Visits, server.Attachments, now)
	server.Insurance = insurance.NewService(pool, config.BPJS, credentials, server.Visits, now)
	server.Insurance.RegisterHandlers(server.SyncJobs)
	server.Charts = chart.NewService(pool, now)
	server.CodeLists = codelist.NewService(pool)
	server.Assistant = assistant.NewService(pool, aiClient, now)
	server.Prescriptions = prescription.NewService(pool, now)
	server.Pharmacy = pharmacy.NewService(pool, server.Patients, server.Visits, now)
	server.Stock = stock.NewService(pool, now)
	server.Vitals = vitals.NewService(pool, now)
	server.Alerts = alert.NewService(pool, now)
	server.Encounters = encounter.NewService(pool, now)
	server.Consults = consult.NewService(pool, consult.Dependencies{
		Attachments: server.Attachments, Encounters: server.Encounters, Facilities: server.Facilities, Mail: mailSender, Visits: server.Visits,
	}, now)
	server.Home = home.NewService(pool, server.Facilities, server.Alerts, now)

	handler, err := httpapi.NewRouter(server, config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &App{Server: server, Handler: handler, Pruner: prune.NewService(pool, server.Attachments, now)}, nil
}
