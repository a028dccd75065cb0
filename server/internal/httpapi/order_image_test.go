package httpapi_test

import (
	"bytes"
	"image/jpeg"
	"io/fs"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func listAttachmentFiles(t *testing.T, f *apptest.Facility) []string {
	t.Helper()
	filePaths, err := fs.Glob(os.DirFS(f.Server.Config.AttachmentDirectory), "*/*")
	require.NoError(t, err)
	return filePaths
}

func TestResultImageIsServedToNurse(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)
	order = f.RecordResult(t, order.ID, api.ResultInput{ID: uuid.New(), ImageIds: []uuid.UUID{uploadOrderImage(t, f, order).ID}})

	response := f.Nurse.Send(t, http.MethodGet, buildOrderPath(order, "/images/"+order.Result.ImageIds[0].String()), nil)

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	config, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Equal(t, []int{60, 80}, []int{config.Width, config.Height})
}

func TestImageOfAnotherOrderCannotBeUsedOrRead(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)
	otherImageID := uploadOrderImage(t, f, createLabOrder(t, f)).ID

	f.LabStaff.Send(t, http.MethodPost, buildOrderPath(order, "/results"), api.ResultInput{ID: uuid.New(), ImageIds: []uuid.UUID{otherImageID}}).
		RequireError(t, http.StatusForbidden, "forbidden")
	f.Doctor.Send(t, http.MethodGet, buildOrderPath(order, "/images/"+otherImageID.String()), nil).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestReplayedUploadStoresOneFileUnderRandomName(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path, body := buildOrderPath(createLabOrder(t, f), "/images"), buildOrderImageBody(t)

	image := apptest.Post[api.Attachment](t, f.LabStaff, path, body)
	apptest.Post[api.Attachment](t, f.LabStaff, path, body)

	filePaths := listAttachmentFiles(t, f)
	require.Len(t, filePaths, 1)
	require.NotContains(t, filePaths[0], "thorax")
	require.NotContains(t, filePaths[0], image.ID.String())
}

func TestUploadRefusesInvalidBody(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := buildOrderPath(createLabOrder(t, f), "/images")

	for name, testCase := range map[string]struct {
		body   any
		status int
		code   string
	}{
		"text named as an image": {apptest.BuildUploadBody(t, uuid.New(), "thorax.jpg", []byte("Hasil")), http.StatusBadRequest, "unsupportedFileType"},
		"16 MB":                  {apptest.BuildUploadBody(t, uuid.New(), "thorax.jpg", make([]byte, 16<<20)), http.StatusRequestEntityTooLarge, "tooLarge"},
		"JSON":                   {api.ReasonInput{Reason: "No file"}, http.StatusBadRequest, "invalidInput"},
	} {
		t.Run(name, func(t *testing.T) {
			f.LabStaff.Send(t, http.MethodPost, path, testCase.body).RequireError(t, testCase.status, testCase.code)
		})
	}
}
