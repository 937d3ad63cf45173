version: '2'

run:
  allow-parallel-runners: true

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [daybinder/server]

linters:
  # In addition to errcheck, govet, ineffassign, staticcheck and unused.
  enable:
    - bodyclose
    - depguard
    - durationcheck
    - errorlint
    - exhaustive
    - gocyclo
    - gosec
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        fiber:
          files: ['$all', '!**/internal/httpapi/**']
          deny:
            - { pkg: github.com/gofiber, desc: Fiber stays inside internal/httpapi. }
        merge:
          files: ['**/internal/merge/**', '**/internal/model/**']
          deny:
            - { pkg: gorm.io, desc: The merge rules contain no SQL. }
            - { pkg: net/http, desc: The merge rules contain no HTTP. }
        testserver:
          files: ['$all', '!$test']
          deny:
            - { pkg: daybinder/server/internal/testserver, desc: Only tests import it. }
    exhaustive:
      default-signifies-exhaustive: true
    gocyclo:
      min-complexity: 15
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    rules:
      # Benchmarks generate their text with math/rand.
      - { path: benchmark_test\.go, linters: [gosec], text: G404 }
