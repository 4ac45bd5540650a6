version: '2'
run:
  build-tags: [faults, integration]
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - intrange
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        composition-root:
          files: ['**/internal/**', '!**/internal/apitest/**', '!$test']
          deny:
            - {
                pkg: staffnook/server/internal/app$,
                desc: only entry points import the composition root,
              }
        aggregators:
          files: ['**/internal/**', '!**/internal/{app,approval,home}/**', '!$test']
          deny:
            - {
                pkg: staffnook/server/internal/approval,
                desc: approval imports features and not the reverse,
              }
            - {
                pkg: staffnook/server/internal/home,
                desc: home imports features and not the reverse,
              }
        infrastructure:
          files:
            - '**/internal/{access,apperror,audit,color,config,csvexport,cursor,dates,encryption,events,files,images,jobs,mail,postgres,spec,storage}/**'
            - '!$test'
          list-mode: lax
          deny:
            - { pkg: staffnook/server/internal, desc: infrastructure imports no feature }
          allow:
            - staffnook/server/internal/access
            - staffnook/server/internal/api$
            - staffnook/server/internal/apperror
            - staffnook/server/internal/color
            - staffnook/server/internal/config
            - staffnook/server/internal/dates
            - staffnook/server/internal/db
            - staffnook/server/internal/encryption
            - staffnook/server/internal/images
            - staffnook/server/internal/jobs
            - staffnook/server/internal/postgres
            - staffnook/server/internal/storage
        release:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/{apitest,fakes}/**', '!$test']
          deny:
            - { pkg: staffnook/server/dev, desc: the release builds without server/dev }
            - { pkg: staffnook/server/internal/apitest, desc: test code stays out of the release }
            - { pkg: staffnook/server/internal/fakes, desc: fakes stay out of the release }
            # Their reflection stops the linker from dropping unused methods, which costs 9 MiB of memory.
            - { pkg: html/template, desc: use gomponents }
            - { pkg: text/template, desc: use gomponents or package strings }
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
    gosec:
      excludes:
        - G104 # errcheck covers unhandled errors.
        - G115 # The contract bounds every number in a request.
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      disable: [float-compare, require-error] # Days are exact halves, and table tests report every row.
  exclusions:
    generated: strict
    presets: [std-error-handling]
    rules:
      - path: (_test\.go$|^(bench|dev|internal/apitest|internal/fakes)/)
        linters: [gosec]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
formatters:
  enable: [gofmt]
