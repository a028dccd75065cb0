// Package localtime formats times for the emails and pages that patients read.
package localtime

import (
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
)

var monthAbbreviations = map[api.Language][12]string{
	api.LanguageEn: {"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},
	api.LanguageID: {"Jan", "Feb", "Mar", "Apr", "Mei", "Jun", "Jul", "Agu", "Sep", "Okt", "Nov", "Des"},
}

// Format returns instant in timeZone and language, such as "2 Mei 2027, 14:30 WIB".
func Format(instant time.Time, timeZone api.TimeZone, language api.Language) string {
	local := instant.In(access.GetLocation(timeZone))
	return fmt.Sprintf("%d %s %s", local.Day(), monthAbbreviations[language][local.Month()-1], local.Format("2006, 15:04 MST"))
}
