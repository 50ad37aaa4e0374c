package account

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrSuspended = apperror.New(apperror.Forbidden, "account_suspended",
		"Your account is suspended, so you can't post.", "መለያዎ ስለታገደ መለጠፍ አይችሉም።")
	ErrProfileIncomplete = apperror.New(apperror.Forbidden, "profile_incomplete",
		"Add your name and accept the community rules first.", "መጀመሪያ ስምዎን ያስገቡ፤ የማኅበረሰቡንም ደንቦች ይቀበሉ።")
)
