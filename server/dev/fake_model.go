package main

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"pennant/server/internal/insight"
)

const (
	sampleNotice          = "*Sample answer from the development server.*"
	maxSideEffectSections = 2
)

// topicFactPhrases selects the label fact that an answer quotes for each topic.
var topicFactPhrases = map[insight.Topic]string{
	insight.TopicAfterDose:   "level peaks",
	insight.TopicFood:        "a day, in the morning",
	insight.TopicSideEffects: "side effects",
}

var topicIntroductions = map[insight.Topic]string{
	insight.TopicAfterDose:   "Logging how you feel each day will show your own pattern.",
	insight.TopicFood:        "When you eat less, what is on your plate counts for more.",
	insight.TopicSideEffects: "A few everyday habits can make side effects easier to live with.",
}

// fakeModel assembles a deterministic answer from the query and the prompt's own guidance.
type fakeModel struct{}

func (fakeModel) GenerateAnswer(_ context.Context, query insight.Query) (string, error) {
	var blocks []string
	if query.IsUrgent() {
		blocks = append(blocks, "**You logged a severe symptom. Contact your provider or emergency services now.**")
	}
	blocks = append(blocks, describeDose(query)+" "+cmp.Or(findTopicFact(query), topicIntroductions[query.Topic]))

	summaries := query.SummarizeSideEffects()
	if query.Topic != insight.TopicSideEffects || len(summaries) == 0 {
		blocks = append(blocks, "### What may help", "- "+strings.Join(insight.EatingGuidance, "\n- "))
	}
	for _, summary := range summaries[:min(len(summaries), maxSideEffectSections)] {
		blocks = append(blocks, "### About your "+summary.FormatKind(), describeSideEffect(summary))
	}
	return strings.Join(append(blocks, sampleNotice), "\n\n"), nil
}

func describeDose(query insight.Query) string {
	if query.MedicationID == nil {
		return "You have not started a medication yet, so this is general guidance."
	}
	name := "your medication"
	if query.Label != nil {
		name = query.Label.Name
	}
	if query.LastDoseMg == nil || query.DaysSinceDose == nil {
		return fmt.Sprintf("You have not logged a dose of %s yet.", name)
	}
	return fmt.Sprintf("You took %g mg of %s %s.", *query.LastDoseMg, name, formatDaysAgo(*query.DaysSinceDose))
}

func findTopicFact(query insight.Query) string {
	if query.Label == nil {
		return ""
	}
	index := slices.IndexFunc(query.Label.Facts, func(fact string) bool {
		return strings.Contains(strings.ToLower(fact), topicFactPhrases[query.Topic])
	})
	if index < 0 {
		return ""
	}
	return query.Label.Facts[index]
}

func describeSideEffect(summary insight.SideEffectSummary) string {
	logged := fmt.Sprintf("You logged it %d times, at up to %d of 5.", summary.EntryCount, summary.MaxSeverity)
	if summary.EntryCount == 1 {
		logged = fmt.Sprintf("You logged it %s, at %d of 5.", formatDaysAgo(summary.MinDaysAgo), summary.MaxSeverity)
	}
	if guidance, ok := insight.SideEffectGuidance[summary.Kind]; ok {
		logged += " " + guidance
	}
	return logged + " Call your provider if it lasts or gets worse."
}

func formatDaysAgo(dayCount int) string {
	switch dayCount {
	case 0:
		return "today"
	case 1:
		return "yesterday"
	default:
		return fmt.Sprintf("%d days ago", dayCount)
	}
}
