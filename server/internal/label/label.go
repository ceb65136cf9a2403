// Package label parses the label data file and serves labels from memory.
package label

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"time"
)

// OtherMedicationID denotes a medication outside the catalog. No label may use it.
const OtherMedicationID = "other"

var medicationIDPattern = regexp.MustCompile(`^[a-z][a-z0-9_]{0,39}$`)

// Label is the plain-language content of one medication's label.
type Label struct {
	MedicationID string
	Name         string
	UpdatedAt    time.Time
	// Source is nil for a medication without a label, such as a compounded one.
	Source   *Source
	Warnings []Warning
	// Facts ground the model's prompt and are not served.
	Facts []string
}

// Source cites the published label.
type Source struct {
	Name      string `json:"name"`
	URL       string `json:"url"`
	LabelDate string `json:"label_date"`
}

// Warning is one warning in plain text.
type Warning struct {
	Title string `json:"title"`
	Text  string `json:"text"`
}

type fileEntry struct {
	Name      string    `json:"name"`
	UpdatedAt string    `json:"updated_at"`
	Source    *Source   `json:"source"`
	Warnings  []Warning `json:"warnings"`
	Facts     []string  `json:"facts"`
}

// ParseFile validates the content of a label data file and returns its labels, sorted by id.
func ParseFile(content []byte) ([]Label, error) {
	var entries map[string]json.RawMessage
	if err := json.Unmarshal(bytes.TrimPrefix(content, []byte("\uFEFF")), &entries); err != nil {
		return nil, fmt.Errorf("expected a UTF-8 JSON object keyed by medication id: %w", err)
	}
	if len(entries) == 0 {
		return nil, errors.New("the file has no labels")
	}

	labels := make([]Label, 0, len(entries))
	for _, id := range slices.Sorted(maps.Keys(entries)) {
		parsed, err := parseEntry(id, entries[id])
		if err != nil {
			return nil, fmt.Errorf("label %q: %w", id, err)
		}
		labels = append(labels, parsed)
	}
	return labels, nil
}

func parseEntry(id string, content []byte) (Label, error) {
	var entry fileEntry
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&entry); err != nil {
		return Label{}, err
	}

	updatedAt, err := time.Parse(time.DateOnly, entry.UpdatedAt)
	isIncomplete := func(warning Warning) bool { return warning.Title == "" || warning.Text == "" }
	switch {
	case !medicationIDPattern.MatchString(id) || id == OtherMedicationID:
		return Label{}, fmt.Errorf("the id must match %s and not be %q", medicationIDPattern, OtherMedicationID)
	case err != nil:
		return Label{}, fmt.Errorf("updated_at must be YYYY-MM-DD, not %q", entry.UpdatedAt)
	case entry.Name == "":
		return Label{}, errors.New("name is empty")
	case len(entry.Warnings) == 0 || slices.ContainsFunc(entry.Warnings, isIncomplete):
		return Label{}, errors.New("warnings must have at least one entry, each with a title and a text")
	}
	return Label{
		MedicationID: id,
		Name:         entry.Name,
		UpdatedAt:    updatedAt,
		Source:       entry.Source,
		Warnings:     entry.Warnings,
		Facts:        entry.Facts,
	}, nil
}
