package api

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"sefer/internal/locale"

	"github.com/getkin/kin-openapi/openapi3"
)

var (
	invalidValueMessage  = locale.Text{En: "This value isn't valid.", Am: "ያስገቡት መረጃ ትክክል አይደለም።"}
	requiredValueMessage = locale.Text{En: "This is required.", Am: "ይህ መሞላት አለበት።"}
)

// validationError maps each field that breaks openapi.yaml to the rule that it breaks.
type validationError map[string]locale.Text

func (e validationError) Error() string {
	return fmt.Sprintf("invalid fields %v", slices.Sorted(maps.Keys(e)))
}

// newValidationError converts an error of kin-openapi. A violation with no field is filed under rootName.
func newValidationError(rootName string, err error) validationError {
	fields := validationError{}
	fields.addViolations(rootName, err)
	return fields
}

func (e validationError) addViolations(rootName string, err error) {
	if violations, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, violation := range violations {
			e.addViolations(rootName, violation)
		}
		return
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		e[rootName] = invalidValueMessage
		return
	}
	if violation.SchemaField == "allOf" && violation.Origin != nil {
		e.addViolations(rootName, violation.Origin)
		return
	}
	field := rootName
	if pointer := violation.JSONPointer(); len(pointer) > 0 {
		field = pointer[0]
	}
	e[field] = describeViolation(violation)
}

func describeViolation(violation *openapi3.SchemaError) locale.Text {
	format := func(english, amharic string, limit uint64) locale.Text {
		return locale.Text{En: fmt.Sprintf(english, limit), Am: fmt.Sprintf(amharic, limit)}
	}
	schema := violation.Schema
	switch {
	case violation.SchemaField == "required", violation.SchemaField == "minLength" && schema.MinLength == 1:
		return requiredValueMessage
	case violation.SchemaField == "minLength":
		return format("Write at least %d characters.", "ቢያንስ %d ፊደላት ይጻፉ።", schema.MinLength)
	case violation.SchemaField == "maxLength":
		return format("Write at most %d characters.", "ከ%d ፊደላት መብለጥ የለበትም።", *schema.MaxLength)
	case violation.SchemaField == "maxItems":
		return format("Add at most %d.", "ከ%d በላይ መጨመር አይቻልም።", *schema.MaxItems)
	default:
		return invalidValueMessage
	}
}
