package uploadpage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strconv"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/pdf"
)

var pdfRefusalsByCode = map[string]Text{
	"pdf_corrupt": {
		English: "This PDF is damaged and can’t be opened. Export it again.",
		German:  "Diese PDF ist beschädigt und lässt sich nicht öffnen. Exportiere sie erneut.",
	},
	"pdf_password_protected": {
		English: "This PDF needs a password. Save a copy without one.",
		German:  "Diese PDF verlangt ein Passwort. Speichere eine Kopie ohne Passwort.",
	},
	"pdf_too_many_pages": {
		English: "This PDF has more than " + strconv.Itoa(pdf.MaxPageCount) + " pages. Split it into parts.",
		German:  "Diese PDF hat mehr als " + strconv.Itoa(pdf.MaxPageCount) + " Seiten. Teile sie auf.",
	},
	"pdf_too_complex": {
		English: "This PDF is too complex to show on a phone. Print it to a new PDF.",
		German:  "Diese PDF ist zu aufwendig für die Anzeige auf dem Handy. Drucke sie in eine neue PDF.",
	},
}

// NewPDFPurpose returns a Purpose that accepts one PDF that the viewer can show. The app attaches it by its id.
func NewPDFPurpose(name string, module api.Module, engine *pdf.Engine) Purpose {
	return Purpose{
		Name:    name,
		Module:  module,
		Heading: Text{English: "Choose a PDF", German: "PDF auswählen"},
		Hint: Text{
			English: "Nobody else sees it until you save in the app.",
			German:  "Niemand sonst sieht sie, bevor du in der App speicherst.",
		},
		MaxBytesByExtension: map[string]int64{".pdf": pdf.MaxBytes},
		MaxFileCount:        1,
		CheckFile: func(ctx context.Context, file File, content *os.File) error {
			data, err := io.ReadAll(io.NewSectionReader(content, 0, file.SizeBytes))
			if err != nil {
				return fmt.Errorf("read uploaded PDF: %w", err)
			}
			_, err = engine.Inspect(ctx, data)
			return toPDFRefusal(err)
		},
	}
}

// toPDFRefusal returns a Refusal if err describes a fault of the PDF, and otherwise err.
func toPDFRefusal(err error) error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		if reason, ok := pdfRefusalsByCode[appErr.Code]; ok {
			return Refuse(reason)
		}
	}
	return err
}
