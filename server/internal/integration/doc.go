// Package integration holds the tests that need a real S3-compatible store and a real Redis.
// `npm run test:integration` runs them; docs/payslips.md lists their settings.
package integration
