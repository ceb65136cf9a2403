package insight

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/label"
	"pennant/server/internal/openapi"
)

var exampleLabel = &label.Label{
	Name:     "Example",
	Source:   &label.Source{},
	Warnings: []label.Warning{{Title: "Example warning", Text: "Warning text."}},
	Facts:    []string{"Example fact."},
}

func TestPromptIsGroundedInTheLabel(t *testing.T) {
	prompt := BuildPrompt(Query{Label: exampleLabel})

	assert.Contains(t, prompt.System, "- Example fact.\n")
	assert.Contains(t, prompt.System, "- Example warning: Warning text.\n")
}

func TestPromptForbidsDoseAdviceAndDiagnosis(t *testing.T) {
	prompt := BuildPrompt(Query{})

	assert.Contains(t, prompt.System, "Never give dose advice")
	assert.Contains(t, prompt.System, "Never diagnose")
	assert.Contains(t, prompt.System, RefusalSentinel)
}

func TestUserMessageSummarizesTheRequest(t *testing.T) {
	prompt := BuildPrompt(Query{Label: exampleLabel, Request: Request{
		Topic:         TopicFood,
		LastDoseMg:    new(0.25),
		DaysSinceDose: new(0),
		SideEffects:   []SideEffect{{"food_noise", 1, 3}, {"nausea", 2, 1}, {"nausea", 3, 6}},
	}})

	assert.Equal(t, `Medication: Example
Last dose: 0.25 mg
Days since that dose: 0
Side effects in the last 14 days:
- nausea (entries: 2, highest severity: 3 of 5, days since the latest: 1)
- food noise (entries: 1, highest severity: 1 of 5, days since the latest: 3)

What should I eat and drink, given my medication and side effects?
`, prompt.User)
}

func TestPromptWithoutALabelIsGeneral(t *testing.T) {
	testCases := map[string]Query{
		"none, I have not started one":   {},
		"one that the app does not list": {Request: Request{MedicationID: new(label.OtherMedicationID)}},
		"Compounded example":             {Label: &label.Label{Name: "Compounded example"}},
	}
	for expectedMedication, query := range testCases {
		prompt := BuildPrompt(query)

		assert.Contains(t, prompt.System, "No label applies")
		assert.Contains(t, prompt.User, "Medication: "+expectedMedication+"\nI have not logged a dose yet.")
	}
}

func TestUrgentSideEffectPutsTheProviderFirst(t *testing.T) {
	expectedUrgency := map[SideEffect]bool{
		{"vomiting", 4, 2}: true,
		{"headache", 5, 0}: true,
		{"vomiting", 3, 0}: false,
		{"nausea", 4, 0}:   false,
		{"vomiting", 5, 3}: false,
	}
	for entry, isUrgent := range expectedUrgency {
		prompt := BuildPrompt(Query{Request: Request{SideEffects: []SideEffect{entry}}})

		if isUrgent {
			assert.Contains(t, prompt.User, "emergency services", entry)
		} else {
			assert.NotContains(t, prompt.User, "emergency services", entry)
		}
	}
}

func TestEveryTopicOfTheContractHasAQuestion(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	topics := spec.Components.Schemas["Topic"].Value.Enum

	require.Len(t, topicQuestions, len(topics))
	for _, topic := range topics {
		assert.Contains(t, topicQuestions, Topic(topic.(string)))
	}
}

func TestGuidanceUsesTheKindsOfTheContract(t *testing.T) {
	for kind := range SideEffectGuidance {
		assert.True(t, openapi.SideEffectKind(kind).Valid(), kind)
	}
}
