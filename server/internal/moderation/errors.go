package moderation

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrOwnContent = apperror.New(apperror.Forbidden, "own_content",
		"You can't report your own post.", "የራስዎን ልጥፍ መጠቆም አይችሉም።")
	ErrReviewEdited = apperror.New(apperror.Conflict, "review_edited",
		"The author has edited this review. Please read it again.", "ጸሐፊው ይህን አስተያየት አስተካክለዋል። እባክዎ እንደገና ያንብቡት።")
	ErrSuspendModerator = apperror.New(apperror.Forbidden, "cannot_suspend_moderator",
		"A moderator can't be suspended.", "አወያይን ማገድ አይቻልም።")
)
