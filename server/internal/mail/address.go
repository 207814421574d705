package mail

import (
	netmail "net/mail"
	"strings"

	"tourmile/server/internal/apierror"
)

// NormalizeAddress returns text trimmed and in lower case, or a 422 for the field "email".
func NormalizeAddress(text string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(text))
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") {
		return "", apierror.NewFieldProblem("email", "must be an e-mail address, such as name@example.com")
	}
	return address, nil
}
