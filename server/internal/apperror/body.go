package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"os"
	"strconv"
)

// FromBodyError classifies a failure to read or parse a request body. malformedMessage is the message of a 400.
func FromBodyError(err error, malformedMessage string) *Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return TooLarge("body_too_large", fmt.Sprintf("request body exceeds %d bytes", sizeError.Limit)).
			WithParam("maxBytes", strconv.FormatInt(sizeError.Limit, 10))
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		// The app's outbox treats a 4xx as final. The cause is dropped because it names the client's IP address.
		return Unavailable(errors.New("read request body: timeout"))
	}
	return Malformed(malformedMessage)
}
