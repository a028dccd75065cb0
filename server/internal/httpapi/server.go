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
	AuditLog     *audit.Service
	Registration *registration.Service

	Attachments *attachment.Store
	Orders      *order.Service
	PriceList   *pricelist.Service

	Billing   *billing.Service
	Insurance *insurance.Service

	SyncJobs *syncjob.Service
	National *national.Service

	Pool       *pgxpool.Pool
	Auth       *auth.Service
	Facilities *facility.Service
	Home       *home.Service
	Patients   *patient.Service

	Prescriptions *prescription.Service
	Pharmacy      *pharmacy.Service
	Stock         *stock.Service

	Worklist   *worklist.Service
	Visits     *visit.Service
	Charts     *chart.Service
	CodeLists  *codelist.Service
	Vitals     *vitals.Service
	Alerts     *alert.Service
	Assistant  *assistant.Service
	Encounters *encounter.Service

	Consults *consult.Service
}

var _ api.StrictServerInterface = (*Server)(nil)

func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, s.Pool.Ping(ctx)
}
