version: "2"

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        # Imports point downwards: cmd, application, httpserver and jobs, the features, the foundation.
        foundation:
          files:
            - "**/internal/{apierror,apijson,config,counter,database,feature,gst,httpapi,logging,model,phone,pricing}/*.go"
            - "!$test"
          list-mode: lax
          allow:
            - tourmile/server/internal/apierror
            - tourmile/server/internal/apijson
            - tourmile/server/internal/config
            - tourmile/server/internal/database
            - tourmile/server/internal/model
          deny:
            - pkg: tourmile/server/internal
              desc: the foundation imports no feature
        shared-services:
          files:
            - "**/internal/{activity,jobs,mail,realtime,session}/*.go"
            - "!$test"
          list-mode: lax
          allow:
            - tourmile/server/internal/apierror
            - tourmile/server/internal/apijson
            - tourmile/server/internal/config
            - tourmile/server/internal/database
            - tourmile/server/internal/feature
            - tourmile/server/internal/httpapi
            - tourmile/server/internal/model
          deny:
            - pkg: tourmile/server/internal
              desc: a service that features share imports only the foundation
        features:
          files:
            - "**/internal/**/*.go"
            - "!**/internal/{application,testutil}/*.go"
            - "!$test"
          deny:
            - pkg: tourmile/server/internal/application
              desc: only the command runs the application
            - pkg: tourmile/server/internal/httpserver
              desc: httpserver imports the features, never the reverse
            - pkg: tourmile/server/internal/jobs
              desc: enqueue through feature.Dependencies
            - pkg: tourmile/server/internal/realtime
              desc: publish through feature.Dependencies
        production:
          files:
            - "!**/internal/testutil/*.go"
            - "!$test"
          deny:
            - pkg: tourmile/server/internal/testutil
              desc: the binary holds no test code
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save inserts when no row matches, past any org_id filter
        - pattern: ^gorm\.DB\.AutoMigrate$
          msg: the schema comes from migrations/
  exclusions:
    presets:
      - std-error-handling
    rules:
      # A Go type's name is its OpenAPI schema name, which must be unique without the package.
      - linters: [revive]
        text: "type name will be used as .* stutters"

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - tourmile/server
