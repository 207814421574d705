// Package mail composes, queues and sends the server's e-mail.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"tourmile/server/internal/config"
)

// sendTimeout is short because the first attempt to send a sign-in code runs inside the request.
const sendTimeout = 5 * time.Second

// ErrRecipientRefused means that the SMTP server refused the address permanently. Any other failure is worth a retry.
var ErrRecipientRefused = errors.New("recipient refused")

// Message is a plain-text e-mail. Plain text keeps names and places from being read as markup.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender sends messages through the configured SMTP server.
type Sender struct {
	Settings config.SMTP
}

// Send delivers message over a new connection.
func (s Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := outgoing.From(s.Settings.From); err != nil {
		return fmt.Errorf("set MAIL_FROM: %w", err)
	}
	if err := outgoing.To(message.Recipient); err != nil {
		return errors.Join(ErrRecipientRefused, err)
	}
	outgoing.Subject(strings.Join(strings.Fields(message.Subject), " "))
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Settings.Host, s.buildOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err = client.DialAndSendWithContext(ctx, outgoing)
	if outgoing.IsDelivered() {
		// A failure to close the connection afterwards must not cause a second copy.
		return nil
	}
	if sendErr, isSendErr := errors.AsType[*gomail.SendError](err); isSendErr && sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
		return errors.Join(ErrRecipientRefused, err)
	}
	return err
}

func (s Sender) buildOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout), gomail.WithPort(s.Settings.Port)}
	switch s.Settings.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.Settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Settings.Username),
			gomail.WithPassword(s.Settings.Password))
	}
	return options
}
