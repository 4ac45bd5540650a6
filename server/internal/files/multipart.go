package files

import (
	"fmt"
	"io"
	"mime/multipart"
	"strconv"

	"staffnook/server/internal/apperror"
)

const malformedFormMessage = "multipart form is truncated or malformed"

// FormLimits bounds a multipart form. The operation's x-max-body-bytes bounds its total size.
type FormLimits struct {
	// FileFieldName names the parts that are files. Every other part is a text field.
	FileFieldName string
	MaxFileCount  int
	MaxPartBytes  int
}

// Form is a multipart form. It keeps no file names, which can identify their sender.
type Form struct {
	Fields map[string]string
	Files  [][]byte
}

// ReadForm reads a form into memory part by part, and stops at the first limit that it exceeds.
func ReadForm(reader *multipart.Reader, limits FormLimits) (Form, error) {
	form := Form{Fields: map[string]string{}}
	for {
		part, err := reader.NextPart()
		// NextPart wraps io.EOF when the form is truncated, and returns it bare only at the final boundary.
		if err == io.EOF { //nolint:errorlint // See above.
			return form, nil
		}
		if err != nil {
			return Form{}, apperror.FromBodyError(err, malformedFormMessage)
		}
		content, err := io.ReadAll(io.LimitReader(part, int64(limits.MaxPartBytes)+1))
		switch {
		case err != nil:
			return Form{}, apperror.FromBodyError(err, malformedFormMessage)
		case len(content) > limits.MaxPartBytes:
			return Form{}, apperror.TooLarge("file_too_large", fmt.Sprintf("part exceeds %d bytes", limits.MaxPartBytes)).
				WithParam("maxBytes", strconv.Itoa(limits.MaxPartBytes))
		case part.FormName() != limits.FileFieldName:
			form.Fields[part.FormName()] = string(content)
		case len(form.Files) == limits.MaxFileCount:
			return Form{}, apperror.Invalid("too_many_files", fmt.Sprintf("form has more than %d files", limits.MaxFileCount)).
				WithParam("maxCount", strconv.Itoa(limits.MaxFileCount))
		default:
			form.Files = append(form.Files, content)
		}
	}
}
