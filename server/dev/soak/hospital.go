package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"selasar.id/server/api"
	"selasar.id/server/dev/apiclient"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/app"
)

const (
	// itemCount is small, so that the pharmacists contend for the same stock rows.
	itemCount         = 8
	itemPrice         = 700
	testPrice         = 85_000
	consultationPrice = 150_000
	openingQuantity   = 100_000
	queueCapacity     = 50
)

// hospital passes outpatient visits from one role to the next, through a queue before each stage.
type hospital struct {
	*fixture.Facility
	options options
	client  *client
	ledger  *ledger
	users   []user
	itemIDs []uuid.UUID
	testID  uuid.UUID
}

// user is one signed-in member.
type user struct {
	*hospital
	member fixture.Member
}

func newHospital(ctx context.Context, application *app.App, sender *client, parsed options) (*hospital, error) {
	facility, err := fixture.CreateFacility(ctx, application, "RS Uji Beban", "soak.example")
	if err != nil {
		return nil, err
	}
	h := &hospital{Facility: facility, options: parsed, client: sender, ledger: newLedger(), testID: uuid.New()}
	for index := range parsed.userCount {
		login := fmt.Sprintf("user%d", index)
		member, err := facility.AddMember(ctx, login, login, []api.Role{stages[index%len(stages)].role})
		if err != nil {
			return nil, err
		}
		h.users = append(h.users, user{hospital: h, member: member})
	}
	return h, errors.Join(h.createPrices(ctx), h.createStock(ctx))
}

func (h *hospital) createPrices(ctx context.Context) error {
	admin := user{hospital: h, member: h.Members[api.RoleAdmin]}
	return errors.Join(
		admin.send(ctx, http.MethodPut, "/price-list/"+uuid.NewString(), api.PriceListEntryInput{
			Kind: api.PriceListKindConsultation, Name: "Konsultasi", UnitID: new(h.UnitIDs[api.UnitKindOutpatient]), Price: new(int64(consultationPrice)),
		}, nil),
		admin.send(ctx, http.MethodPut, "/price-list/"+h.testID.String(), api.PriceListEntryInput{
			Kind: api.PriceListKindTest, Name: "Hemoglobin", OrderKind: new(api.OrderKindLab), Price: new(int64(testPrice)),
			Analytes: []api.Analyte{{Name: "Hemoglobin"}},
		}, nil),
	)
}

func (h *hospital) createStock(ctx context.Context) error {
	pharmacist := user{hospital: h, member: h.Members[api.RolePharmacist]}
	for index := range itemCount {
		item := api.ItemInput{ID: uuid.New(), Name: fmt.Sprintf("Obat %d", index), Form: "Tablet", Unit: "tablet", Price: itemPrice}
		if err := pharmacist.send(ctx, http.MethodPost, "/items", item, nil); err != nil {
			return err
		}
		if err := pharmacist.receiveGoods(ctx, item.ID, openingQuantity); err != nil {
			return err
		}
		h.itemIDs = append(h.itemIDs, item.ID)
	}
	return nil
}

// runUsers runs every user until the duration has passed. A task in progress is finished, so that its outcome is known.
func (h *hospital) runUsers(ctx context.Context) error {
	queues := make([]chan *episode, len(stages)+1)
	for index := 1; index < len(stages); index++ {
		// The spare capacity lets every user hand over the episode in progress without blocking.
		queues[index] = make(chan *episode, queueCapacity+len(h.users))
	}
	deadline := time.Now().Add(h.options.duration)
	var group errgroup.Group
	for index, member := range h.users {
		stageIndex := index % len(stages)
		group.Go(func() error {
			for ctx.Err() == nil && time.Now().Before(deadline) {
				sleep(ctx, rand.N(2*h.options.thinkTime))
				if err := member.runTask(ctx, stages[stageIndex], queues[stageIndex], queues[stageIndex+1]); err != nil {
					return err
				}
			}
			return ctx.Err()
		})
	}
	return group.Wait()
}

// runTask reads Home and the role's list, then works on the next episode if there is one and output has room.
// input is nil for the first stage, and output for the last.
func (u user) runTask(ctx context.Context, current stage, input, output chan *episode) error {
	for _, path := range []string{"/home", current.listPath} {
		if err := u.send(ctx, http.MethodGet, path, nil, nil); err != nil {
			return err
		}
	}
	if len(output) >= queueCapacity {
		return nil
	}
	next := &episode{}
	if input != nil {
		select {
		case next = <-input:
		default:
			return nil
		}
	}
	err := current.run(u, ctx, next)
	if err == nil && output != nil {
		output <- next
	}
	return err
}

// send decodes the response into result, unless that is nil.
func (u user) send(ctx context.Context, method, path string, body, result any) error {
	content, err := u.client.send(ctx, apiclient.Request{Method: method, Path: path, Body: body, Token: u.member.Token})
	if err != nil || result == nil {
		return err
	}
	return json.Unmarshal(content, result)
}

// create posts body, and enters id in the ledger once the server has acknowledged it.
func (u user) create(ctx context.Context, tracked account, id uuid.UUID, path string, body, result any) error {
	err := u.send(ctx, http.MethodPost, path, body, result)
	if err == nil {
		u.ledger.addAmount(tracked, id, 1)
	}
	return err
}
