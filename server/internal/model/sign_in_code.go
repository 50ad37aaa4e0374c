package model

import "time"

// SignInCode is the current code of one address. It holds neither the address nor the code in clear.
type SignInCode struct {
	EmailFingerprint string `gorm:"primaryKey"`
	CodeHash         string
	AttemptCount     int
	ExpiresAt        time.Time
}
