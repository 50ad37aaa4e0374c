package search

import "sefer/internal/apperror"

// ErrPositionRequired refuses a sort by distance without a position, and half of a position.
var ErrPositionRequired = apperror.NewFieldError("lat", "position_required",
	"Turn on location to search by distance.", "በቅርበት ለመፈለግ ያሉበትን ቦታ እንድንጠቀም ይፍቀዱ።")
