package insight

// This file holds the general, non-drug guidance that grounds every prompt. docs/server.md lists its sources.

// EatingGuidance applies to every GLP-1 medication.
var EatingGuidance = []string{
	"Eat small, frequent, nutrient-dense meals",
	"Drink enough fluid through the day",
	"Pair protein with strength training",
}

// SideEffectGuidance maps a side-effect kind to self-care advice. Kinds without sourced advice are absent.
var SideEffectGuidance = map[string]string{
	"nausea":       "Do not skip meals. Choose toast, crackers, rice or broth, and limit fatty, spicy or sugary food.",
	"vomiting":     "Take small sips, then try plain food once fluid stays down.",
	"constipation": "Build up slowly to 22 to 34 g of fiber a day, with fluids.",
	"diarrhea":     "Replace fluid and electrolytes. Limit caffeine, greasy or high-fiber food, sweets and sweeteners.",
	"heartburn": "Eat small meals, stay upright for 3 hours after eating, raise the head of the bed 6 to 8 inches, " +
		"and avoid personal triggers and smoking.",
}

const fluidLimitGuidance = "Anyone on a fluid limit for kidney, heart or liver disease asks a provider before drinking more."

var redFlags = []string{
	"Emergency: a swollen face, lips, tongue or throat; trouble breathing or swallowing; a severe rash; fainting; " +
		"vomiting with blood, chest pain or confusion.",
	"Call the provider now: severe abdominal pain, possibly reaching the back, with or without vomiting.",
	"Call the provider promptly: upper abdominal pain, fever, yellow skin or eyes, or pale stool; persistent nausea, " +
		"vomiting or diarrhea; no fluid kept down for 12 hours, scant urine or lightheadedness; diarrhea for over " +
		"2 days, or bloody or black stool; severe constipation; feeling shaky, sweaty or confused; a vision " +
		"change with diabetes; a racing heart at rest; a neck lump or hoarseness; pregnancy; planned surgery or sedation.",
}
