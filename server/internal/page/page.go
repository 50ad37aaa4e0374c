// Package page implements keyset pagination over (created_at, id).
package page

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"sefer/internal/apperror"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DefaultLimit is the page size of a request that names none.
const DefaultLimit = 20

// ErrInvalidCursor refuses a cursor that this server did not issue.
var ErrInvalidCursor = apperror.NewFieldError("cursor", "invalid_cursor",
	"This list has changed. Please refresh it.", "ዝርዝሩ ተቀይሯል። እባክዎ ያድሱት።")

// Order is the direction of a list.
type Order bool

// The orders.
const (
	NewestFirst Order = true
	OldestFirst Order = false
)

// Request selects one page.
type Request struct {
	Cursor string
	Limit  int
}

// Key is the sort key of a row.
type Key struct {
	CreatedAt time.Time `json:"t"`
	ID        uuid.UUID `json:"i"`
}

// Keyed is a row that has a Key.
type Keyed interface {
	GetPageKey() (time.Time, uuid.UUID)
}

// Page is one page of rows. NextCursor is empty on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor string
}

// EncodeCursor returns value as an opaque cursor.
func EncodeCursor(value any) (string, error) {
	encoded, err := json.Marshal(value)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor is the inverse of EncodeCursor.
func DecodeCursor(cursor string, value any) error {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, value) != nil {
		return ErrInvalidCursor
	}
	return nil
}

// Find runs query for the requested page, ordered by the created_at and id of its main table.
func Find[T Keyed](query *gorm.DB, order Order, request Request) (Page[T], error) {
	createdAt := clause.Column{Table: clause.CurrentTable, Name: "created_at"}
	id := clause.Column{Table: clause.CurrentTable, Name: "id"}
	if request.Cursor != "" {
		var key Key
		if err := DecodeCursor(request.Cursor, &key); err != nil {
			return Page[T]{}, err
		}
		condition := "(?, ?) > (?, ?)"
		if order == NewestFirst {
			condition = "(?, ?) < (?, ?)"
		}
		query = query.Where(condition, createdAt, id, key.CreatedAt, key.ID)
	}
	var rows []T
	err := query.
		Order(clause.OrderByColumn{Column: createdAt, Desc: bool(order)}).
		Order(clause.OrderByColumn{Column: id, Desc: bool(order)}).
		Limit(request.Limit + 1).
		Find(&rows).Error
	if err != nil {
		return Page[T]{}, err
	}
	return Cut(rows, request.Limit)
}

// Cut returns the first limit rows, with a cursor if rows holds more.
func Cut[T Keyed](rows []T, limit int) (Page[T], error) {
	if len(rows) <= limit {
		return Page[T]{Items: rows}, nil
	}
	createdAt, id := rows[limit-1].GetPageKey()
	cursor, err := EncodeCursor(Key{CreatedAt: createdAt, ID: id})
	return Page[T]{Items: rows[:limit], NextCursor: cursor}, err
}
