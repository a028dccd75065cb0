package fake

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"
)

// Email is a message that the Mailbox received.
type Email struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailbox is an SMTP server on loopback that keeps what it receives.
type Mailbox struct {
	Port int

	listener  net.Listener
	onReceive func(Email)
	mutex     sync.Mutex
	emails    []Email
}

// StartMailbox starts a Mailbox on a free port. It calls onReceive for each message.
func StartMailbox(onReceive func(Email)) (*Mailbox, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{Port: int(listener.Addr().(*net.TCPAddr).AddrPort().Port()), listener: listener, onReceive: onReceive}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{mailbox: mailbox}, nil }))
	go server.Serve(listener) //nolint:errcheck // Serve returns only when Close has closed the listener.
	return mailbox, nil
}

// Close stops accepting connections.
func (m *Mailbox) Close() {
	_ = m.listener.Close()
}

// ListEmails returns the messages sent to recipient, newest first.
func (m *Mailbox) ListEmails(recipient string) []Email {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	emails := []Email{}
	for _, email := range slices.Backward(m.emails) {
		if strings.EqualFold(email.To, recipient) {
			emails = append(emails, email)
		}
	}
	return emails
}

type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	text, err := message.GetParts()[0].GetContent()
	if err != nil {
		return fmt.Errorf("read plain text part: %w", err)
	}
	email := Email{To: s.recipient, Subject: strings.Join(message.GetGenHeader(gomail.HeaderSubject), " "), Text: string(text)}
	s.mailbox.mutex.Lock()
	s.mailbox.emails = append(s.mailbox.emails, email)
	s.mailbox.mutex.Unlock()
	s.mailbox.onReceive(email)
	return nil
}
