package mail

import (
	"context"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/store"
)

// LimitWindow is the period of each limit. A window starts on the hour.
const LimitWindow = time.Hour

// ipv6SubscriberBits is the length of the prefix within which one subscriber can choose any address.
const ipv6SubscriberBits = 64

var errTooManyEmails = apperr.New(apperr.KindRateLimited, "tooManyEmails", "the hourly email limit of the client, user or recipient is reached")

// Limits holds the greatest number of emails in one LimitWindow, over all server processes.
type Limits struct {
	// PerClient limits the sign-in codes that one IP address requests. A whole hospital may share that address.
	PerClient int `env:"PER_CLIENT" envDefault:"300"`
	// PerUser limits the notifications that one user causes, in all facilities together.
	PerUser int `env:"PER_USER" envDefault:"200"`
	// PerRecipient limits a mailbox's sign-in codes and its notifications separately, so that neither blocks the other.
	PerRecipient int `env:"PER_RECIPIENT" envDefault:"20"`
}

// CountSignInCode counts a sign-in code that clientIP requests for recipient, or refuses it if a limit is reached.
func (s *Sender) CountSignInCode(ctx context.Context, queries *store.Queries, clientIP, recipient string, now time.Time) error {
	if err := countEmail(ctx, queries, "client "+getClientNetwork(clientIP), s.limits.PerClient, now); err != nil {
		return err
	}
	return countEmail(ctx, queries, "code "+removeSubaddress(recipient), s.limits.PerRecipient, now)
}

// CountNotification counts an invitation or consult email from userID to recipient, or refuses it if a limit is reached.
func (s *Sender) CountNotification(ctx context.Context, queries *store.Queries, userID uuid.UUID, recipient string, now time.Time) error {
	if err := countEmail(ctx, queries, "user "+userID.String(), s.limits.PerUser, now); err != nil {
		return err
	}
	return countEmail(ctx, queries, "notification "+removeSubaddress(recipient), s.limits.PerRecipient, now)
}

func countEmail(ctx context.Context, queries *store.Queries, key string, limit int, now time.Time) error {
	emailCount, err := queries.IncrementEmailCount(ctx, store.IncrementEmailCountParams{WindowStart: now.Truncate(LimitWindow), Key: key})
	if err != nil {
		return fmt.Errorf("increment email count: %w", err)
	}
	if emailCount > limit {
		return errTooManyEmails
	}
	return nil
}

// getClientNetwork returns the subscriber's prefix of an IPv6 address, and any other clientIP unchanged.
func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

// removeSubaddress returns sari@mail.example for sari+ward@mail.example, because both reach one mailbox.
func removeSubaddress(email string) string {
	localPart, domain, _ := strings.Cut(email, "@")
	mailbox, _, _ := strings.Cut(localPart, "+")
	return mailbox + "@" + domain
}
