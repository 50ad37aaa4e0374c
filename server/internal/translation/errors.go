package translation

import "sefer/internal/apperror"

// ErrUnavailable reports that the Translator failed, or that there is none.
var ErrUnavailable = apperror.New(apperror.Unavailable, "translation_unavailable",
	"Translation unavailable", "ትርጉም አይገኝም")
