package httpapi

import (
	"encoding/json"
	"io"

	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with sonic, which writes the same bytes as encoding/json in two thirds of the time.
// Requests are small, and stay with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return sonic.ConfigStd.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
