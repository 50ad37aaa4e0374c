// Package metrics counts requests and jobs for Prometheus.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics are the series of one process. No label holds a value that a client chose.
type Metrics struct {
	registry       *prometheus.Registry
	requestCount   *prometheus.CounterVec
	requestSeconds *prometheus.HistogramVec
	jobCount       *prometheus.CounterVec
}

// New returns Metrics that also describe the Go runtime, the process and pool.
func New(pool *sql.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "sefer"),
	)
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "sefer_http_requests_total", Help: "Completed HTTP requests.",
		}, []string{"route", "status"}),
		requestSeconds: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "sefer_http_request_duration_seconds", Help: "Duration of HTTP requests.",
		}, []string{"route"}),
		jobCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "sefer_jobs_total", Help: "Completed attempts of background jobs.",
		}, []string{"type", "result"}),
	}
}

// ObserveRequest records a request. route is a pattern, such as "GET /places/:id".
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestCount.WithLabelValues(route, strconv.Itoa(status)).Inc()
	m.requestSeconds.WithLabelValues(route).Observe(duration.Seconds())
}

// ObserveJob records an attempt of a job that returned err.
func (m *Metrics) ObserveJob(jobType string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobCount.WithLabelValues(jobType, result).Inc()
}

// ObserveFeedClients reports the result of countClients at each scrape.
func (m *Metrics) ObserveFeedClients(countClients func() int) {
	promauto.With(m.registry).NewGaugeFunc(
		prometheus.GaugeOpts{Name: "sefer_feed_clients", Help: "Open WebSockets of the live feed."},
		func() float64 { return float64(countClients()) })
}

// NewHandler returns the handler of GET /metrics. It has no authentication, so it needs a private port.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
