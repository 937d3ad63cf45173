package api

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// Object is a JSON object whose values are not decoded yet.
type Object map[string]jsontext.Value

// Has reports whether the object has the field, with any value.
func (o Object) Has(name string) bool { return o[name] != nil }

// IsNull reports whether the object has the field with the value null.
func (o Object) IsNull(name string) bool { return o[name].Kind() == 'n' }

// Decode parses a JSON object and passes it to DecodeObject.
func Decode[T any](data []byte) (T, error) {
	var object Object
	if err := json.Unmarshal(data, &object); err != nil {
		var zero T
		return zero, DescribeJSONError(err)
	}
	return DecodeObject[T](object)
}

// DecodeObject fills the generated struct T and validates it. A pointer field is optional, and
// accepts null if it has the nullable tag. The error names the first invalid field and its value.
func DecodeObject[T any](object Object) (T, error) {
	var result T
	names := make([]string, 0, len(object))
	for field, target := range reflect.ValueOf(&result).Elem().Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		if !object.Has(name) {
			if target.Kind() != reflect.Pointer {
				return result, fmt.Errorf("%s is required", name)
			}
			continue
		}
		if err := decodeField(object[name], field.Tag, target); err != nil {
			return result, fmt.Errorf("%s %w, got %.80s", name, err, object[name])
		}
		names = append(names, name)
	}
	for name, value := range object {
		if !slices.Contains(names, name) {
			return result, fmt.Errorf("%.80s is not an accepted field, got %.80s", name, value)
		}
	}
	return result, nil
}

func decodeField(value jsontext.Value, tag reflect.StructTag, target reflect.Value) error {
	if value.Kind() == 'n' {
		if tag.Get("nullable") == "" {
			return errors.New("must not be null")
		}
		return nil
	}
	if err := json.Unmarshal(value, target.Addr().Interface()); err != nil {
		return fmt.Errorf("must be %s", describeType(target.Type()))
	}
	return validateValue(reflect.Indirect(target).Interface(), tag.Get("validate"))
}

// UnmarshalJSON applies DecodeObject's checks to each element of expectedRows.
func (r *ExpectedRow) UnmarshalJSON(data []byte) (err error) {
	*r, err = Decode[ExpectedRow](data)
	return err
}

// DescribeJSONError restates a type error of json.Unmarshal in terms of JSON instead of Go types.
func DescribeJSONError(err error) error {
	if mismatch, ok := errors.AsType[*json.SemanticError](err); ok && mismatch.GoType != nil {
		return fmt.Errorf("body%.80s must be %s, got %s",
			mismatch.JSONPointer, describeType(mismatch.GoType), mismatch.JSONKind)
	}
	return fmt.Errorf("body must be valid JSON: %w", err)
}

func describeType(valueType reflect.Type) string {
	if valueType == reflect.TypeFor[time.Time]() {
		return "an RFC 3339 timestamp"
	}
	switch valueType.Kind() {
	case reflect.Pointer:
		return describeType(valueType.Elem())
	case reflect.String:
		return "a string of valid Unicode"
	case reflect.Bool:
		return "a boolean"
	case reflect.Int, reflect.Int32, reflect.Int64:
		return fmt.Sprintf("a %d-bit integer", valueType.Bits())
	case reflect.Slice:
		return "an array of valid elements"
	default:
		return "an object"
	}
}
