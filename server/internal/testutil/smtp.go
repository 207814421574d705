package testutil

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"regexp"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/config"
	"tourmile/server/internal/mail"
)

// Replies to RCPT TO.
const (
	SMTPAccept           = "250 OK"
	SMTPTemporaryFailure = "451 Try again later"
	SMTPUnknownMailbox   = "550 No such mailbox"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Inbox is an SMTP server on loopback that records the messages it receives.
type Inbox struct {
	Recording[mail.Message]
	t              testing.TB
	recipientReply atomic.Value
}

func startInbox(t testing.TB) (*Inbox, config.SMTP) {
	inbox := &Inbox{t: t}
	inbox.SetRecipientReply(SMTPAccept)
	listener := listenOnLoopback(t)
	go acceptConnections(listener, inbox.serve)
	return inbox, config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: config.TLSNone, From: "Tourmile <mail@example.com>",
	}
}

// SetRecipientReply sets the reply to RCPT TO.
func (i *Inbox) SetRecipientReply(reply string) { i.recipientReply.Store(reply) }

// GetLastCode returns the sign-in code in the newest message.
func (i *Inbox) GetLastCode() string {
	i.t.Helper()
	messages := i.List()
	require.NotEmpty(i.t, messages)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

func (i *Inbox) serve(connection net.Conn) {
	client := textproto.NewConn(connection)
	for reply := "220 Ready"; client.PrintfLine("%s", reply) == nil; {
		line, err := client.ReadLine()
		if err != nil {
			return
		}
		switch command, _, _ := strings.Cut(line, " "); command {
		case "RCPT":
			reply = i.recipientReply.Load().(string)
		case "DATA":
			assert.NoError(i.t, client.PrintfLine("354 Send the message"))
			assert.NoError(i.t, i.receive(client.DotReader()))
			reply = SMTPAccept
		case "QUIT":
			reply = "221 Closing"
		default:
			reply = SMTPAccept
		}
	}
}

func (i *Inbox) receive(data io.Reader) error {
	message, err := netmail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	i.Add(mail.Message{Recipient: strings.Trim(message.Header.Get("To"), "<>"), Subject: subject, Body: string(body)})
	return err
}
