package: api
output: internal/api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # Generates allOf as an embedded struct.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
