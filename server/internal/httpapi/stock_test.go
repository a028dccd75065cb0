package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listStockNames(t *testing.T, f *apptest.Facility, query string) []string {
	var names []string
	for _, level := range apptest.Get[api.StockList](t, f.Pharmacist, "/stock?"+query).Items {
		names = append(names, level.Item.Name)
	}
	return names
}

func TestItemSearchAcceptsEitherSpelling(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	stockParacetamol(t, f, 1)
	brand := apptest.BuildItemInput("Bactimox 500 mg")
	brand.Ingredients = "Amoxicillin"
	item := f.CreateItem(t, brand)

	for _, search := range []string{"bacti", "AMOXIC", "amoksisilin", " 500  amoks", "amoxycillin%"} {
		require.Equal(t, []api.Item{item}, apptest.Get[api.ItemList](t, f.Pharmacist, "/items?search="+url.QueryEscape(search)).Items, search)
	}
}

func TestItemWithTheSameNameAndFormIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	stockParacetamol(t, f, 1)

	f.Pharmacist.Send(t, http.MethodPost, "/items", apptest.BuildItemInput(" PARACETAMOL  500 mg")).RequireFieldError(t, "name", "itemExists")
}

func TestItemUnitIsFixedOnceItHasStock(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildItemInput("Paracetamol")
	f.CreateItemWithStock(t, input, 10)
	input.Unit = "strip"

	f.Pharmacist.Send(t, http.MethodPut, "/items/"+input.ID.String(), input).RequireFieldError(t, "unit", "unitInUse")
}

func TestStockPagesListEveryItemOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	var expected []string
	var lines []api.GoodsReceiptLineInput
	for index := range 35 {
		item := f.CreateItem(t, apptest.BuildItemInput(fmt.Sprintf("%02d %s", index, strings.Repeat("µ", 117))))
		expected, lines = append(expected, item.Name), append(lines, apptest.BuildReceiptLine(item.ID, 1, formatDaysAhead(f, 365)))
	}
	f.ReceiveGoods(t, lines...)

	nextCursor := apptest.Get[api.StockList](t, f.Pharmacist, "/stock").NextCursor

	require.Equal(t, expected, append(listStockNames(t, f, ""), listStockNames(t, f, "cursor="+*nextCursor)...))
}

func TestStockFiltersFollowTheExpiryBoundaries(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for name, dayCount := range map[string]int{"a yesterday": 0, "b today": 1, "c in 90 days": 91, "d in 91 days": 92} {
		f.ReceiveGoods(t, apptest.BuildReceiptLine(f.CreateItem(t, apptest.BuildItemInput(name)).ID, 5, formatDaysAhead(f, dayCount)))
	}

	advanceDays(t, f, 1)

	require.Equal(t, []string{"a yesterday"}, listStockNames(t, f, "filter=expired"))
	require.Equal(t, []string{"b today", "c in 90 days"}, listStockNames(t, f, "filter=expiring"))
}

func TestItemFallsBelowItsMinimumWhenABatchExpires(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildItemInput("Paracetamol")
	input.MinStock = 10
	f.ReceiveGoods(t, apptest.BuildReceiptLine(f.CreateItemWithStock(t, input, 9).ID, 1, formatDaysAhead(f, 0)))
	require.Empty(t, listStockNames(t, f, "filter=belowMinimum"))

	advanceDays(t, f, 1)

	require.Equal(t, []string{"Paracetamol"}, listStockNames(t, f, "filter=belowMinimum"))
	require.Equal(t, new(1), getHomeCounts(t, f.Pharmacist).LowStockItems)
}

func TestRaisingTheMinimumFlagsTheItem(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildItemInput("Paracetamol")
	f.CreateItemWithStock(t, input, 9)
	input.MinStock = 10

	apptest.Put[api.Item](t, f.Pharmacist, "/items/"+input.ID.String(), input)

	require.True(t, getStockLevel(t, f, input.ID, api.UnitKindPharmacy).BelowMinimum)
}

func TestReceiptReadsAMonthAsItsLastDay(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	receipt := f.ReceiveGoods(t, apptest.BuildReceiptLine(stockParacetamol(t, f, 1), 5, "2040-02"))

	require.Equal(t, "2040-02-29", receipt.Lines[0].Expiry.String())
}

func TestReceiptRefusesUnusableExpiry(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 1)

	for expiry, code := range map[string]string{formatDaysAhead(f, -1): "batchExpired", "2040-02-30": "invalid", "2040-13": "invalid", "2400-01": "outOfRange"} {
		input := apptest.BuildReceiptInput(apptest.BuildReceiptLine(itemID, 5, expiry))
		f.Pharmacist.Send(t, http.MethodPost, "/goods-receipts", input).RequireFieldError(t, "lines.0.expiry", code)
	}
}

func TestReceiptLinesOfOneBatchAddUp(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID, expiry := f.CreateItem(t, apptest.BuildItemInput("Paracetamol")).ID, formatDaysAhead(f, 365)
	first, second := apptest.BuildReceiptLine(itemID, 5, expiry), apptest.BuildReceiptLine(itemID, 7, expiry)
	first.Batch, second.Batch = "PC-2403", " pc-2403 "

	f.ReceiveGoods(t, first, second)

	require.Equal(t, map[string]int{expiry: 12}, listBatchQuantities(t, f, itemID, api.UnitKindPharmacy))
}

func TestRepeatedInvoiceNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := apptest.BuildReceiptLine(stockParacetamol(t, f, 1), 5, formatDaysAhead(f, 365))
	first, second := apptest.BuildReceiptInput(line), apptest.BuildReceiptInput(line)
	first.Supplier, first.InvoiceNo, second.Supplier, second.InvoiceNo = "PT. Sehat Farma", "INV/01", "sehat farma", "inv-01"
	apptest.Post[api.GoodsReceipt](t, f.Pharmacist, "/goods-receipts", first)

	f.Pharmacist.Send(t, http.MethodPost, "/goods-receipts", second).RequireError(t, http.StatusConflict, "invoiceRepeated")
	second.AllowRepeatedInvoice = true
	f.Pharmacist.Send(t, http.MethodPost, "/goods-receipts", second).RequireSuccess(t)
}

func TestReplayedReceiptCountsOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 1)
	input := apptest.BuildReceiptInput(apptest.BuildReceiptLine(itemID, 5, formatDaysAhead(f, 365)))

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return f.Pharmacist.Send(t, http.MethodPost, "/goods-receipts", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 8}, apptest.CountStatuses(responses))
	require.Equal(t, 6, getStockLevel(t, f, itemID, api.UnitKindPharmacy).Qty)
}

func TestInvalidQuantitiesAreRefusedByField(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	const placeholderQty = 4242
	itemID := stockParacetamol(t, f, 10)

	for _, testCase := range []struct {
		client      *apptest.Client
		path, field string
		body        any
	}{
		{f.Doctor, "/prescriptions", "items.0.qty", apptest.BuildPrescriptionInput(createWardVisit(t, f).ID, apptest.BuildItemLine(itemID, placeholderQty))},
		{f.Pharmacist, "/goods-receipts", "lines.0.qty", apptest.BuildReceiptInput(apptest.BuildReceiptLine(itemID, placeholderQty, "2040-01"))},
		{f.Pharmacist, "/transfers", "lines.0.qty", buildTransferInput(f, api.UnitKindEmergency, api.TransferLineInput{ItemID: itemID, Qty: placeholderQty})},
	} {
		content, err := json.Marshal(testCase.body)
		require.NoError(t, err)
		for qty, code := range map[string]string{"0": "outOfRange", "-1": "outOfRange", "1.5": "invalid", "1000001": "outOfRange", "9999999999999": "outOfRange"} {
			body := json.RawMessage(strings.Replace(string(content), fmt.Sprintf(`"qty":%d`, placeholderQty), `"qty":`+qty, 1))
			testCase.client.Send(t, http.MethodPost, testCase.path, body).RequireFieldError(t, testCase.field, code)
		}
	}
}

func TestStockCardShowsAdjustmentWithRunningBalance(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)

	apptest.Post[api.StockMove](t, f.Pharmacist, "/stock-adjustments", buildAdjustmentInput(getStockLevel(t, f, itemID, api.UnitKindPharmacy).Batches[0], 17))

	moves := listStockMoves(t, f, itemID)
	require.Equal(t, []int{-3, 17, 20, 20}, []int{moves[0].Qty, moves[0].Balance, moves[1].Qty, moves[1].Balance})
	require.Equal(t, new("Stock count"), moves[0].Note)
}

func TestAdjustmentFromAStaleCountIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)
	input := buildAdjustmentInput(getStockLevel(t, f, itemID, api.UnitKindPharmacy).Batches[0], 17)

	sendTransfer(t, f, api.UnitKindEmergency, itemID, 5)

	f.Pharmacist.Send(t, http.MethodPost, "/stock-adjustments", input).RequireError(t, http.StatusConflict, "stockChanged")
}

func TestBalanceAboveTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)
	apptest.Post[api.StockMove](t, f.Pharmacist, "/stock-adjustments", buildAdjustmentInput(getStockLevel(t, f, itemID, api.UnitKindPharmacy).Batches[0], 100_000_000))
	input := apptest.BuildReceiptInput(apptest.BuildReceiptLine(itemID, 1, formatDaysAhead(f, 365)))

	f.Pharmacist.Send(t, http.MethodPost, "/goods-receipts", input).RequireError(t, http.StatusConflict, "stockLimit")
}

func TestDatabaseRefusesChangesToStockMoves(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	stockParacetamol(t, f, 20)

	for _, statement := range []string{"UPDATE stock_moves SET qty = 1", "DELETE FROM stock_moves"} {
		_, err := f.Server.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "HM001", statement)
	}
}

func TestUnitOfAPrescribedItemCannotChange(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildItemInput("Cetirizine 10 mg")
	queuePrescription(t, f, apptest.BuildItemLine(f.CreateItem(t, input).ID, 15))
	input.Unit = "box"

	f.Pharmacist.Send(t, http.MethodPut, "/items/"+input.ID.String(), input).RequireFieldError(t, "unit", "unitInUse")
}

func searchStockNames(t *testing.T, f *apptest.Facility, search string) []string {
	levels := apptest.Get[api.StockList](t, f.Pharmacist, "/stock?search="+url.QueryEscape(search)).Items
	return store.ConvertRows(levels, func(level api.StockLevel) string { return level.Item.Name })
}

func TestStockSearchMatchesEveryWordInEitherSpelling(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for _, name := range []string{"Amoxicillin 500 mg", "Amoxicillin 250 mg", "Metformin 500 mg"} {
		f.CreateItemWithStock(t, apptest.BuildItemInput(name), 10)
	}

	require.Equal(t, []string{"Amoxicillin 500 mg"}, searchStockNames(t, f, "500 amoksi"))
}

func TestStockSearchFindsARenamedItem(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildItemInput("Amoxicillin 500 mg")
	f.CreateItemWithStock(t, input, 10)
	input.Name = "Amoxsan"

	apptest.Put[api.Item](t, f.Pharmacist, "/items/"+input.ID.String(), input)

	require.Equal(t, []string{"Amoxsan"}, searchStockNames(t, f, "amoxsan"))
}
