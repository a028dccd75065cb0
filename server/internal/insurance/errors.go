package insurance

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"selasar.id/server/api"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/insurance/bpjs"
	"selasar.id/server/internal/syncjob"
)

// The first three errors leave eligibility undecided.
var (
	errNotConnected        = apperr.NewConflict("insurerNotConnected", "the insurer's base URL or credentials are not configured")
	errCredentialsRejected = apperr.NewConflict("insurerCredentialsRejected", "the insurer refused the facility's credentials")
	errUnreachable         = apperr.New(apperr.KindUnavailable, "insurerUnreachable", "the insurer gave no usable answer")

	errNumberMissing = apperr.NewConflict("insuranceNoMissing", "the lookup requires insuranceNo or nationalId")
	errInactive      = apperr.NewConflict("eligibilityInactive", "the patient is not an active participant; use the payer general")
	errNotInsured    = apperr.NewConflict("visitNotInsured", "the visit's payer is not insurance")
	errPayerLocked   = apperr.NewConflict("payerLocked", "the visit is settled, closed or cancelled")
)

func isUndecided(err error) bool {
	refusal, ok := errors.AsType[*apperr.Error](err)
	return ok && slices.Contains([]string{errNotConnected.Code, errCredentialsRejected.Code, errUnreachable.Code}, refusal.Code)
}

// wrapClientError adds the refusal that users see to an error of bpjs.Client.
func wrapClientError(err error) error {
	if errors.Is(err, bpjs.ErrUnauthorized) {
		return fmt.Errorf("%w: %w", errCredentialsRejected, err)
	}
	if rejection, ok := errors.AsType[*bpjs.RejectionError](err); ok {
		return fmt.Errorf("%w: %w", errUnreachable.WithDetails(map[string]any{"insurerMessage": rejection.Message}), err)
	}
	return fmt.Errorf("%w: %w", errUnreachable, err)
}

// wrapJobHandler converts the errors of handler to the failure reasons that Sync status shows.
func wrapJobHandler(handler syncjob.Handler) syncjob.Handler {
	return func(ctx context.Context, job syncjob.Job) error {
		err := handler(ctx, job)
		rejection, isRejection := errors.AsType[*bpjs.RejectionError](err)
		switch {
		case isRejection:
			return &syncjob.Failure{Reason: api.SyncFailureReasonRejected, Reference: rejection.Code}
		case errors.Is(err, errNotConnected):
			return &syncjob.Failure{Reason: api.SyncFailureReasonNotConnected}
		case errors.Is(err, errNumberMissing):
			return &syncjob.Failure{Reason: api.SyncFailureReasonInsuranceNoMissing}
		case errors.Is(err, bpjs.ErrUnauthorized):
			return &syncjob.Failure{Reason: api.SyncFailureReasonCredentialsRejected}
		case errors.Is(err, bpjs.ErrUnavailable):
			return &syncjob.Failure{Reason: api.SyncFailureReasonUnreachable}
		default:
			return err
		}
	}
}

// getInsurerMessage returns BPJS's text if err is a rejection, and nil otherwise.
func getInsurerMessage(err error) *string {
	if rejection, ok := errors.AsType[*bpjs.RejectionError](err); ok {
		return &rejection.Message
	}
	return nil
}
