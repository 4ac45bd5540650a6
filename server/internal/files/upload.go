package files

import (
	"context"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/images"
)

const (
	maxImageBytes = 999_999
	maxLogoEdge   = 512
	maxAvatarEdge = 512
)

type uploadPolicy struct {
	rule   access.Rule
	output images.Output
}

var (
	allRoles    = []api.Role{api.RoleEmployee, api.RoleManager, api.RoleHrAdmin}
	photoOutput = images.Output{ContentType: images.ContentTypeJPEG, MaxEdge: images.MaxUploadEdge, MaxBytes: maxImageBytes}

	// A purpose without an entry has the zero Rule, which admits nobody.
	policyByPurpose = map[api.UploadPurpose]uploadPolicy{
		api.UploadPurposeReceipt:    {access.Rule{Roles: allRoles, Module: api.ModuleExpenses}, photoOutput},
		api.UploadPurposeOnboarding: {access.Rule{Roles: allRoles, Module: api.ModuleOnboarding}, photoOutput},
		api.UploadPurposeAvatar: {
			access.Rule{Roles: allRoles},
			images.Output{ContentType: images.ContentTypeJPEG, MaxEdge: maxAvatarEdge, MaxBytes: maxImageBytes},
		},
		api.UploadPurposeLogo: {
			access.Rule{Roles: []api.Role{api.RoleHrAdmin}},
			images.Output{ContentType: images.ContentTypePNG, MaxEdge: maxLogoEdge},
		},
	}

	errFileRequired = apperror.Invalid("file_required", `form has no part named "file"`)
)

// Handler serves image uploads.
type Handler struct {
	store *Store
}

// NewHandler returns a Handler that saves to store.
func NewHandler(store *Store) *Handler {
	return &Handler{store: store}
}

// UploadImage checks an image, re-encodes it and stores it as a pending file.
func (h *Handler) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	policy := policyByPurpose[request.Params.Purpose]
	if err := policy.rule.Authorize(principal); err != nil {
		return nil, err
	}
	form, err := ReadForm(request.Body, FormLimits{FileFieldName: "file", MaxFileCount: 1, MaxPartBytes: maxImageBytes})
	if err != nil {
		return nil, err
	}
	if len(form.Files) == 0 {
		return nil, errFileRequired
	}
	stored, err := images.ReencodeUpload(ctx, form.Files[0], policy.output)
	if err != nil {
		return nil, err
	}
	fileID, err := h.store.Save(ctx, principal, string(request.Params.Purpose), NewContent(stored.ContentType, stored.Content))
	if err != nil {
		return nil, err
	}
	return api.UploadImage201JSONResponse{ID: fileID, Width: stored.Width, Height: stored.Height, SizeBytes: len(stored.Content)}, nil
}
