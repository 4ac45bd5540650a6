// Package faults holds the fault run: two instances of the production binary on real PostgreSQL,
// Redis and SeaweedFS, all started for the run on loopback, under a steady load while each part
// fails in turn. `npm run faults` runs it; docs/operations.md lists what it needs.
// TestLimits sends oversized inputs to one such instance; see docs/limits.md.
package faults
