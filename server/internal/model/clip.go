package model

import "time"

// Clip is a short help video.
type Clip struct {
	ID          string
	TitleEn     string
	TitleAm     string
	MediaKey    string
	MediaKeyAm  *string
	PosterKey   *string
	DurationSec int
	CreatedAt   time.Time
}
