package notification

import "staffnook/server/internal/api"

// Kind names an event. It is stored, and is also the kind of its mail.
type Kind string

// docs/notifications.md lists the steps to add a kind.
const (
	LeaveRequested     Kind = "leave_requested"
	LeaveApproved      Kind = "leave_approved"
	LeaveRejected      Kind = "leave_rejected"
	LeaveRecorded      Kind = "leave_recorded"
	LeaveCancelled     Kind = "leave_cancelled"
	LeaveRevoked       Kind = "leave_revoked"
	ClaimSubmitted     Kind = "claim_submitted"
	ClaimApproved      Kind = "claim_approved"
	ClaimRejected      Kind = "claim_rejected"
	ClaimWithdrawn     Kind = "claim_withdrawn"
	ClaimPaid          Kind = "claim_paid"
	RequestReminder    Kind = "request_reminder"
	PayslipPublished   Kind = "payslip_published"
	TaskDue            Kind = "task_due"
	TasksDue           Kind = "tasks_due"
	TaskSentBack       Kind = "task_sent_back"
	SurveyOpened       Kind = "survey_opened"
	AnnouncementPosted Kind = "announcement_posted"

	AbsenceRequested        Kind = "absence_requested"
	AbsenceApproved         Kind = "absence_approved"
	AbsenceRejected         Kind = "absence_rejected"
	AbsenceWithdrawn        Kind = "absence_withdrawn"
	SicknessReported        Kind = "sickness_reported"
	SicknessReviewRequested Kind = "sickness_review_requested"
	SicknessReviewed        Kind = "sickness_reviewed"
)

type definition struct {
	// category is the switch in Profile that mutes the mail.
	category api.MailCategory
	// module must be enabled at delivery. It is empty for a kind that belongs to no single module.
	module api.Module
	// The rest is the mail: its link below /open/, its subject in each language, and an optional line
	// of detail. Placeholders are the notice's Params, {actor}, {itemId} and {period}.
	path, english, german, detail string
}

