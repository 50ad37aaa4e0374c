package zone

import "sefer/internal/apperror"

// ErrInvertedViewport refuses a viewport that has no area.
var ErrInvertedViewport = apperror.New(apperror.Invalid, "inverted_viewport",
	"The map area is not valid: west must be less than east, and south less than north.",
	"የካርታው ወሰን ትክክል አይደለም፦ ምዕራብ ከምሥራቅ፣ ደቡብ ደግሞ ከሰሜን ማነስ አለበት።")
