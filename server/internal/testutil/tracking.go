package testutil

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/media"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// Journey is an organization with one trip in progress, started at StartTime.
type Journey struct {
	Owner  *Client
	Driver *Client
	Trip   trip.Trip
}

// StartJourney creates an organization and starts a trip in it.
func (s *Server) StartJourney() Journey {
	s.T.Helper()
	owner := s.CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	return Journey{Owner: owner, Driver: driver, Trip: driver.StartTrip(owner.CreateScheduledTrip(driver).ID)}
}

// BuildPing returns a ping at latitude lat, recorded offset after StartTime.
func BuildPing(lat float64, offset time.Duration) Object {
	return Object{"lat": lat, "lng": 75.8, "recorded_at": StartTime.Add(offset)}
}

// PostPings sends a batch of pings.
func (c *Client) PostPings(tripID uuid.UUID, pings ...Object) *Response {
	return c.Post(fmt.Sprintf("/trips/%s/pings", tripID), Object{"pings": pings})
}

// BuildJPEG returns a small black image.
func (s *Server) BuildJPEG() []byte {
	var content bytes.Buffer
	require.NoError(s.T, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return content.Bytes()
}

// PostPhoto uploads content as the photo of entry.
func (c *Client) PostPhoto(entry trip.Entry, content []byte) *Response {
	t := c.Server.T
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("trip_id", entry.TripID.String()))
	require.NoError(t, form.WriteField("client_id", entry.ClientID.String()))
	file, err := form.CreateFormFile("file", "../photo.jpg")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

// AddPhoto attaches a photo to entry and returns its key.
func (c *Client) AddPhoto(entry trip.Entry) string {
	c.Server.T.Helper()
	return Decode[media.Photo](c.PostPhoto(entry, c.Server.BuildJPEG()), http.StatusCreated).PhotoKey
}
