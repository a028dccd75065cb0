version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [bodyclose, errorlint, gocritic, misspell, nilerr, nolintlint, revive, testifylint, unconvert, unparam, usetesting]
  settings:
    misspell:
      mode: restricted
    testifylint:
      # require must not be called from a goroutine other than the test's.
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]
    rules:
      # The handlers are documented in openapi.yaml.
      - path: internal/httpapi/
        text: exported method Server\.
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [selasar.id/server]
