// Package routetest holds the tests that cover every route of openapi.yaml.
package routetest
