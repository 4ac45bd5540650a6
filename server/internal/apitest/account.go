package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
)

// Password is the password that CreateAccount sets.
const Password = "password for tests"

// CreateAccount is CreateEmployee, in a new company, for an employee who can sign in with Password.
func (s *Server) CreateAccount(employee Employee) *Employee {
	s.t.Helper()
	created := s.CreateEmployee(s.CreateCompany(Company{}), employee)
	hash, err := bcrypt.GenerateFromPassword([]byte(Password), s.Settings.BcryptCost)
	require.NoError(s.t, err)
	require.NoError(s.t, db.New(s.Pool).SetPasswordHash(s.t.Context(), db.SetPasswordHashParams{EmployeeID: created.ID, PasswordHash: string(hash)}))
	return created
}

// SignIn starts a sign-in with Password and returns its tokens.
func (s *Server) SignIn(employee *Employee) api.Tokens {
	s.t.Helper()
	return Decode[api.Tokens](s.PostSignIn(employee.Email, Password), http.StatusOK)
}

// PostSignIn sends a sign-in request.
func (s *Server) PostSignIn(email, password string) *Response {
	s.t.Helper()
	return s.Post(nil, "/auth/login", api.SignInInput{Email: email, Password: password})
}

// PostRefresh sends a request to refresh tokens.
func (s *Server) PostRefresh(tokens api.Tokens) *Response {
	s.t.Helper()
	return s.Post(nil, "/auth/refresh", api.RefreshTokenInput{RefreshToken: tokens.RefreshToken})
}
