// Package labels embeds the label data file, the one source of medication ids and label text.
package labels

import _ "embed"

// JSON is the content of labels.json.
//
//go:embed labels.json
var JSON []byte
