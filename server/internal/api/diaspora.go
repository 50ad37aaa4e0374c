package api

import (
	"context"
	"encoding/json"

	"sefer/internal/diaspora"
)

// GetDiaspora implements GET /diaspora.
func (h *Handler) GetDiaspora(context.Context, GetDiasporaRequestObject) (GetDiasporaResponseObject, error) {
	var table GetDiaspora200JSONResponse
	err := json.Unmarshal(diaspora.Table, &table)
	return table, err
}
