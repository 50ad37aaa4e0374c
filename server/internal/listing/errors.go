package listing

import "sefer/internal/apperror"

// The refusals of this package.
var (
	ErrInvalidPhones = apperror.NewFieldError("phones", "invalid_phone",
		"Use Ethiopian phone numbers, such as 091 122 3344.", "የኢትዮጵያ ስልክ ቁጥር ይጠቀሙ፤ ለምሳሌ 091 122 3344።")
	ErrInvalidInterval = apperror.NewFieldError("hours", "invalid_hours",
		"Each closing time must come within 24 hours after its opening time.", "የመዝጊያ ሰዓት ከመክፈቻው በኋላ በ24 ሰዓት ውስጥ መሆን አለበት።")
	ErrOverlappingHours = apperror.NewFieldError("hours", "overlapping_hours",
		"Two opening times of one day overlap.", "የአንድ ቀን ሁለት የሥራ ሰዓቶች ተደራርበዋል።")
	ErrEnglishNameScript = apperror.NewFieldError("nameEn", "wrong_script",
		"Write the English name in Latin letters.", "የእንግሊዝኛውን ስም በላቲን ፊደላት ይጻፉ።")
	ErrAmharicNameScript = apperror.NewFieldError("nameAm", "wrong_script",
		"Write the Amharic name in Amharic letters.", "የአማርኛውን ስም በአማርኛ ፊደላት ይጻፉ።")
	ErrNameWithoutLetters = apperror.NewFieldError("name", "name_without_letters",
		"Write the name as it is on the sign.", "ስሙን በሰሌዳው ላይ እንዳለው ይጻፉ።")
	ErrOutsideEthiopia = apperror.NewFieldError("position", "outside_ethiopia",
		"The pin is outside Ethiopia. Move it to the place.", "ምልክቱ ከኢትዮጵያ ውጭ ነው። ወደ ቦታው ያንቀሳቅሱት።")
	ErrEmptyCorrection = apperror.NewFieldError("note", "empty_correction",
		"Change a detail or tell us what is wrong.", "አንድ መረጃ ያስተካክሉ ወይም ስህተቱን ይንገሩን።")
)
