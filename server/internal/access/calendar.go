package access

import (
	"time"

	"selasar.id/server/api"
)

var locations = map[api.TimeZone]*time.Location{
	api.TimeZoneWIB:  time.FixedZone("WIB", 7*60*60),
	api.TimeZoneWITA: time.FixedZone("WITA", 8*60*60),
	api.TimeZoneWIT:  time.FixedZone("WIT", 9*60*60),
}

// GetLocation returns the fixed offset of timeZone. Indonesia has no daylight saving time.
func GetLocation(timeZone api.TimeZone) *time.Location {
	return locations[timeZone]
}

// LocalDate returns the facility's calendar date at instant, as midnight UTC, the form in which dates are stored.
func (a Actor) LocalDate(instant time.Time) time.Time {
	year, month, day := instant.In(GetLocation(a.TimeZone)).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// StartOfDay returns the instant at which the calendar date begins in the facility's time zone.
func (a Actor) StartOfDay(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, GetLocation(a.TimeZone))
}
