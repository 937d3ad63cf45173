package testserver

import (
	"encoding/json"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	contract "daybinder/server/api"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, routers.Router) {
	document, err := openapi3.NewLoader().LoadFromData(contract.Document)
	if err != nil {
		panic(err)
	}
	router, err := legacy.NewRouter(document) // Also validates the document.
	if err != nil {
		panic(err)
	}
	return document, router
})

// ValidateSchema checks JSON against a named schema of the contract.
func ValidateSchema(schemaName string, data []byte) error {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return err
	}
	document, _ := loadContract()
	return document.Components.Schemas[schemaName].Value.VisitJSON(value)
}

func validateResponse(request *http.Request, response Response) error {
	if request.Method == http.MethodOptions {
		return nil
	}
	_, router := loadContract()
	route, _, err := router.FindRoute(request)
	if err != nil {
		return ValidateSchema("ErrorResponse", response.Body)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
