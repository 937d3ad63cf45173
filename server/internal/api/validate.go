package api

import (
	"errors"
	"fmt"
	"net/mail"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
)

var fieldValidator = newFieldValidator()

var formatDescriptions = map[string]string{
	"uuid":      "a UUID",
	"lowercase": "lower case",
	"datetime":  "a date as YYYY-MM-DD",
	"hexcolor":  "a colour as #rrggbb",
	"sha256":    "a lower-case hex SHA-256",
	"number":    "digits only",
	"mailbox":   "an email address",
}

// IsUUID reports whether value is a UUID in the canonical lower-case form.
func IsUUID(value string) bool {
	return fieldValidator.Var(value, "uuid,lowercase") == nil
}

// NormalizeEmail returns the form of an address that identifies its account.
func NormalizeEmail(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

func newFieldValidator() *validator.Validate {
	validate := validator.New()
	err := errors.Join(
		validate.RegisterValidation("maxbytes", func(field validator.FieldLevel) bool {
			limit, err := strconv.Atoi(field.Param())
			return err == nil && field.Field().Len() <= limit
		}),
		validate.RegisterValidation("mailbox", func(field validator.FieldLevel) bool {
			address := NormalizeEmail(field.Field().String())
			// The comparison excludes display names and quoting, which would give one mailbox
			// several accounts and rate limits.
			parsed, err := mail.ParseAddress(address)
			return err == nil && parsed.Address == address && validate.Var(address, "email") == nil
		}),
	)
	if err != nil {
		panic(err)
	}
	return validate
}

func validateValue(value any, rules string) error {
	switch value := value.(type) {
	case time.Time:
		year := value.UTC().Year()
		if year < 1 || year > 9999 || !value.Truncate(time.Millisecond).Equal(value) {
			return errors.New("must be in whole milliseconds, in the years 1 to 9999")
		}
		return nil
	case string:
		// PostgreSQL's text type cannot store U+0000.
		if strings.ContainsRune(value, 0) {
			return errors.New("must not contain U+0000")
		}
	}
	err := fieldValidator.Var(value, rules)
	if failures, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return fmt.Errorf("must be %s", describeRule(failures[0]))
	}
	return err
}

func describeRule(failure validator.FieldError) string {
	bound := failure.Param()
	if failure.Kind() == reflect.String {
		bound += " code points long"
	}
	switch failure.Tag() {
	case "min":
		return "at least " + bound
	case "max":
		return "at most " + bound
	case "len":
		return bound
	case "maxbytes":
		return "at most " + failure.Param() + " bytes long"
	case "oneof":
		return "one of " + strings.ReplaceAll(failure.Param(), " ", ", ")
	default:
		return formatDescriptions[failure.Tag()]
	}
}
