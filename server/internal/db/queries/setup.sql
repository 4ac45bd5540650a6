-- name: HasCompany :one
SELECT EXISTS (SELECT FROM companies);

-- name: LockCompanySetup :exec
SELECT pg_advisory_xact_lock(hashtext('company_setup'));

-- name: CreateCompanySetup :exec
INSERT INTO company_setups (code_hash, details, expires_at) VALUES (@code_hash, @details, @expires_at);

-- name: HasCompanySetup :one
SELECT EXISTS (SELECT FROM company_setups WHERE code_hash = @code_hash AND expires_at > @now);

-- name: ConsumeCompanySetup :one
DELETE FROM company_setups WHERE code_hash = @code_hash RETURNING details;

-- name: DeleteExpiredCompanySetups :exec
DELETE FROM company_setups WHERE expires_at <= @now;

-- name: CreateCompany :one
INSERT INTO companies (
    name, time_zone, currency_default, leave_year_start_month, default_entitled_half_days, enabled_modules, has_setup_checklist
) VALUES (
    @name, @time_zone, @currency_default, @leave_year_start_month, @default_entitled_half_days, @enabled_modules, true
)
RETURNING id;
