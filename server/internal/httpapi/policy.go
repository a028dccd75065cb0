package httpapi

import (
	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
)

type accessLevel int

const (
	// levelMember requires an active membership with one of the policy's roles. It is the zero value,
	// so an operation that is missing from the table, and thus has no roles, is denied to everyone.
	levelMember accessLevel = iota
	// levelSignedIn requires a session. The service checks that the resource belongs to the user.
	levelSignedIn
	levelPublic
)

type policy struct {
	level accessLevel
	roles []api.Role
	// modules lists the modules of which at least one must be enabled. It is empty for an operation that is always on.
	modules []api.Module
}

var (
	public   = policy{level: levelPublic}
	signedIn = policy{level: levelSignedIn}

	allMembers          = allowRoles(api.RoleDoctor, api.RoleNurse, api.RoleClerk, api.RolePharmacist, api.RoleLabStaff, api.RoleCashier, api.RoleAdmin)
	clinicians          = allowRoles(api.RoleDoctor, api.RoleNurse)
	cliniciansAndClerks = allowRoles(api.RoleDoctor, api.RoleNurse, api.RoleClerk)
	doctors             = allowRoles(api.RoleDoctor)
	clerks              = allowRoles(api.RoleClerk)
	admins              = allowRoles(api.RoleAdmin)

	orderModules    = []api.Module{api.ModuleLaboratory, api.ModuleRadiology}
	orderReaders    = allowRoles(api.RoleDoctor, api.RoleNurse, api.RoleLabStaff)
	orderPerformers = allowRoles(api.RoleLabStaff).requireModule(orderModules...)

	pharmacists       = allowRoles(api.RolePharmacist).requireModule(api.ModulePharmacy)
	transferReceivers = allowRoles(api.RolePharmacist, api.RoleNurse).requireModule(api.ModulePharmacy)

	billingCashiers = allowRoles(api.RoleCashier).requireModule(api.ModuleBilling)
	billingAdmins   = admins.requireModule(api.ModuleBilling)

	insuranceStaff    = allowRoles(api.RoleClerk, api.RoleCashier).requireModule(api.ModuleInsurance)
	insuranceCashiers = allowRoles(api.RoleCashier).requireModule(api.ModuleInsurance)
	insuranceAdmins   = admins.requireModule(api.ModuleInsurance)

	syncStaff      = allowRoles(api.RoleAdmin, api.RoleClerk).requireModule(api.ModuleNationalSync, api.ModuleInsurance)
	nationalAdmins = admins.requireModule(api.ModuleNationalSync)

	accountLinkers = allowRoles(api.RoleDoctor, api.RoleClerk).requireModule(api.ModuleTelemedicine)
	consultDoctors = doctors.requireModule(api.ModuleTelemedicine)
)

