// Package codegen generates the server's types and route interface from api/openapi.yaml.
// It is a separate module so that the generator's dependencies do not constrain the server's.
package codegen

//go:generate go tool oapi-codegen -config types.yaml ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config routes.yaml ../../api/openapi.yaml
