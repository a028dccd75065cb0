package httpapi

import (
	"context"

	"selasar.id/server/api"
	"selasar.id/server/internal/attachment"
	"selasar.id/server/internal/billing"
)

func (s *Server) ListBills(ctx context.Context, request api.ListBillsRequestObject) (api.ListBillsResponseObject, error) {
	list, err := s.Billing.ListBills(ctx, getActor(ctx), request.Params)
	return api.ListBills200JSONResponse(list), err
}

func (s *Server) GetBill(ctx context.Context, request api.GetBillRequestObject) (api.GetBillResponseObject, error) {
	bill, err := s.Billing.GetBill(ctx, getActor(ctx), request.ID)
	return api.GetBill200JSONResponse(bill), err
}

func (s *Server) AddBillLine(ctx context.Context, request api.AddBillLineRequestObject) (api.AddBillLineResponseObject, error) {
	bill, err := s.Billing.AddLine(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AddBillLine200JSONResponse(bill), err
}

func (s *Server) PriceBillLine(ctx context.Context, request api.PriceBillLineRequestObject) (api.PriceBillLineResponseObject, error) {
	bill, err := s.Billing.PriceLine(ctx, getActor(ctx), request.ID, request.Body.UnitPrice)
	return api.PriceBillLine200JSONResponse(bill), err
}

func (s *Server) VoidBillLine(ctx context.Context, request api.VoidBillLineRequestObject) (api.VoidBillLineResponseObject, error) {
	bill, err := s.Billing.VoidLine(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return api.VoidBillLine200JSONResponse(bill), err
}

func (s *Server) IssueInvoice(ctx context.Context, request api.IssueInvoiceRequestObject) (api.IssueInvoiceResponseObject, error) {
	bill, err := s.Billing.IssueInvoice(ctx, getActor(ctx), request.ID, request.Body.ExpectedTotal)
	return api.IssueInvoice200JSONResponse(bill), err
}

func (s *Server) PayBill(ctx context.Context, request api.PayBillRequestObject) (api.PayBillResponseObject, error) {
	bill, err := s.Billing.PayBill(ctx, getActor(ctx), request.ID, *request.Body)
	return api.PayBill200JSONResponse(bill), err
}

func (s *Server) ListClaims(ctx context.Context, request api.ListClaimsRequestObject) (api.ListClaimsResponseObject, error) {
	list, err := s.Billing.ListClaims(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListClaims200JSONResponse(list), err
}

func (s *Server) ExportClaims(ctx context.Context, request api.ExportClaimsRequestObject) (api.ExportClaimsResponseObject, error) {
	export, err := s.Billing.ExportClaims(ctx, getActor(ctx), *request.Body)
	return api.ExportClaims200JSONResponse(export), err
}

func (s *Server) GetBillingSettings(ctx context.Context, _ api.GetBillingSettingsRequestObject) (api.GetBillingSettingsResponseObject, error) {
	settings, err := s.Billing.GetSettings(ctx, getActor(ctx))
	return api.GetBillingSettings200JSONResponse(settings), err
}

func (s *Server) SaveBankAccount(ctx context.Context, request api.SaveBankAccountRequestObject) (api.SaveBankAccountResponseObject, error) {
	settings, err := s.Billing.SaveBankAccount(ctx, getActor(ctx), *request.Body)
	return api.SaveBankAccount200JSONResponse(settings), err
}

func (s *Server) RemoveQrisImage(ctx context.Context, _ api.RemoveQrisImageRequestObject) (api.RemoveQrisImageResponseObject, error) {
	settings, err := s.Billing.RemoveQrisImage(ctx, getActor(ctx))
	return api.RemoveQrisImage200JSONResponse(settings), err
}

func (s *Server) UploadQrisImage(ctx context.Context, request api.UploadQrisImageRequestObject) (api.UploadQrisImageResponseObject, error) {
	upload, err := attachment.ReadUpload(request.Body, attachment.ImageTypes)
	if err != nil {
		return nil, err
	}
	settings, err := s.Billing.SaveQrisImage(ctx, getActor(ctx), upload)
	return api.UploadQrisImage200JSONResponse(settings), err
}

func (s *Server) GetQrisImage(ctx context.Context, _ api.GetQrisImageRequestObject) (api.GetQrisImageResponseObject, error) {
	file, err := s.Billing.OpenQrisImage(ctx, getActor(ctx))
	return api.GetQrisImage200ImageResponse{Body: file.Content, ContentType: file.ContentType}, err
}

func (s *Server) GetInvoicePage(ctx context.Context, request api.GetInvoicePageRequestObject) (api.GetInvoicePageResponseObject, error) {
	isEnglish := request.Params.Lang != nil && *request.Params.Lang == api.GetInvoicePageParamsLangEn
	page, err := s.Billing.RenderInvoicePage(ctx, request.Token, isEnglish)
	return api.GetInvoicePage200TextHTMLResponse{
		Body: page, Headers: api.GetInvoicePage200ResponseHeaders{ContentSecurityPolicy: billing.InvoicePagePolicy},
	}, err
}
