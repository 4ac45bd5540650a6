// Package contract holds tests only. They run over every operation in openapi.yaml,
// so a new operation is covered as soon as it is declared.
package contract
