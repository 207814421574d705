package model

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Hosts lack legacy names that phones report, such as Asia/Calcutta.
)

var locationCache sync.Map

// LoadLocation returns the IANA time zone called name. It caches the result, since every request needs one.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locationCache.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("%q is not an IANA time zone", name)
	}
	location, err := time.LoadLocation(name)
	if err == nil {
		locationCache.Store(name, location)
	}
	return location, err
}
