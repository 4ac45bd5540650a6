package files_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const receiptUploadPath = "/uploads?purpose=receipt"

func TestUploadImage_StoresImageUpright(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := apitest.BuildMultipart(t, nil, "file", apitest.AddEXIF(apitest.BuildJPEG(t, 1600, 1200), 6, ""))

	actual := apitest.Decode[api.Upload](f.server.Post(f.employee, receiptUploadPath, body), http.StatusCreated)

	assert.Equal(t, []int{1200, 1600}, []int{actual.Width, actual.Height})
}

func TestUploadImage_RefusesInvalidUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo := apitest.BuildJPEG(t, 400, 300)
	buildForm := func(files ...[]byte) apitest.RawBody { return apitest.BuildMultipart(t, nil, "file", files...) }
	truncatedForm := buildForm(photo)
	truncatedForm.Content = truncatedForm.Content[:len(photo)]

	for name, testCase := range map[string]struct {
		body           any
		expectedStatus int
		expectedCode   string
	}{
		"1,000,000 bytes": {buildForm(make([]byte, 1_000_000)), http.StatusRequestEntityTooLarge, "file_too_large"},
		"15 MB":           {buildForm(make([]byte, 15_000_000)), http.StatusRequestEntityTooLarge, "file_too_large"},
		"1601 px":         {buildForm(apitest.BuildJPEG(t, 1601, 8)), http.StatusUnprocessableEntity, "image_too_large"},
		"not an image":    {buildForm([]byte("%PDF-1.7")), http.StatusUnprocessableEntity, "invalid_image"},
		"empty file":      {buildForm([]byte{}), http.StatusUnprocessableEntity, "invalid_image"},
		"truncated image": {buildForm(photo[:len(photo)/2]), http.StatusUnprocessableEntity, "invalid_image"},
		"no file":         {buildForm(), http.StatusUnprocessableEntity, "file_required"},
		"two files":       {buildForm(photo, photo), http.StatusUnprocessableEntity, "too_many_files"},
		"truncated form":  {truncatedForm, http.StatusBadRequest, "malformed_request"},
		"JSON":            {map[string]string{}, http.StatusBadRequest, "malformed_request"},
	} {
		t.Run(name, func(t *testing.T) {
			f.server.ForTest(t).Post(f.employee, receiptUploadPath, testCase.body).RequireError(testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestUploadImage_Returns403ForLogoFromEmployee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.Post(f.employee, "/uploads?purpose=logo", apitest.BuildMultipart(t, nil, "file"))

	response.RequireError(http.StatusForbidden, "access_denied")
}

func TestUploadImage_Returns403WhenModuleOfPurposeIsDisabled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Exec(`UPDATE companies SET enabled_modules = '{leave}'`)

	response := f.server.Post(f.employee, receiptUploadPath, apitest.BuildMultipart(t, nil, "file"))

	response.RequireError(http.StatusForbidden, "module_disabled")
}

func TestUploadImage_Returns503WhenS3IsStopped(t *testing.T) {
	t.Parallel()
	stoppedS3 := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusBadGateway)
	}))
	t.Cleanup(stoppedS3.Close)
	f := newFixture(t, map[string]string{"S3_ENDPOINT": stoppedS3.URL})

	response := f.server.Post(f.employee, receiptUploadPath, apitest.BuildMultipart(t, nil, "file", apitest.BuildJPEG(t, 8, 8)))

	response.RequireError(http.StatusServiceUnavailable, "service_unavailable")
}
