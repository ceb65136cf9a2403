package app

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/label"
	"pennant/server/internal/openapi"
	"pennant/server/labels"
)

const importedWarningText = "Imported warning."

var fastLabelRefresh = map[string]string{"LABEL_REFRESH_INTERVAL": "50ms"}

func (i *instance) getLabel(medicationID, ifNoneMatch string) response {
	request := i.newRequest(http.MethodGet, "/labels/"+medicationID, "", "")
	if ifNoneMatch != "" {
		request.Header.Set("If-None-Match", ifNoneMatch)
	}
	return i.sendRequest(request)
}

func (i *instance) importLabel(medicationID string) {
	_, err := i.app.db.SaveNewerLabels(i.t.Context(), []label.Label{{
		MedicationID: medicationID,
		Name:         "Imported",
		UpdatedAt:    time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC),
		Warnings:     []label.Warning{{Title: "Title", Text: importedWarningText}},
	}})
	require.NoError(i.t, err)
}

func (i *instance) waitForImportedLabel(medicationID, previousETag string) {
	isServed := func() bool { return strings.Contains(i.getLabel(medicationID, previousETag).body, importedWarningText) }
	require.Eventually(i.t, isServed, waitTimeout, pollInterval)
}

func TestEveryLabelOfTheDataFileIsServedWithoutAToken(t *testing.T) {
	server := startServer(t)
	expectedLabels, err := label.ParseFile(labels.JSON)
	require.NoError(t, err)

	for _, expected := range expectedLabels {
		actual := decodeBody[struct {
			Warnings  []label.Warning `json:"warnings"`
			UpdatedAt string          `json:"updated_at"`
		}](t, server.getLabel(expected.MedicationID, ""), http.StatusOK)

		assert.Equal(t, expected.Warnings, actual.Warnings)
		assert.Equal(t, expected.UpdatedAt.Format(time.DateOnly), actual.UpdatedAt)
	}
}

func TestUnknownLabelIsNotFound(t *testing.T) {
	server := startServer(t)

	for _, medicationID := range []string{"unknown", "other", "Ozempic", "%00", "it's"} {
		requireError(t, server.getLabel(medicationID, ""), http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestIfNoneMatchSelectsTheStatus(t *testing.T) {
	server := startServer(t)
	etag := server.getLabel("ozempic", "").header.Get("ETag")
	expectedStatuses := map[string]int{
		etag:               http.StatusNotModified,
		"W/" + etag:        http.StatusNotModified,
		`"stale", ` + etag: http.StatusNotModified,
		"*":                http.StatusNotModified,
		`"stale"`:          http.StatusOK,
	}

	for ifNoneMatch, expectedStatus := range expectedStatuses {
		assert.Equal(t, expectedStatus, server.getLabel("ozempic", ifNoneMatch).status, ifNoneMatch)
	}
}

func TestImportReachesEveryInstanceAndChangesTheETag(t *testing.T) {
	shared := newFixture(t)
	first, second := shared.startInstance(fastLabelRefresh), shared.startInstance(fastLabelRefresh)
	previousETag := first.getLabel("ozempic", "").header.Get("ETag")
	require.Equal(t, http.StatusNotModified, second.getLabel("ozempic", previousETag).status)

	first.importLabel("ozempic")

	first.waitForImportedLabel("ozempic", previousETag)
	second.waitForImportedLabel("ozempic", previousETag)
}

func TestRestartKeepsANewerImportedLabel(t *testing.T) {
	server := startServer(t)
	server.importLabel("ozempic")

	restarted := server.startInstance(nil)

	assert.Contains(t, restarted.getLabel("ozempic", "").body, importedWarningText)
}

func TestImportedMedicationIDIsAcceptedByInsights(t *testing.T) {
	server := newFixture(t).startInstance(fastLabelRefresh)
	token := server.registerSubscriber("purchase")
	body := replaceInBody("zepbound", "new_medication")
	require.Equal(t, http.StatusBadRequest, server.callAPI(http.MethodPost, "/insights", token, body).status)

	server.importLabel("new_medication")
	server.waitForImportedLabel("new_medication", "")

	assert.Equal(t, http.StatusOK, server.callAPI(http.MethodPost, "/insights", token, body).status)
}
