package media

import (
	"errors"
	"io"
	"net/http"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// PhotoForm describes the multipart body of POST /media in the OpenAPI document.
type PhotoForm struct {
	File     string    `json:"file" format:"binary" maxLength:"1048576" doc:"A JPEG image"`
	TripID   uuid.UUID `json:"trip_id" format:"uuid"`
	ClientID uuid.UUID `json:"client_id" format:"uuid" doc:"The client_id of the entry"`
}

// RegisterRoutes adds the operations on photos.
func RegisterRoutes(router *httpapi.Router, service Service) {
	upload := router.RegisterFiberRoute(httpapi.Operation{
		ID: "uploadPhoto", Method: http.MethodPost, Path: "/media", Access: httpapi.AnyMember,
		Summary: "Attach a photo to an entry",
	}, func(c fiber.Ctx, actor model.Actor) error {
		form, err := readUpload(c)
		if err != nil {
			return err
		}
		response, err := httpapi.RespondCreated(service.Attach(c.Context(), actor, form))
		if err != nil {
			return err
		}
		return c.Status(response.Status).JSON(response.Body)
	})
	upload.RequestBody = &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{
		fiber.MIMEMultipartForm: {Schema: router.DescribeType(reflect.TypeFor[PhotoForm]())},
	}}
	photo := map[string]*huma.MediaType{fiber.MIMEApplicationJSON: {Schema: router.DescribeType(reflect.TypeFor[Photo]())}}
	upload.Responses["201"] = &huma.Response{Description: "Created", Content: photo}
	upload.Responses["200"] = &huma.Response{Description: "The entry already has its photo", Content: photo}

	download := router.RegisterFiberRoute(httpapi.Operation{
		ID: "getPhoto", Method: http.MethodGet, Path: "/media/{key}", Access: httpapi.AnyMember,
		Summary: "Get a photo", ContentType: photoContentType,
	}, func(c fiber.Ctx, actor model.Actor) error {
		content, err := service.Read(c.Context(), actor, c.Params("key"))
		if err != nil {
			return err
		}
		c.Set(fiber.HeaderContentType, photoContentType)
		c.Set(fiber.HeaderCacheControl, "private, max-age=31536000, immutable")
		c.Vary(fiber.HeaderAuthorization)
		return c.Send(content)
	})
	download.Parameters = []*huma.Param{{Name: "key", In: "path", Required: true, Schema: &huma.Schema{Type: huma.TypeString}}}
}

func readUpload(c fiber.Ctx) (upload Upload, err error) {
	header, err := c.FormFile("file")
	if err != nil {
		return upload, apierror.NewFieldProblem("file", "is required, as a file part of a multipart form")
	}
	if header.Size > MaxPhotoBytes {
		return upload, apierror.TooLarge.New("file has %d bytes; the limit is %d", header.Size, MaxPhotoBytes).WithField("file")
	}
	if upload.TripID, err = uuid.Parse(c.FormValue("trip_id")); err != nil {
		return upload, apierror.NewFieldProblem("trip_id", "must be a UUID")
	}
	if upload.ClientID, err = uuid.Parse(c.FormValue("client_id")); err != nil {
		return upload, apierror.NewFieldProblem("client_id", "must be a UUID")
	}

	file, err := header.Open()
	if err != nil {
		return upload, err
	}
	upload.Content, err = io.ReadAll(file)
	return upload, errors.Join(err, file.Close())
}
