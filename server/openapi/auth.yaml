paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with a password. Fails with invalid_credentials or too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      summary: Mail a sign-in link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '202':
          description: The same for known and unknown emails.
        default: { $ref: '#/components/responses/Error' }
  /auth/magic-link/verify:
    post:
      operationId: verifyMagicLink
      summary: Sign in with the code of a magic link. Fails with invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkCodeInput' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '202':
          description: The same for known and unknown emails.
        default: { $ref: '#/components/responses/Error' }
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Set a password with an invite or reset code. Fails with invalid_code, password_too_short or password_too_long.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPasswordInput' }
      responses:
        '200':
          description: Signed in; every earlier sign-in is revoked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens. Fails with unauthenticated.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the sign-in of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: The sign-in no longer exists.
        default: { $ref: '#/components/responses/Error' }
  /auth/confirm-email:
    post:
      operationId: confirmEmailChange
      summary: Confirm a new email. Fails with invalid_code or email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkCodeInput' }
      responses:
        '204':
          description: The email is changed.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Tokens:
      type: object
      required: [accessToken, refreshToken, employeeId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        employeeId: { type: string, format: uuid }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string }
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
    LinkCodeInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 500 }
    SetPasswordInput:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: { type: string, maxLength: 500 }
        password: { type: string, description: 10 characters to 72 bytes. }
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2000 }
