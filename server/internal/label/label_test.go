package label_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/label"
	"pennant/server/labels"
)

const validFile = `{"example":{"name":"Example","updated_at":"2026-10-05","source":null,"warnings":[{"title":"T","text":"X"}],"facts":[]}}`

func TestParseFileAcceptsAByteOrderMark(t *testing.T) {
	parsed, err := label.ParseFile([]byte("\uFEFF" + validFile + "\r\n"))

	require.NoError(t, err)
	assert.Equal(t, "example", parsed[0].MedicationID)
}

func TestParseFileNamesTheCause(t *testing.T) {
	testCases := map[string]struct{ original, replacement, expectedError string }{
		"not JSON":       {validFile, "name,warnings", "JSON object"},
		"no labels":      {validFile, "{}", "no labels"},
		"uppercase id":   {`"example"`, `"Example"`, `label "Example": the id`},
		"reserved id":    {`"example"`, `"other"`, `label "other": the id`},
		"local date":     {"2026-10-05", "10/05/2026", "updated_at must be YYYY-MM-DD"},
		"empty name":     {`"Example"`, `""`, "name is empty"},
		"no warnings":    {`{"title":"T","text":"X"}`, "", "warnings must have"},
		"empty text":     {`"X"`, `""`, "warnings must have"},
		"misspelled key": {"facts", "fact", `label "example": json: unknown field "fact"`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := label.ParseFile([]byte(strings.Replace(validFile, testCase.original, testCase.replacement, 1)))

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestEmbeddedLabelsHaveGuidanceOnlyWithASource(t *testing.T) {
	embedded, err := label.ParseFile(labels.JSON)
	require.NoError(t, err)

	for _, entry := range embedded {
		hasSource := entry.Source != nil
		assert.Equal(t, !strings.HasPrefix(entry.MedicationID, "compounded_"), hasSource, entry.MedicationID)
		assert.Equal(t, hasSource, len(entry.Facts) > 0, entry.MedicationID)
		assert.Equal(t, hasSource, strings.HasPrefix(entry.Warnings[0].Title, "Boxed warning"), entry.MedicationID)
	}
}
