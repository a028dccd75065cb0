-- name: LockDoctorSchedule :exec
SELECT FROM members WHERE facility_id = $1 AND user_id = $2 FOR NO KEY UPDATE;

-- name: ListOverlappingConsultDoctors :many
SELECT c.doctor_id FROM consults c
WHERE c.facility_id = @facility_id AND c.id <> @id AND c.status IN ('booked', 'live')
  AND (c.doctor_id = @doctor_id OR c.link_id = @link_id)
  AND c.slot_at < @slot_ends_at::timestamptz AND c.slot_ends_at > @slot_at::timestamptz;

-- name: InsertConsult :exec
INSERT INTO consults (facility_id, id, link_id, doctor_id, unit_id, slot_at, slot_ends_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: LockConsult :exec
SELECT FROM consults WHERE facility_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: GetConsultAccess :one
-- It has no facility filter, because a patient's token names no facility. The caller compares the participants.
SELECT sqlc.embed(c), l.user_id AS patient_user_id, l.removed_at AS link_removed_at, f.enabled_modules
FROM consults c
JOIN account_links l ON l.facility_id = c.facility_id AND l.id = c.link_id
JOIN facilities f ON f.id = c.facility_id
WHERE c.id = $1;

-- name: GetConsultDetail :one
SELECT * FROM consult_details WHERE facility_id = $1 AND id = $2;

-- name: MoveConsult :exec
UPDATE consults SET slot_at = $3, slot_ends_at = $4, email_sent = false, patient_joined_at = NULL
WHERE facility_id = $1 AND id = $2;

-- name: StartConsult :exec
UPDATE consults SET status = 'live', visit_id = @visit_id::uuid, started_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id;

-- name: CloseConsult :exec
UPDATE consults SET status = sqlc.arg(status), ended_at = @now::timestamptz, email_sent = email_sent AND sqlc.arg(status) <> 'cancelled'
WHERE facility_id = @facility_id AND id = @id;

-- name: CancelConsultsOfLink :many
UPDATE consults SET status = 'cancelled', ended_at = @now::timestamptz, email_sent = false
WHERE facility_id = @facility_id AND link_id = @link_id AND status = 'booked'
RETURNING id;

-- name: ListOpenConsultsOfDoctor :many
SELECT id, visit_id FROM consults WHERE facility_id = $1 AND doctor_id = $2 AND status IN ('booked', 'live') ORDER BY visit_id, id;

-- name: MarkConsultEmailSent :exec
UPDATE consults SET email_sent = true WHERE facility_id = $1 AND id = $2 AND slot_at = $3 AND status = $4;

-- name: MarkConsultJoined :one
UPDATE consults SET patient_joined_at = coalesce(patient_joined_at, @now::timestamptz)
WHERE facility_id = @facility_id AND id = @id
RETURNING patient_joined_at;

-- name: ListUpcomingDoctorConsults :many
SELECT * FROM consult_details c
WHERE c.facility_id = @facility_id AND c.doctor_id = @doctor_id AND c.status IN ('booked', 'live')
  AND (c.slot_at, c.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY c.slot_at, c.id
LIMIT @row_limit::int;

-- name: ListPastDoctorConsults :many
SELECT * FROM consult_details c
WHERE c.facility_id = @facility_id AND c.doctor_id = @doctor_id AND c.status NOT IN ('booked', 'live')
  AND (c.slot_at, c.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY c.slot_at DESC, c.id DESC
LIMIT @row_limit::int;

-- name: ListUpcomingPatientConsults :many
SELECT * FROM consult_details c
WHERE c.patient_user_id = @user_id AND c.link_removed_at IS NULL AND c.module_enabled
  AND c.status IN ('booked', 'live') AND (c.slot_at, c.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY c.slot_at, c.id
LIMIT @row_limit::int;

-- name: ListPastPatientConsults :many
SELECT * FROM consult_details c
WHERE c.patient_user_id = @user_id AND c.link_removed_at IS NULL AND c.module_enabled
  AND c.status NOT IN ('booked', 'live') AND (c.slot_at, c.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY c.slot_at DESC, c.id DESC
LIMIT @row_limit::int;

-- name: CountOpenConsults :one
SELECT count(*)::int FROM consults
WHERE facility_id = @facility_id AND doctor_id = @doctor_id AND status IN ('booked', 'live')
  AND (status = 'live' OR slot_at >= sqlc.arg(day_start)::timestamptz AND slot_at < sqlc.arg(day_start)::timestamptz + interval '24 hours');

-- name: NextConsultMessageSequence :one
UPDATE consults SET last_message_sequence = last_message_sequence + 1
WHERE facility_id = $1 AND id = $2 AND status IN ('booked', 'live')
RETURNING last_message_sequence;

-- name: InsertConsultMessage :exec
INSERT INTO consult_messages (facility_id, id, consult_id, sequence, sender_id, text, attachment_id, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: GetConsultMessage :one
SELECT * FROM consult_messages WHERE facility_id = $1 AND consult_id = $2 AND id = $3;

-- name: ListConsultMessages :many
SELECT * FROM consult_messages
WHERE facility_id = @facility_id AND consult_id = @consult_id AND sequence > @after_sequence::int
ORDER BY sequence
LIMIT @row_limit::int;

-- name: ListBookedSlots :many
SELECT id, slot_at, slot_ends_at FROM consults
WHERE facility_id = @facility_id AND doctor_id = @doctor_id AND status IN ('booked', 'live')
  AND slot_at < sqlc.arg(day_start)::timestamptz + interval '24 hours' AND slot_ends_at > sqlc.arg(day_start)::timestamptz
ORDER BY slot_at;

-- name: InsertConsultAttachment :exec
INSERT INTO consult_attachments (facility_id, consult_id, attachment_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: ListConsultAttachmentIDs :many
SELECT attachment_id FROM consult_attachments WHERE facility_id = $1 AND consult_id = $2;
