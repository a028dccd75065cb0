CREATE VIEW active_doctors AS
SELECT facility_id, user_id FROM members WHERE active AND 'doctor' = ANY (roles);
