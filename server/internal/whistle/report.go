package whistle

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

var errInvalidReportingKey = apperror.Invalid("invalid_reporting_key", "reportingKey belongs to no company")

// sender is all that the server knows of whoever files a report.
type sender struct {
	companyID uuid.UUID
	// employeeID is nil for an anonymous report.
	employeeID *uuid.UUID
	today      time.Time
}

// CreateCase stores a report, and returns the only copy of its PIN.
func (h *Handler) CreateCase(ctx context.Context, request api.CreateCaseRequestObject) (api.CreateCaseResponseObject, error) {
	form, err := files.ReadForm(request.Body, reportFormLimits)
	if err != nil {
		return nil, err
	}
	from, err := h.resolveSender(ctx, form)
	if err != nil {
		return nil, err
	}
	submitted, err := parseReport(ctx, form)
	if err != nil {
		return nil, err
	}
	receipt := api.CreateCase201JSONResponse{CaseCode: GenerateCaseCode(), Pin: generatePIN()}
	pinHash, err := h.passwords.Hash(ctx, receipt.Pin)
	if err != nil {
		return nil, err
	}

	caseID := uuid.New()
	err = postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		acknowledgeDueOn, err := queries.CreateCase(ctx, db.CreateCaseParams{
			ID: caseID, CompanyID: from.companyID, ReporterID: from.employeeID, CreatedOn: from.today,
			CaseCode: receipt.CaseCode, PinHash: pinHash,
			Category: string(submitted.category), Description: h.keyring.Encrypt(caseID, []byte(submitted.description)),
		})
		if err != nil {
			return fmt.Errorf("create case: %w", err)
		}
		receipt.AcknowledgeDueDate = dates.ToAPI(acknowledgeDueOn)
		if _, err := insertRecipients(ctx, queries, from.companyID, caseID, submitted.recipientIDs...); err != nil {
			return err
		}
		return h.insertPhotos(ctx, queries, from.companyID, caseID, submitted.photos)
	})
	if err != nil {
		return nil, err
	}
	return receipt, nil
}

// resolveSender ignores a token that arrives with a reportingKey, so a client's mistake cannot name the reporter.
func (h *Handler) resolveSender(ctx context.Context, form files.Form) (sender, error) {
	if reportingKey, isAnonymous := form.Fields["reportingKey"]; isAnonymous {
		return h.resolveAnonymousSender(ctx, reportingKey)
	}
	principal, ok := access.LookupPrincipal(ctx)
	if !ok {
		return sender{}, apperror.ErrUnauthenticated
	}
	return sender{companyID: principal.CompanyID, employeeID: &principal.EmployeeID, today: principal.Today}, nil
}

func (h *Handler) resolveAnonymousSender(ctx context.Context, keyText string) (sender, error) {
	reportingKey, err := uuid.Parse(keyText)
	if err != nil {
		return sender{}, errInvalidReportingKey
	}
	company, err := h.queries.GetCompanyByReportingKey(ctx, reportingKey)
	switch {
	case postgres.IsNoRows(err):
		return sender{}, errInvalidReportingKey
	case err != nil:
		return sender{}, fmt.Errorf("get company by reporting key: %w", err)
	case !slices.Contains(company.EnabledModules, string(api.ModuleWhistle)):
		return sender{}, apperror.ErrModuleDisabled
	}
	today, err := findDate(h.now(), company.TimeZone)
	return sender{companyID: company.ID, today: today}, err
}

func (h *Handler) insertPhotos(ctx context.Context, queries *db.Queries, companyID, caseID uuid.UUID, photos [][]byte) error {
	for index, content := range photos {
		photoID := uuid.New()
		err := queries.CreateCasePhoto(ctx, db.CreateCasePhotoParams{
			ID: photoID, CompanyID: companyID, CaseID: caseID, Sequence: int32(index), Content: h.keyring.Encrypt(photoID, content),
		})
		if err != nil {
			return fmt.Errorf("create case photo %d: %w", index, err)
		}
	}
	return nil
}
