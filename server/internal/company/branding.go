package company

import (
	"bytes"
	"context"
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

// A new logo gets a new id, so a response never becomes stale.
const logoCacheControl = "public, max-age=31536000, immutable"

var errNameRequired = apperror.InvalidField("name", "required")

// GetBranding returns the brand of the caller's company.
func (h *Handler) GetBranding(ctx context.Context, _ api.GetBrandingRequestObject) (api.GetBrandingResponseObject, error) {
	company, err := h.queries.GetCompany(ctx, access.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, fmt.Errorf("get company: %w", err)
	}
	return api.GetBranding200JSONResponse(toAPIBranding(company)), nil
}

// UpdateBranding replaces the display name, the colours and the logo.
func (h *Handler) UpdateBranding(ctx context.Context, request api.UpdateBrandingRequestObject) (api.UpdateBrandingResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body
	branding := db.UpdateBrandingParams{
		ID:           principal.CompanyID,
		Name:         strings.TrimSpace(body.Name),
		PrimaryColor: strings.ToUpper(body.PrimaryColor),
		AccentColor:  strings.ToUpper(body.AccentColor),
		LogoID:       body.LogoID,
	}
	if branding.Name == "" {
		return nil, errNameRequired
	}

	var company db.Company
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		previous, err := queries.LockOrganization(ctx, principal.CompanyID)
		if err != nil {
			return fmt.Errorf("lock company: %w", err)
		}
		if err := files.Replace(ctx, queries, principal, string(api.UploadPurposeLogo), previous.LogoID, body.LogoID); err != nil {
			return err
		}
		if company, err = queries.UpdateBranding(ctx, branding); err != nil {
			return fmt.Errorf("update branding: %w", err)
		}
		return audit.Record(ctx, queries, principal, audit.Entry{
			Action:  "company.branding_changed",
			Details: map[string]string{"primaryColor": company.PrimaryColor, "accentColor": company.AccentColor},
		})
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{Everyone: true}, Topic)
	return api.UpdateBranding200JSONResponse(toAPIBranding(company)), nil
}

func toAPIBranding(company db.Company) api.Branding {
	branding := api.Branding{Name: company.Name, PrimaryColor: company.PrimaryColor, AccentColor: company.AccentColor, LogoID: company.LogoID}
	if company.LogoID != nil {
		branding.LogoURL = new("/logos/" + company.LogoID.String())
	}
	return branding
}

// GetLogo returns a logo as an image.
func (h *Handler) GetLogo(ctx context.Context, request api.GetLogoRequestObject) (api.GetLogoResponseObject, error) {
	content, err := h.readLogo(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetLogo200ImagePngResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetLogo200ResponseHeaders{CacheControl: logoCacheControl},
	}, nil
}

// GetLogoData returns a logo as a data URI.
func (h *Handler) GetLogoData(ctx context.Context, request api.GetLogoDataRequestObject) (api.GetLogoDataResponseObject, error) {
	content, err := h.readLogo(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetLogoData200JSONResponse{DataURI: "data:image/png;base64," + base64.StdEncoding.EncodeToString(content)}, nil
}

// readLogo needs no token, so it reads a file only if a company has it as its logo.
func (h *Handler) readLogo(ctx context.Context, logoID uuid.UUID) ([]byte, error) {
	companyID, err := h.queries.GetCompanyIDByLogo(ctx, logoID)
	if err != nil {
		return nil, fmt.Errorf("get company by logo: %w", err)
	}
	return h.files.Read(ctx, companyID, logoID)
}
