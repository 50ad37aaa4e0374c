// Package search indexes places and answers searches. docs/search.md describes the matching and the order.
package search
