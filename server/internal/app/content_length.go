package app

import (
	"net/http"
	"strconv"
)

// contentLengthWriter sets Content-Length on a JSON response, whose body the generated code and writeError
// write in one call. Without it net/http sends a body over 2 KiB in chunks, with one more system call.
type contentLengthWriter struct {
	http.ResponseWriter
	// deferredStatus is written with the body.
	deferredStatus int
}

func (w *contentLengthWriter) WriteHeader(status int) {
	if w.Header().Get("Content-Type") == "application/json" {
		w.deferredStatus = status
		return
	}
	w.ResponseWriter.WriteHeader(status)
}

func (w *contentLengthWriter) Write(body []byte) (int, error) {
	if w.deferredStatus != 0 {
		w.Header().Set("Content-Length", strconv.Itoa(len(body)))
		w.ResponseWriter.WriteHeader(w.deferredStatus)
		w.deferredStatus = 0
	}
	return w.ResponseWriter.Write(body)
}
