package insight

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

// RefusalSentinel is the reply that the prompt demands for a refusal. Self-hosted model servers
// report a refusal as ordinary text, so it cannot be detected otherwise.
const RefusalSentinel = "CANNOT_ANSWER"

// typicalLabelBytes presizes the system message, whose growth otherwise dominates the allocations of a request.
const typicalLabelBytes = 3500

const instructions = `You write short, calm notes for an adult who uses an app to track GLP-1 medication.

Rules:
- Use only the facts and guidance below. Add no other medical claim, number or source.
- Never give dose advice. Do not suggest a dose, or starting, stopping, skipping, delaying, repeating, switching or changing one. The prescriber decides every dose, so refer missed or late doses to them. The one exception is a label warning below that says to stop, which you may repeat as written.
- Never diagnose, and never say what caused a symptom or that it is harmless.
- Recommend no medicine or supplement.
- Say when to contact a provider, using the red flags that fit the log.
- Write to the reader as "you", in plain English, in under 180 words.
- Use Markdown: one opening paragraph, then one or two "###" subheadings, each with a few bullets or a short paragraph. No title, links, images, tables or HTML.
- Add no disclaimer. The app shows one.
- If you cannot answer within these rules, reply with exactly ` + RefusalSentinel + `.
`

var topicQuestions = map[Topic]string{
	TopicAfterDose:   "What can I expect at this point after my dose? If I have logged none, what can I expect after a first one?",
	TopicFood:        "What should I eat and drink, given my medication and side effects?",
	TopicSideEffects: "How can I manage my side effects? If I have logged none, which are common and what helps?",
}

// Prompt is the pair of chat messages for one Query.
type Prompt struct {
	System string
	User   string
}

// BuildPrompt grounds query in its label and the general guidance.
func BuildPrompt(query Query) Prompt {
	return Prompt{System: buildSystemMessage(query), User: buildUserMessage(query)}
}

// systemPrefix starts every system message, which lets a model server reuse its prefix cache.
var systemPrefix = buildSystemPrefix()

func buildSystemPrefix() string {
	var message strings.Builder
	message.WriteString(instructions)
	message.WriteString("\nGeneral guidance:\n")
	writeItems(&message, EatingGuidance...)
	writeItems(&message, fluidLimitGuidance)
	for _, kind := range slices.Sorted(maps.Keys(SideEffectGuidance)) {
		writeItems(&message, "For "+kind+": "+SideEffectGuidance[kind])
	}
	message.WriteString("\nRed flags, whatever the severity score:\n")
	writeItems(&message, redFlags...)
	return message.String()
}

func buildSystemMessage(query Query) string {
	if query.Label == nil || query.Label.Source == nil {
		return systemPrefix + "\nNo label applies. Keep to the general guidance, say that it is general, " +
			"and state nothing about a specific medication, not even whether it is injected or swallowed.\n"
	}
	var message strings.Builder
	message.Grow(len(systemPrefix) + typicalLabelBytes)
	message.WriteString(systemPrefix)
	message.WriteString("\nLabel facts:\n")
	writeItems(&message, query.Label.Facts...)
	message.WriteString("\nLabel warnings:\n")
	for _, warning := range query.Label.Warnings {
		for _, part := range []string{"- ", warning.Title, ": ", warning.Text, "\n"} {
			message.WriteString(part)
		}
	}
	return message.String()
}

func buildUserMessage(query Query) string {
	var message strings.Builder
	fmt.Fprintf(&message, "Medication: %s\n", describeMedication(query))
	if query.LastDoseMg == nil && query.DaysSinceDose == nil {
		message.WriteString("I have not logged a dose yet.\n")
	}
	if query.LastDoseMg != nil {
		fmt.Fprintf(&message, "Last dose: %g mg\n", *query.LastDoseMg)
	}
	if query.DaysSinceDose != nil {
		fmt.Fprintf(&message, "Days since that dose: %d\n", *query.DaysSinceDose)
	}

	message.WriteString("Side effects in the last 14 days:\n")
	if len(query.SideEffects) == 0 {
		writeItems(&message, "none")
	}
	for _, summary := range query.SummarizeSideEffects() {
		fmt.Fprintf(&message, "- %s (entries: %d, highest severity: %d of 5, days since the latest: %d)\n",
			summary.FormatKind(), summary.EntryCount, summary.MaxSeverity, summary.MinDaysAgo)
	}

	fmt.Fprintf(&message, "\n%s\n", topicQuestions[query.Topic])
	if query.IsUrgent() {
		message.WriteString("A recent symptom is severe. Begin by telling me to contact my provider or emergency services now.\n")
	}
	return message.String()
}

func describeMedication(query Query) string {
	switch {
	case query.Label != nil:
		return query.Label.Name
	case query.MedicationID != nil:
		return "one that the app does not list"
	default:
		return "none, I have not started one"
	}
}

func writeItems(message *strings.Builder, items ...string) {
	for _, item := range items {
		message.WriteString("- ")
		message.WriteString(item)
		message.WriteByte('\n')
	}
}
