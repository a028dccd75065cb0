package attachment

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apperr"
)

func encodeJPEG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// insertExif adds an EXIF segment that holds orientation, followed by payload.
func insertExif(content []byte, orientation byte, payload string) []byte {
	segment := slices.Concat([]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"), []byte{orientation, 0, 0, 0, 0, 0, 0}, []byte(payload))
	return slices.Concat(content[:2], binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(segment)+2)), segment, content[2:])
}

func TestNewUploadRemovesMetadata(t *testing.T) {
	t.Parallel()
	upload, err := NewUpload(uuid.New(), "photo.jpg", insertExif(encodeJPEG(t, 40, 20), 1, "GPS -7.7956,110.3695"), ImageTypes)

	require.NoError(t, err)
	require.NotContains(t, string(upload.content), "Exif")
	require.NotContains(t, string(upload.content), "GPS")
}

func TestNewUploadAppliesOrientation(t *testing.T) {
	t.Parallel()
	upload, err := NewUpload(uuid.New(), "photo.jpg", insertExif(encodeJPEG(t, 40, 20), 6, ""), ImageTypes)

	require.NoError(t, err)
	require.Equal(t, []int{20, 40}, []int{*upload.width, *upload.height})
}

func TestNewUploadResizesLargeImage(t *testing.T) {
	t.Parallel()
	upload, err := NewUpload(uuid.New(), "photo.jpg", encodeJPEG(t, 5120, 100), ImageTypes)

	require.NoError(t, err)
	config, err := jpeg.DecodeConfig(bytes.NewReader(upload.content))
	require.NoError(t, err)
	require.Equal(t, []int{2560, 50}, []int{config.Width, config.Height})
}

func TestNewUploadNamesFileByContent(t *testing.T) {
	t.Parallel()
	upload, err := NewUpload(uuid.New(), "Hasil  lab.html", []byte("%PDF-1.4\n"), DocumentTypes)

	require.NoError(t, err)
	require.Equal(t, []string{"Hasil lab.pdf", "application/pdf"}, []string{upload.fileName, upload.contentType})
}

func TestNewUploadRefusesContent(t *testing.T) {
	t.Parallel()
	var oversizedPNG bytes.Buffer
	require.NoError(t, png.Encode(&oversizedPNG, image.NewGray(image.Rect(0, 0, 1, 1))))
	header := oversizedPNG.Bytes()[12:33]
	binary.BigEndian.PutUint32(header[4:], 20000)
	binary.BigEndian.PutUint32(header[8:], 20000)
	binary.BigEndian.PutUint32(header[17:], crc32.ChecksumIEEE(header[:17]))
	validJPEG := encodeJPEG(t, 400, 400)

	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"empty":                 {nil, "unsupportedFileType"},
		"HTML named as a JPEG":  {[]byte("<html><body>Hasil</body></html>"), "unsupportedFileType"},
		"PDF on an image route": {[]byte("%PDF-1.4\n"), "unsupportedFileType"},
		"truncated JPEG":        {validJPEG[:len(validJPEG)/2], "damagedFile"},
		"400 megapixels":        {oversizedPNG.Bytes(), "imageTooLarge"},
		"20,001 pixels wide":    {encodeJPEG(t, 20_001, 1), "imageTooLarge"},
		"15 MB and one byte":    {make([]byte, maxFileBytes+1), "tooLarge"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := NewUpload(uuid.New(), "photo.jpg", testCase.content, ImageTypes)

			var refusal *apperr.Error
			require.ErrorAs(t, err, &refusal)
			require.Equal(t, testCase.expectedCode, refusal.Code)
		})
	}
}
