package account

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrSuspended = apperror.New(apperror.Forbidden, "account_suspended",
		"Your account is suspended, so you can't post.", "መለያዎ ስለታገደ መለጠፍ አይችሉም።")
	ErrProfileIncomplete = apperror.New(apperror.Forbidden, "profile_incomplete",
		"Add your name and accept the community rules first.", "መጀመሪያ ስምዎን ያስገቡ፤ የማኅበረሰቡንም ደንቦች ይቀበሉ።")
	ErrInvalidEmail = apperror.NewFieldError("email", "invalid_email",
		"That doesn't look like an email address. Please check it.", "ይህ የኢሜይል አድራሻ አይመስልም። እባክዎ ያረጋግጡት።")
	ErrTooManyCodes = apperror.New(apperror.RateLimited, "too_many_codes",
		"Too many codes were requested. Use the newest one, or try again in an hour.",
		"በጣም ብዙ ኮዶች ተጠይቀዋል። የመጨረሻውን ኮድ ይጠቀሙ ወይም ከአንድ ሰዓት በኋላ እንደገና ይሞክሩ።")
	ErrSignInUnavailable = apperror.New(apperror.Unavailable, "sign_in_unavailable",
		"We can't send sign-in codes right now. Please try again shortly.", "ለጊዜው የመግቢያ ኮድ መላክ አልቻልንም። እባክዎ ትንሽ ቆይተው ይሞክሩ።")
	ErrMalformedCode = apperror.NewFieldError("code", "malformed_code",
		"Enter the 6 digits from the email.", "በኢሜይል የተላኩትን 6 አኃዞች ያስገቡ።")
	ErrWrongCode = apperror.NewFieldError("code", "wrong_code",
		"That code isn't right. Check the newest email.", "ኮዱ ትክክል አይደለም። የመጨረሻውን ኢሜይል ይመልከቱ።")
	ErrCodeExpired = apperror.NewFieldError("code", "code_expired",
		"That code has expired. Ask for a new one.", "የኮዱ ጊዜ አልፏል። አዲስ ኮድ ይጠይቁ።")
	ErrTooManyAttempts = apperror.NewFieldError("code", "too_many_attempts",
		"Too many wrong codes. Ask for a new one.", "የተሳሳቱ ሙከራዎች በዝተዋል። አዲስ ኮድ ይጠይቁ።")
	ErrInvalidDisplayName = apperror.NewFieldError("displayName", "invalid_display_name",
		"Write your name in letters.", "ስምዎን በፊደላት ይጻፉ።")
	ErrSelfBlock = apperror.New(apperror.Invalid, "self_block",
		"You can't block yourself.", "ራስዎን ማገድ አይችሉም።")
	ErrTooManyBlocks = apperror.New(apperror.Conflict, "too_many_blocks",
		"Your list of blocked users is full. Unblock someone first.", "ያገዷቸው ተጠቃሚዎች ዝርዝር ሞልቷል። መጀመሪያ የአንዱን እገዳ ያንሱ።")
)
