package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

var (
	//go:embed mail_page.html
	mailPageSource   string
	mailPageTemplate = template.Must(template.New("mail").Parse(mailPageSource))
	linkPattern      = regexp.MustCompile(`https?://\S+`)
	appPathPattern   = regexp.MustCompile(`/(link|open)/\S+`)
)

type message struct {
	Number     int       `json:"number"`
	FromName   string    `json:"fromName"`
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	HTML       string    `json:"html"`
	Links      []string  `json:"links"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// listMessages returns the mail to recipient, or all mail if it is empty, latest first.
func (c *controlServer) listMessages(recipient string) []message {
	messages := []message{}
	for index, mail := range slices.Backward(c.smtp.ListMails()) {
		if recipient == "" || strings.EqualFold(mail.To, recipient) {
			messages = append(messages, message{
				Number: index + 1, FromName: mail.FromName, To: mail.To, Subject: mail.Subject, Text: mail.Text,
				HTML: mail.HTML, Links: linkPattern.FindAllString(mail.Text, -1), ReceivedAt: mail.ReceivedAt,
			})
		}
	}
	return messages
}

func (c *controlServer) showMailPage(writer http.ResponseWriter, request *http.Request) {
	page := struct {
		Messages    []message
		Selected    message
		PreviewLink string
	}{Messages: c.listMessages("")}

	for index, candidate := range page.Messages {
		if index == 0 || strconv.Itoa(candidate.Number) == request.FormValue("number") {
			page.Selected = candidate
		}
	}
	if appPath := appPathPattern.FindString(page.Selected.Text); appPath != "" && c.previewURL != "" {
		page.PreviewLink = c.previewURL + appPath
	}
	if err := mailPageTemplate.Execute(writer, page); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
