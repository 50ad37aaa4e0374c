// Package model holds the GORM models. The SQL migrations define the schema.
package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// StringList is a list of strings in a jsonb column. A nil list is stored as an empty array.
type StringList []string

// Value implements driver.Valuer.
func (l StringList) Value() (driver.Value, error) {
	encoded, err := json.Marshal(append([]string{}, l...))
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (l *StringList) Scan(value any) error {
	encoded, ok := value.([]byte)
	if !ok {
		return fmt.Errorf("scan StringList: expected []byte, got %T", value)
	}
	return json.Unmarshal(encoded, l)
}
