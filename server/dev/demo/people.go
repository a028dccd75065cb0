package demo

import (
	"time"

	"selasar.id/server/api"
)

type person struct {
	name     string
	sex      api.Sex
	ageYears int
	// allergy is empty for a patient with no known allergies.
	allergy string
	visits  []visitPlan
}

type visitPlan struct {
	unitKind  api.UnitKind
	bedIndex  int
	openedAgo time.Duration
	// duration is zero for a visit that is still active.
	duration  time.Duration
	condition condition
	readings  []reading
}

type reading struct {
	takenAgo          time.Duration
	rr, spo2, sbp, hr int
	tempC             float64
}

const (
	female = api.SexFemale
	male   = api.SexMale
)

func planAdmission(bedIndex int, openedAgo time.Duration, condition condition, readings ...reading) visitPlan {
	return visitPlan{unitKind: api.UnitKindInpatient, bedIndex: bedIndex, openedAgo: openedAgo, condition: condition, readings: readings}
}

func planActiveVisit(unitKind api.UnitKind, openedAgo time.Duration, condition condition, readings ...reading) visitPlan {
	return visitPlan{unitKind: unitKind, openedAgo: openedAgo, condition: condition, readings: readings}
}

func planPastVisit(unitKind api.UnitKind, openedAgo time.Duration, condition condition) visitPlan {
	readings := []reading{{openedAgo - 5*time.Minute, 16, 98, 132, 78, 36.7}}
	return visitPlan{unitKind: unitKind, openedAgo: openedAgo, duration: 50 * time.Minute, condition: condition, readings: readings}
}

// planReviews returns visitCount outpatient visits at intervals of 91 days, oldest first.
func planReviews(visitCount int, latestAgo time.Duration, condition condition) []visitPlan {
	var plans []visitPlan
	for index := visitCount - 1; index >= 0; index-- {
		plans = append(plans, planPastVisit(api.UnitKindOutpatient, latestAgo+time.Duration(index)*91*day, condition))
	}
	return plans
}

// planStableReadings returns four normal readings, four hours apart.
func planStableReadings(latestAgo time.Duration) []reading {
	return []reading{
		{latestAgo + 12*time.Hour, 19, 97, 118, 94, 38.2},
		{latestAgo + 8*time.Hour, 18, 98, 122, 92, 37.8},
		{latestAgo + 4*time.Hour, 18, 97, 116, 86, 37.4},
		{latestAgo, 16, 98, 120, 80, 36.9},
	}
}

