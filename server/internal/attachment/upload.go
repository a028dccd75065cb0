package attachment

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"image"
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"

	"github.com/disintegration/imaging"
	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/normalize"
)

const (
	maxFileBytes = 15 << 20
	// maxImagePixels bounds the memory that decoding needs, whatever the size of the compressed file.
	maxImagePixels = 52_000_000
	// maxSourceEdge bounds the memory that resizing needs, which grows with the longer edge.
	maxSourceEdge     = 20_000
	maxImageEdge      = 2560
	jpegQuality       = 90
	maxFileNameLength = 120
)

// The sets of content types that an upload route may accept.
var (
	ImageTypes    = []string{"image/jpeg", "image/png"}
	DocumentTypes = []string{"image/jpeg", "image/png", "application/pdf"}
)

var imageFormats = map[string]imaging.Format{"image/jpeg": imaging.JPEG, "image/png": imaging.PNG}

// decoderSlots limits the number of images that are decoded at once.
var decoderSlots = make(chan struct{}, 2)

var (
	errMalformedBody = apperr.NewInvalidField("file", "required", "must follow the part id in a multipart body")
	errFileTooLarge  = apperr.New(apperr.KindTooLarge, "tooLarge", "file exceeds 15 MB")
	errImageTooLarge = apperr.New(apperr.KindTooLarge, "imageTooLarge", "file has more than 52 megapixels, or an edge above 20,000 pixels")
	errDamagedImage  = apperr.New(apperr.KindInvalid, "damagedFile", "file is an incomplete or damaged image")
)

// Upload is a file that has passed the checks. An image has been resized and has no metadata.
type Upload struct {
	// ID is the attachment's client-generated ID.
	ID            uuid.UUID
	fileName      string
	contentType   string
	content       []byte
	width, height *int
}

// ReadUpload reads a body of the schema AttachmentInput. Call it before the transaction begins, because it waits for
// the client's network.
func ReadUpload(body *multipart.Reader, allowedTypes []string) (Upload, error) {
	idText, _, err := readPart(body, "id")
	if err != nil {
		return Upload{}, err
	}
	id, err := uuid.ParseBytes(idText)
	if err != nil {
		return Upload{}, apperr.NewInvalidField("id", "invalid", "must have the format uuid")
	}
	content, fileName, err := readPart(body, "file")
	if err != nil {
		return Upload{}, err
	}
	return NewUpload(id, fileName, content, allowedTypes)
}

// NewUpload checks that content, judged by its bytes and not by fileName, has one of allowedTypes.
func NewUpload(id uuid.UUID, fileName string, content []byte, allowedTypes []string) (Upload, error) {
	if len(content) > maxFileBytes {
		return Upload{}, errFileTooLarge
	}
	detected := mimetype.Detect(content)
	if !slices.Contains(allowedTypes, detected.String()) {
		return Upload{}, apperr.New(apperr.KindInvalid, "unsupportedFileType", "file must have one of the types "+strings.Join(allowedTypes, ", "))
	}
	upload := Upload{ID: id, fileName: buildFileName(fileName, detected.Extension()), contentType: detected.String(), content: content}
	if format, isImage := imageFormats[upload.contentType]; isImage {
		return reencodeImage(upload, format)
	}
	return upload, nil
}

func readPart(body *multipart.Reader, formName string) (content []byte, fileName string, err error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != formName {
		return nil, "", errMalformedBody
	}
	content, err = io.ReadAll(part)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, "", errFileTooLarge
	}
	if err != nil {
		return nil, "", errMalformedBody
	}
	return content, part.FileName(), nil
}

// buildFileName returns a display name whose extension matches the content.
func buildFileName(fileName, extension string) string {
	if index := strings.LastIndex(fileName, "."); index >= 0 {
		fileName = fileName[:index]
	}
	stem := []rune(cmp.Or(normalize.Line(fileName), "file"))
	return string(stem[:min(len(stem), maxFileNameLength)]) + extension
}

// reencodeImage keeps only the upright pixels of an image, which drops its location and all other metadata.
func reencodeImage(upload Upload, format imaging.Format) (Upload, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(upload.content))
	if err != nil {
		return Upload{}, errDamagedImage
	}
	if max(config.Width, config.Height) > maxSourceEdge || config.Width*config.Height > maxImagePixels {
		return Upload{}, errImageTooLarge
	}

	decoderSlots <- struct{}{}
	defer func() { <-decoderSlots }()
	pixels, err := imaging.Decode(bytes.NewReader(upload.content), imaging.AutoOrientation(true))
	if err != nil {
		return Upload{}, errDamagedImage
	}
	if max(config.Width, config.Height) > maxImageEdge {
		pixels = imaging.Fit(pixels, maxImageEdge, maxImageEdge, imaging.CatmullRom)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, pixels, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return Upload{}, fmt.Errorf("encode attachment %s: %w", upload.ID, err)
	}
	upload.content, upload.width, upload.height = encoded.Bytes(), new(pixels.Bounds().Dx()), new(pixels.Bounds().Dy())
	return upload, nil
}
