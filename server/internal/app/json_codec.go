package app

import (
	"encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	fastjson "github.com/segmentio/encoding/json"
)

// The codec is process-wide and not synchronised, so it is set before any App exists.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with a faster equivalent of encoding/json. Requests are untrusted, so
// they keep the decoder that validated them.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return fastjson.Marshal(value)
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return fastjson.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
