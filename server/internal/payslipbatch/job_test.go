package payslipbatch_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/payslipbatch"
)

func (p *payroll) buildRawZIP(header zip.FileHeader) namedFile {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&header)
	require.NoError(p.t, err)
	require.NoError(p.t, archive.Close())
	return namedFile{"payslips.zip", content.Bytes()}
}

func TestJob_NamesRefusedFileAndKeepsTheRest(t *testing.T) {
	buildersByExpected := map[string]func(*payroll) namedFile{
		"cut.pdf: pdf_corrupt": func(p *payroll) namedFile {
			return namedFile{"cut.pdf", apitest.BuildPDF(p.t, "Text")[:400]}
		},
		"locked.pdf: pdf_password_protected": func(p *payroll) namedFile {
			return p.buildZIP(namedFile{"locked.pdf", apitest.BuildProtectedPDF(p.t)})
		},
		"notes.docx: unsupported_file": func(p *payroll) namedFile { return p.buildZIP(namedFile{"notes.docx", nil}) },
		"huge.pdf: pdf_too_large": func(p *payroll) namedFile {
			return p.buildRawZIP(zip.FileHeader{Name: "huge.pdf", UncompressedSize64: 20_000_001})
		},
		"payslips.zip: zip_corrupt": func(*payroll) namedFile { return namedFile{"payslips.zip", []byte("PK")} },
		"payslips.zip: zip_too_large": func(p *payroll) namedFile {
			return p.buildRawZIP(zip.FileHeader{Name: "huge.pdf", UncompressedSize64: 2_000_000_001})
		},
		"payslips.zip: zip_password_protected": func(p *payroll) namedFile {
			return p.buildRawZIP(zip.FileHeader{Name: "locked.pdf", Flags: 1})
		},
	}
	for expected, buildFile := range buildersByExpected {
		t.Run(expected, func(t *testing.T) {
			p := startPayroll(t)

			p.upload(buildFile(p), buildTable(figuresCSV), p.buildPDF("maya-okafor.pdf", mayaText), p.buildPDF("tom-ellery.pdf", tomText))

			assert.Equal(t, append([]string{expected}, allReady...), p.summarizeReview())
		})
	}
}

func TestJob_RefusesZIPWithTooManyFiles(t *testing.T) {
	p := startPayroll(t)
	entries := make([]namedFile, 20_001)
	for index := range entries {
		entries[index].name = fmt.Sprintf("%d.pdf", index)
	}

	p.upload(p.buildZIP(entries...))

	assert.Equal(t, []string{"payslips.zip: zip_too_large"}, p.summarizeReview())
}

func TestJob_ReadsNamesAsOperatingSystemsWriteThem(t *testing.T) {
	namesBySystem := map[string][]string{
		"macOS":   {"Lohn/Ju\u0308rgen Mu\u0308ller.pdf", "Lohn/", "__MACOSX/Lohn/._Ju\u0308rgen Mu\u0308ller.pdf", "Lohn/.DS_Store"},
		"Windows": {"Lohn\\J\x81rgen M\x81ller.pdf", "Lohn\\Thumbs.db", "desktop.ini"},
	}
	for system, names := range namesBySystem {
		t.Run(system, func(t *testing.T) {
			p := startPayroll(t)
			p.CreateEmployee(p.company, apitest.Employee{FullName: "Jürgen Müller"})
			entries := []namedFile{p.buildPDF(names[0], "")}
			for _, name := range names[1:] {
				entries = append(entries, namedFile{name: name})
			}

			p.upload(p.buildZIP(entries...))

			assert.Equal(t, []string{"Jürgen Müller: missing_figures"}, p.summarizeReview())
			assert.Equal(t, "Lohn/Jürgen Müller.pdf", p.getReview().Items[0].File.Name)
		})
	}
}

func TestJob_ReplacesRefusedFileWithOneOfSameName(t *testing.T) {
	p := startPayroll(t)
	p.uploadWithMayaPDF(namedFile{"maya-okafor.pdf", apitest.BuildProtectedPDF(t)})

	p.upload(p.buildPDF("maya-okafor.pdf", mayaText))

	assert.Equal(t, allReady, p.summarizeReview())
}

func TestJob_ContinuesInterruptedZIPOnAnotherInstance(t *testing.T) {
	p := startPayroll(t)
	p.queueFiles(p.buildZIP(buildTable(figuresCSV), p.buildPDF("maya-okafor.pdf", mayaText), p.buildPDF("tom-ellery.pdf", tomText)))
	p.Exec(`ALTER TABLE payslip_batch_files ADD CONSTRAINT interruption CHECK (name <> 'tom-ellery.pdf')`)
	require.Error(t, p.TryJob(payslipbatch.JobName))
	progress := p.getReview().Batch
	require.Equal(t, []int{1, 1}, []int{progress.FileCount, progress.WaitingCount})

	p.Exec(`ALTER TABLE payslip_batch_files DROP CONSTRAINT interruption`)
	p.Clock.Advance(time.Minute)
	p.StartSecondInstance().RunJob(payslipbatch.JobName)

	assert.Equal(t, allReady, p.summarizeReview())
}
