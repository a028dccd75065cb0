package access

import "time"

// StartOfDay returns the instant at which the calendar date begins in the facility's time zone.
func (a Actor) StartOfDay(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, GetLocation(a.TimeZone))
}
