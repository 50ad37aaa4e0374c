// Package apperror defines the errors that users see. Package api maps each Kind to an HTTP status.
package apperror

import "sefer/internal/locale"

// Kind classifies an Error.
type Kind int

// The kinds of error.
const (
	Invalid Kind = iota + 1
	Unauthorized
	Forbidden
	NotFound
	Conflict
	TooLarge
	UnsupportedMedia
	RateLimited
	Unavailable
	Internal
)

// Error is a refusal with a stable code and a message in both languages.
type Error struct {
	Kind    Kind
	Code    string
	Message locale.Text
	// Field names the request field that caused the error, if one did.
	Field string
}

// New returns an Error. Declare each as a package-level variable in the domain's errors.go.
func New(kind Kind, code, english, amharic string) *Error {
	return &Error{Kind: kind, Code: code, Message: locale.Text{En: english, Am: amharic}}
}

// NewFieldError returns an Invalid error that the app shows beside field.
func NewFieldError(field, code, english, amharic string) *Error {
	fieldError := New(Invalid, code, english, amharic)
	fieldError.Field = field
	return fieldError
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message.En
}

// Errors that several domains return.
var (
	ErrNotFound = New(NotFound, "not_found",
		"We couldn't find that. It may have been removed.", "ልናገኘው አልቻልንም። ተወግዶ ሊሆን ይችላል።")
	ErrSignInRequired = New(Unauthorized, "sign_in_required",
		"Please sign in to continue.", "ለመቀጠል እባክዎ ይግቡ።")
	ErrForbidden = New(Forbidden, "forbidden",
		"You don't have permission to do that.", "ይህን ለማድረግ ፈቃድ የለዎትም።")
	ErrIDConflict = New(Conflict, "id_conflict",
		"This post could not be saved. Please write it again.", "ይህ ጽሑፍ ሊቀመጥ አልቻለም። እባክዎ እንደገና ይጻፉት።")
	ErrRateLimited = New(RateLimited, "rate_limited",
		"Too many requests. Please wait a moment and try again.", "ሙከራዎች በዝተዋል። እባክዎ ትንሽ ቆይተው እንደገና ይሞክሩ።")
	ErrUnavailable = New(Unavailable, "unavailable",
		"This is unavailable right now. Please try again shortly.", "ለጊዜው አገልግሎቱ አይሠራም። እባክዎ ትንሽ ቆይተው ይሞክሩ።")
	ErrInternal = New(Internal, "internal",
		"Something went wrong on our side. Please try again.", "በእኛ በኩል ችግር ተፈጥሯል። እባክዎ እንደገና ይሞክሩ።")
)
