package apptest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// BuildJPEG returns a black JPEG image.
func BuildJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// BuildUploadBody returns a request body of the schema AttachmentInput.
func BuildUploadBody(t *testing.T, attachmentID uuid.UUID, fileName string, content []byte) RawBody {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.WriteField("id", attachmentID.String()))
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}
