package model

// ReasonCode is a standard reason for a decision. Package decision holds its text in both languages.
type ReasonCode string

// The codes that only the server writes. openapi.yaml lists those that a moderator chooses.
const (
	ReasonAlreadyOwned ReasonCode = "already_owned"
	ReasonRevoked      ReasonCode = "revoked"
)

// Reason explains a decision with a code, a moderator's own words, or both.
type Reason struct {
	Code ReasonCode
	Note string
}
