package onboarding

import (
	"fmt"
	"slices"
	"strings"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
)

const minOptionCount = 2

// fieldErrors maps the path of a request field to an error code.
type fieldErrors map[string]string

// trimRequired trims value, and records an error at path if nothing remains.
func (e fieldErrors) trimRequired(path string, value *string) {
	if *value = strings.TrimSpace(*value); *value == "" {
		e[path] = "required"
	}
}

func (e fieldErrors) toError() error {
	if len(e) == 0 {
		return nil
	}
	return apperror.InvalidFields(e)
}

// normalizeTemplate trims the texts of input, drops what a task's type does not use and checks the rest.
func normalizeTemplate(input *api.OnboardingTemplateInput) error {
	problems := fieldErrors{}
	problems.trimRequired("name", &input.Name)
	for index := range input.Tasks {
		normalizeTask(&input.Tasks[index], fmt.Sprintf("tasks.%d", index), problems)
	}
	return problems.toError()
}

func normalizeTask(task *api.OnboardingTemplateTask, path string, problems fieldErrors) {
	problems.trimRequired(path+".title", &task.Title)
	task.Description = strings.TrimSpace(task.Description)
	needsContent := task.Type == api.OnboardingTaskTypeRead || task.Type == api.OnboardingTaskTypeAcknowledge
	if needsContent && task.Description == "" && task.Document == nil {
		problems[path+".description"] = "task_content_required"
	}

	if task.Type != api.OnboardingTaskTypeForm {
		task.Fields = nil
	} else if len(task.Fields) == 0 {
		problems[path+".fields"] = "form_field_required"
	}
	for index := range task.Fields {
		normalizeField(&task.Fields[index], fmt.Sprintf("%s.fields.%d", path, index), problems)
	}
}

func normalizeField(field *api.OnboardingField, path string, problems fieldErrors) {
	problems.trimRequired(path+".label", &field.Label)
	if field.Type != api.OnboardingFieldTypeChoice {
		field.Options = nil
		return
	}
	var options []string
	for _, option := range field.Options {
		if option = strings.TrimSpace(option); option != "" && !slices.Contains(options, option) {
			options = append(options, option)
		}
	}
	if field.Options = options; len(options) < minOptionCount {
		problems[path+".options"] = "two_options_required"
	}
}

// normalizeAnswers trims answers and checks each against the field with the same index.
func normalizeAnswers(fields []api.OnboardingField, answers []string) error {
	if len(answers) != len(fields) {
		return fieldErrors{"answers": "invalid"}.toError()
	}
	problems := fieldErrors{}
	for index, field := range fields {
		path := fmt.Sprintf("answers.%d", index)
		answers[index] = strings.TrimSpace(answers[index])
		switch {
		case answers[index] == "" && field.IsRequired:
			problems[path] = "required"
		case answers[index] != "" && !isValidAnswer(field, answers[index]):
			problems[path] = "invalid"
		}
	}
	return problems.toError()
}

func isValidAnswer(field api.OnboardingField, answer string) bool {
	switch field.Type {
	case api.OnboardingFieldTypeDate:
		_, err := dates.Parse(answer)
		return err == nil
	case api.OnboardingFieldTypeChoice:
		return slices.Contains(field.Options, answer)
	case api.OnboardingFieldTypeYesNo:
		return answer == "yes" || answer == "no"
	default:
		return true
	}
}
