package attachment

import (
	"bytes"
	"image"
	"testing"
	"unicode/utf8"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apperr"
)

func FuzzUploadIsRefusedOrStorable(f *testing.F) {
	f.Add("hasil lab.pdf", []byte("%PDF-1.4\n"))
	for _, format := range imageFormats {
		var content bytes.Buffer
		require.NoError(f, imaging.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 2)), format))
		f.Add("thorax", content.Bytes())
	}
	f.Fuzz(func(t *testing.T, fileName string, content []byte) {
		upload, err := NewUpload(uuid.Nil, fileName, content, DocumentTypes)
		if err != nil {
			require.ErrorAs(t, err, new(*apperr.Error))
			return
		}
		require.Contains(t, DocumentTypes, upload.contentType)
		require.True(t, utf8.ValidString(upload.fileName))
	})
}
