package: httpapi
output: ../../internal/httpapi/routes.gen.go
generate:
  # The strict variant buffers binary bodies.
  fiber-server: true
additional-imports:
  - package: daybinder/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
