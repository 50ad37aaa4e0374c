package feed

import "sefer/internal/apperror"

// ErrUpgradeRequired refuses a request that is not a WebSocket handshake.
var ErrUpgradeRequired = apperror.New(apperror.Invalid, "websocket_required",
	"This address accepts only WebSocket connections.", "ይህ አድራሻ የሚቀበለው የዌብሶኬት ግንኙነት ብቻ ነው።")
