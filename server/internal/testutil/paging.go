package testutil

import (
	"net/http"

	"tourmile/server/internal/database"
)

// ListAllPages follows next_cursor and returns the items of every page. path must have a query string.
func ListAllPages[Item any](client *Client, path string) []Item {
	client.Server.T.Helper()
	page := Decode[database.Page[Item]](client.Get(path), http.StatusOK)
	items := page.Items
	for page.NextCursor != nil {
		page = Decode[database.Page[Item]](client.Get(path+"&cursor="+*page.NextCursor), http.StatusOK)
		items = append(items, page.Items...)
	}
	return items
}
