version: '2'
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [bodyclose, errorlint, gocritic, misspell, nilerr, revive, unconvert, unparam, usestdlibvars, depguard]
  settings:
    misspell:
      # The last two are misspellings that the importer corrects.
      ignore-rules: [neighbourhood, acadamy, unkown]
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/apptest/**']
          deny:
            - pkg: sefer/dev
              desc: only dev/ and tests import from dev/
        domain:
          files: ['!**/internal/api/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only internal/api knows Gin
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: sefer
    goimports:
      local-prefixes: [sefer]
