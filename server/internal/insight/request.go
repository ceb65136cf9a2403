// Package insight enforces the daily quota and obtains answers from a language model.
package insight

import (
	"cmp"
	"slices"
	"strings"

	"pennant/server/internal/label"
)

// Topic is the subject of an insight.
type Topic string

// The topics that a user can choose.
const (
	TopicAfterDose   Topic = "after_dose"
	TopicFood        Topic = "food"
	TopicSideEffects Topic = "side_effects"
)

// Request holds the validated enums and numbers that the app sends. It contains no user text.
type Request struct {
	Topic Topic
	// MedicationID is a label's id, label.OtherMedicationID, or nil before a medication is chosen.
	MedicationID *string
	// LastDoseMg and DaysSinceDose are nil before the first dose.
	LastDoseMg    *float64
	DaysSinceDose *int
	SideEffects   []SideEffect
}

// Query is a Request with the label of its medication.
type Query struct {
	Request

	// Label is nil when MedicationID is nil or label.OtherMedicationID.
	Label *label.Label
}

// SideEffect is one logged side effect.
type SideEffect struct {
	Kind     string
	Severity int
	DaysAgo  int
}

// SideEffectSummary aggregates the entries of one kind.
type SideEffectSummary struct {
	Kind        string
	EntryCount  int
	MaxSeverity int
	MinDaysAgo  int
}

// FormatKind returns the kind as English words.
func (s SideEffectSummary) FormatKind() string {
	if s.Kind == "other" {
		return "other symptom"
	}
	return strings.ReplaceAll(s.Kind, "_", " ")
}

// SummarizeSideEffects returns one summary per kind, the most severe first.
func (r Request) SummarizeSideEffects() []SideEffectSummary {
	var summaries []SideEffectSummary
	for _, entry := range r.SideEffects {
		index := slices.IndexFunc(summaries, func(summary SideEffectSummary) bool { return summary.Kind == entry.Kind })
		if index < 0 {
			index = len(summaries)
			summaries = append(summaries, SideEffectSummary{Kind: entry.Kind, MinDaysAgo: entry.DaysAgo})
		}
		summary := &summaries[index]
		summary.EntryCount++
		summary.MaxSeverity = max(summary.MaxSeverity, entry.Severity)
		summary.MinDaysAgo = min(summary.MinDaysAgo, entry.DaysAgo)
	}
	slices.SortStableFunc(summaries, func(a, b SideEffectSummary) int { return cmp.Compare(b.MaxSeverity, a.MaxSeverity) })
	return summaries
}

// IsUrgent reports vomiting of severity 4 or more, or any entry of severity 5, at most 2 days ago.
func (r Request) IsUrgent() bool {
	return slices.ContainsFunc(r.SideEffects, func(entry SideEffect) bool {
		return entry.DaysAgo <= 2 && (entry.Severity == 5 || (entry.Kind == "vomiting" && entry.Severity >= 4))
	})
}
