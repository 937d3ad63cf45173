package replication

import (
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/merge"
	"daybinder/server/internal/model"
)

// The limits of one push.
const (
	MaxPushBytes     = 16 << 20
	MaxPushMutations = 500
)

// Entry is one element of a push. Mutation is valid only if Err is nil.
type Entry struct {
	MutationID string
	Mutation   merge.Mutation
	Err        error
}

// rawMutation is api.Mutation before the type of its payload is known.
type rawMutation struct {
	MutationID string     `json:"mutationId"`
	Entity     api.Entity `json:"entity"`
	ID         string     `json:"id"`
	Op         string     `json:"op"`
	Payload    api.Object `json:"payload"`
}

type payloadDecoder func(payload api.Object) (any, error)

var payloadDecoders = map[api.Entity]map[string]payloadDecoder{
	api.EntityTab: {
		"create": decodePayload[api.TabCreate],
		"update": decodePayload[api.TabUpdate],
		"purge":  decodePayload[api.Purge],
	},
	api.EntityPage: {
		"create": decodePayload[api.PageCreate],
		"update": decodePageUpdate,
		"purge":  decodePayload[api.Purge],
	},
	api.EntityTask: {
		"create": decodePayload[api.TaskCreate],
		"update": decodeTaskUpdate,
		"purge":  decodePayload[api.Purge],
	},
	api.EntityAttachment: {
		"create": decodePayload[api.AttachmentCreate],
		"update": decodePayload[api.AttachmentUpdate],
		"purge":  decodePayload[api.Purge],
	},
	api.EntitySketchDoc: {
		"create": decodePayload[api.SketchDocCreate],
	},
}

var coupledTaskFields = [][2]string{{"status", "completedAt"}, {"dueAt", "allDay"}, {"recurRule", "recurInterval"}}

// DecodePush parses the body of a push. It fails only if the request as a whole is malformed or too
// large; an invalid mutation becomes an Entry with Err set.
func DecodePush(body []byte) ([]Entry, error) {
	if err := checkStructure(body); err != nil {
		return nil, err
	}
	var request struct {
		Mutations []rawMutation `json:"mutations"`
	}
	// Invalid text is detected later, field by field, so that it rejects only its own mutation.
	if err := json.Unmarshal(body, &request, jsontext.AllowInvalidUTF8(true)); err != nil {
		return nil, apierr.New(api.ErrorCodeBadRequest, "%v", api.DescribeJSONError(err))
	}
	if request.Mutations == nil {
		return nil, apierr.New(api.ErrorCodeBadRequest, "mutations is required")
	}

	entries := make([]Entry, len(request.Mutations))
	for index, raw := range request.Mutations {
		mutation, err := decodeMutation(raw)
		// The response repeats the id, which is of any length if it is invalid.
		entries[index] = Entry{MutationID: fmt.Sprintf("%.80s", raw.MutationID), Mutation: mutation, Err: err}
	}
	return entries, nil
}

func decodeMutation(raw rawMutation) (merge.Mutation, error) {
	mutation := merge.Mutation{Key: model.Key{Entity: raw.Entity, ID: raw.ID}}
	decode := payloadDecoders[raw.Entity][raw.Op]
	switch {
	case !api.IsUUID(raw.MutationID):
		return mutation, fmt.Errorf("mutationId must be a lower-case UUID, got %.80q", raw.MutationID)
	case !api.IsUUID(raw.ID):
		return mutation, fmt.Errorf("id must be a lower-case UUID, got %.80q", raw.ID)
	case !raw.Entity.Valid():
		return mutation, fmt.Errorf("entity must be one of tab, page, task, attachment, sketchDoc, got %.80q", raw.Entity)
	case decode == nil:
		return mutation, fmt.Errorf("op must be an operation of %s, got %.80q", raw.Entity, raw.Op)
	}

	payload, err := decode(raw.Payload)
	if err != nil {
		return mutation, fmt.Errorf("payload.%w", err)
	}
	mutation.Payload = payload
	for name := range raw.Payload {
		if raw.Payload.IsNull(name) {
			mutation.NullFields = append(mutation.NullFields, name)
		}
	}
	return mutation, nil
}

func decodePayload[T any](payload api.Object) (any, error) {
	return api.DecodeObject[T](payload)
}

func decodePageUpdate(payload api.Object) (any, error) {
	if payload.Has("bodyJson") || payload.Has("plainText") || payload.Has("baseBodyHash") {
		return api.DecodeObject[api.PageBodyUpdate](payload)
	}
	return api.DecodeObject[api.PageUpdate](payload)
}

func decodeTaskUpdate(payload api.Object) (any, error) {
	for _, pair := range coupledTaskFields {
		if payload.Has(pair[0]) != payload.Has(pair[1]) {
			return nil, fmt.Errorf("%s and %s must be sent together, got only one", pair[0], pair[1])
		}
	}
	return api.DecodeObject[api.TaskUpdate](payload)
}
