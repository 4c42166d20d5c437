-- Gives each stored scene, section and vehicle the fields that content format 2 adds.
UPDATE reports SET scene = json_set(scene,
  '$.district', '', '$.province', '', '$.road', NULL, '$.aloneBecause', NULL);
--> statement-breakpoint
UPDATE parties SET section = json_set(section,
  '$.vehicleKind', NULL, '$.trailerPlate', '', '$.scenarioAnswer', NULL, '$.language', NULL,
  '$.drafted', json('{"circumstances":[],"damageZones":[],"impactPoint":null}'));
--> statement-breakpoint
UPDATE reports SET signing = json_set(json_remove(signing, '$.claimable'),
  '$.guestIdKind', iif(signing ->> 'claimable', 'national_id', 'passport'), '$.notes', json('[]'),
  '$.content.format', 1,
  '$.content.scene.district', '', '$.content.scene.province', '',
  '$.content.scene.road', NULL, '$.content.scene.aloneBecause', NULL,
  '$.content.parties', json((
    SELECT json_group_array(json_set(value,
      '$.section.vehicleKind', NULL, '$.section.trailerPlate', '',
      '$.section.scenarioAnswer', NULL, '$.section.language', NULL,
      '$.section.drafted', json('{"circumstances":[],"damageZones":[],"impactPoint":null}')))
    FROM json_each(signing, '$.content.parties'))))
WHERE signing IS NOT NULL;
--> statement-breakpoint
UPDATE users SET saved_details = json_set(saved_details, '$.vehicles', json((
  SELECT json_group_array(json_set(value, '$.vehicleKind', NULL, '$.trailerPlate', ''))
  FROM json_each(saved_details, '$.vehicles'))));
