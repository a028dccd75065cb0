// Package httpapi serves the operations of openapi.yaml. A handler converts its request and calls one service method.
package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/alert"
	"selasar.id/server/internal/assistant"
	"selasar.id/server/internal/attachment"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/auth"
	"selasar.id/server/internal/billing"
	"selasar.id/server/internal/chart"
	"selasar.id/server/internal/codelist"
	"selasar.id/server/internal/consult"
	"selasar.id/server/internal/encounter"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/home"
	"selasar.id/server/internal/insurance"
	"selasar.id/server/internal/national"
	"selasar.id/server/internal/order"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/pharmacy"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/pricelist"
	"selasar.id/server/internal/registration"
	"selasar.id/server/internal/stock"
	"selasar.id/server/internal/syncjob"
	"selasar.id/server/internal/visit"
	"selasar.id/server/internal/vitals"
	"selasar.id/server/internal/worklist"
)

// Server implements the generated interface. The generated code ignores a handler's response if its error is not nil.
type Server struct {
	Pool *pgxpool.Pool

	Alerts        *alert.Service
	Assistant     *assistant.Service
	Attachments   *attachment.Store
	AuditLog      *audit.Service
	Auth          *auth.Service
	Billing       *billing.Service
	Charts        *chart.Service
	CodeLists     *codelist.Service
	Consults      *consult.Service
	Encounters    *encounter.Service
	Facilities    *facility.Service
	Home          *home.Service
	Insurance     *insurance.Service
	National      *national.Service
	Orders        *order.Service
	Patients      *patient.Service
	Pharmacy      *pharmacy.Service
	Prescriptions *prescription.Service
	PriceList     *pricelist.Service
	Registration  *registration.Service
	Stock         *stock.Service
	SyncJobs      *syncjob.Service
	Visits        *visit.Service
	Vitals        *vitals.Service
	Worklist      *worklist.Service
}

var _ api.StrictServerInterface = (*Server)(nil)

func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, s.Pool.Ping(ctx)
}
