// Package feed lists the community's posts and pushes new ones to WebSocket clients.
package feed

import (
	"context"
	"encoding/json"
	"log/slog"

	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// redisChannel carries the events of all server instances.
const redisChannel = "feed"

// event is the FeedEvent of openapi.yaml. It holds ids only, because it goes to every client.
type event struct {
	Type     string    `json:"type"`
	ID       uuid.UUID `json:"id"`
	AuthorID uuid.UUID `json:"authorId"`
}

// Publisher announces new posts. Its methods return at once, and an event is lost while Redis is down.
// Call them after the transaction commits.
type Publisher struct {
	Redis  *redis.Client
	Logger *slog.Logger
}

// PublishReview sends review.created if review is visible.
func (p *Publisher) PublishReview(ctx context.Context, review *model.Review) {
	if review.Status == model.StatusVisible {
		go p.publishEvent(context.WithoutCancel(ctx), event{Type: "review.created", ID: review.ID, AuthorID: review.AuthorID})
	}
}

// PublishQuestion sends question.created.
func (p *Publisher) PublishQuestion(ctx context.Context, question *model.Question) {
	go p.publishEvent(context.WithoutCancel(ctx), event{Type: "question.created", ID: question.ID, AuthorID: question.AuthorID})
}

func (p *Publisher) publishEvent(ctx context.Context, created event) {
	message, err := json.Marshal(created)
	if err == nil {
		err = p.Redis.Publish(ctx, redisChannel, message).Err()
	}
	if err != nil {
		p.Logger.Warn("feed event dropped", "type", created.Type, "error", err)
	}
}
