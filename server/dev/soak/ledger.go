package main

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// account is one quantity that the users track by ID, with the query that returns it from the database.
type account struct {
	name, sql string
}

// Every write is repeated until its outcome is known, so each account must equal its query's rows exactly.
var (
	patientAccount      = account{"Patients", "SELECT id, 1 FROM patients"}
	visitAccount        = account{"Visits", "SELECT id, 1 FROM visits"}
	readingAccount      = account{"Readings", "SELECT id, 1 FROM vital_signs"}
	noteAccount         = account{"Signed notes", "SELECT id, 1 FROM encounters WHERE status = 'signed'"}
	orderAccount        = account{"Orders", "SELECT id, 1 FROM orders"}
	resultAccount       = account{"Results", "SELECT order_id, 1 FROM results"}
	prescriptionAccount = account{"Prescriptions", "SELECT id, 1 FROM prescriptions"}
	dispenseAccount     = account{"Dispensed units", "SELECT ref_id, -qty FROM stock_moves WHERE type = 'dispense'"}
	stockAccount        = account{"Units in stock", "SELECT item_id, qty FROM stock_batches"}
	chargeAccount       = account{"Rupiah charged", `SELECT b.visit_id, l.quantity * l.unit_price FROM bill_lines l
		JOIN bills b ON (b.facility_id, b.id) = (l.facility_id, l.bill_id) JOIN visits v ON (v.facility_id, v.id) = (b.facility_id, b.visit_id)
		WHERE v.status = 'closed'`}
	paymentAccount = account{"Rupiah paid", "SELECT b.visit_id, p.total FROM payments p JOIN bills b ON (b.facility_id, b.id) = (p.facility_id, p.bill_id)"}

	accounts = []account{
		patientAccount, visitAccount, readingAccount, noteAccount, orderAccount, resultAccount, prescriptionAccount,
		dispenseAccount, stockAccount, chargeAccount, paymentAccount,
	}
)

// invariants maps a description to a query that counts its violations.
var invariants = map[string]string{
	"Record numbers have no gap": "SELECT max(mrn::int) - count(*) FROM patients",
	"Bill numbers have no gap":   "SELECT max(number) - count(number) FROM bills",
	"Each batch equals the sum of its moves": `SELECT count(*) FROM stock_batches b
		LEFT JOIN (SELECT batch_id, sum(qty) AS qty FROM stock_moves GROUP BY batch_id) m ON m.batch_id = b.id WHERE b.qty IS DISTINCT FROM m.qty`,
	"Each move's balance is the running sum": `SELECT count(*) FROM (
		SELECT balance, sum(qty) OVER (PARTITION BY item_id, location_id ORDER BY id) AS running_sum FROM stock_moves) m WHERE balance <> running_sum`,
	"Each reading and each signature is audited once": `SELECT count(*) FROM (SELECT id FROM vital_signs UNION ALL SELECT id FROM encounters) written
		FULL JOIN (SELECT resource_id AS id, count(*) FROM audit_entries WHERE action IN ('vitals.record', 'encounter.sign') GROUP BY 1) audited USING (id)
		WHERE written.id IS NULL OR audited.count IS DISTINCT FROM 1`,
}

// ledger holds what the servers have acknowledged.
type ledger struct {
	mutex   sync.Mutex
	amounts map[account]map[uuid.UUID]int64
}

func newLedger() *ledger {
	l := &ledger{amounts: map[account]map[uuid.UUID]int64{}}
	for _, tracked := range accounts {
		l.amounts[tracked] = map[uuid.UUID]int64{}
	}
	return l
}

func (l *ledger) addAmount(tracked account, id uuid.UUID, amount int64) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.amounts[tracked][id] += amount
}

// reconcile prints each account and invariant, and returns an error for each one that does not hold.
func (l *ledger) reconcile(ctx context.Context, pool *pgxpool.Pool) error {
	var failures []error
	fmt.Print("\n| Account | Acknowledged | Stored | Equal for every ID |\n| --- | --: | --: | --- |\n")
	for _, tracked := range accounts {
		stored, err := queryAmounts(ctx, pool, tracked.sql)
		if err != nil {
			return fmt.Errorf("query account %q: %w", tracked.name, err)
		}
		acknowledged := l.amounts[tracked]
		isEqual := maps.Equal(acknowledged, stored)
		fmt.Printf("| %s | %d | %d | %t |\n", tracked.name, sumAmounts(acknowledged), sumAmounts(stored), isEqual)
		if !isEqual || len(stored) == 0 {
			failures = append(failures, fmt.Errorf("account %q is empty or differs from the database", tracked.name))
		}
	}
	fmt.Print("\n| Invariant | Violations |\n| --- | --: |\n")
	for _, description := range slices.Sorted(maps.Keys(invariants)) {
		var violationCount int
		if err := pool.QueryRow(ctx, invariants[description]).Scan(&violationCount); err != nil {
			return errors.Join(append(failures, fmt.Errorf("query invariant %q: %w", description, err))...)
		}
		fmt.Printf("| %s | %d |\n", description, violationCount)
		if violationCount != 0 {
			failures = append(failures, fmt.Errorf("invariant %q does not hold", description))
		}
	}
	return errors.Join(failures...)
}

func queryAmounts(ctx context.Context, pool *pgxpool.Pool, sql string) (map[uuid.UUID]int64, error) {
	rows, err := pool.Query(ctx, sql)
	if err != nil {
		return nil, err
	}
	amounts := map[uuid.UUID]int64{}
	var id uuid.UUID
	var amount int64
	_, err = pgx.ForEachRow(rows, []any{&id, &amount}, func() error {
		amounts[id] += amount
		return nil
	})
	return amounts, err
}

func sumAmounts(amounts map[uuid.UUID]int64) (sum int64) {
	for _, amount := range amounts {
		sum += amount
	}
	return sum
}
