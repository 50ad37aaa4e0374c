package apptest

import (
	"sefer/internal/api"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// The bodies of a decision.
var (
	Approval  = api.Decision{Outcome: api.DecisionOutcomeApprove}
	Rejection = api.Decision{Outcome: api.DecisionOutcomeReject, Justification: api.Justification{ReasonCode: new(api.ReasonCodeUnverified)}}
)

// NewClaimBody uploads a document as the client's user and returns a valid claim on claimed.
func (c *Client) NewClaimBody(claimed *model.Place) api.NewClaim {
	c.t.Helper()
	return api.NewClaim{PlaceID: claimed.ID, Role: api.ClaimantRoleOwner, Phone: "0911 22 33 44", DocKey: c.UploadPhoto()}
}

// CreateClaim posts NewClaimBody as the client's user.
func (c *Client) CreateClaim(claimed *model.Place) api.Claim {
	c.t.Helper()
	return Decode[api.Claim](c.Post("/claims", c.NewClaimBody(claimed)))
}

// Decide posts a decision on the item with id in queue, such as "claims".
func (c *Client) Decide(queue string, id uuid.UUID, body any) Response {
	c.t.Helper()
	return c.Post("/moderation/"+queue+"/"+id.String()+"/decision", body)
}

// RemovePlace has a moderator report removed as a duplicate and approve that. It returns the correction's id.
func (c *Client) RemovePlace(removed *model.Place) uuid.UUID {
	body := api.NewCorrection{ID: uuid.New(), PlaceID: removed.ID, Kind: api.CorrectionKindDuplicate}
	c.Post("/corrections", body).RequireSuccess()
	c.Decide("corrections", body.ID, Approval).RequireSuccess()
	return body.ID
}

// Report reports one item of content as the client's user.
func (c *Client) Report(targetType api.ReportTargetType, id uuid.UUID) Response {
	c.t.Helper()
	return c.Post("/reports", api.NewReport{
		ReportTarget: api.ReportTarget{TargetType: targetType, TargetID: id}, Reason: api.ReportReasonAdvertising,
	})
}

// SetHidden hides or restores one item of content as the client's user.
func (c *Client) SetHidden(targetType api.ReportTargetType, id uuid.UUID, isHidden bool) Response {
	c.t.Helper()
	return c.Put("/moderation/visibility", api.VisibilityChange{
		TargetType: targetType, TargetID: id, IsHidden: isHidden, Justification: Rejection.Justification,
	})
}

// Reload returns the stored row of type T with id.
func Reload[T any](s *Server, id uuid.UUID) T {
	s.t.Helper()
	var row T
	require.NoError(s.t, s.DB.Take(&row, "id = ?", id).Error)
	return row
}

// ListNotificationKinds returns the kinds of the notifications of user, oldest first.
func (s *Server) ListNotificationKinds(user *model.User) []model.NotificationKind {
	s.t.Helper()
	var kinds []model.NotificationKind
	require.NoError(s.t, s.DB.Model(&model.Notification{}).Where("user_id = ?", user.ID).Order("created_at").Pluck("kind", &kinds).Error)
	return kinds
}
