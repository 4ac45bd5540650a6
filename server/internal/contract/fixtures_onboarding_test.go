package contract

import (
	"staffnook/server/internal/api"
	"staffnook/server/internal/onboarding"
)

func init() {
	fixturesByPath["/onboarding-templates/{id}"] = func(s *scenario) string {
		return "/onboarding-templates/" + createOnboardingTemplate(s).ID.String()
	}
	fixturesByPath["/onboarding-tasks/{id}"] = func(s *scenario) string {
		tasks := s.server.AssignOnboardingTemplate(s.caller, s.caller, createOnboardingTemplate(s))
		return "/onboarding-tasks/" + tasks[0].ID.String()
	}
	fixturesByPath["/onboarding-checklists/{id}"] = func(s *scenario) string {
		return "/onboarding-checklists/" + s.caller.ID.String()
	}
}

func createOnboardingTemplate(s *scenario) api.OnboardingTemplate {
	file := s.server.StorePDF(s.caller, onboarding.DocumentPurpose, "Welcome")
	return s.server.CreateOnboardingTemplate(s.caller, api.OnboardingTemplateTask{Title: "Read", Type: api.OnboardingTaskTypeRead, Document: &file})
}