var definitionsByKind = map[Kind]definition{
	LeaveRequested: {
		category: api.MailCategoryRequests, module: api.ModuleLeave, path: "approvals/{itemId}", detail: "{period}",
		english: "{actor} requested a holiday", german: "{actor} hat Urlaub beantragt",
	},
	LeaveApproved: {
		category: api.MailCategoryDecisions, module: api.ModuleLeave, path: "holidays/{itemId}", detail: "{period}",
		english: "{actor} approved your holiday", german: "{actor} hat deinen Urlaub genehmigt",
	},
	LeaveRejected: {
		category: api.MailCategoryDecisions, module: api.ModuleLeave, path: "holidays/{itemId}", detail: "{period}",
		english: "{actor} rejected your holiday", german: "{actor} hat deinen Urlaub abgelehnt",
	},
	LeaveRecorded: {
		category: api.MailCategoryDecisions, module: api.ModuleLeave, path: "holidays/{itemId}", detail: "{period}",
		english: "{actor} recorded a holiday for you", german: "{actor} hat Urlaub für dich eingetragen",
	},
	LeaveCancelled: {
		category: api.MailCategoryCancellations, module: api.ModuleLeave, path: "approvals/{itemId}", detail: "{period}",
		english: "{actor} cancelled their holiday", german: "{actor} hat Urlaub storniert",
	},
	LeaveRevoked: {
		category: api.MailCategoryCancellations, module: api.ModuleLeave, path: "holidays/{itemId}", detail: "{period}",
		english: "{actor} cancelled your holiday", german: "{actor} hat deinen Urlaub storniert",
	},
	AbsenceRequested: {
		category: api.MailCategoryRequests, module: api.ModuleSickness, path: "approvals/{itemId}", detail: "{period}",
		english: "{actor} requested time off", german: "{actor} hat eine Freistellung beantragt",
	},
	AbsenceApproved: {
		category: api.MailCategoryDecisions, module: api.ModuleSickness, path: "absences/{itemId}", detail: "{period}",
		english: "{actor} approved your time off", german: "{actor} hat deine Freistellung genehmigt",
	},
	AbsenceRejected: {
		category: api.MailCategoryDecisions, module: api.ModuleSickness, path: "absences/{itemId}", detail: "{period}",
		english: "{actor} rejected your time off", german: "{actor} hat deine Freistellung abgelehnt",
	},
	AbsenceWithdrawn: {
		category: api.MailCategoryCancellations, module: api.ModuleSickness, path: "absences/{itemId}", detail: "{period}",
		english: "{actor} withdrew an absence", german: "{actor} hat eine Abwesenheit zurückgezogen",
	},
	SicknessReported: {
		category: api.MailCategoryRequests, module: api.ModuleSickness, path: "absences/{itemId}",
		english: "{actor} reported an absence", german: "{actor} hat eine Abwesenheit gemeldet",
	},
	SicknessReviewRequested: {
		category: api.MailCategoryRequests, module: api.ModuleSickness, path: "absence-reviews",
		english: "Holiday days need your review", german: "Urlaubstage warten auf deine Prüfung",
	},
	SicknessReviewed: {
		category: api.MailCategoryDecisions, module: api.ModuleSickness, path: "absences/{itemId}",
		english: "{actor} reviewed your holiday days", german: "{actor} hat deine Urlaubstage geprüft",
	},
	ClaimSubmitted: {
		category: api.MailCategoryRequests, module: api.ModuleExpenses, path: "approvals/{itemId}", detail: "{title}",
		english: "{actor} submitted an expense claim", german: "{actor} hat eine Ausgabe eingereicht",
	},
	ClaimApproved: {
		category: api.MailCategoryDecisions, module: api.ModuleExpenses, path: "expenses/{itemId}", detail: "{title}",
		english: "{actor} approved your claim", german: "{actor} hat deine Ausgabe genehmigt",
	},
	ClaimRejected: {
		category: api.MailCategoryDecisions, module: api.ModuleExpenses, path: "expenses/{itemId}", detail: "{title}",
		english: "{actor} rejected your claim", german: "{actor} hat deine Ausgabe abgelehnt",
	},
	ClaimWithdrawn: {
		category: api.MailCategoryCancellations, module: api.ModuleExpenses, path: "approvals", detail: "{title}",
		english: "{actor} withdrew an expense claim", german: "{actor} hat eine Ausgabe zurückgezogen",
	},
	ClaimPaid: {
		category: api.MailCategoryPayments, module: api.ModuleExpenses, path: "expenses/{itemId}", detail: "{title}",
		english: "Your claim has been paid", german: "Deine Ausgabe wurde erstattet",
	},
	RequestReminder: {
		category: api.MailCategoryRequests, path: "approvals/{itemId}",
		english: "{actor} is still waiting for your decision", german: "{actor} wartet noch auf deine Entscheidung",
	},
	PayslipPublished: {
		category: api.MailCategoryPayslips, module: api.ModulePayslips, path: "payslips/{itemId}", detail: "{period}",
		english: "Your payslip is ready", german: "Deine Abrechnung ist da",
	},
	TaskDue: {
		category: api.MailCategoryTasks, module: api.ModuleOnboarding, path: "onboarding/{itemId}", detail: "{title}",
		english: "An onboarding task is due", german: "Eine Onboarding-Aufgabe ist fällig",
	},
	TasksDue: {
		category: api.MailCategoryTasks, module: api.ModuleOnboarding, path: "onboarding",
		english: "{taskCount} onboarding tasks are due", german: "{taskCount} Onboarding-Aufgaben sind fällig",
	},
	TaskSentBack: {
		category: api.MailCategoryTasks, module: api.ModuleOnboarding, path: "onboarding/{itemId}", detail: "{title}",
		english: "{actor} sent a task back to you", german: "{actor} hat dir eine Aufgabe zurückgegeben",
	},
	SurveyOpened: {
		category: api.MailCategorySurveys, module: api.ModuleSurveys, path: "surveys/{itemId}", detail: "{title}",
		english: "A new survey is open", german: "Eine neue Umfrage ist offen",
	},
	AnnouncementPosted: {
		category: api.MailCategoryAnnouncements, module: api.ModuleAnnouncements, path: "announcements/{itemId}", detail: "{title}",
		english: "{actor} posted an announcement", german: "{actor} hat eine Mitteilung veröffentlicht",
	},
}
