package access_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/apperror"
)

const testSecret = "secret"

var testTokens = access.NewTokens(testSecret, func() time.Time { return apitest.DefaultNow })

func TestVerify_ReturnsSignedIDs(t *testing.T) {
	employeeID, signInID := uuid.New(), uuid.New()
	signed, err := testTokens.Sign(employeeID, signInID)
	require.NoError(t, err)

	actual, err := testTokens.Verify(signed)

	require.NoError(t, err)
	assert.Equal(t, employeeID, actual.EmployeeID)
	assert.Equal(t, signInID, actual.SignInID)
}

func TestVerify_RefusesInvalidToken(t *testing.T) {
	future, past := apitest.DefaultNow.Add(time.Minute).Unix(), apitest.DefaultNow.Add(-time.Second).Unix()
	for name, testCase := range map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.MapClaims
	}{
		"expired":          {jwt.SigningMethodHS256, []byte(testSecret), jwt.MapClaims{"aud": "access", "exp": past}},
		"no expiry":        {jwt.SigningMethodHS256, []byte(testSecret), jwt.MapClaims{"aud": "access"}},
		"refresh audience": {jwt.SigningMethodHS256, []byte(testSecret), jwt.MapClaims{"aud": "refresh", "exp": future}},
		"other secret":     {jwt.SigningMethodHS256, []byte("other"), jwt.MapClaims{"aud": "access", "exp": future}},
		"other algorithm":  {jwt.SigningMethodHS512, []byte(testSecret), jwt.MapClaims{"aud": "access", "exp": future}},
		"unsigned":         {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, jwt.MapClaims{"aud": "access", "exp": future}},
	} {
		testCase.claims["sub"] = uuid.NewString()
		signed, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)

		_, err = testTokens.Verify(signed)

		assert.ErrorIs(t, err, apperror.ErrUnauthenticated, name)
	}
}
