package main

import (
	"io"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/postgres/postgrestest"
)

func writeFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.json")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func formatLabel(medicationID, updatedAt, text string) string {
	return `"` + medicationID + `":{"name":"Name","updated_at":"` + updatedAt + `","warnings":[{"title":"Title","text":"` + text + `"}]}`
}

func runImport(t *testing.T, database postgrestest.Database, entries ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	arguments := []string{"import-labels", writeFile(t, "{"+strings.Join(entries, ",")+"}")}
	err := runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": database.URL}, &output)
	return output.String(), err
}

func readWarningTexts(t *testing.T, database postgrestest.Database) string {
	t.Helper()
	var texts string
	query := "SELECT string_agg(warnings -> 0 ->> 'text', ',' ORDER BY medication_id) FROM labels"
	require.NoError(t, database.Connect(t).QueryRow(t.Context(), query).Scan(&texts))
	return texts
}

func TestServerRefusesToStartWithIncompleteSettings(t *testing.T) {
	unusableFile := writeFile(t, "text")
	testCases := map[string]map[string]string{
		"SIGNING_SECRET":                  {"SIGNING_SECRET": ""},
		"MODEL_URL":                       {"MODEL_URL": ""},
		"DATABASE_URL":                    {"DATABASE_URL": ""},
		"APP_STORE_ROOT_CERTIFICATE_FILE": {"APP_STORE_BUNDLE_ID": "app.pennant", "APP_STORE_ROOT_CERTIFICATE_FILE": unusableFile},
		"GOOGLE_PLAY_CREDENTIALS_FILE":    {"GOOGLE_PLAY_PACKAGE_NAME": "app.pennant", "GOOGLE_PLAY_CREDENTIALS_FILE": unusableFile},
	}
	for expectedName, overrides := range testCases {
		t.Run(expectedName, func(t *testing.T) {
			environment := map[string]string{
				"DATABASE_URL":       "postgres:///pennant?host=" + t.TempDir(),
				"SIGNING_SECRET":     strings.Repeat("s", 32),
				"MODEL_URL":          "http://model.invalid/v1",
				"MONTHLY_PRODUCT_ID": "plus.monthly",
				"YEARLY_PRODUCT_ID":  "plus.yearly",
			}
			maps.Copy(environment, overrides)

			assert.ErrorContains(t, runCommand(t.Context(), nil, environment, io.Discard), expectedName)
		})
	}
}

func TestUnknownCommandReturnsTheUsage(t *testing.T) {
	assert.ErrorIs(t, runCommand(t.Context(), []string{"import-labels"}, nil, io.Discard), errUsage)
}

func TestProductionBinaryLinksNoDevelopmentPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	packages := strings.Fields(string(output))

	require.Contains(t, packages, "pennant/server/internal/app")
	for _, name := range []string{"pennant/server/dev", "pennant/server/internal/postgres/postgrestest", "github.com/gin-contrib/cors"} {
		assert.NotContains(t, packages, name)
	}
}

func TestImportSavesOnlyNewerLabels(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	_, err := runImport(t, database, formatLabel("a", "2020-02-01", "old"), formatLabel("b", "2020-02-01", "old"))
	require.NoError(t, err)

	output, err := runImport(t, database,
		formatLabel("a", "2020-03-01", "newer"), formatLabel("b", "2020-01-01", "older"), formatLabel("c", "2020-01-01", "added"))

	require.NoError(t, err)
	assert.Equal(t, "Imported: 2. Skipped, because updated_at is not later than the stored date: 1.\n", output)
	assert.Equal(t, "newer,old,added", readWarningTexts(t, database))
}

func TestImportWithAFutureDateChangesNothing(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	_, err := runImport(t, database, formatLabel("a", "2020-02-01", "old"))
	require.NoError(t, err)

	_, err = runImport(t, database, formatLabel("a", "2020-03-01", "newer"), formatLabel("b", "2999-01-01", "future"))

	require.ErrorContains(t, err, `label "b": updated_at 2999-01-01 is in the future`)
	assert.Equal(t, "old", readWarningTexts(t, database))
}
