package routetest

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const randomStringCount = 4

var (
	wrongTypes = []any{nil, true, 7, "text", []any{}, []any{nil}, object{}}

	badNumbers = []any{
		-1, 0, 0.5, 1e-320, 1 << 31, json.RawMessage("9223372036854775808"), 1e308, -1e308, json.RawMessage("1e999"),
		json.RawMessage("1.0"), "NaN", "Infinity", "-Inf", "0x10",
	}

	badStrings = []any{"", "   ", "a\x00b", json.RawMessage("\"\xff\xfe text\""), json.RawMessage(`"\ud800 text"`)}

	badDates = []any{"0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:60Z", "2027-01-10T09:00:00Z"}

	badCursors = []string{
		`null`, `{}`, `[]`, `{"t":7}`, `{"t":"0000-01-01T00:00:00+23:59"}`, `{"t":"9999-12-31T23:59:59-23:59"}`,
		`{"o":{"s":"rotation","d":9223372036854775807},"a":{"h":-9223372036854775808}}`,
		`{"o":{"s":"rating","d":-9223372036854775808},"a":{"v":1e308}}`,
		`{"o":{"s":"distance","o":[180,90]},"a":{"v":-1e-320}}`,
		`{"o":{"s":"name"},"a":{"h":1}}`,
	}

	// fragments have a meaning in SQL, patterns, URLs or Unicode.
	fragments = strings.Split("' \" \\ % _ ? $1 @name ; -- & | ! : * ( ) [ { < / . + 0 a İ ß ሀ ቧ ፩ ። 😀 \u0301 \u200b \u202e \ufdfa \r\n \t", " ")
)

// generator derives bad values from schemas. One seed always gives the same values.
type generator struct {
	random *rand.Rand
	// foreignIDs name existing rows of several tables.
	foreignIDs []any
}

// generateValues returns values that break schema, and values at its edges.
func (g generator) generateValues(name string, schema *openapi3.Schema) []any {
	values := slices.Clone(wrongTypes)
	switch {
	case name == "cursor":
		for _, cursor := range badCursors {
			values = append(values, base64.RawURLEncoding.EncodeToString([]byte(cursor)))
		}
		return append(values, badStrings...)
	case schema.Enum != nil:
		return slices.Concat(values, badStrings, schema.Enum)
	case schema.Format == "uuid":
		return slices.Concat(values, badStrings, g.foreignIDs, []any{uuid.Nil, strings.Repeat("0", 32), uuid.Max})
	case strings.HasPrefix(schema.Format, "date"):
		return slices.Concat(values, badStrings, badDates)
	case schema.Type.Is("string"):
		return slices.Concat(values, badStrings, g.generateStrings(schema))
	case schema.Type.Is("number"), schema.Type.Is("integer"):
		return slices.Concat(values, badNumbers, []any{*schema.Min, *schema.Max, *schema.Max + 1})
	case schema.Type.Is("array"):
		item := newExample(schema.Items.Value)
		values = append(values, []any{item, item}, slices.Repeat([]any{item}, int(*schema.MaxItems)+1))
		for _, value := range g.generateValues(name, schema.Items.Value) {
			values = append(values, []any{value})
		}
	case schema.Type.Is("object"):
		for _, change := range g.generateChanges(schema) {
			values = append(values, change.applyTo(newExample(schema).(object)))
		}
	}
	return values
}

func (g generator) generateStrings(schema *openapi3.Schema) []any {
	maxLength := int(*cmp.Or(schema.MaxLength, new(uint64(100))))
	values := []any{
		strings.Repeat("a", maxLength+1), strings.Repeat("😀", maxLength), strings.Repeat("ሀ", maxLength),
		strings.Repeat("a ", maxLength/2), strings.Repeat(".", maxLength), strings.Repeat("\u200b", maxLength),
	}
	for range randomStringCount {
		var text strings.Builder
		for range int(schema.MinLength) + g.random.IntN(12) {
			text.WriteString(fragments[g.random.IntN(len(fragments))])
		}
		values = append(values, text.String())
	}
	return values
}

// change replaces one property of an object.
type change struct {
	name  string
	value any
}

func (c change) applyTo(original object) object {
	changed := maps.Clone(original)
	changed[c.name] = c.value
	return changed
}

func (g generator) generateChanges(schema *openapi3.Schema) []change {
	var changes []change
	properties := getProperties(schema)
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		for _, value := range g.generateValues(name, properties[name]) {
			changes = append(changes, change{name, value})
		}
		// encoding/json ignores the case of a name, and the schema does not.
		changes = append(changes, change{strings.ToUpper(name), "unknown"}, change{strings.ToUpper(name), 1 << 40})
	}
	return changes
}

// newExample returns a value that is valid for a nested schema. An object has only its required properties.
func newExample(schema *openapi3.Schema) any {
	switch {
	case schema.Type.Is("object"):
		example := object{}
		for _, name := range schema.Required {
			example[name] = newExample(schema.Properties[name].Value)
		}
		return example
	case schema.Min != nil:
		return *schema.Min
	default:
		return "0911223344"
	}
}
