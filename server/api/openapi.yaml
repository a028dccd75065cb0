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
        - {
            name: date,
            in: query,
            description: Defaults to the facility's today,
            schema: { type: string, format: date },
          }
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
      description: A pharmacist may remove only an allergy that a non-clinician recorded with an outside prescription.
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
  /price-list:
    get:
      operationId: listPriceListEntries
      summary: List the price list and the test catalogue
      responses:
        '200':
          description: All active entries, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /price-list/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: savePriceListEntry
      summary: Create or replace an entry; existing orders and charges keep their copies
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PriceListEntryInput' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceListEntry' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removePriceListEntry
      summary: Deactivate an entry
      responses:
        '204': { description: Deactivated }
        default: { $ref: '#/components/responses/Error' }
  /starter-tests:
    post:
      operationId: loadStarterTests
      summary: Add the common tests that the catalogue lacks, without prices
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StarterTestsInput' } } }
      responses:
        '200':
          description: All active entries, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /tests:
    get:
      operationId: listOrderableTests
      summary: List the tests that can be ordered
      responses:
        '200':
          description: The active tests of the enabled modules, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    get:
      operationId: listOrders
      summary: List the caller's orders
      description: |
        Lab staff get the orders of their units' kinds. Doctors and nurses get those of their units and patients.
        `open` (the default) sorts urgent first, then oldest first; the others sort newest first. `unreviewed` is for
        doctors, and has the results and rejections of the tests that they ordered or whose visit they attend.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/OrderFilter' } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/OrderKind' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderQueue' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOrders
      summary: Order one or more tests, and charge them
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderInput' } } }
      responses:
        '201':
          description: One order per test
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderList' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getOrder
      summary: Get an order with its patient, earlier versions and previous result (audited)
      responses:
        '200':
          description: The order
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderRecord' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/start:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: startOrder
      summary: Record that the specimen was taken or the examination began
      responses:
        '200':
          description: The order
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/cancel:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: cancelOrder
      summary: Cancel an open order and void its charge
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The order
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/reject:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: rejectOrder
      summary: Reject an open order and void its charge
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The order
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/results:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: recordResult
      summary: Release a result or its correction, flag its values, and raise or withdraw its alert
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResultInput' } } }
      responses:
        '201':
          description: The order
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/images:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: uploadOrderImage
      summary: Upload a JPEG or PNG image for use in `imageIds`
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/AttachmentInput' } } }
      responses:
        '201':
          description: The stored image
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/images/{imageId}:
    parameters:
      - $ref: '#/components/parameters/ID'
      - { name: imageId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getOrderImage
      summary: Download an image of an order (audited)
      responses:
        '200':
          description: The image
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /result-reviews:
    post:
      operationId: reviewResults
      summary: Mark the versions that the doctor saw as reviewed, all or none
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResultReviewInput' } } }
      responses:
        '204': { description: Recorded }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/orders:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: listPatientOrders
      summary: List a patient's orders across visits, newest first (audited)
      parameters:
        - name: analyte
          in: query
          description: Only results that have a value with this name, in any letter case
          schema: { type: string, maxLength: 80 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }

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
        - {
            name: mrn,
            in: query,
            description: Includes the records merged with it,
            schema: { type: string, maxLength: 20 },
          }
        - { name: user, in: query, schema: { type: string, format: uuid } }
        - { name: from, in: query, description: The first local date, schema: { type: string, format: date } }
        - { name: to, in: query, description: The last local date, schema: { type: string, format: date } }
        - { name: excludePrefetches, in: query, description: Omits `chart.prefetch`, schema: { type: boolean } }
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
    get:
      operationId: listPrescriptions
      summary: List waiting prescriptions, oldest first, or dispensed ones, latest first
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PrescriptionQueueFilter' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/PrescriptionQueue' } } }
        default: { $ref: '#/components/responses/Error' }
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
  /prescriptions/{id}/dispensing:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getDispensing
      summary: Get a prescription with the batches that dispensing takes or took (audited)
      parameters:
        - {
            name: location,
            in: query,
            description: Defaults to the caller's first pharmacy unit,
            schema: { type: string, format: uuid },
          }
      responses:
        '200':
          description: The prescription and its batches
          content: { application/json: { schema: { $ref: '#/components/schemas/Dispensing' } } }
        default: { $ref: '#/components/responses/Error' }
  /prescriptions/{id}/dispense:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: dispensePrescription
      summary: Deduct every item, earliest expiry first, and charge the visit
      description: Gets 409 `stockShortfall`, with `details.shortfalls`, unless unexpired stock covers every item.
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/DispenseInput' } } }
      responses:
        '200':
          description: The prescription and the batches taken
          content: { application/json: { schema: { $ref: '#/components/schemas/Dispensing' } } }
        default: { $ref: '#/components/responses/Error' }
  /prescriptions/{id}/return:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: returnPrescription
      summary: Return a prescription to its prescriber, or cancel an outside one
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The prescription
          content: { application/json: { schema: { $ref: '#/components/schemas/Prescription' } } }
        default: { $ref: '#/components/responses/Error' }
  /returned-prescriptions:
    get:
      operationId: listReturnedPrescriptions
      summary: List the caller's prescriptions that the pharmacy returned
      responses:
        '200':
          description: All of them, oldest first
          content: { application/json: { schema: { $ref: '#/components/schemas/PrescriptionQueue' } } }
        default: { $ref: '#/components/responses/Error' }
  /outside-prescriptions:
    post:
      operationId: recordOutsidePrescription
      summary: Open a visit for an outside doctor's prescription and queue it
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OutsidePrescriptionInput' } } }
      responses:
        '201':
          description: The prescription
          content: { application/json: { schema: { $ref: '#/components/schemas/Prescription' } } }
        default: { $ref: '#/components/responses/Error' }
  /pharmacy-patients:
    get:
      operationId: searchPharmacyPatients
      summary: Find the patient of an outside prescription
      parameters:
        - { name: search, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The best 20 matches
          content: { application/json: { schema: { $ref: '#/components/schemas/PharmacyPatientList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPharmacyPatient
      summary: Register the patient of an outside prescription
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PharmacyPatientInput' } } }
      responses:
        '201':
          description: The patient
          content: { application/json: { schema: { $ref: '#/components/schemas/PatientIdentity' } } }
        default: { $ref: '#/components/responses/Error' }
  /medicines:
    get:
      operationId: searchMedicines
      summary: Find items to prescribe, with their availability and allergy warnings
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { name: visit, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The first 30 matches, by name
          content: { application/json: { schema: { $ref: '#/components/schemas/MedicineList' } } }
        default: { $ref: '#/components/responses/Error' }
  /items:
    get:
      operationId: listItems
      summary: List items by name
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { name: includeInactive, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createItem
      summary: Add an item
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemInput' } } }
      responses:
        '201':
          description: The item
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: updateItem
      summary: Change an item
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemInput' } } }
      responses:
        '200':
          description: The item
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/stock:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getItemStock
      summary: Get an item with its batches at every location
      responses:
        '200':
          description: The item and its stock
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemStock' } } }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/moves:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: listStockMoves
      summary: List an item's moves at a location, latest first
      parameters:
        - {
            name: location,
            in: query,
            description: Defaults to the caller's first pharmacy unit,
            schema: { type: string, format: uuid },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMoveList' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock:
    get:
      operationId: listStock
      summary: List the items that a location holds or has held, by name
      parameters:
        - {
            name: location,
            in: query,
            description: Defaults to the caller's first pharmacy unit,
            schema: { type: string, format: uuid },
          }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/StockFilter' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/StockList' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-adjustments:
    post:
      operationId: adjustStock
      summary: Set a batch to its counted quantity
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockAdjustmentInput' } } }
      responses:
        '201':
          description: The move
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMove' } } }
        default: { $ref: '#/components/responses/Error' }
  /goods-receipts:
    get:
      operationId: listGoodsReceipts
      summary: List goods receipts, latest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsReceiptList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGoodsReceipt
      summary: Add a delivery to stock
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoodsReceiptInput' } } }
      responses:
        '201':
          description: The receipt
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsReceipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers:
    get:
      operationId: listTransfers
      summary: List transfers, latest first; a nurse gets those sent to their units
      parameters:
        - {
            name: status,
            in: query,
            description: Defaults to `sent`,
            schema: { $ref: '#/components/schemas/TransferStatus' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/TransferList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendTransfer
      summary: Take stock out of a location, earliest expiry first
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransferInput' } } }
      responses:
        '201':
          description: The transfer
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/receive:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: receiveTransfer
      summary: Add a transfer's batches to its destination
      responses:
        '200':
          description: The transfer
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Billing ---
  /bills:
    get:
      operationId: listBills
      summary: List or search bills, with today's totals
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/BillFilter' } }
        - name: search
          in: query
          description: A name, a patient's number or a bill number. It overrides `filter`.
          schema: { type: string, maxLength: 120 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of bills
          content: { application/json: { schema: { $ref: '#/components/schemas/BillList' } } }
        default: { $ref: '#/components/responses/Error' }
  /bills/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getBill
      summary: Read a bill
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /bills/{id}/lines:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: addBillLine
      summary: Add a line to an open or pending bill
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillLineInput' } } }
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /bill-lines/{id}/price:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: priceBillLine
      summary: Set the price of an unpriced line
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillLinePriceInput' } } }
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /bill-lines/{id}/void:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: voidBillLine
      summary: Void a line of an unsettled bill
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /bills/{id}/invoice:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: issueInvoice
      summary: Issue the online invoice, or renew an expired one; the bill becomes `pending`
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceInput' } } }
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /bills/{id}/pay:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: payBill
      summary: Settle a bill by cash, a confirmed transfer or a claim, and close its visit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentInput' } } }
      responses:
        '200':
          description: The bill
          content: { application/json: { schema: { $ref: '#/components/schemas/Bill' } } }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{token}:
    parameters: [{ name: token, in: path, required: true, schema: { type: string, maxLength: 64 } }]
    get:
      operationId: getInvoicePage
      summary: Show the online invoice to anyone who has its address
      security: []
      parameters:
        - { name: lang, in: query, schema: { type: string, enum: [id, en] } }
      responses:
        '200':
          description: The page, which also reports an unknown or expired address
          headers: { Content-Security-Policy: { required: true, schema: { type: string } } }
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /billing-settings:
    get:
      operationId: getBillingSettings
      summary: Read the payment details that invoices show
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveBankAccount
      summary: Set or clear the bank account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BankAccount' } } }
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /billing-settings/qris:
    get:
      operationId: getQrisImage
      summary: Download the QRIS image
      responses:
        '200':
          description: The image
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadQrisImage
      summary: Replace the QRIS image
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/AttachmentInput' } } }
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeQrisImage
      summary: Remove the QRIS image
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /claims:
    get:
      operationId: listClaims
      summary: List prepared claims with what each still lacks
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of claims, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimList' } } }
        default: { $ref: '#/components/responses/Error' }
  /claims/export:
    post:
      operationId: exportClaims
      summary: Export the claims prepared in a date range as CSV; each patient is audited
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimExportInput' } } }
      responses:
        '200':
          description: The file
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimExport' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- Insurance ---
  /insurance/eligibility:
    post:
      operationId: checkEligibility
      summary: Look a participant up at the insurer
      description: Without an answer, the code is `insurerNotConnected`, `insurerCredentialsRejected` or `insurerUnreachable`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EligibilityInput' } } }
      responses:
        '200':
          description: The insurer's answer
          content: { application/json: { schema: { $ref: '#/components/schemas/Eligibility' } } }
        default: { $ref: '#/components/responses/Error' }
  /insurance/settings:
    get:
      operationId: getInsuranceSettings
      summary: Read whether the insurer is connected; secrets are never returned
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/InsuranceSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveInsuranceCredentials
      summary: Replace the facility's insurer credentials
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InsuranceCredentialsInput' } } }
      responses:
        '200':
          description: The settings
          content: { application/json: { schema: { $ref: '#/components/schemas/InsuranceSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /insurance/settings/test:
    post:
      operationId: testInsuranceConnection
      summary: Send one lookup with the stored credentials
      responses:
        '204': { description: The insurer accepted the credentials }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/insurance:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getVisitInsurance
      summary: Read a visit's payer, eligibility and SEP
      responses:
        '200':
          description: The visit's insurance
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitInsurance' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/insurance/recheck:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: recheckEligibility
      summary: Check an insurance visit's eligibility again
      responses:
        '200':
          description: The visit's insurance
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitInsurance' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/insurance/sep:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: setSep
      summary: Store the SEP number and queue its verification
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SepInput' } } }
      responses:
        '200':
          description: The visit's insurance
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitInsurance' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/payer:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: changePayer
      summary: Change the payer until the bill is settled
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayerInput' } } }
      responses:
        '200':
          description: The visit's insurance
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitInsurance' } } }
        default: { $ref: '#/components/responses/Error' }

  # --- National platform and sync jobs ---
  /sync-jobs:
    get:
      operationId: listSyncJobs
      summary: List the facility's jobs, newest first, or one visit's jobs in the order of their creation
      parameters:
        - { name: visit, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of jobs
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncJobList' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync-jobs/{id}/retry:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: retrySyncJob
      summary: Make a job due now, with a new retry schedule, if its last attempt failed
      responses:
        '200':
          description: The job
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncJob' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync-jobs/retry-all:
    post:
      operationId: retryAllSyncJobs
      summary: Retry every matching job whose last attempt failed
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SyncRetryInput' } } }
      responses:
        '200':
          description: The number of jobs retried
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncRetryResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync-visits:
    get:
      operationId: listSyncVisits
      summary: List the visits that have a job with `status`, newest first; `sent` lists those that have no other job
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/SyncStatus' } }
        - { name: target, in: query, schema: { $ref: '#/components/schemas/SyncTarget' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of visits, and the facility's job counts
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncVisitList' } } }
        default: { $ref: '#/components/responses/Error' }
  /national/settings:
    get:
      operationId: getNationalSettings
      summary: Get the connection state and the clinicians' national IDs
      responses:
        '200':
          description: The settings, without the credentials
          content: { application/json: { schema: { $ref: '#/components/schemas/NationalSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /national/credentials:
    put:
      operationId: saveNationalCredentials
      summary: Replace the organization ID and the credentials
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NationalCredentialsInput' } } }
      responses:
        '204': { description: Saved }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteNationalCredentials
      summary: Remove the credentials
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Error' }
  /national/connection-test:
    post:
      operationId: testNationalConnection
      summary: Read the facility's Organization with the stored credentials
      responses:
        '200':
          description: The result
          content: { application/json: { schema: { $ref: '#/components/schemas/NationalConnectionResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /national/clinicians/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    put:
      operationId: setClinicianNationalId
      summary: Set a member's national ID, or remove it with a blank value
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClinicianNationalIDInput' } } }
      responses:
        '204': { description: Saved }
        default: { $ref: '#/components/responses/Error' }

  # --- Teleconsultation ---
  /patients/{id}/account-link:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getPatientAccount
      summary: Get the account that may join a patient's consults
      responses:
        '200':
          description: The patient and their link
          content: { application/json: { schema: { $ref: '#/components/schemas/PatientAccount' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAccountLink
      summary: Link an email to a patient who has no link
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountLinkInput' } } }
      responses:
        '201':
          description: The patient and their link
          content: { application/json: { schema: { $ref: '#/components/schemas/PatientAccount' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeAccountLink
      summary: End the linked account's access and cancel its booked consults
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Error' }
  /my-consults:
    get:
      operationId: listMyConsults
      summary: List the caller's consults as a patient, in every facility
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/ConsultPeriod' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsultList' } } }
        default: { $ref: '#/components/responses/Error' }
  /booked-slots:
    get:
      operationId: listBookedSlots
      summary: List the caller's booked and live slots on one of the facility's days
      parameters:
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: All slots, earliest first
          content: { application/json: { schema: { $ref: '#/components/schemas/BookedSlotList' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults:
    get:
      operationId: listConsults
      summary: List the caller's consults as a doctor
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/ConsultPeriod' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsultList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: bookConsult
      summary: Book a slot of the caller and email the patient
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConsultInput' } } }
      responses:
        '201':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: getConsultRoom
      summary: Get a consult as its doctor (audited) or its patient
      responses:
        '200':
          description: The room
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsultRoom' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/move:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: moveConsult
      summary: Give a booked consult another slot and email the patient
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConsultSlotInput' } } }
      responses:
        '200':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/cancel:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: cancelConsult
      summary: Cancel a consult that has no clinical entry and email the patient
      responses:
        '200':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/no-show:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: markConsultNoShow
      summary: Record that the patient did not attend a slot that has begun
      responses:
        '200':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/start:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: startConsult
      summary: Make a consult live and open its visit
      responses:
        '200':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/end:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: endConsult
      summary: Sign the note, submit the prescription and finish the visit in one transaction
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EndConsultInput' } } }
      responses:
        '200':
          description: The consult
          content: { application/json: { schema: { $ref: '#/components/schemas/Consult' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/messages:
    parameters: [$ref: '#/components/parameters/ID']
    get:
      operationId: listConsultMessages
      summary: Poll for the messages after a sequence number
      description: The patient's first poll from 15 minutes before the slot sets `patientJoinedAt`.
      parameters:
        - name: after
          in: query
          schema: { type: integer, minimum: 0, maximum: 1000000 }
          x-go-type-skip-optional-pointer: true
      responses:
        '200':
          description: Up to 200 messages, oldest first
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsultMessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendConsultMessage
      summary: Send a message in a booked or live consult
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConsultMessageInput' } } }
      responses:
        '201':
          description: The message
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsultMessage' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/attachments:
    parameters: [$ref: '#/components/parameters/ID']
    post:
      operationId: uploadConsultAttachment
      summary: Upload a JPEG, PNG or PDF for a message to refer to
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/AttachmentInput' } } }
      responses:
        '201':
          description: The attachment
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Error' }
  /consults/{id}/attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/ID'
      - { name: attachmentId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getConsultAttachment
      summary: Download an attachment of a consult
      responses:
        '200':
          description: The file
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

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
      required: [token, user, memberships, isPatient]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        facilityId: { type: string, format: uuid, description: The facility that `token` is scoped to }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        isPatient: { type: boolean, description: The user's email is linked to a patient record }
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
        returnedPrescriptions: { type: integer }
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
        earlierOrders:
          type: array
          items: { $ref: '#/components/schemas/Order' }
          description: |
            First page only, newest first: up to 50 orders of the visits beyond `items` that are open, new, or among the
            patient's latest 4 results of their test.
          x-go-type-skip-optional-pointer: true
        visitCount: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/VisitRecord' } }
        nextCursor: { type: string, nullable: true }
    VisitRecord:
      type: object
      required: [visit, pregnant, spo2Scale, vitals, orders, alerts, encounters, prescriptions]
      properties:
        visit: { $ref: '#/components/schemas/Visit' }
        outcome: { $ref: '#/components/schemas/VisitOutcome' }
        moves: { type: array, items: { $ref: '#/components/schemas/VisitMove' }, x-go-type-skip-optional-pointer: true }
        prescriptions: { type: array, items: { $ref: '#/components/schemas/Prescription' }, description: Newest first }
        pregnant: { type: boolean }
        spo2Scale: { type: integer }
        vitals: { type: array, items: { $ref: '#/components/schemas/VitalSign' }, description: The latest 50 }
        orders: { type: array, items: { $ref: '#/components/schemas/Order' }, description: Newest first }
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
      required: [id, substance, severity, recordedByName, recordedByClinician, recordedAt]
      properties:
        id: { type: string, format: uuid }
        substance: { type: string }
        reaction: { type: string }
        severity: { $ref: '#/components/schemas/AllergySeverity' }
        recordedByName: { type: string }
        recordedByClinician: { type: boolean, description: The member who recorded it is now a doctor or nurse }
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
        withdrawn:
          type: boolean
          readOnly: true
          description: True if a later signed note of the visit has this code in `withdrawnIcd10Codes`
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
        withdrawnIcd10Codes:
          type: array
          maxItems: 30
          uniqueItems: true
          items: { type: string, pattern: '^[A-Z][0-9]{2}(\.[0-9]{1,2})?$' }
          description: Signing withdraws the visit's earlier diagnoses with these codes. None may be in `diagnoses`.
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
        withdrawnIcd10Codes: { type: array, items: { type: string }, x-go-type-skip-optional-pointer: true }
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
    RecordEntryStatus: { type: string, enum: [draft, cancelled, rejected, returned, withdrawn] }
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
    PriceListKind: { type: string, enum: [consultation, bedDay, procedure, test] }
    OrderKind: { type: string, enum: [lab, radiology] }
    PriceListEntryInput:
      type: object
      required: [kind, name]
      properties:
        kind: { $ref: '#/components/schemas/PriceListKind' }
        name: { type: string, pattern: '\S', maxLength: 120 }
        price: { type: integer, format: int64, minimum: 0, maximum: 1000000000, description: Whole rupiah }
        unitId: { type: string, format: uuid, description: Required for a consultation or a bed day }
        icd9cm: { type: string, pattern: '^[0-9]{2}(\.[0-9]{1,3})?$', description: Required for a procedure }
        orderKind: { $ref: '#/components/schemas/OrderKind' }
        category: { type: string, maxLength: 60 }
        analytes:
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/Analyte' }
          x-go-type-skip-optional-pointer: true
    PriceListEntry:
      type: object
      required: [id, kind, name, analytes]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PriceListKind' }
        name: { type: string }
        price: { type: integer, format: int64, description: Absent until the admin sets it }
        unitId: { type: string, format: uuid }
        icd9cm: { type: string }
        orderKind: { $ref: '#/components/schemas/OrderKind' }
        category: { type: string }
        analytes: { type: array, items: { $ref: '#/components/schemas/Analyte' } }
    PriceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PriceListEntry' } }
    StarterTestsInput:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    OrderStatus: { type: string, enum: [ordered, inProgress, resulted, cancelled, rejected] }
    OrderFilter: { type: string, enum: [open, completed, unreviewed] }
    OrderInput:
      type: object
      required: [id, visitId, testIds]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        testIds: { type: array, minItems: 1, maxItems: 30, uniqueItems: true, items: { type: string, format: uuid } }
        urgent: { type: boolean, x-go-type-skip-optional-pointer: true }
        note: { type: string, maxLength: 1000 }
    Order:
      type: object
      required: [id, visitId, testId, kind, test, urgent, status, orderedByName, orderedAt]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        testId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OrderKind' }
        test: { type: string }
        category: { type: string }
        urgent: { type: boolean }
        note: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        orderedByName: { type: string }
        orderedAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time, description: The date of the result's values }
        completedAt: { type: string, format: date-time, description: 'The latest result, cancellation or rejection' }
        result: { $ref: '#/components/schemas/Result' }
        stoppedByName: { type: string, description: Who cancelled or rejected it }
        stopReason: { type: string }
        reviewedByName: { type: string }
        reviewedAt: { type: string, format: date-time, description: A result or rejection is new while this is absent }
    OrderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { type: string, nullable: true }
    OrderQueueItem:
      type: object
      required: [order, patient, unitName]
      properties:
        order: { $ref: '#/components/schemas/Order' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        unitName: { type: string }
        bed: { type: string }
    OrderQueue:
      type: object
      required: [items, nextCursor, kinds]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OrderQueueItem' } }
        nextCursor: { type: string, nullable: true }
        kinds: { type: array, items: { $ref: '#/components/schemas/OrderKind' }, description: What the caller may list }
    OrderRecord:
      type: object
      description: '`allergies` is sent to doctors and nurses only.'
      required: [order, patient, unitName, analytes, earlierResults]
      properties:
        order: { $ref: '#/components/schemas/Order' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        unitName: { type: string }
        bed: { type: string }
        analytes:
          type: array
          items: { $ref: '#/components/schemas/Analyte' }
          description: The catalogue's rows, each with the `range` for this patient's sex
        earlierResults:
          type: array
          items: { $ref: '#/components/schemas/Result' }
          description: The versions that were corrected, newest first
        allergies: { $ref: '#/components/schemas/Allergies' }
        previousOrder: { $ref: '#/components/schemas/Order' }
    ResultValueInput:
      type: object
      required: [name, value]
      properties:
        name: { type: string, pattern: '\S', maxLength: 80 }
        value: { type: string, pattern: '\S', maxLength: 80 }
        unit: { type: string, maxLength: 30 }
        range: { type: string, maxLength: 60 }
        critical: { type: boolean, x-go-type-skip-optional-pointer: true }
    ResultInput:
      type: object
      description: Needs at least one value, a report or an image.
      required: [id]
      properties:
        id: { type: string, format: uuid }
        baseVersion:
          type: integer
          minimum: 0
          description: The version that this corrects, or 0; 409 `resultChanged` if it is not the current one
          x-go-type-skip-optional-pointer: true
        values:
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/ResultValueInput' }
          x-go-type-skip-optional-pointer: true
        report: { type: string, maxLength: 10000, x-go-type-skip-optional-pointer: true }
        imageIds:
          type: array
          maxItems: 12
          uniqueItems: true
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        correctionReason: { type: string, maxLength: 500, description: Required if `baseVersion` is above 0 }
    Result:
      type: object
      required: [version, values, report, imageIds, enteredByName, enteredAt]
      properties:
        version: { type: integer }
        values: { type: array, items: { $ref: '#/components/schemas/ResultValue' } }
        report: { type: string }
        imageIds: { type: array, items: { type: string, format: uuid } }
        correctionReason: { type: string }
        enteredByName: { type: string }
        enteredAt: { type: string, format: date-time }
    ResultReview:
      type: object
      required: [orderId, version]
      properties:
        orderId: { type: string, format: uuid }
        version: { type: integer, minimum: 0, description: 0 for a rejection }
    ResultReviewInput:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/ResultReview' } }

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
    Education:
      { type: string, enum: [none, primary, juniorSecondary, seniorSecondary, diploma, bachelor, postgraduate] }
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
    PrescriptionQueueFilter: { type: string, enum: [submitted, dispensed] }
    PrescriptionQueueItem:
      type: object
      required: [prescription, patient, unitName, unitKind]
      properties:
        prescription: { $ref: '#/components/schemas/Prescription' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        unitName: { type: string }
        unitKind: { $ref: '#/components/schemas/UnitKind' }
    PrescriptionQueue:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PrescriptionQueueItem' } }
        nextCursor: { type: string, nullable: true }
    BatchQuantity:
      type: object
      required: [batch, expiry, qty]
      properties:
        batch: { type: string }
        expiry: { type: string, format: date }
        qty: { type: integer }
    LocationQuantity:
      type: object
      required: [locationId, qty]
      properties:
        locationId: { type: string, format: uuid }
        qty: { type: integer }
    DispensingLine:
      type: object
      description: The stock of one prescription line. A free-text line has no batches and no shortfall.
      required: [batches, availableQty, missingQty, expiredQty, elsewhere]
      properties:
        batches: { type: array, items: { $ref: '#/components/schemas/BatchQuantity' } }
        availableQty: { type: integer, description: Unexpired stock that earlier lines leave }
        missingQty: { type: integer }
        expiredQty: { type: integer }
        elsewhere: { type: array, items: { $ref: '#/components/schemas/LocationQuantity' } }
    Dispensing:
      type: object
      required: [detail, locationId, lines]
      properties:
        detail: { $ref: '#/components/schemas/PrescriptionDetail' }
        locationId: { type: string, format: uuid }
        lines:
          {
            type: array,
            items: { $ref: '#/components/schemas/DispensingLine' },
            description: One for each prescription line,
          }
    DispenseInput:
      type: object
      properties:
        locationId: { type: string, format: uuid, description: Defaults to the caller's first pharmacy unit }
        acknowledgedAllergyIds:
          { type: array, maxItems: 100, items: { type: string, format: uuid }, x-go-type-skip-optional-pointer: true }
    OutsidePrescriptionInput:
      type: object
      required: [id, patientId, prescriberName, items]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        locationId: { type: string, format: uuid, description: Defaults to the caller's first pharmacy unit }
        prescriberName: { type: string, pattern: '\S', maxLength: 120 }
        reportedAllergy:
          type: string
          maxLength: 120
          description: Added to the patient's allergies. A denial such as "tidak ada" or "-" records that none is known.
        items: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/PrescriptionLineInput' } }
    PharmacyPatientInput:
      type: object
      required: [id, name, birthDate, sex]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 120 }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        allowDuplicate:
          type: boolean
          description: Overrides 409 `possibleDuplicate`
          x-go-type-skip-optional-pointer: true
    PharmacyPatientList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PatientIdentity' } }
    Medicine:
      type: object
      required: [id, name, ingredients, form, unit, inStock, allergyWarnings]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ingredients: { type: string }
        form: { type: string }
        unit: { type: string }
        inStock: { type: boolean, description: A pharmacy unit has an unexpired batch }
        allergyWarnings: { type: array, items: { $ref: '#/components/schemas/AllergyWarning' } }
    MedicineList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Medicine' } }
    ItemInput:
      type: object
      required: [id, name, form, unit, minStock, price]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 120 }
        ingredients: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
        form: { type: string, pattern: '\S', maxLength: 40 }
        unit: { type: string, pattern: '\S', maxLength: 20 }
        minStock: { type: integer, minimum: 0, maximum: 1000000 }
        price: { type: integer, format: int64, minimum: 0, maximum: 1000000000, description: Rupiah per unit }
        active: { type: boolean, description: Defaults to true }
    Item:
      type: object
      required: [id, name, ingredients, form, unit, minStock, price, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ingredients: { type: string }
        form: { type: string }
        unit: { type: string }
        minStock: { type: integer }
        price: { type: integer, format: int64 }
        active: { type: boolean }
    ItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Item' } }
        nextCursor: { type: string, nullable: true }
    StockFilter: { type: string, enum: [all, belowMinimum, expiring, expired] }
    BatchState: { type: string, enum: [usable, expiring, expired] }
    StockBatch:
      type: object
      required: [id, batch, expiry, qty, state]
      properties:
        id: { type: string, format: uuid }
        batch: { type: string }
        expiry: { type: string, format: date }
        qty: { type: integer }
        state: { $ref: '#/components/schemas/BatchState' }
    StockLevel:
      type: object
      required: [item, locationId, qty, expiredQty, incomingQty, outgoingQty, belowMinimum, batches]
      properties:
        item: { $ref: '#/components/schemas/Item' }
        locationId: { type: string, format: uuid }
        qty: { type: integer, description: In unexpired batches }
        expiredQty: { type: integer }
        incomingQty: { type: integer }
        outgoingQty: { type: integer }
        belowMinimum: { type: boolean }
        batches: { type: array, items: { $ref: '#/components/schemas/StockBatch' } }
    StockList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
        nextCursor: { type: string, nullable: true }
    ItemStock:
      type: object
      required: [item, levels]
      properties:
        item: { $ref: '#/components/schemas/Item' }
        levels: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
    StockMoveType: { type: string, enum: [receipt, dispense, transferOut, transferIn, adjust] }
    StockMove:
      type: object
      required: [id, type, itemId, batchId, batch, qty, balance, refId, at, byUserId, byName]
      properties:
        id: { type: integer, format: int64 }
        type: { $ref: '#/components/schemas/StockMoveType' }
        itemId: { type: string, format: uuid }
        batchId: { type: string, format: uuid }
        batch: { type: string }
        qty: { type: integer, description: Negative for stock that left }
        balance: { type: integer, description: 'After the move, expired batches included' }
        refId: { type: string, format: uuid }
        note: { type: string, description: 'The supplier and invoice, the other unit, or the reason' }
        at: { type: string, format: date-time }
        byUserId: { type: string, format: uuid }
        byName: { type: string }
    StockMoveList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMove' } }
        nextCursor: { type: string, nullable: true }
    StockAdjustmentInput:
      type: object
      required: [id, batchId, expectedQty, countedQty, reason]
      properties:
        id: { type: string, format: uuid }
        batchId: { type: string, format: uuid }
        expectedQty: { type: integer, minimum: 0, maximum: 100000000, description: 409 `stockChanged` if stale }
        countedQty: { type: integer, minimum: 0, maximum: 100000000 }
        reason: { type: string, pattern: '\S', maxLength: 500 }
    StockDocumentLine:
      type: object
      required: [itemId, itemName, unit, batch, expiry, qty]
      properties:
        itemId: { type: string, format: uuid }
        itemName: { type: string }
        unit: { type: string }
        batch: { type: string }
        expiry: { type: string, format: date }
        qty: { type: integer }
        unitCost: { type: integer, format: int64 }
    GoodsReceiptLineInput:
      type: object
      required: [itemId, batch, expiry, qty, unitCost]
      properties:
        itemId: { type: string, format: uuid }
        batch: { type: string, pattern: '\S', maxLength: 40 }
        expiry: { type: string, maxLength: 10, description: 'YYYY-MM-DD, or YYYY-MM for the last day of that month' }
        qty: { type: integer, minimum: 1, maximum: 1000000 }
        unitCost: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
    GoodsReceiptInput:
      type: object
      required: [id, supplier, invoiceNo, lines]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid, description: Defaults to the caller's first pharmacy unit }
        supplier: { type: string, pattern: '\S', maxLength: 120 }
        invoiceNo: { type: string, pattern: '\S', maxLength: 60 }
        allowRepeatedInvoice:
          { type: boolean, description: Overrides 409 `invoiceRepeated`, x-go-type-skip-optional-pointer: true }
        lines:
          { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/GoodsReceiptLineInput' } }
    GoodsReceipt:
      type: object
      required: [id, locationId, locationName, supplier, invoiceNo, receivedByName, receivedAt, lines]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        locationName: { type: string }
        supplier: { type: string }
        invoiceNo: { type: string }
        receivedByName: { type: string }
        receivedAt: { type: string, format: date-time }
        lines: { type: array, items: { $ref: '#/components/schemas/StockDocumentLine' } }
    GoodsReceiptList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GoodsReceipt' } }
        nextCursor: { type: string, nullable: true }
    TransferStatus: { type: string, enum: [sent, received] }
    TransferLineInput:
      type: object
      required: [itemId, qty]
      properties:
        itemId: { type: string, format: uuid }
        qty: { type: integer, minimum: 1, maximum: 1000000 }
    TransferInput:
      type: object
      required: [id, fromUnitId, toUnitId, lines]
      properties:
        id: { type: string, format: uuid }
        fromUnitId: { type: string, format: uuid }
        toUnitId: { type: string, format: uuid }
        lines: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/TransferLineInput' } }
    Transfer:
      type: object
      required: [id, fromUnitId, fromUnitName, toUnitId, toUnitName, status, sentByName, sentAt, lines]
      properties:
        id: { type: string, format: uuid }
        fromUnitId: { type: string, format: uuid }
        fromUnitName: { type: string }
        toUnitId: { type: string, format: uuid }
        toUnitName: { type: string }
        status: { $ref: '#/components/schemas/TransferStatus' }
        sentByName: { type: string }
        sentAt: { type: string, format: date-time }
        receivedByName: { type: string }
        receivedAt: { type: string, format: date-time }
        lines: { type: array, items: { $ref: '#/components/schemas/StockDocumentLine' } }
    TransferList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transfer' } }
        nextCursor: { type: string, nullable: true }

    # --- Billing ---
    Rupiah: { type: integer, format: int64, minimum: 0, description: Whole rupiah }
    BillStatus: { type: string, enum: [open, pending, paid, claimed, cancelled] }
    BillFilter: { type: string, enum: [due, inCare, settled], description: '`due` is the default' }
    BillLineKind: { type: string, enum: [consultation, test, procedure, medicine, bedDay, other] }
    BillBlocker: { type: string, enum: [visitActive, prescriptionWaiting, unpricedLines] }
    PaymentMethod: { type: string, enum: [cash, online, claim] }
    BillLine:
      type: object
      required: [id, kind, desc, quantity, voided]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/BillLineKind' }
        desc: { type: string }
        quantity: { type: integer }
        unitPrice: { $ref: '#/components/schemas/Rupiah' }
        amount: { $ref: '#/components/schemas/Rupiah' }
        voided: { type: boolean }
        voidReason: { type: string, description: Present without `voided` if the source was cancelled after settlement }
        reason: { type: string, description: Why the cashier added the line }
    Payment:
      type: object
      required: [id, method, cashierName, at]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        received: { $ref: '#/components/schemas/Rupiah' }
        change: { $ref: '#/components/schemas/Rupiah' }
        reference: { type: string }
        cashierName: { type: string }
        at: { type: string, format: date-time }
    Invoice:
      type: object
      required: [path, expiresAt]
      properties:
        path: { type: string, description: The page's path on this server }
        expiresAt: { type: string, format: date-time }
    Bill:
      type: object
      required: [id, visitId, patient, visit, supplementary, status, lines, total, blockers, canInvoice]
      properties:
        id: { type: string, format: uuid }
        number: { type: string, description: Assigned when the bill is invoiced or settled }
        visitId: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        visit: { $ref: '#/components/schemas/Visit' }
        supplementary: { type: boolean }
        status: { $ref: '#/components/schemas/BillStatus' }
        lines: { type: array, items: { $ref: '#/components/schemas/BillLine' } }
        total: { $ref: '#/components/schemas/Rupiah' }
        blockers: { type: array, items: { $ref: '#/components/schemas/BillBlocker' } }
        canInvoice: { type: boolean, description: Whether the facility has a bank account or a QRIS image }
        invoice: { $ref: '#/components/schemas/Invoice' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        payment: { $ref: '#/components/schemas/Payment' }
    BillSummary:
      type: object
      required: [id, visitId, patient, visit, supplementary, status, total, unpricedCount]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        visit: { $ref: '#/components/schemas/Visit' }
        supplementary: { type: boolean }
        status: { $ref: '#/components/schemas/BillStatus' }
        total: { $ref: '#/components/schemas/Rupiah' }
        unpricedCount: { type: integer }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        settledAt: { type: string, format: date-time }
    PaymentTotal:
      type: object
      required: [method, billCount, total]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        billCount: { type: integer }
        total: { $ref: '#/components/schemas/Rupiah' }
    BillList:
      type: object
      required: [items, nextCursor, today]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BillSummary' } }
        nextCursor: { type: string, nullable: true }
        today: { type: array, items: { $ref: '#/components/schemas/PaymentTotal' } }
    BillLineInput:
      type: object
      required: [id, desc, quantity, unitPrice, reason]
      properties:
        id: { type: string, format: uuid }
        desc: { type: string, pattern: '\S', maxLength: 120 }
        quantity: { type: integer, minimum: 1, maximum: 10000 }
        unitPrice: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
        reason: { type: string, pattern: '\S', maxLength: 300 }
    BillLinePriceInput:
      type: object
      required: [unitPrice]
      properties:
        unitPrice: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
    InvoiceInput:
      type: object
      required: [expectedTotal]
      properties:
        expectedTotal: { $ref: '#/components/schemas/Rupiah' }
    PaymentInput:
      type: object
      description: '`expectedTotal` is the total that the cashier saw. Cash needs `received`; online needs `reference`.'
      required: [id, method, expectedTotal]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        expectedTotal: { $ref: '#/components/schemas/Rupiah' }
        received: { $ref: '#/components/schemas/Rupiah' }
        reference: { type: string, maxLength: 60 }
    BankAccount:
      type: object
      description: All three fields are filled, or all are empty.
      required: [bankName, accountNo, accountHolder]
      properties:
        bankName: { type: string, maxLength: 60 }
        accountNo: { type: string, maxLength: 40 }
        accountHolder: { type: string, maxLength: 120 }
    BillingSettings:
      type: object
      required: [bankAccount]
      properties:
        bankAccount: { $ref: '#/components/schemas/BankAccount' }
        qrisAttachmentId: { type: string, format: uuid }
    ClaimGap: { type: string, enum: [sepNo, sepVerification, primaryDiagnosis, deathCertificate] }
    Claim:
      type: object
      required: [bill, missing]
      properties:
        bill: { $ref: '#/components/schemas/BillSummary' }
        missing: { type: array, items: { $ref: '#/components/schemas/ClaimGap' } }
    ClaimList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextCursor: { type: string, nullable: true }
    ClaimExportInput:
      type: object
      description: Both dates are inclusive. A range with more than 5,000 claims gets 409.
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
    ClaimExport:
      type: object
      required: [fileName, claimCount, csv]
      properties:
        fileName: { type: string }
        claimCount: { type: integer }
        csv: { type: string }

    # --- Insurance ---
    EligibilityInput:
      type: object
      description: The first field that is present is used.
      properties:
        patientId: { type: string, format: uuid }
        insuranceNo: { type: string, maxLength: 40 }
        nationalId: { type: string, maxLength: 40 }
    Eligibility:
      type: object
      description: The participant's fields are absent if the insurer does not know the number.
      required: [status, checkedAt]
      properties:
        status: { type: string, enum: [active, inactive] }
        checkedAt: { type: string, format: date-time }
        participant: { $ref: '#/components/schemas/InsuranceParticipant' }
    InsuranceParticipant:
      type: object
      required: [name, insuranceNo, statusText, class, primaryClinic]
      properties:
        name: { type: string }
        birthDate: { type: string, format: date }
        insuranceNo: { type: string }
        statusText: { type: string, description: The insurer's own wording }
        class: { type: string }
        primaryClinic: { type: string }
    SepStatus: { type: string, enum: [unverified, verified, notFound, mismatch] }
    VisitInsurance:
      type: object
      required: [visit, patient, canChangePayer, usesSep, needsDeathCertificate]
      properties:
        visit: { $ref: '#/components/schemas/Visit' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        canChangePayer: { type: boolean }
        lastCheck: { $ref: '#/components/schemas/Eligibility' }
        usesSep: { type: boolean, description: True at a hospital }
        sepStatus: { $ref: '#/components/schemas/SepStatus' }
        needsDeathCertificate: { type: boolean }
        deathCertificateNo: { type: string }
        dischargeReportedAt: { type: string, format: date-time }
        insurerMessage:
          { type: string, description: The insurer's text for the last rejected SEP lookup or discharge update }
    SepInput:
      type: object
      required: [sepNo]
      properties:
        sepNo: { type: string, maxLength: 40, description: '19 letters and digits; spaces and letter case are ignored' }
        deathCertificateNo: { type: string, maxLength: 60, description: At least 5 characters }
    PayerInput:
      type: object
      required: [payer]
      properties:
        payer: { $ref: '#/components/schemas/Payer' }
    InsuranceSettings:
      type: object
      required: [service, available]
      properties:
        service: { type: string, enum: [vclaim, pcare] }
        available: { type: boolean, description: Whether the server's operator has set the service's base URL }
        consumerId: { type: string, description: Absent until credentials are stored }
    InsuranceCredentialsInput:
      type: object
      description: PCare also needs `username` and `password`.
      required: [consumerId, secret, userKey]
      properties:
        consumerId: { type: string, pattern: '^\s*[!-~]+\s*$', maxLength: 40 }
        secret: { type: string, pattern: '\S', maxLength: 200 }
        userKey: { type: string, pattern: '^\s*[!-~]+\s*$', maxLength: 200 }
        username: { type: string, maxLength: 200 }
        password: { type: string, maxLength: 200 }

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
    SyncStatus: { type: string, enum: [queued, sent, failed] }
    SyncJob:
      type: object
      required: [id, visitId, target, resourceType, resourceId, status, attempts]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        target: { $ref: '#/components/schemas/SyncTarget' }
        resourceType: { $ref: '#/components/schemas/SyncResourceType' }
        resourceId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SyncStatus' }
        attempts: { type: integer }
        lastError: { $ref: '#/components/schemas/SyncFailureReason' }
        errorMemberId: { type: string, format: uuid, description: The member whose data causes `lastError` }
        errorMemberName: { type: string }
        errorReference: { type: string, description: The outside system's status and rule numbers }
        lastAttemptAt: { type: string, format: date-time }
        nextAttemptAt: { type: string, format: date-time, description: Absent while a queued job waits for another job }
        sentAt: { type: string, format: date-time }
    SyncJobList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SyncJob' } }
        nextCursor: { type: string, nullable: true }
    SyncVisit:
      type: object
      required: [visitId, patient, unitName, openedAt, targets, failedCount, queuedCount, sentCount, problems]
      properties:
        visitId: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        unitName: { type: string }
        openedAt: { type: string, format: date-time }
        targets: { type: array, items: { $ref: '#/components/schemas/SyncTarget' } }
        failedCount: { type: integer }
        queuedCount: { type: integer }
        sentCount: { type: integer }
        problems:
          type: array
          description: One job for each distinct cause of failure
          items: { $ref: '#/components/schemas/SyncJob' }
    SyncCounts:
      type: object
      required: [failed, queued, sentToday]
      properties:
        failed: { type: integer }
        queued: { type: integer }
        sentToday: { type: integer }
    SyncVisitList:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SyncVisit' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/SyncCounts' }
    SyncRetryInput:
      type: object
      properties:
        visitId: { type: string, format: uuid }
        target: { $ref: '#/components/schemas/SyncTarget' }
    SyncRetryResult:
      type: object
      required: [retriedCount]
      properties:
        retriedCount: { type: integer }
    NationalSettings:
      type: object
      required: [serverConfigured, hasCredentials, clinicians]
      properties:
        serverConfigured: { type: boolean, description: Whether the operator has set the platform's address }
        organizationId: { type: string }
        hasCredentials: { type: boolean }
        clinicians: { type: array, items: { $ref: '#/components/schemas/NationalClinician' } }
    NationalClinician:
      type: object
      required: [userId, displayName, roles, active]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        active: { type: boolean }
        nationalId: { type: string }
    NationalCredentialsInput:
      type: object
      required: [organizationId, clientId, clientSecret]
      properties:
        organizationId: { type: string, pattern: '\S', maxLength: 80 }
        clientId: { type: string, pattern: '\S', maxLength: 200 }
        clientSecret: { type: string, pattern: '\S', maxLength: 200 }
    NationalConnectionResult:
      type: object
      required: [connected]
      properties:
        connected: { type: boolean }
        reason: { $ref: '#/components/schemas/SyncFailureReason' }
    ClinicianNationalIDInput:
      type: object
      required: [nationalId]
      properties:
        nationalId: { type: string, maxLength: 40 }

    # --- Teleconsultation ---
    AccountLinkInput:
      type: object
      required: [id, email, emailConfirmation, language]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        emailConfirmation: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    AccountLink:
      type: object
      required: [email, language, linkedByName, linkedAt]
      properties:
        email: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        linkedByName: { type: string }
        linkedAt: { type: string, format: date-time }
    PatientAccount:
      type: object
      required: [patient]
      properties:
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        link: { $ref: '#/components/schemas/AccountLink' }
    ConsultStatus: { type: string, enum: [booked, live, ended, noShow, cancelled] }
    ConsultPeriod:
      type: string
      enum: [upcoming, past]
      description: '`upcoming` is booked and live, earliest first; `past` is the rest, latest first'
    ConsultInput:
      type: object
      required: [id, patientId, unitId, slotAt, durationMinutes]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        unitId: { type: string, format: uuid, description: The outpatient unit of the consult's visit }
        slotAt: { type: string, format: date-time }
        durationMinutes: { type: integer, minimum: 5, maximum: 120 }
    ConsultSlotInput:
      type: object
      required: [slotAt, durationMinutes]
      properties:
        slotAt: { type: string, format: date-time }
        durationMinutes: { type: integer, minimum: 5, maximum: 120 }
    BookedSlot:
      type: object
      required: [consultId, slotAt, endsAt]
      properties:
        consultId: { type: string, format: uuid }
        slotAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    BookedSlotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BookedSlot' } }
    Consult:
      type: object
      required:
        - id
        - facilityName
        - timeZone
        - patient
        - doctorId
        - doctorName
        - slotAt
        - durationMinutes
        - status
        - emailSent
        - linkRemoved
      properties:
        id: { type: string, format: uuid }
        facilityName: { type: string }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        patient: { $ref: '#/components/schemas/PatientIdentity' }
        doctorId: { type: string, format: uuid }
        doctorName: { type: string }
        visitId: { type: string, format: uuid }
        slotAt: { type: string, format: date-time }
        durationMinutes: { type: integer }
        status: { $ref: '#/components/schemas/ConsultStatus' }
        emailSent: { type: boolean, description: 'Whether the latest booking, move or cancellation was emailed' }
        linkRemoved: { type: boolean, description: The patient's account has lost access }
        patientJoinedAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    ConsultList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Consult' } }
        nextCursor: { type: string, nullable: true }
    ConsultRoom:
      type: object
      description: '`allergies` is sent to the doctor only. No note is ever part of it.'
      required: [consult, prescriptions]
      properties:
        consult: { $ref: '#/components/schemas/Consult' }
        allergies: { $ref: '#/components/schemas/Allergies' }
        prescriptions: { type: array, items: { $ref: '#/components/schemas/Prescription' } }
        facilityAddress: { type: string }
    EndConsultInput:
      type: object
      required: [encounterId, version, outcome]
      properties:
        encounterId: { type: string, format: uuid }
        version: { type: integer, minimum: 1, maximum: 1000000, description: The version that the doctor reviewed }
        prescriptionLineIds:
          type: array
          description: The lines of the draft prescription that the doctor reviewed; 409 `prescriptionNotReviewed` if it has others
          maxItems: 100
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        outcome: { $ref: '#/components/schemas/VisitOutcome' }
    ConsultMessageInput:
      type: object
      description: Needs `text`, `attachmentId` or both.
      required: [id]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        attachmentId: { type: string, format: uuid }
    ConsultMessage:
      type: object
      required: [id, sequence, senderId, text, at]
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, description: 'Counts from 1 within the consult, without gaps' }
        senderId: { type: string, format: uuid }
        text: { type: string }
        attachment: { $ref: '#/components/schemas/Attachment' }
        at: { type: string, format: date-time }
    ConsultMessagePage:
      type: object
      required: [items, hasMore, status, slotAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ConsultMessage' } }
        hasMore: { type: boolean }
        status: { $ref: '#/components/schemas/ConsultStatus' }
        slotAt: { type: string, format: date-time }
        patientJoinedAt: { type: string, format: date-time }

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
