package claim

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrInvalidPhone = apperror.NewFieldError("phone", "invalid_phone",
		"Enter an Ethiopian phone number, such as 091 122 3344.", "የኢትዮጵያ ስልክ ቁጥር ያስገቡ፤ ለምሳሌ 091 122 3344።")
	ErrAlreadySubmitted = apperror.New(apperror.Conflict, "claim_already_submitted",
		"You have already claimed this place. A moderator will check it.", "ለዚህ ቦታ አስቀድመው የባለቤትነት ጥያቄ ልከዋል። አወያይ ያየዋል።")
	ErrAlreadyOwner = apperror.New(apperror.Conflict, "already_owner",
		"You already own this place.", "የዚህ ቦታ ባለቤት እርስዎ ነዎት።")
	ErrNoOwner = apperror.New(apperror.Conflict, "no_owner",
		"This place has no owner.", "ይህ ቦታ ባለቤት የለውም።")
)
