package directory

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/text"
)

const contactTopic = "contact"

var errNameRequired = apperror.InvalidField("name", "required")

// GetMyContact returns the caller's contact details.
func (h *Handler) GetMyContact(ctx context.Context, _ api.GetMyContactRequestObject) (api.GetMyContactResponseObject, error) {
	contact, err := h.loadContact(ctx, access.GetPrincipal(ctx).EmployeeID)
	return api.GetMyContact200JSONResponse(contact), err
}

// GetEmployeeContact returns an employee's contact details to HR.
func (h *Handler) GetEmployeeContact(ctx context.Context, request api.GetEmployeeContactRequestObject) (api.GetEmployeeContactResponseObject, error) {
	contact, err := h.loadContact(ctx, request.ID)
	return api.GetEmployeeContact200JSONResponse(contact), err
}

// SetMyPhone sets or removes the caller's phone number.
func (h *Handler) SetMyPhone(ctx context.Context, request api.SetMyPhoneRequestObject) (api.SetMyPhoneResponseObject, error) {
	err := h.updateContact(ctx, func(_ *db.Queries, contact *db.EmployeeContact) error {
		contact.Phone = request.Body.Phone
		return nil
	})
	if err != nil {
		return nil, err
	}
	h.publisher.PublishDirectoryChange(ctx, access.GetPrincipal(ctx).CompanyID)
	return api.SetMyPhone204Response{}, nil
}

// SetMyPhoto sets or removes the caller's photo, and releases the previous one.
func (h *Handler) SetMyPhoto(ctx context.Context, request api.SetMyPhotoRequestObject) (api.SetMyPhotoResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	err := h.updateContact(ctx, func(queries *db.Queries, contact *db.EmployeeContact) error {
		previousID := contact.PhotoID
		contact.PhotoID = request.Body.PhotoID
		return files.Replace(ctx, queries, principal, string(api.UploadPurposeAvatar), previousID, contact.PhotoID)
	})
	if err != nil {
		return nil, err
	}
	h.publisher.PublishDirectoryChange(ctx, principal.CompanyID)
	return api.SetMyPhoto204Response{}, nil
}

// SetMyEmergencyContact sets the caller's emergency contact.
func (h *Handler) SetMyEmergencyContact(ctx context.Context, request api.SetMyEmergencyContactRequestObject) (api.SetMyEmergencyContactResponseObject, error) {
	name := text.TrimToNil(request.Body.Name)
	if name == nil {
		return nil, errNameRequired
	}
	return api.SetMyEmergencyContact204Response{}, h.updateContact(ctx, func(_ *db.Queries, contact *db.EmployeeContact) error {
		contact.EmergencyName = name
		contact.EmergencyRelationship = text.TrimToNil(request.Body.Relationship)
		contact.EmergencyPhone = &request.Body.Phone
		return nil
	})
}

// DeleteMyEmergencyContact removes the caller's emergency contact.
func (h *Handler) DeleteMyEmergencyContact(ctx context.Context, _ api.DeleteMyEmergencyContactRequestObject) (api.DeleteMyEmergencyContactResponseObject, error) {
	return api.DeleteMyEmergencyContact204Response{}, h.updateContact(ctx, func(_ *db.Queries, contact *db.EmployeeContact) error {
		contact.EmergencyName, contact.EmergencyRelationship, contact.EmergencyPhone = nil, nil, nil
		return nil
	})
}

func (h *Handler) loadContact(ctx context.Context, employeeID uuid.UUID) (api.EmployeeContact, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	row, err := h.queries.GetEmployeeContact(ctx, db.GetEmployeeContactParams{CompanyID: companyID, EmployeeID: employeeID})
	if err != nil {
		return api.EmployeeContact{}, fmt.Errorf("get employee contact: %w", err)
	}
	contact := api.EmployeeContact{Phone: row.Phone, PhotoURL: h.createPhotoURL(row.PhotoID)}
	if row.EmergencyName != nil {
		contact.EmergencyContact = &api.EmergencyContact{Name: *row.EmergencyName, Phone: *row.EmergencyPhone}
		if row.EmergencyRelationship != nil {
			contact.EmergencyContact.Relationship = *row.EmergencyRelationship
		}
	}
	return contact, nil
}

// updateContact applies change to the caller's locked row, saves it, and notifies the caller and HR.
func (h *Handler) updateContact(ctx context.Context, change func(*db.Queries, *db.EmployeeContact) error) error {
	principal := access.GetPrincipal(ctx)
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		contact, err := queries.LockEmployeeContact(ctx, db.LockEmployeeContactParams{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID})
		if err != nil {
			return err
		}
		if err := change(queries, &contact); err != nil {
			return err
		}
		return queries.UpdateEmployeeContact(ctx, db.UpdateEmployeeContactParams{
			CompanyID: contact.CompanyID, EmployeeID: contact.EmployeeID, Phone: contact.Phone, PhotoID: contact.PhotoID,
			EmergencyName: contact.EmergencyName, EmergencyRelationship: contact.EmergencyRelationship, EmergencyPhone: contact.EmergencyPhone,
		})
	})
	if err != nil {
		return fmt.Errorf("update employee contact: %w", err)
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{principal.EmployeeID}, HRAdmins: true}, contactTopic)
	return nil
}
