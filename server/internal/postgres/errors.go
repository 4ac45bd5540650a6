package postgres

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a single-row query matched nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsConstraintViolation reports whether err violates the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}

// IsInvalidParameter reports whether a built-in function refused its argument.
func IsInvalidParameter(err error) bool {
	return getErrorCode(err) == pgerrcode.InvalidParameterValue
}

// IsUnstorableValue reports whether PostgreSQL refused a value that passes schema validation,
// such as a NUL byte or a number beyond its column's range.
func IsUnstorableValue(err error) bool {
	switch getErrorCode(err) {
	case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter, pgerrcode.DatetimeFieldOverflow,
		pgerrcode.NumericValueOutOfRange, pgerrcode.ProgramLimitExceeded:
		return true
	default:
		return false
	}
}

// IsTransient reports whether the same statement can succeed later: an outage, an overload or a deadlock.
func IsTransient(err error) bool {
	if code := getErrorCode(err); pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
		pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code) {
		return true
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	isConnectionLost := errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
	return isConnectError || isNetworkError || isConnectionLost || pgconn.SafeToRetry(err)
}

func getErrorCode(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
