package httpapi

import (
	"encoding/json"
	"io"

	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// responseEncoding omits two passes over each response: escaping HTML, which a JSON body with nosniff does not need, and
// validating the output of the MarshalJSON methods of times and dates.
var responseEncoding = sonic.Config{SortMapKeys: true, ValidateString: true, NoValidateJSONMarshaler: true}.Froze()

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with sonic, which is faster than encoding/json.
// Requests are small, and stay with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return responseEncoding.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
