openapi: 3.0.3
info:
  title: Selasar API
  version: 0.1.0
  description: |
    A list is `{items, nextCursor}`. A create carries a client-generated `id`: a replay returns the stored record, and
    the same `id` with different content gets 409. An unknown ID and another facility's ID both get 403. A request body
    with an undeclared property gets 400.
security:
  - bearerAuth: []
paths:
  # --- Session ---
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database
      security: []
      responses:
        '204': { description: Healthy }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeInput' } } }
      responses:
        '204': { description: Sent }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a token, scoped to the facility if the user has exactly one
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerificationInput' } } }
      responses:
        '200':
          description: The new session
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    get:
      operationId: getSession
      summary: Get the current session with up-to-date memberships
      responses:
        '200':
          description: The session
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/select-facility:
    post:
      operationId: selectFacility
      summary: Get a token of the same session that is scoped to one facility
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilitySelectionInput' } } }
      responses:
        '200':
          description: The scoped session
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke every token of the session
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Error' }

  # --- Facility ---
  /facilities:
    post:
      operationId: createFacility
      summary: Create a facility with the caller as its admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityInput' } } }
      responses:
        '201':
          description: The facility
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
        default: { $ref: '#/components/responses/Error' }
  /home:
    get:
      operationId: getHome
      summary: Get the caller's membership, and the counts and alerts that their roles may see
      responses:
        '200':
          description: The Home screen's data
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
        default: { $ref: '#/components/responses/Error' }
  /doctors:
    get:
      operationId: listDoctors
      summary: List the active doctors
      responses:
        '200':
          description: All active doctors, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/DoctorList' } } }
        default: { $ref: '#/components/responses/Error' }
  /beds:
    post:
      operationId: createBeds
      summary: Add beds to an inpatient or emergency unit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BedBatchInput' } } }
      responses:
        '201':
          description: All beds of the unit
          content: { application/json: { schema: { $ref: '#/components/schemas/BedList' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listBeds
      summary: List beds with their occupancy
      parameters:
        - { name: unit, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: All beds of the unit, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/BedList' } } }
        default: { $ref: '#/components/responses/Error' }
  /units:
    post:
      operationId: createUnit
      summary: Add a unit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitInput' } } }
      responses:
        '201':
          description: The unit
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listUnits
      summary: List the facility's units
      responses:
        '200':
          description: All units, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitList' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Patients and visits ---
  /patients:
    get:
      operationId: listPatients
      summary: List visits with their patients, or search all patients
      description: |
        Open visits sort sickest first in inpatient and emergency units, and by arrival elsewhere. `search` returns the
        best 20 matches and ignores the other filters. `status=all` lists patients, newest record first.
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { name: unit, in: query, schema: { type: array, maxItems: 100, items: { type: string, format: uuid } } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PatientListFilter' } }
        - { name: mine, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/PatientList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPatient
      summary: Register a patient and assign the next record number
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PatientInput' } } }
      responses:
        '201':
          description: The patient
          content: { application/json: { schema: { $ref: '#/components/schemas/Patient' } } }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: updatePatient
      summary: Replace a patient's demographics
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PatientInput' } } }
      responses:
        '200':
          description: The patient
          content: { application/json: { schema: { $ref: '#/components/schemas/Patient' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getPatient
      summary: Get a patient's demographics (audited)
      responses:
        '200':
          description: The patient
          content: { application/json: { schema: { $ref: '#/components/schemas/Patient' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits:
    get:
      operationId: listVisits
      summary: List the visits opened on one day, latest first
      parameters:
        - { name: date, in: query, description: Defaults to the facility's today, schema: { type: string, format: date } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/VisitStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVisit
      summary: Open a visit with status `registered`
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitInput' } } }
      responses:
        '201':
          description: The visit
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/finish:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: finishVisit
      summary: End care; the visit awaits payment, or closes if billing is off
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FinishVisitInput' } } }
      responses:
        '200':
          description: The visit
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Chart ---
  /patients/{id}/history:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getPatientHistory
      summary: Get the chart (audited)
      description: The first page starts with every visit that is still in care. Each page has up to 10 ended visits.
      parameters:
        - { name: prefetch, in: query, description: Audit as a prefetch, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the chart
          content: { application/json: { schema: { $ref: '#/components/schemas/Chart' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/record:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getVisitRecord
      summary: Get the chart restricted to one visit (audited)
      parameters:
        - { name: export, in: query, description: Audit as an export, schema: { type: boolean } }
      responses:
        '200':
          description: A chart whose only item is the visit
          content: { application/json: { schema: { $ref: '#/components/schemas/Chart' } } }
        default: { $ref: '#/components/responses/Error' }
  /chart-opens:
    post:
      operationId: recordChartOpen
      summary: Audit a chart that was opened from the offline cache
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChartOpenInput' } } }
      responses:
        '204': { description: Recorded }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/allergies:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: addAllergy
      summary: Record an allergy
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AllergyInput' } } }
      responses:
        '201':
          description: The patient's allergies
          content: { application/json: { schema: { $ref: '#/components/schemas/Allergies' } } }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/no-known-allergies:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: confirmNoKnownAllergies
      summary: Record that the patient was asked and has no known allergies
      responses:
        '200':
          description: The patient's allergies
          content: { application/json: { schema: { $ref: '#/components/schemas/Allergies' } } }
        default: { $ref: '#/components/responses/Error' }
  /allergies/{id}/remove:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: removeAllergy
      summary: Take an allergy off the list; its row is kept
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The patient's allergies
          content: { application/json: { schema: { $ref: '#/components/schemas/Allergies' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Vitals and alerts ---
  /vitals:
    post:
      operationId: recordVitals
      summary: Store a reading, score it, and raise or update the visit's alert
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VitalSignInput' } } }
      responses:
        '201':
          description: The reading
          content: { application/json: { schema: { $ref: '#/components/schemas/VitalSign' } } }
        default: { $ref: '#/components/responses/Error' }
  /vitals/{id}/void:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: voidVitals
      summary: Void a wrong reading
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The reading
          content: { application/json: { schema: { $ref: '#/components/schemas/VitalSign' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/vitals:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: listVitals
      summary: List a visit's readings, latest first (audited)
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/VitalSignList' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/spo2-scale:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: setSpo2Scale
      summary: Choose the SpO₂ scale for the visit's next readings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Spo2ScaleInput' } } }
      responses:
        '204': { description: Set }
        default: { $ref: '#/components/responses/Error' }
  /alerts:
    get:
      operationId: listAlerts
      summary: List the open alerts of the caller's units and patients
      responses:
        '200':
          description: All open alerts, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertList' } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}/respond:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: respondToAlert
      summary: Close an alert with what was done
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertResponseInput' } } }
      responses:
        '204': { description: Recorded }
        default: { $ref: '#/components/responses/Error' }

  # --- Encounters ---
  /encounters/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: saveEncounter
      summary: Create or replace the caller's draft
      description: |
        A save applies if the stored draft is at `baseVersion`, or was last written by the same `editSessionId`.
        Otherwise it gets 409 `encounterChanged`, or `encounterSigned`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EncounterInput' } } }
      responses:
        '200':
          description: The stored encounter
          content: { application/json: { schema: { $ref: '#/components/schemas/Encounter' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardEncounter
      summary: Discard the caller's draft
      responses:
        '204': { description: Discarded }
        default: { $ref: '#/components/responses/Error' }
  /encounters/{id}/sign:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: signEncounter
      summary: Sign and lock the version that the author saw
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignatureInput' } } }
      responses:
        '200':
          description: The signed encounter
          content: { application/json: { schema: { $ref: '#/components/schemas/Encounter' } } }
        default: { $ref: '#/components/responses/Error' }
  /encounter-drafts:
    get:
      operationId: listEncounterDrafts
      summary: List the caller's unsigned drafts
      responses:
        '200':
          description: All drafts, oldest first
          content: { application/json: { schema: { $ref: '#/components/schemas/EncounterDraftList' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Code lists ---
  /codes:
    get:
      operationId: searchCodes
      summary: Search ICD-10 or ICD-9-CM by code, words or synonym; without `search`, list the caller's recent codes
      parameters:
        - { name: system, in: query, required: true, schema: { $ref: '#/components/schemas/CodeSystem' } }
        - { name: search, in: query, schema: { type: string, maxLength: 100 }, x-go-type-skip-optional-pointer: true }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The best 30 matches
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeMatchList' } } }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/record-matches:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: searchPatientRecord
      summary: Search a patient's notes, diagnoses, procedures, orders, results and prescriptions (audited)
      parameters:
        - { name: search, in: query, required: true, schema: { type: string, pattern: '\S', maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordMatchList' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Price list, orders and results ---

  # --- Attachments ---

  # --- Administration ---
  /facility:
    get:
      operationId: getFacilitySetup
      summary: Get the facility's settings, subscription and set-up checklist
      responses:
        '200':
          description: The set-up
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilitySetup' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateFacility
      summary: Replace the facility's details
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityDetailsInput' } } }
      responses:
        '200':
          description: The facility
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
        default: { $ref: '#/components/responses/Error' }
  /facility/modules/{module}:
    parameters:
      - { name: module, in: path, required: true, schema: { $ref: '#/components/schemas/Module' } }
    put:
      operationId: setModuleEnabled
      summary: Enable or disable a subscribed module
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModuleInput' } } }
      responses:
        '200':
          description: The facility
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
        default: { $ref: '#/components/responses/Error' }
  /units/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: updateUnit
      summary: Rename, deactivate or reactivate a unit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NameAndActiveInput' } } }
      responses:
        '200':
          description: The unit
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUnit
      summary: Delete a unit that was never used, with its beds
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /beds/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: updateBed
      summary: Rename, deactivate or reactivate a bed
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NameAndActiveInput' } } }
      responses:
        '204': { description: Updated }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteBed
      summary: Delete a bed that was never used
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /members:
    get:
      operationId: listMembers
      summary: List the facility's members
      responses:
        '200':
          description: All members, active ones first, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteMember
      summary: Add a member and email an invitation
      description: Nothing is stored if the email cannot be sent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '201':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: updateMember
      summary: Replace a member's name, roles, units and active flag
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '200':
          description: The member
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List the audit log, latest first
      parameters:
        - { name: mrn, in: query, description: Includes the records merged with it, schema: { type: string, maxLength: 20 } }
        - { name: user, in: query, schema: { type: string, format: uuid } }
        - { name: from, in: query, description: The first local date, schema: { type: string, format: date } }
        - { name: to, in: query, description: The last local date, schema: { type: string, format: date } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Registration desk ---
  /unidentified-patients:
    post:
      operationId: createUnidentifiedPatient
      summary: Register a patient under a generated name and an estimated age
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnidentifiedPatientInput' } } }
      responses:
        '201':
          description: The patient
          content: { application/json: { schema: { $ref: '#/components/schemas/Patient' } } }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/registration:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getRegistration
      summary: Get a patient's demographics, visits and merges (audited)
      responses:
        '200':
          description: The registration
          content: { application/json: { schema: { $ref: '#/components/schemas/Registration' } } }
        default: { $ref: '#/components/responses/Error' }
  /patient-merges:
    post:
      operationId: mergePatients
      summary: Move the visits and allergies of `sourceId` to `targetId`
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PatientMergeInput' } } }
      responses:
        '201':
          description: The surviving record
          content: { application/json: { schema: { $ref: '#/components/schemas/Registration' } } }
        default: { $ref: '#/components/responses/Error' }
  /patient-merges/{id}/undo:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: undoPatientMerge
      summary: Return the moved visits and allergies to their record
      responses:
        '200':
          description: The record that had survived
          content: { application/json: { schema: { $ref: '#/components/schemas/Registration' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/moves:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: moveVisit
      summary: Change the unit, bed or doctor of an active visit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitMoveInput' } } }
      responses:
        '201':
          description: The visit
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/cancel:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: cancelVisit
      summary: Cancel a visit that has no clinical entry
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The visit
          content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Pharmacy ---
  /prescriptions:
    post:
      operationId: submitPrescription
      summary: Submit a prescription, in place of the caller's draft if `id` names one
      description: Gets 409 `allergyUnacknowledged`, with `details.warnings`, unless every allergy warning is acknowledged.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PrescriptionInput' } } }
      responses:
        '201':
          description: The prescription
          content: { application/json: { schema: { $ref: '#/components/schemas/Prescription' } } }
        default: { $ref: '#/components/responses/Error' }
  /prescriptions/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getPrescription
      summary: Get a prescription with its patient (audited)
      parameters:
        - { name: export, in: query, description: Audit as an export, schema: { type: boolean } }
      responses:
        '200':
          description: The prescription
          content: { application/json: { schema: { $ref: '#/components/schemas/PrescriptionDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: savePrescriptionDraft
      summary: Create or replace the caller's draft
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PrescriptionDraftInput' } } }
      responses:
        '200':
          description: The draft, with its allergy warnings
          content: { application/json: { schema: { $ref: '#/components/schemas/Prescription' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardPrescriptionDraft
      summary: Discard the caller's draft
      responses:
        '204': { description: Discarded }
        default: { $ref: '#/components/responses/Error' }
  /prescriptions/{id}/cancel:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: cancelPrescription
      summary: Cancel a submitted or returned prescription
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The prescription
          content: { application/json: { schema: { $ref: '#/components/schemas/Prescription' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Billing ---

  # --- Insurance ---

  # --- National platform and sync jobs ---

  # --- Teleconsultation ---

  # --- AI assistance ---
  /ai/soap-draft:
    post:
      operationId: draftSoapNote
      summary: Get an AI draft of a SOAP note (audited, not stored)
      description: Any failure is 503 `aiUnavailable`, with an `AiFailureReason` in `details.reason`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SoapDraftInput' } } }
      responses:
        '200':
          description: The draft
          content: { application/json: { schema: { $ref: '#/components/schemas/SoapDraft' } } }
        default: { $ref: '#/components/responses/Error' }
  /ai/history-summary:
    post:
      operationId: summarizeHistory
      summary: Get an AI summary of a patient's record (audited, not stored)
      description: Fails as draftSoapNote does.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HistorySummaryInput' } } }
      responses:
        '200':
          description: The summary, which has no points if the record has no entries
          content: { application/json: { schema: { $ref: '#/components/schemas/HistorySummary' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page
      schema: { type: string, maxLength: 300 }
  responses:
    Error:
      description: A refusal or failure
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    # --- Shared ---
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        details: { type: object, additionalProperties: true, description: Values that belong to `code` }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, description: 'A dotted path, such as `diagnoses.0.icd10`' }
        code: { type: string }
        message: { type: string }
    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 500 }
    Language: { type: string, enum: [en, id] }

    # --- Session ---
    SignInCodeInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    VerificationInput:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }
    FacilitySelectionInput:
      type: object
      required: [facilityId]
      properties:
        facilityId: { type: string, format: uuid }
    Session:
      type: object
      required: [token, user, memberships]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        facilityId: { type: string, format: uuid, description: The facility that `token` is scoped to }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    User:
      type: object
      required: [id, email]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
    Membership:
      type: object
      required: [facility, displayName, roles, unitIds]
      properties:
        facility: { $ref: '#/components/schemas/Facility' }
        displayName: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        unitIds: { type: array, items: { type: string, format: uuid }, description: Empty means every unit }
    Role: { type: string, enum: [doctor, nurse, clerk, pharmacist, labStaff, cashier, admin] }

    # --- Facility ---
    Module:
      type: string
      enum:
        - outpatient
        - inpatient
        - emergency
        - laboratory
        - radiology
        - pharmacy
        - billing
        - telemedicine
        - ai
        - insurance
        - nationalSync
    FacilityType: { type: string, enum: [hospital, clinic, pharmacy] }
    TimeZone: { type: string, enum: [WIB, WITA, WIT] }
    FacilityInput:
      type: object
      required: [id, name, type, timeZone, adminName]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 120 }
        type: { $ref: '#/components/schemas/FacilityType' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        adminName: { type: string, pattern: '\S', maxLength: 120 }
    Facility:
      type: object
      required: [id, name, type, timeZone, enabledModules, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/FacilityType' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        address: { type: string }
        nationalOrgId: { type: string }
        insuranceProviderCode: { type: string }
        enabledModules: { type: array, items: { $ref: '#/components/schemas/Module' } }
        createdAt: { type: string, format: date-time }
    UnitKind: { type: string, enum: [outpatient, inpatient, emergency, lab, radiology, pharmacy, cashier, other] }
    Unit:
      type: object
      required: [id, name, kind, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/UnitKind' }
        active: { type: boolean }
    UnitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
    Bed:
      type: object
      required: [id, unitId, name, active, occupied]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean }
        occupied: { type: boolean }
    BedList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bed' } }
    Doctor:
      type: object
      required: [id, name, unitIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unitIds: { type: array, items: { type: string, format: uuid } }
    DoctorList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Doctor' } }
    Home:
      type: object
      required: [membership, units, counts, alerts]
      properties:
        membership: { $ref: '#/components/schemas/Membership' }
        units: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        counts: { $ref: '#/components/schemas/HomeCounts' }
        alerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
    HomeCounts:
      type: object
      description: A count is absent if the caller's roles or the facility's modules exclude it.
      properties:
        myPatients: { type: integer }
        inpatients: { type: integer }
        emergencyPatients: { type: integer }
        outpatients: { type: integer }
        highAlerts: { type: integer }
        vitalsOverdue: { type: integer }
        unsignedDrafts: { type: integer }
        openOrders: { type: integer }
        unreviewedResults: { type: integer }
        visitsToday: { type: integer }
        pendingPrescriptions: { type: integer }
        lowStockItems: { type: integer }
        incomingTransfers: { type: integer }
        openBills: { type: integer }
        failedSyncJobs: { type: integer }
        consultsToday: { type: integer }

    # --- Patients and visits ---
    Sex: { type: string, enum: [female, male, unknown] }
    PatientInput:
      type: object
      required: [id, name, birthDate, sex]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 120 }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        nationalId: { type: string, maxLength: 40, description: '16 digits; spaces, dots and dashes are ignored' }
        insuranceNo: { type: string, maxLength: 40, description: '13 digits; spaces, dots and dashes are ignored' }
        phone: { type: string, maxLength: 30 }
        address: { type: string, maxLength: 300 }
        religion: { $ref: '#/components/schemas/Religion' }
        education: { $ref: '#/components/schemas/Education' }
        maritalStatus: { $ref: '#/components/schemas/MaritalStatus' }
        occupation: { type: string, maxLength: 120 }
        birthDateEstimated: { type: boolean, x-go-type-skip-optional-pointer: true }
        motherId: { type: string, format: uuid, description: The record of a newborn's mother }
        allowDuplicate:
          type: boolean
          description: Without it, a create that resembles other records gets 409 `possibleDuplicate` with `patientIds`
          x-go-type-skip-optional-pointer: true
    Patient:
      type: object
      required: [id, mrn, name, birthDate, sex]
      properties:
        id: { type: string, format: uuid }
        mrn: { type: string }
        name: { type: string }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        nationalId: { type: string }
        insuranceNo: { type: string }
        phone: { type: string }
        address: { type: string }
        religion: { $ref: '#/components/schemas/Religion' }
        education: { $ref: '#/components/schemas/Education' }
        maritalStatus: { $ref: '#/components/schemas/MaritalStatus' }
        occupation: { type: string }
        birthDateEstimated: { type: boolean, x-go-type-skip-optional-pointer: true }
        unidentified: { type: boolean, x-go-type-skip-optional-pointer: true }
        motherId: { type: string, format: uuid }
    PatientIdentity:
      type: object
      required: [id, mrn, name, birthDate, sex]
      properties:
        id: { type: string, format: uuid }
        mrn: { type: string }
        name: { type: string }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        birthDateEstimated: { type: boolean, x-go-type-skip-optional-pointer: true }
    PatientListFilter: { type: string, enum: [open, registered, inCare, awaitingPayment, closed, all] }
    PatientListItem:
      type: object
      required: [patient]
      properties:
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        visit: { $ref: '#/components/schemas/Visit' }
        clinical: { $ref: '#/components/schemas/ClinicalSummary' }
    ClinicalSummary:
      type: object
      description: Sent to doctors and nurses only.
      required: [hasOpenAlert]
      properties:
        latestVitals: { $ref: '#/components/schemas/VitalSign' }
        previousEws: { type: integer }
        diagnosis: { type: string }
        hasOpenAlert: { type: boolean }
    PatientList:
      type: object
      required: [items, nextCursor, facilityHasPatients]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PatientListItem' } }
        nextCursor: { type: string, nullable: true }
        facilityHasPatients: { type: boolean }
    Payer: { type: string, enum: [general, insurance] }
    VisitStatus: { type: string, enum: [registered, inCare, awaitingPayment, closed, cancelled] }
    VisitOutcome: { type: string, enum: [home, referred, leftAgainstAdvice, died] }
    VisitChannel: { type: string, enum: [inPerson, teleconsult, outsidePrescription] }
    VisitEligibility: { type: string, enum: [active, inactive, recheck] }
    VisitInput:
      type: object
      required: [id, patientId, unitId, payer]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        payer: { $ref: '#/components/schemas/Payer' }
        doctorId: { type: string, format: uuid, description: Optional in an emergency unit only }
        bedId: { type: string, format: uuid, description: Required in an inpatient unit }
    FinishVisitInput:
      type: object
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/VisitOutcome' }
    Visit:
      type: object
      description: The administrative fields of a visit, which clerks may read.
      required: [id, patientId, unitId, unitName, unitKind, channel, payer, status, openedAt]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        unitName: { type: string }
        unitKind: { $ref: '#/components/schemas/UnitKind' }
        channel: { $ref: '#/components/schemas/VisitChannel' }
        payer: { $ref: '#/components/schemas/Payer' }
        eligibility: { $ref: '#/components/schemas/VisitEligibility' }
        sepNo: { type: string }
        doctorId: { type: string, format: uuid }
        doctorName: { type: string }
        bedId: { type: string, format: uuid }
        bed: { type: string }
        status: { $ref: '#/components/schemas/VisitStatus' }
        openedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        cancelledAt: { type: string, format: date-time }
        cancelReason: { type: string }

    # --- Chart ---
    Chart:
      type: object
      required: [patient, allergies, pastDiagnoses, visitCount, items, nextCursor]
      properties:
        patient: { $ref: '#/components/schemas/Patient' }
        allergies: { $ref: '#/components/schemas/Allergies' }
        pastDiagnoses: { type: array, items: { $ref: '#/components/schemas/PastDiagnosis' } }
        visitCount: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/VisitRecord' } }
        nextCursor: { type: string, nullable: true }
    VisitRecord:
      type: object
      required: [visit, pregnant, spo2Scale, vitals, alerts, encounters, prescriptions]
      properties:
        visit: { $ref: '#/components/schemas/Visit' }
        outcome: { $ref: '#/components/schemas/VisitOutcome' }
        moves: { type: array, items: { $ref: '#/components/schemas/VisitMove' }, x-go-type-skip-optional-pointer: true }
        prescriptions: { type: array, items: { $ref: '#/components/schemas/Prescription' }, description: Newest first }
        pregnant: { type: boolean }
        spo2Scale: { type: integer }
        vitals: { type: array, items: { $ref: '#/components/schemas/VitalSign' }, description: The latest 50 }
        vitalsCursor: { type: string, description: Continues `vitals` in listVitals }
        alerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        encounters:
          type: array
          items: { $ref: '#/components/schemas/Encounter' }
          description: Signed notes and the caller's drafts, newest first
    PastDiagnosis:
      type: object
      required: [icd10, text, lastRecordedAt, visitId]
      properties:
        icd10: { type: string }
        text: { type: string }
        lastRecordedAt: { type: string, format: date-time }
        visitId: { type: string, format: uuid }
    ChartOpenInput:
      type: object
      required: [id, patientId, openedAt]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        openedAt: { type: string, format: date-time }
    AllergyStatus: { type: string, enum: [notAsked, noneKnown, listed] }
    AllergySeverity: { type: string, enum: [mild, moderate, severe, unknown] }
    AllergyInput:
      type: object
      required: [id, substance, severity]
      properties:
        id: { type: string, format: uuid }
        substance: { type: string, pattern: '\S', maxLength: 120 }
        reaction: { type: string, maxLength: 200 }
        severity: { $ref: '#/components/schemas/AllergySeverity' }
    Allergy:
      type: object
      required: [id, substance, severity, recordedByName, recordedAt]
      properties:
        id: { type: string, format: uuid }
        substance: { type: string }
        reaction: { type: string }
        severity: { $ref: '#/components/schemas/AllergySeverity' }
        recordedByName: { type: string }
        recordedAt: { type: string, format: date-time }
    Allergies:
      type: object
      required: [status, items]
      properties:
        status: { $ref: '#/components/schemas/AllergyStatus' }
        items: { type: array, items: { $ref: '#/components/schemas/Allergy' } }

    # --- Vitals and alerts ---
    Consciousness: { type: string, enum: [alert, newConfusion, voice, pain, unresponsive] }
    EwsBand: { type: string, enum: [low, medium, high] }
    UnscoredReason: { type: string, enum: [child, pregnancy] }
    AlertReason: { type: string, enum: [highScore, dangerSign, concern] }
    ClinicalResponse: { type: string, enum: [routine, nurseAssessment, tellDoctor, urgentReview, emergencyReview] }
    VitalSignInput:
      type: object
      description: Omitting a scored parameter requires `notMeasuredReason`.
      required: [id, visitId, onO2]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        takenAt: { type: string, format: date-time, description: Defaults to now; at most 5 minutes ahead }
        rr: { type: integer, minimum: 0, maximum: 80 }
        spo2: { type: integer, minimum: 50, maximum: 100 }
        onO2: { type: boolean }
        sbp: { type: integer, minimum: 40, maximum: 300 }
        dbp: { type: integer, minimum: 10, maximum: 200 }
        hr: { type: integer, minimum: 20, maximum: 250 }
        consciousness: { $ref: '#/components/schemas/Consciousness' }
        tempC: { type: number, format: double, minimum: 30, maximum: 45, description: One decimal }
        weightKg: { type: number, format: double, minimum: 0.3, maximum: 400 }
        notMeasuredReason: { type: string, maxLength: 200 }
        concerned: { type: boolean }
        pregnant: { type: boolean, description: Defaults to the visit's flag; the latest reading updates the flag }
    VitalSign:
      type: object
      required:
        [id, visitId, takenAt, onO2, spo2Scale, concerned, incomplete, response, dueAt, recordedById, recordedByName]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        takenAt: { type: string, format: date-time }
        rr: { type: integer }
        spo2: { type: integer }
        onO2: { type: boolean }
        sbp: { type: integer }
        dbp: { type: integer }
        hr: { type: integer }
        consciousness: { $ref: '#/components/schemas/Consciousness' }
        tempC: { type: number, format: double }
        weightKg: { type: number, format: double }
        spo2Scale: { type: integer }
        notMeasuredReason: { type: string }
        concerned: { type: boolean }
        ews: { type: integer, description: Absent with `unscoredReason`; a lower bound if `incomplete` }
        ewsBand: { $ref: '#/components/schemas/EwsBand' }
        incomplete: { type: boolean }
        unscoredReason: { $ref: '#/components/schemas/UnscoredReason' }
        alertReason: { $ref: '#/components/schemas/AlertReason' }
        response: { $ref: '#/components/schemas/ClinicalResponse' }
        dueAt: { type: string, format: date-time, description: When the next reading is due }
        recordedById: { type: string, format: uuid }
        recordedByName: { type: string }
        voidedAt: { type: string, format: date-time }
        voidedByName: { type: string }
        voidReason: { type: string }
    VitalSignList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VitalSign' } }
        nextCursor: { type: string, nullable: true }
    Spo2ScaleInput:
      type: object
      required: [spo2Scale]
      properties:
        spo2Scale: { type: integer, minimum: 1, maximum: 2 }
    AlertKind: { type: string, enum: [vitals, criticalResult] }
    AlertStatus: { type: string, enum: [open, responded, withdrawn] }
    Alert:
      type: object
      required: [id, kind, status, visitId, patient, unitName, raisedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AlertKind' }
        status: { $ref: '#/components/schemas/AlertStatus' }
        visitId: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        unitName: { type: string }
        bed: { type: string }
        raisedAt: { type: string, format: date-time }
        vitalSign: { $ref: '#/components/schemas/VitalSign' }
        previousEws: { type: integer, description: The score of the reading before `vitalSign` }
        orderId: { type: string, format: uuid }
        resultSummary: { type: string, description: The critical values of the order }
        respondedAt: { type: string, format: date-time }
        respondedByName: { type: string }
        response: { type: string }
    AlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
    AlertResponseInput:
      type: object
      required: [response]
      properties:
        response: { type: string, pattern: '\S', maxLength: 1000 }
        vitalSignId:
          type: string
          format: uuid
          description: The reading that the responder saw; 409 `alertChanged` if the alert now shows another

    # --- Encounters ---
    EncounterStatus: { type: string, enum: [draft, signed] }
    Diagnosis:
      type: object
      required: [icd10, text, primary]
      properties:
        icd10: { type: string, pattern: '^[A-Z][0-9]{2}(\.[0-9]{1,2})?$' }
        text: { type: string, pattern: '\S', maxLength: 300 }
        primary: { type: boolean }
    Procedure:
      type: object
      required: [icd9cm, text]
      properties:
        icd9cm: { type: string, pattern: '^[0-9]{2}(\.[0-9]{1,3})?$' }
        text: { type: string, pattern: '\S', maxLength: 300 }
    EncounterInput:
      type: object
      required: [visitId, editSessionId, baseVersion, version]
      properties:
        visitId: { type: string, format: uuid }
        addendumToId: { type: string, format: uuid, description: A signed note of the same visit }
        editSessionId: { type: string, format: uuid, description: Identifies one run of edits on one device }
        baseVersion: { type: integer, minimum: 0, maximum: 1000000, description: 0 for a new draft }
        version: { type: integer, minimum: 1, maximum: 1000000, description: Grows with every edit }
        complaint: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        subjective: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        objective: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        assessment: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        plan: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        carePlan: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        dictation: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        aiAssisted: { type: boolean, x-go-type-skip-optional-pointer: true }
        diagnoses:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Diagnosis' }
          x-go-type-skip-optional-pointer: true
        procedures:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Procedure' }
          x-go-type-skip-optional-pointer: true
    Encounter:
      type: object
      required:
        - id
        - visitId
        - authorId
        - authorName
        - status
        - version
        - complaint
        - subjective
        - objective
        - assessment
        - plan
        - carePlan
        - dictation
        - aiAssisted
        - diagnoses
        - procedures
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        addendumToId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        status: { $ref: '#/components/schemas/EncounterStatus' }
        version: { type: integer }
        complaint: { type: string }
        subjective: { type: string }
        objective: { type: string }
        assessment: { type: string }
        plan: { type: string }
        carePlan: { type: string }
        dictation: { type: string, description: Input for the AI draft; signing clears it }
        aiAssisted: { type: boolean }
        diagnoses: { type: array, items: { $ref: '#/components/schemas/Diagnosis' } }
        procedures: { type: array, items: { $ref: '#/components/schemas/Procedure' } }
        updatedAt: { type: string, format: date-time }
        signedAt: { type: string, format: date-time }
    SignatureInput:
      type: object
      required: [version]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000 }
    EncounterDraft:
      type: object
      required: [id, visitId, patient, isAddendum, updatedAt]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        isAddendum: { type: boolean }
        updatedAt: { type: string, format: date-time }
    EncounterDraftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EncounterDraft' } }

    # --- Code lists ---
    CodeSystem: { type: string, enum: [icd10, icd9cm] }
    CodeMatch:
      type: object
      required: [code, text, recent]
      properties:
        code: { type: string }
        text: { type: string, description: 'The imported title, or the everyday name if no list is imported' }
        everydayName: { type: string, description: 'From the synonym table, if it differs from `text`' }
        recent: { type: boolean, description: The caller used it in a recent note }
    CodeMatchList:
      type: object
      required: [items, listImported]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CodeMatch' } }
        listImported: { type: boolean, description: False if only the synonym table and recent codes were searched }
    RecordEntryKind: { type: string, enum: [note, diagnosis, procedure, order, result, prescription] }
    RecordEntryStatus: { type: string, enum: [draft, cancelled, rejected, returned] }
    RecordMatch:
      type: object
      description: '`status` is absent for an entry that stands.'
      required: [id, visitId, unitName, kind, at, excerpt]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        unitName: { type: string }
        kind: { $ref: '#/components/schemas/RecordEntryKind' }
        status: { $ref: '#/components/schemas/RecordEntryStatus' }
        at: { type: string, format: date-time }
        code: { type: string }
        title: { type: string }
        excerpt: { type: array, items: { type: string }, description: Up to 3 lines }
    RecordMatchList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecordMatch' } }
        nextCursor: { type: string, nullable: true }

    # --- Price list, orders and results ---
    Analyte:
      type: object
      required: [name]
      properties:
        name: { type: string, pattern: '\S', maxLength: 80 }
        unit: { type: string, maxLength: 30 }
        range: { type: string, maxLength: 60, description: 'Such as `12,0-16,0`, `<14` or `negative`' }
        maleRange: { type: string, maxLength: 60, description: Replaces `range` for a male patient }
    ResultFlag: { type: string, enum: [low, high, abnormal] }
    ResultValue:
      type: object
      required: [name, value, critical]
      properties:
        name: { type: string }
        value: { type: string, description: As typed }
        unit: { type: string }
        range: { type: string, description: As typed }
        critical: { type: boolean }
        flag: { $ref: '#/components/schemas/ResultFlag' }
        number: { type: number, format: double, description: Present only if `value` is a plain number }
        rangeLow: { type: number, format: double }
        rangeHigh: { type: number, format: double }

    # --- Attachments ---
    AttachmentInput:
      type: object
      description: A multipart body, with `id` before `file`. The file's type is judged by its content. At most 15 MB.
      required: [id, file]
      properties:
        id: { type: string, format: uuid }
        file: { type: string, format: binary }
    Attachment:
      type: object
      required: [id, fileName, contentType, byteCount]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        contentType: { type: string }
        byteCount: { type: integer }
        width: { type: integer, description: Images only }
        height: { type: integer, description: Images only }

    # --- Administration ---
    FacilityDetailsInput:
      type: object
      required: [name, type, timeZone]
      properties:
        name: { type: string, pattern: '\S', maxLength: 120 }
        type: { $ref: '#/components/schemas/FacilityType' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        address: { type: string, maxLength: 300 }
        nationalOrgId: { type: string, maxLength: 64 }
        insuranceProviderCode: { type: string, maxLength: 64 }
    FacilitySetup:
      type: object
      required: [facility, subscribedModules, unitCount, bedCount, memberCount, checklist]
      properties:
        facility: { $ref: '#/components/schemas/Facility' }
        subscribedModules: { type: array, items: { $ref: '#/components/schemas/Module' } }
        unitCount: { type: integer, description: Active units }
        bedCount: { type: integer, description: Active beds of active units }
        memberCount: { type: integer, description: Active members }
        checklist: { type: array, items: { $ref: '#/components/schemas/SetupTask' } }
    SetupStep: { type: string, enum: [units, beds, members, prices, tests] }
    SetupTask:
      type: object
      required: [step, done]
      properties:
        step: { $ref: '#/components/schemas/SetupStep' }
        done: { type: boolean }
    ModuleInput:
      type: object
      required: [enabled]
      properties:
        enabled: { type: boolean }
    UnitInput:
      type: object
      required: [id, name, kind]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 60 }
        kind: { $ref: '#/components/schemas/UnitKind' }
    BedBatchInput:
      type: object
      required: [id, unitId, names]
      properties:
        id: { type: string, format: uuid, description: Identifies the request }
        unitId: { type: string, format: uuid }
        names: { type: array, minItems: 1, maxItems: 100, items: { type: string, pattern: '\S', maxLength: 60 } }
    NameAndActiveInput:
      type: object
      required: [name, active]
      properties:
        name: { type: string, pattern: '\S', maxLength: 60 }
        active: { type: boolean }
    InvitationInput:
      type: object
      required: [id, email, displayName, roles, unitIds]
      properties:
        id: { type: string, format: uuid, description: Identifies the request; the member's ID is their user ID }
        email: { type: string, maxLength: 254 }
        displayName: { type: string, pattern: '\S', maxLength: 120 }
        roles: { type: array, minItems: 1, maxItems: 7, items: { $ref: '#/components/schemas/Role' } }
        unitIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
        language: { $ref: '#/components/schemas/Language' }
    MemberInput:
      type: object
      required: [displayName, roles, unitIds, active]
      properties:
        displayName: { type: string, pattern: '\S', maxLength: 120 }
        roles: { type: array, minItems: 1, maxItems: 7, items: { $ref: '#/components/schemas/Role' } }
        unitIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
        active: { type: boolean }
    Member:
      type: object
      required: [id, email, displayName, roles, unitIds, active, hasSignedIn]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        unitIds: { type: array, items: { type: string, format: uuid }, description: Empty means every unit }
        active: { type: boolean }
        hasSignedIn: { type: boolean }
    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
    AuditEntry:
      type: object
      required: [id, userId, action, resourceId, at]
      properties:
        id: { type: integer, format: int64 }
        userId: { type: string, format: uuid }
        userName: { type: string, description: Absent for the server and its operator }
        action: { type: string }
        resourceId: { type: string, format: uuid }
        memberName: { type: string, description: The member that `resourceId` names }
        detail: { type: string, description: 'The new value of a setting, such as a list of roles' }
        patientName: { type: string }
        patientMrn: { type: string }
        at: { type: string, format: date-time }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }

    # --- Registration desk ---
    Religion: { type: string, enum: [islam, protestant, catholic, hindu, buddhist, confucian, belief, other] }
    Education: { type: string, enum: [none, primary, juniorSecondary, seniorSecondary, diploma, bachelor, postgraduate] }
    MaritalStatus: { type: string, enum: [single, married, divorced, widowed] }
    UnidentifiedPatientInput:
      type: object
      required: [id, sex, estimatedAge]
      properties:
        id: { type: string, format: uuid }
        sex: { $ref: '#/components/schemas/Sex' }
        estimatedAge: { type: integer, minimum: 0, maximum: 120, description: In years }
    Registration:
      type: object
      required: [patient, visitCount, visits, merges]
      properties:
        patient: { $ref: '#/components/schemas/Patient' }
        mother: { $ref: '#/components/schemas/PatientIdentity' }
        visitCount: { type: integer }
        visits:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
          description: Every active visit, then the latest 10 ended ones
        merges: { type: array, items: { $ref: '#/components/schemas/PatientMerge' } }
    PatientMergeInput:
      type: object
      required: [id, sourceId, targetId]
      properties:
        id: { type: string, format: uuid }
        sourceId: { type: string, format: uuid }
        targetId: { type: string, format: uuid, description: The surviving record }
    PatientMerge:
      type: object
      required: [id, source, visitCount, mergedByName, mergedAt]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/PatientIdentity' }
        visitCount: { type: integer }
        mergedByName: { type: string }
        mergedAt: { type: string, format: date-time }
    VisitList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PatientListItem' } }
        nextCursor: { type: string, nullable: true }
    VisitMoveInput:
      type: object
      description: The complete new assignment, under the rules of VisitInput.
      required: [id, unitId]
      properties:
        id: { type: string, format: uuid }
        unitId: { type: string, format: uuid }
        bedId: { type: string, format: uuid }
        doctorId: { type: string, format: uuid }
    VisitAssignment:
      type: object
      required: [unitName]
      properties:
        unitName: { type: string }
        bed: { type: string }
        doctorName: { type: string }
    VisitMove:
      type: object
      required: [id, visitId, from, to, movedByName, movedAt]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        from: { $ref: '#/components/schemas/VisitAssignment' }
        to: { $ref: '#/components/schemas/VisitAssignment' }
        movedByName: { type: string }
        movedAt: { type: string, format: date-time }

    # --- Pharmacy ---
    PrescriptionStatus: { type: string, enum: [draft, submitted, returned, dispensed, cancelled] }
    AllergyMatch: { type: string, enum: [ingredient, sameClass, crossReactivity] }
    AllergyWarning:
      type: object
      required: [allergyId, substance, match]
      properties:
        allergyId: { type: string, format: uuid }
        substance: { type: string }
        match: { $ref: '#/components/schemas/AllergyMatch' }
        acknowledgedById: { type: string, format: uuid }
        acknowledgedByName: { type: string }
        acknowledgedAt: { type: string, format: date-time }
    PrescriptionLineInput:
      type: object
      required: [qty, dose, frequency, days]
      properties:
        itemId: { type: string, format: uuid }
        name: { type: string, maxLength: 120, description: A free-text medicine; required without `itemId` }
        qty: { type: integer, minimum: 1, maximum: 10000 }
        dose: { type: string, pattern: '\S', maxLength: 60 }
        frequency: { type: string, pattern: '\S', maxLength: 60 }
        days: { type: integer, minimum: 1, maximum: 365 }
        instructions: { type: string, maxLength: 200 }
        acknowledgedAllergyIds:
          { type: array, maxItems: 100, items: { type: string, format: uuid }, x-go-type-skip-optional-pointer: true }
    PrescriptionDraftInput:
      type: object
      required: [visitId, items]
      properties:
        visitId: { type: string, format: uuid }
        replacesId: { type: string, format: uuid, description: A returned prescription that submitting cancels }
        items: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/PrescriptionLineInput' } }
    PrescriptionInput:
      type: object
      required: [id, visitId, items]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        replacesId: { type: string, format: uuid, description: A returned prescription that submitting cancels }
        items: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/PrescriptionLineInput' } }
    PrescriptionLine:
      type: object
      required: [id, name, qty, dose, frequency, days, allergyWarnings]
      properties:
        id: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        qty: { type: integer }
        dose: { type: string }
        frequency: { type: string }
        days: { type: integer }
        instructions: { type: string }
        allergyWarnings: { type: array, items: { $ref: '#/components/schemas/AllergyWarning' } }
    Prescription:
      type: object
      required: [id, visitId, prescriberId, prescriberName, outside, status, forPharmacy, items, writtenAt]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        prescriberId: { type: string, format: uuid, description: The recording pharmacist if `outside` }
        prescriberName: { type: string }
        outside: { type: boolean }
        reportedAllergy: { type: string, description: Stated by the patient with an outside prescription }
        replacesId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PrescriptionStatus' }
        forPharmacy: { type: boolean, description: False if the patient fills it elsewhere }
        items: { type: array, items: { $ref: '#/components/schemas/PrescriptionLine' } }
        writtenAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time, description: 'When it was returned, dispensed or cancelled' }
        resolvedByName: { type: string }
        reason: { type: string }
    PrescriptionDetail:
      type: object
      required: [prescription, patient, allergies, unitName]
      properties:
        prescription: { $ref: '#/components/schemas/Prescription' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        allergies: { $ref: '#/components/schemas/Allergies' }
        unitName: { type: string }
        weightKg: { type: number, format: double }
        weighedAt: { type: string, format: date-time }

    # --- Billing ---

    # --- Insurance ---

    # --- National platform and sync jobs ---
    SyncTarget: { type: string, enum: [national, insurance] }
    SyncResourceType:
      type: string
      enum:
        - eligibilityCheck
        - sepVerification
        - dischargeUpdate
        - encounter
        - condition
        - procedure
        - observation
        - clinicalImpression
        - carePlan
        - encounterFinish
    SyncFailureReason:
      type: string
      enum:
        - notConnected
        - credentialsRejected
        - unreachable
        - rateLimited
        - rejected
        - internalError
        - insuranceNoMissing
        - participantNotFound
        - sepNotFound
        - sepMismatch
        - patientNationalIdMissing
        - patientNotFound
        - patientAmbiguous
        - practitionerNationalIdMissing
        - practitionerNotFound
        - diagnosisMissing
        - codeRejected
        - consentRequired
        - confirmationPending

    # --- Teleconsultation ---

    # --- AI assistance ---
    AiFailureReason: { type: string, enum: [notConnected, inputTooLong, failed] }
    SoapDraftInput:
      type: object
      description: The editor's current fields. At least one must not be blank.
      required: [visitId]
      properties:
        visitId: { type: string, format: uuid }
        language: { $ref: '#/components/schemas/Language' }
        dictation: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        complaint: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        subjective: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        objective: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        assessment: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        plan: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        carePlan: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        diagnoses:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Diagnosis' }
          x-go-type-skip-optional-pointer: true
        procedures:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Procedure' }
          x-go-type-skip-optional-pointer: true
    SoapDraft:
      type: object
      required: [subjective, objective, assessment, plan, numbersToCheck]
      properties:
        subjective: { type: string }
        objective: { type: string }
        assessment: { type: string }
        plan: { type: string }
        numbersToCheck: { type: array, items: { type: string }, description: The numbers that the input lacks }
    HistorySummaryInput:
      type: object
      required: [patientId]
      properties:
        patientId: { type: string, format: uuid }
        language: { $ref: '#/components/schemas/Language' }
    HistorySummaryPoint:
      type: object
      required: [text, numbersToCheck, visitId, visitOpenedAt, unitName]
      properties:
        text: { type: string }
        numbersToCheck: { type: array, items: { type: string }, description: The numbers that the input lacks }
        visitId: { type: string, format: uuid }
        visitOpenedAt: { type: string, format: date-time }
        unitName: { type: string }
    HistorySummary:
      type: object
      required: [points, partial]
      properties:
        points: { type: array, items: { $ref: '#/components/schemas/HistorySummaryPoint' } }
        partial: { type: boolean, description: Some entries of the record did not fit the model's context }
