package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/oapi-codegen/runtime/types"

	"pennant/server/internal/label"
	"pennant/server/internal/openapi"
)

const etagHashBytes = 12

// encodedLabel is a 200 response that is encoded once per catalog refresh.
type encodedLabel struct {
	source *label.Label
	body   []byte
	etag   string
}

func (h *handlers) GetLabel(_ context.Context, request openapi.GetLabelRequestObject) (openapi.GetLabelResponseObject, error) {
	encoded, err := h.getEncodedLabel(request.MedicationID)
	if err != nil {
		return nil, err
	}
	// Contains also matches a list of tags and the weak form that a compressing proxy produces.
	if tags := request.Params.IfNoneMatch; tags != nil && (*tags == "*" || strings.Contains(*tags, encoded.etag)) {
		return openapi.GetLabel304Response{Headers: openapi.GetLabel304ResponseHeaders{ETag: encoded.etag}}, nil
	}
	return encoded, nil
}

func (h *handlers) getEncodedLabel(medicationID string) (*encodedLabel, error) {
	current, err := h.Labels.GetLabel(medicationID)
	if err != nil {
		return nil, err
	}
	cached, _ := h.encodedLabels.Load(medicationID)
	if encoded, ok := cached.(*encodedLabel); ok && encoded.source == current {
		return encoded, nil
	}
	encoded, err := encodeLabel(current)
	if err != nil {
		return nil, err
	}
	h.encodedLabels.Store(current.MedicationID, encoded)
	return encoded, nil
}

func encodeLabel(source *label.Label) (*encodedLabel, error) {
	warnings := make([]openapi.LabelWarning, len(source.Warnings))
	for index, warning := range source.Warnings {
		warnings[index] = openapi.LabelWarning{Title: warning.Title, Text: warning.Text}
	}
	body, err := json.Marshal(openapi.Label{Warnings: warnings, UpdatedAt: types.Date{Time: source.UpdatedAt}})
	if err != nil {
		return nil, fmt.Errorf("encode label: %w", err)
	}
	hash := sha256.Sum256(body)
	return &encodedLabel{source: source, body: body, etag: fmt.Sprintf(`"%x"`, hash[:etagHashBytes])}, nil
}

// VisitGetLabelResponse implements openapi.GetLabelResponseObject.
func (e *encodedLabel) VisitGetLabelResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(e.body)))
	header.Set("Cache-Control", "no-cache")
	header.Set("Etag", e.etag)
	_, err := writer.Write(e.body)
	return err
}