var featuredPeople = []person{
	{"Siti Rahmawati", female, 58, "Penicillin", append(planReviews(12, 57*day, diabetes),
		planPastVisit(api.UnitKindEmergency, 31*day, forearmWound),
		planAdmission(9, 54*time.Hour, pneumonia,
			reading{53 * time.Hour, 20, 96, 134, 98, 38.4}, reading{45 * time.Hour, 20, 97, 132, 96, 38.0},
			reading{37 * time.Hour, 18, 97, 128, 88, 37.6}, reading{29 * time.Hour, 18, 97, 130, 90, 37.3},
			reading{21 * time.Hour, 18, 97, 130, 92, 37.2}, reading{17 * time.Hour, 18, 97, 128, 94, 37.4},
			reading{13 * time.Hour, 20, 96, 124, 92, 37.6}, reading{9 * time.Hour, 19, 97, 118, 96, 38.1},
			reading{5 * time.Hour, 20, 96, 120, 98, 38.3}, reading{time.Hour, 22, 95, 112, 104, 38.2},
			reading{4 * time.Minute, 26, 95, 105, 115, 38.5}))},
	{"Made Wirawan", male, 71, "", append(planReviews(4, 40*day, hypertension),
		planAdmission(0, 30*time.Hour, heartFailure,
			reading{9 * time.Hour, 20, 95, 138, 96, 36.6}, reading{5 * time.Hour, 21, 95, 126, 98, 36.5},
			reading{80 * time.Minute, 22, 94, 108, 102, 36.7}))},
	{"Yohanes Tambunan", male, 34, "Sulfa", []visitPlan{planAdmission(12, 20*time.Hour, dengue,
		reading{8 * time.Hour, 18, 98, 112, 88, 38.6}, reading{4 * time.Hour, 18, 98, 104, 90, 37.9}, reading{15 * time.Minute, 18, 98, 88, 90, 37.1})}},
	{"Nur'aini", female, 45, "", append(planReviews(3, 80*day, diabetes), planAdmission(5, 28*time.Hour, diabetes,
		reading{5 * time.Hour, 21, 96, 108, 96, 37.4}, reading{time.Hour, 18, 97, 110, 94, 37.0}))},
	{"Agus Salim", male, 52, "", []visitPlan{{
		unitKind: api.UnitKindInpatient, bedIndex: 4, openedAgo: 3 * day, duration: 3*day - time.Hour,
		condition: appendicitis, readings: planStableReadings(5 * time.Hour),
	}}},
	{"Kartini", female, 66, "", []visitPlan{planAdmission(17, 12*time.Minute, condition{})}},
	{"Agus Halim", male, 49, "", []visitPlan{planAdmission(6, 2*day, typhoid, planStableReadings(2*time.Hour)...)}},
	{"Raden Roro Ayu Kusumaningtyas Prawirodirdjo Notonegoro Putri", female, 77, "Aspirin", []visitPlan{planAdmission(2, 4*day, heartFailure, planStableReadings(3*time.Hour)...)}},
	{"Bambang Sutrisno", male, 63, "", []visitPlan{planAdmission(1, 2*day, typhoid, planStableReadings(90*time.Minute)...)}},
	{"Fitri Handayani", female, 27, "", []visitPlan{planAdmission(10, 26*time.Hour, dengue, planStableReadings(40*time.Minute)...)}},
	{"Teuku Iskandar", male, 41, "", []visitPlan{planAdmission(13, 22*time.Hour, gastroenteritis, planStableReadings(6*time.Hour)...)}},
	{"Bintang Pratama", male, 7, "", []visitPlan{planAdmission(20, 9*time.Hour, gastroenteritis, reading{2 * time.Hour, 24, 98, 100, 108, 37.8})}},
	{"Joko Prasetyo", male, 38, "", []visitPlan{planActiveVisit(api.UnitKindEmergency, 50*time.Minute, forearmWound, reading{45 * time.Minute, 18, 99, 136, 96, 36.8})}},
	{"Maria Wenda", female, 31, "", []visitPlan{planActiveVisit(api.UnitKindEmergency, 2*time.Hour, gastroenteritis, reading{110 * time.Minute, 20, 98, 104, 104, 37.9})}},
	{"Moch. Rizky Ramadhan", male, 22, "", []visitPlan{planActiveVisit(api.UnitKindEmergency, 6*time.Minute, condition{})}},
	{"Budi Santoso", male, 55, "", planReviews(5, 70*time.Minute, hypertension)},
	{"Putri Lestari", female, 29, "", planReviews(1, 120*day, commonCold)},
	{"Sri Wahyuni", female, 61, "", append(planReviews(6, 90*day, diabetes), planActiveVisit(api.UnitKindOutpatient, 45*time.Minute, diabetes, reading{40 * time.Minute, 16, 98, 142, 76, 36.6}))},
	{"Andi Mappaseng", male, 44, "Ibuprofen", []visitPlan{planActiveVisit(api.UnitKindOutpatient, 35*time.Minute, dyspepsia, reading{30 * time.Minute, 15, 99, 124, 72, 36.5})}},
	{"Lilis Suryani", female, 36, "", []visitPlan{planActiveVisit(api.UnitKindOutpatient, 22*time.Minute, condition{})}},
	{"Hasan Basri", male, 68, "", append(planReviews(2, 60*day, hypertension), planActiveVisit(api.UnitKindOutpatient, 14*time.Minute, condition{}))},
	{"Ni Luh Ariani", female, 19, "", []visitPlan{planActiveVisit(api.UnitKindOutpatient, 3*time.Minute, condition{})}},
}

// formerPatientNames alternates between women and men.
var formerPatientNames = []string{
	"Wulan Sari", "Eko Purnomo", "Ratna Dewanti", "Muhammad Ilham", "Yuliana Lede", "Slamet", "Intan Permata", "Dedi Mulyana",
	"Siti Aminah", "Rudi Hartanto", "Endang Susilowati", "Ketut Suardana", "Mega Oktaviani", "Ahmad Fauzi", "Tuti Alawiah",
	"Parlindungan Siregar", "Cut Meurah Intan", "Wahyu Setiawan", "Sumiati", "Frans Kambu", "Indah Puspita", "Asep Saepudin",
	"Nurul Hidayah", "Gunawan Tanoto", "Desi Marlina", "La Ode Rahman", "Ayu Wandira", "Sugeng Riyadi", "Grace Manoppo",
	"Zainal Abidin", "Halimah", "Yusuf Maulana", "Rosa Br. Ginting", "Imam Syafi'i", "Lina Marlina", "Taufik Hidayatullah",
	"Dian Novita", "Supriyadi",
}

func listFormerPatients() []person {
	conditions := []condition{commonCold, hypertension, dyspepsia, gastroenteritis, diabetes}
	people := make([]person, len(formerPatientNames))
	for index, name := range formerPatientNames {
		people[index] = person{
			name: name, sex: []api.Sex{female, male}[index%2], ageYears: 20 + index*13%55,
			visits: planReviews(1+index%2, time.Duration(2+index*5)*day, conditions[index%len(conditions)]),
		}
	}
	return people
}
