package media

import (
	"fmt"

	"sefer/internal/apperror"
)

// The refusals of this package.
var (
	ErrFileRequired = apperror.NewFieldError("file", "file_required",
		"Choose a photo to upload.", "የሚጭኑትን ፎቶ ይምረጡ።")
	ErrFileTooLarge = apperror.New(apperror.TooLarge, "photo_too_large",
		"A photo can be at most 5 MB.", "የአንድ ፎቶ መጠን ከ5 ሜባ መብለጥ የለበትም።")
	ErrTooManyPixels = apperror.New(apperror.TooLarge, "photo_too_many_pixels",
		"A photo can be at most 2,048 pixels wide or high.", "የፎቶው ስፋት ወይም ቁመት ከ2,048 ፒክሰል መብለጥ የለበትም።")
	ErrNotJPEG = apperror.New(apperror.UnsupportedMedia, "photo_not_jpeg",
		"We couldn't read this photo. Please choose a JPEG.", "ይህን ፎቶ ማንበብ አልቻልንም። እባክዎ የጄፔግ ፎቶ ይምረጡ።")
	ErrTooManyUploads = apperror.New(apperror.RateLimited, "too_many_uploads",
		"You've uploaded many photos today. Please try again tomorrow.", "ዛሬ ብዙ ፎቶዎችን ጭነዋል። እባክዎ ነገ እንደገና ይሞክሩ።")
)

// newMissingPhotoError names the index of the key in its field, so that a client uploads only that photo again.
func newMissingPhotoError(index int) error {
	return apperror.NewFieldError(fmt.Sprintf("photoKeys.%d", index), "photo_missing",
		"A photo is no longer available. Please add it again.", "አንድ ፎቶ ሊገኝ አልቻለም። እባክዎ እንደገና ይጨምሩት።")
}
