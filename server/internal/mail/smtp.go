package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"staffnook/server/internal/config"
)

const smtpTimeout = 15 * time.Second

// errRecipientRejected is the only permanent failure; every other one is retried.
var errRecipientRejected = errors.New("SMTP server rejected the recipient")

type smtpSender struct {
	client      *gomail.Client
	fromAddress string
}

func newSMTPSender(settings config.SMTP, timeout time.Duration) (*smtpSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", settings.From, err)
	}

	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(timeout)}
	switch settings.TLS {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS is %q; expected starttls, implicit or none", settings.TLS)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s:%d: %w", settings.Host, settings.Port, err)
	}
	return &smtpSender{client: client, fromAddress: from.Address}, nil
}

func (s *smtpSender) send(ctx context.Context, address string, data layoutData) error {
	message, err := s.buildMessage(address, data)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// An error while closing the connection must not cause a second copy.
		return nil
	}
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError names the recipient, which must stay out of the logs.
		if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
			return fmt.Errorf("%w with code %d", errRecipientRejected, sendErr.ErrorCode())
		}
		return fmt.Errorf("%s: SMTP code %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}

func (s *smtpSender) buildMessage(address string, data layoutData) (*gomail.Msg, error) {
	message := gomail.NewMsg()
	// A backslash in a non-ASCII display name makes the header unparsable.
	senderName := strings.ReplaceAll(collapseWhitespace(data.BrandName), `\`, "")
	message.FromMailAddress(&netmail.Address{Name: senderName, Address: s.fromAddress})
	message.ToMailAddress(&netmail.Address{Address: address})
	message.Subject(collapseWhitespace(data.Subject))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	htmlBody, err := formatHTMLBody(data)
	if err != nil {
		return nil, fmt.Errorf("render HTML body: %w", err)
	}
	message.SetBodyString(gomail.TypeTextPlain, formatTextBody(data))
	message.AddAlternativeString(gomail.TypeTextHTML, htmlBody)
	return message, nil
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
