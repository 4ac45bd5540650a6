# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Staffnook API
  version: 0.1.0
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 500
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable identifier that the app translates.
        message:
          type: string
        fields:
          type: object
          description: Error code by request field.
          additionalProperties:
            type: string
        params:
          type: object
          description: Values for the translated message
          additionalProperties:
            type: string
        retryAfterSeconds:
          type: integer
    Role:
      type: string
      enum:
        - employee
        - manager
        - hr_admin
    Locale:
      type: string
      enum:
        - en
        - de
    Module:
      type: string
      enum:
        - leave
        - expenses
        - payslips
        - onboarding
        - surveys
        - whistle
        - sickness
        - directory
        - announcements
        - documents
    EmployeeRef:
      type: object
      required:
        - id
        - fullName
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
        - employeeId
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        employeeId:
          type: string
          format: uuid
    SignInInput:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
    EmailInput:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
    LinkCodeInput:
      type: object
      additionalProperties: false
      required:
        - code
      properties:
        code:
          type: string
          maxLength: 500
    SetPasswordInput:
      type: object
      additionalProperties: false
      required:
        - token
        - password
      properties:
        token:
          type: string
          maxLength: 500
        password:
          type: string
          description: 10 characters to 72 bytes.
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    ProfileInput:
      type: object
      additionalProperties: false
      required:
        - locale
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
        newPassword:
          type: string
          description: 10 characters to 72 bytes.
    EmailChangeInput:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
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
            schema:
              $ref: "#/components/schemas/SignInInput"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      summary: Mail a sign-in link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "202":
          description: The same for known and unknown emails.
        default:
          $ref: "#/components/responses/Error"
  /auth/magic-link/verify:
    post:
      operationId: verifyMagicLink
      summary: Sign in with the code of a magic link. Fails with invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkCodeInput"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "202":
          description: The same for known and unknown emails.
        default:
          $ref: "#/components/responses/Error"
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Set a password with an invite or reset code. Fails with invalid_code, password_too_short or password_too_long.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetPasswordInput"
      responses:
        "200":
          description: Signed in; every earlier sign-in is revoked.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens. Fails with unauthenticated.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the sign-in of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The sign-in no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /auth/confirm-email:
    post:
      operationId: confirmEmailChange
      summary: Confirm a new email. Fails with invalid_code or email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkCodeInput"
      responses:
        "204":
          description: The email is changed.
        default:
          $ref: "#/components/responses/Error"
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Checks each dependency. A 503 names the failed ones in `fields`.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: Every dependency responds.
        default:
          $ref: "#/components/responses/Error"
  /me:
    patch:
      operationId: updateProfile
      summary: Change the language of the app and of mail.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password. Fails with wrong_password, password_too_short, password_too_long or too_many_attempts.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChangeInput"
      responses:
        "204":
          description: Changed; every other sign-in is revoked.
        default:
          $ref: "#/components/responses/Error"
  /me/email:
    post:
      operationId: requestEmailChange
      summary: Mail a confirmation link to a new email. Fails with wrong_password, invalid_email or too_many_attempts.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailChangeInput"
      responses:
        "202":
          description: The same whether or not the new email is in use.
        default:
          $ref: "#/components/responses/Error"
