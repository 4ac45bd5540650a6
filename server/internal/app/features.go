package app

import (
	"staffnook/server/internal/absence"
	"staffnook/server/internal/allowance"
	"staffnook/server/internal/announcement"
	"staffnook/server/internal/api"
	"staffnook/server/internal/applink"
	"staffnook/server/internal/approval"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/company"
	"staffnook/server/internal/dataexport"
	"staffnook/server/internal/directory"
	"staffnook/server/internal/document"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/expense"
	"staffnook/server/internal/files"
	"staffnook/server/internal/health"
	"staffnook/server/internal/holiday"
	"staffnook/server/internal/home"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/notification"
	"staffnook/server/internal/onboarding"
	"staffnook/server/internal/payslip"
	"staffnook/server/internal/payslipbatch"
	"staffnook/server/internal/profile"
	"staffnook/server/internal/setup"
	"staffnook/server/internal/staffimport"
	"staffnook/server/internal/survey"
	"staffnook/server/internal/uploadpage"
	"staffnook/server/internal/whistle"
)

// The aliases give each embedded Handler a distinct field name.
type (
	onboardingHandler   = onboarding.Handler
	documentHandler     = document.Handler
	notificationHandler = notification.Handler
	directoryHandler    = directory.Handler
	dataExportHandler   = dataexport.Handler
	authHandler         = auth.Handler
	profileHandler      = profile.Handler
	employeeHandler     = employee.Handler
	companyHandler      = company.Handler
	setupHandler        = setup.Handler
	healthHandler       = health.Handler
	homeHandler         = home.Handler
	leaveHandler        = leave.Handler
	absenceHandler      = absence.Handler
	allowanceHandler    = allowance.Handler
	holidayHandler      = holiday.Handler
	payslipHandler      = payslip.Handler
	payslipBatchHandler = payslipbatch.Handler
	approvalHandler     = approval.Handler
	expenseHandler      = expense.Handler
	filesHandler        = files.Handler
	surveyHandler       = survey.Handler
	announcementHandler = announcement.Handler
	whistleHandler      = whistle.Handler
	uploadHandler       = uploadpage.Handler
	importHandler       = staffimport.Handler
)

// handlers satisfies api.StrictServerInterface through the methods of its fields alone.
type handlers struct {
	*authHandler
	*notificationHandler
	*profileHandler
	*directoryHandler
	*dataExportHandler
	*employeeHandler
	*companyHandler
	*setupHandler
	*healthHandler
	*homeHandler
	*leaveHandler
	*absenceHandler
	*allowanceHandler
	*holidayHandler
	*payslipHandler
	*payslipBatchHandler
	*approvalHandler
	*expenseHandler
	*filesHandler
	*surveyHandler
	*announcementHandler
	*whistleHandler
	*onboardingHandler
	*documentHandler
	*uploadHandler
	*importHandler
}

func registerFeatures(router *router, deps *dependencies) {
	applink.NewHandler(deps.settings.AppLinks, deps.logger).RegisterRoutes(router.registerPublicRoute)
	router.registerPublicRoute("GET /events", deps.hub)
	deps.pdfViewer.RegisterRoutes(router.registerPublicRoute)
	deps.uploadPage.RegisterPageRoutes(router.registerPublicRoute)
	deps.uploadPage.RegisterPurpose(uploadpage.NewPDFPurpose(onboarding.DocumentPurpose, api.ModuleOnboarding, deps.pdfEngine))
	deps.uploadPage.RegisterPurpose(uploadpage.NewPDFPurpose(document.FilePurpose, api.ModuleDocuments, deps.pdfEngine))
	checklists := onboarding.NewHandler(deps.pool, deps.files, deps.pdfViewer, deps.publisher, deps.runner, deps.now)
	employeeHooks := employee.Hooks{}
	employeeHooks.BeforeAdminRemoval = append(employeeHooks.BeforeAdminRemoval, whistle.RefuseLastRecipient)
	employeeHooks.AfterInvite = append(employeeHooks.AfterInvite, checklists.AssignAtInvite)
	router.registerOperations(handlers{
		authHandler:         auth.NewHandler(deps.pool, deps.signIns, deps.passwords, deps.limiter, deps.mailer, deps.runner, deps.now),
		profileHandler:      profile.NewHandler(deps.pool, deps.passwords, deps.limiter, deps.mailer),
		employeeHandler:     employee.NewHandler(deps.pool, deps.publisher, deps.mailer, deps.now, employeeHooks),
		directoryHandler:    directory.NewHandler(deps.pool, deps.files, deps.publisher, deps.settings, deps.now),
		dataExportHandler:   dataexport.NewHandler(deps.pool, deps.files, deps.limiter, deps.now),
		setupHandler:        newSetupHandler(deps),
		companyHandler:      company.NewHandler(deps.pool, deps.files, deps.publisher),
		healthHandler:       health.NewHandler(deps.listHealthChecks(), deps.isDraining.Load),
		homeHandler:         home.NewHandler(deps.pool),
		leaveHandler:        leave.NewHandler(deps.pool, deps.publisher, deps.now),
		absenceHandler:      absence.NewHandler(deps.pool, deps.publisher, deps.now),
		holidayHandler:      holiday.NewHandler(deps.pool, deps.publisher, deps.runner, deps.now),
		allowanceHandler:    allowance.NewHandler(deps.pool, deps.publisher, deps.files, deps.now),
		payslipHandler:      payslip.NewHandler(deps.pool, deps.pdfViewer, deps.publisher),
		payslipBatchHandler: newPayslipBatchHandler(deps),
		approvalHandler:     approval.NewHandler(deps.pool, deps.publisher, deps.now),
		expenseHandler:      expense.NewHandler(deps.pool, deps.files, deps.publisher, deps.now),
		onboardingHandler:   checklists,
		documentHandler:     document.NewHandler(deps.pool, deps.pdfViewer, deps.publisher, deps.now),
		notificationHandler: notification.NewHandler(deps.pool, deps.publisher, deps.mailer, deps.runner, deps.now),
		filesHandler:        files.NewHandler(deps.files),
		surveyHandler:       survey.NewHandler(deps.pool, deps.files, deps.publisher, deps.runner, deps.now),
		announcementHandler: announcement.NewHandler(deps.pool, deps.publisher, deps.now),
		whistleHandler:      whistle.NewHandler(deps.pool, deps.settings.CaseKeyring, deps.passwords, deps.limiter, deps.publisher, deps.mailer, deps.runner, deps.now),
		uploadHandler:       deps.uploadPage,
		importHandler:       staffimport.NewHandler(deps.pool, deps.files, deps.publisher, deps.uploadPage),
	})
}

func newSetupHandler(deps *dependencies) *setup.Handler {
	return setup.NewHandler(setup.Dependencies{
		Pool: deps.pool, SignIns: deps.signIns, Passwords: deps.passwords, Limiter: deps.limiter,
		Mailer: deps.mailer, Runner: deps.runner, Now: deps.now,
	}, deps.settings.CompanySetupOpen)
}

func newPayslipBatchHandler(deps *dependencies) *payslipbatch.Handler {
	return payslipbatch.NewHandler(payslipbatch.Dependencies{
		Pool: deps.pool, Files: deps.files, Engine: deps.pdfEngine, Viewer: deps.pdfViewer, UploadPage: deps.uploadPage,
		Runner: deps.runner, Publisher: deps.publisher, Now: deps.now,
	})
}
