package whistle

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/files"
	"staffnook/server/internal/images"
)

const (
	maxTextLength = 20_000
	maxPhotoBytes = 1_000_000
)

var (
	reportFormLimits = files.FormLimits{FileFieldName: "photos", MaxFileCount: 5, MaxPartBytes: maxPhotoBytes}
	photoOutput      = images.Output{ContentType: images.ContentTypeJPEG, MaxEdge: images.MaxUploadEdge, MaxBytes: maxPhotoBytes}
)

type report struct {
	category     api.CaseCategory
	description  string
	recipientIDs []uuid.UUID
	photos       [][]byte
}

// parseReport validates the form, which the router does only for JSON, and re-encodes its photos.
func parseReport(ctx context.Context, form files.Form) (report, error) {
	parsed := report{category: api.CaseCategory(form.Fields["category"])}
	if !parsed.category.Valid() {
		return report{}, apperror.InvalidField("category", "invalid")
	}
	var err error
	if parsed.description, err = parseText("description", form.Fields["description"]); err != nil {
		return report{}, err
	}
	for idText := range strings.SplitSeq(form.Fields["recipientIds"], ",") {
		recipientID, err := uuid.Parse(idText)
		if err != nil {
			return report{}, apperror.InvalidField("recipientIds", "invalid")
		}
		parsed.recipientIDs = append(parsed.recipientIDs, recipientID)
	}
	for _, content := range form.Files {
		photo, err := images.ReencodeUpload(ctx, content, photoOutput)
		if err != nil {
			return report{}, err
		}
		parsed.photos = append(parsed.photos, photo.Content)
	}
	return parsed, nil
}

// parseText trims case text. Some clients send a form's line breaks as CRLF, which would reveal the client.
func parseText(fieldName, value string) (string, error) {
	text := strings.TrimSpace(strings.ReplaceAll(value, "\r\n", "\n"))
	switch {
	case text == "":
		return "", apperror.InvalidField(fieldName, "required")
	case !utf8.ValidString(text):
		return "", apperror.InvalidField(fieldName, "invalid")
	case utf8.RuneCountInString(text) > maxTextLength:
		return "", apperror.InvalidFields(map[string]string{fieldName: "too_long"},
			fmt.Sprintf("%s: maximum string length is %d", fieldName, maxTextLength))
	default:
		return text, nil
	}
}
