version: '2'

linters:
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - funlen
    - gocognit
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/bench/**']
          deny:
            - pkg: pennant/server/internal/postgres/postgrestest
              desc: is for tests and benchmarks only
    gocognit:
      min-complexity: 15
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - pennant/server
