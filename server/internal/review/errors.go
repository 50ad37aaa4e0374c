package review

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrAlreadyReviewed = apperror.New(apperror.Conflict, "already_reviewed",
		"You've already reviewed this place. You can edit that review.", "ለዚህ ቦታ ቀደም ብለው አስተያየት ሰጥተዋል። ያንን ማስተካከል ይችላሉ።")
	ErrOwnPlace = apperror.New(apperror.Forbidden, "own_place",
		"You can't review your own business.", "ለራስዎ ንግድ አስተያየት መስጠት አይችሉም።")
	ErrPlaceClosed = apperror.New(apperror.Forbidden, "place_closed",
		"This place has closed, so it takes no new reviews.", "ይህ ቦታ ስለተዘጋ አዲስ አስተያየት አይቀበልም።")
)