// policies maps every operationId of openapi.yaml to who may call it.
var policies = map[string]policy{
	// Session
	"getHealth":         public,
	"requestSignInCode": public,
	"verifySignInCode":  public,
	"getSession":        signedIn,
	"selectFacility":    signedIn,
	"signOut":           signedIn,

	// Facility
	"createFacility": signedIn,
	"getHome":        allMembers,
	"listUnits":      allMembers,
	"listBeds":       allowRoles(api.RoleDoctor, api.RoleNurse, api.RoleClerk, api.RoleAdmin),
	"listDoctors":    cliniciansAndClerks,

	// Patients and visits
	"listPatients":  cliniciansAndClerks,
	"getPatient":    cliniciansAndClerks,
	"createPatient": clerks,
	"createVisit":   clerks,
	"finishVisit":   doctors,

	// Chart
	"getPatientHistory":       clinicians,
	"getVisitRecord":          clinicians,
	"recordChartOpen":         cliniciansAndClerks,
	"addAllergy":              clinicians,
	"removeAllergy":           allowRoles(api.RoleDoctor, api.RoleNurse, api.RolePharmacist),
	"confirmNoKnownAllergies": clinicians,

	// Vitals and alerts
	"recordVitals":   clinicians,
	"voidVitals":     clinicians,
	"listVitals":     clinicians,
	"setSpo2Scale":   doctors,
	"listAlerts":     clinicians,
	"respondToAlert": clinicians,

	// Encounters
	"saveEncounter":       clinicians,
	"discardEncounter":    clinicians,
	"signEncounter":       clinicians,
	"listEncounterDrafts": clinicians,

	// Code lists
	"searchCodes":         allowRoles(api.RoleDoctor, api.RoleAdmin),
	"searchPatientRecord": clinicians,

	// Price list, orders and results
	"listPriceListEntries": admins,
	"savePriceListEntry":   admins,
	"removePriceListEntry": admins,
	"loadStarterTests":     admins.requireModule(orderModules...),
	"listOrderableTests":   doctors.requireModule(orderModules...),
	"createOrders":         doctors.requireModule(orderModules...),
	"listOrders":           orderReaders.requireModule(orderModules...),
	"startOrder":           orderPerformers,
	"rejectOrder":          orderPerformers,
	"recordResult":         orderPerformers,
	"uploadOrderImage":     orderPerformers,
	// What was ordered stays part of the chart after its module is switched off.
	"getOrder":          orderReaders,
	"getOrderImage":     orderReaders,
	"listPatientOrders": clinicians,
	"cancelOrder":       doctors,
	"reviewResults":     doctors,

	// Administration
	"getFacilitySetup": admins,
	"updateFacility":   admins,
	"setModuleEnabled": admins,
	"createUnit":       admins,
	"updateUnit":       admins,
	"deleteUnit":       admins,
	"createBeds":       admins,
	"updateBed":        admins,
	"deleteBed":        admins,
	"listMembers":      admins,
	"inviteMember":     admins,
	"updateMember":     admins,
	"listAuditEntries": admins,

	// Registration desk
	"createUnidentifiedPatient": clerks,
	"updatePatient":             clerks,
	"mergePatients":             clerks,
	"undoPatientMerge":          clerks,
	"cancelVisit":               clerks,
	"listVisits":                clerks,
	"getRegistration":           cliniciansAndClerks,
	"moveVisit":                 cliniciansAndClerks,

	// Pharmacy
	"submitPrescription":        doctors,
	"savePrescriptionDraft":     doctors,
	"discardPrescriptionDraft":  doctors,
	"cancelPrescription":        doctors,
	"getPrescription":           allowRoles(api.RoleDoctor, api.RoleNurse, api.RolePharmacist),
	"listPrescriptions":         pharmacists,
	"getDispensing":             pharmacists,
	"dispensePrescription":      pharmacists,
	"returnPrescription":        pharmacists,
	"recordOutsidePrescription": pharmacists,
	"searchPharmacyPatients":    pharmacists,
	"createPharmacyPatient":     pharmacists,
	"listItems":                 pharmacists,
	"createItem":                pharmacists,
	"updateItem":                pharmacists,
	"getItemStock":              pharmacists,
	"listStockMoves":            pharmacists,
	"listStock":                 pharmacists,
	"adjustStock":               pharmacists,
	"listGoodsReceipts":         pharmacists,
	"createGoodsReceipt":        pharmacists,
	"sendTransfer":              pharmacists,
	"listTransfers":             transferReceivers,
	"receiveTransfer":           transferReceivers,
	"searchMedicines":           doctors.requireModule(api.ModulePharmacy),
	"listReturnedPrescriptions": doctors.requireModule(api.ModulePharmacy),

	// Billing
	"listBills":          billingCashiers,
	"getBill":            billingCashiers,
	"addBillLine":        billingCashiers,
	"priceBillLine":      billingCashiers,
	"voidBillLine":       billingCashiers,
	"issueInvoice":       billingCashiers,
	"payBill":            billingCashiers,
	"getInvoicePage":     public,
	"getBillingSettings": billingAdmins,
	"saveBankAccount":    billingAdmins,
	"getQrisImage":       billingAdmins,
	"uploadQrisImage":    billingAdmins,
	"removeQrisImage":    billingAdmins,
	"listClaims":         insuranceCashiers,
	"exportClaims":       insuranceCashiers,

	// Insurance
	"checkEligibility":         clerks.requireModule(api.ModuleInsurance),
	"getInsuranceSettings":     insuranceAdmins,
	"saveInsuranceCredentials": insuranceAdmins,
	"testInsuranceConnection":  insuranceAdmins,
	"getVisitInsurance":        insuranceStaff,
	"recheckEligibility":       insuranceStaff,
	"setSep":                   insuranceStaff,
	"changePayer":              insuranceStaff,

	// National platform and sync jobs
	"listSyncJobs":              syncStaff,
	"listSyncVisits":            syncStaff,
	"retrySyncJob":              syncStaff,
	"retryAllSyncJobs":          syncStaff,
	"getNationalSettings":       nationalAdmins,
	"saveNationalCredentials":   nationalAdmins,
	"deleteNationalCredentials": nationalAdmins,
	"testNationalConnection":    nationalAdmins,
	"setClinicianNationalId":    nationalAdmins,

	// Teleconsultation
	"getPatientAccount":       accountLinkers,
	"createAccountLink":       accountLinkers,
	"removeAccountLink":       accountLinkers,
	"listConsults":            consultDoctors,
	"listBookedSlots":         consultDoctors,
	"bookConsult":             consultDoctors,
	"moveConsult":             consultDoctors,
	"cancelConsult":           consultDoctors,
	"markConsultNoShow":       consultDoctors,
	"startConsult":            consultDoctors,
	"endConsult":              consultDoctors,
	"listMyConsults":          signedIn,
	"getConsultRoom":          signedIn,
	"listConsultMessages":     signedIn,
	"sendConsultMessage":      signedIn,
	"uploadConsultAttachment": signedIn,
	"getConsultAttachment":    signedIn,

	// AI assistance
	"draftSoapNote":    clinicians.requireModule(api.ModuleAi),
	"summarizeHistory": clinicians.requireModule(api.ModuleAi),
}

var errNoMembership = apperr.New(apperr.KindForbidden, "noMembership", "the token is not scoped to an active membership")

func allowRoles(roles ...api.Role) policy {
	return policy{roles: roles}
}

func (p policy) requireModule(modules ...api.Module) policy {
	p.modules = modules
	return p
}

func (p policy) authorize(actor access.Actor) error {
	switch {
	case p.level != levelMember:
		return nil
	case actor.FacilityID == uuid.Nil:
		return errNoMembership
	case !actor.HasRole(p.roles...):
		return apperr.ErrForbidden
	case len(p.modules) > 0 && !actor.HasModule(p.modules...):
		return apperr.ErrModuleDisabled
	default:
		return nil
	}
}
