BEGIN TRANSACTION;
CREATE TABLE "__drizzle_migrations" (
				id SERIAL PRIMARY KEY,
				hash text NOT NULL,
				created_at numeric
			);
INSERT INTO "__drizzle_migrations" VALUES(NULL,'a1db66c52a6d8b70e014c10a5d467adfe393e81cc1db4b7a8f63d5bf77a1b8a0',1799355361799);
CREATE TABLE `agreements` (
	`fingerprint` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`agreed_at` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "agreements" VALUES('7f620b47f17cb8c04ac42668203b6aaf6291707f5d4c5460423beb7264f82f67','97008685-2c46-49b9-8d86-b9e06230b636','2027-01-08T03:42:38.448Z');
INSERT INTO "agreements" VALUES('75debf719cf902f1aa206cf68247b7152288c0dd4ebfb93207948b52bce79f8c','226d9c40-e301-4496-8afe-467dbe5fbab4','2027-01-08T03:42:39.046Z');
INSERT INTO "agreements" VALUES('c0926ef422ff5b288a98ce0453fd10c5087cf7bcb348615f62b305e290563c58','b93dafa3-6e33-4e73-9a98-df871261bcb2','2027-01-08T03:42:39.219Z');
INSERT INTO "agreements" VALUES('7316be2815086663def3c4e446d93749575f55a54fea56b168d37036edc6dcbb','237101bb-6200-4e01-9bd3-3ac87376ffe2','2027-01-08T03:42:39.428Z');
INSERT INTO "agreements" VALUES('6e39230a78715b2afe3620122dc437285cb1725baba09249119cfd884885a927','800ac8b6-2b63-4dee-90f3-25c7eaeec47a','2027-01-08T03:42:45.328Z');
CREATE TABLE `damage_queries` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`input_type` text NOT NULL,
	`input_value` text NOT NULL,
	`decoded` text,
	`result` text NOT NULL,
	`queried_at` text NOT NULL,
	`saved` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "damage_queries" VALUES('54abb555-e323-4f9e-9ab6-6c89a163eb7d','4fe06d68-bc1a-4c09-83e5-90b8748d620b','plate','34ABC12',NULL,'{"events":[{"date":"2023-04-12","type":"collision","amountKurus":1850000,"heavyDamage":false},{"date":"2026-08-11","type":"Çarpma","amountKurus":4275050,"heavyDamage":false},{"date":"2024-03-24","type":"glass","amountKurus":null,"heavyDamage":false}],"replacedParts":["front bumper","SOL ÖN ÇAMURLUK","Motor kaputu","Sol far"],"insuranceHistory":[{"branch":"traffic","insurerCode":"007","from":"2022-08-22","to":"2023-08-22"},{"branch":"traffic","insurerCode":"007","from":"2023-08-22","to":"2024-08-21"},{"branch":"traffic","insurerCode":"007","from":"2024-08-21","to":"2025-08-21"},{"branch":"traffic","insurerCode":"007","from":"2025-08-21","to":"2026-08-21"},{"branch":"traffic","insurerCode":"007","from":"2026-08-21","to":"2027-08-21"},{"branch":"comprehensive","insurerCode":"007","from":"2022-08-22","to":"2023-08-22"},{"branch":"comprehensive","insurerCode":"007","from":"2023-08-22","to":"2024-08-21"},{"branch":"comprehensive","insurerCode":"040","from":"2026-03-14","to":"2027-03-14"}]}','2027-01-08T03:42:39.434Z',1);
CREATE TABLE `email_codes` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`code_hash` text NOT NULL,
	`tries_left` integer NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "email_codes" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','ayse@example.com','AqTV1f991MuwXiUnvVEsZTZp-d5gGL5oA-N6okneCJ4',5,'2027-01-08T03:52:39.406Z');
CREATE TABLE `file_erasures` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`report_id` text NOT NULL,
	`media_id` text
);
CREATE TABLE `kept_reports` (
	`report_id` text PRIMARY KEY NOT NULL,
	`since` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `mails` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text,
	`email` text NOT NULL,
	`language` text NOT NULL,
	`report_id` text,
	`event` text NOT NULL,
	`queued_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`due_at` text DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `media` (
	`report_id` text NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`duration_sec` real,
	`taken_at` text,
	`coordinates` text,
	`uploaded_at` text,
	PRIMARY KEY(`report_id`, `id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "media" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','14e6c6d9-1a10-4c91-a01d-30479a73ee22','A','photo','uploaded',381,'acc5c02c8698083c77620833d6e6c8609808ba827f819e60891d46d4fbb11356',NULL,NULL,NULL,'2027-01-08T03:42:39.210Z');
CREATE TABLE `parties` (
	`report_id` text NOT NULL,
	`role` text NOT NULL,
	`user_id` text,
	`full_name` text NOT NULL,
	`masked_id` text NOT NULL,
	`verified` integer NOT NULL,
	`confirmed_at` text,
	`section` text NOT NULL,
	PRIMARY KEY(`report_id`, `role`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
INSERT INTO "parties" VALUES('e0ab70a5-8f0d-43aa-9c00-653d19cb133d','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":"","plate":"","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"","model":"","chassisNo":"","vehicleUse":"","insurerCode":"","insurerName":"","policyNo":"","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":null,"circumstances":[],"statement":"","speedKmh":"","brakeMarkMetres":"","damageZones":[],"impactPoint":null,"car":null,"otherPlate":""}');
INSERT INTO "parties" VALUES('b9e9d3e8-420a-428c-8209-a152ebe58240','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('3ae1c6f4-c287-4973-a64a-adffe58dfa07','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('3ae1c6f4-c287-4973-a64a-adffe58dfa07','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,NULL,'{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('800ac8b6-2b63-4dee-90f3-25c7eaeec47a','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,'2027-01-08T03:42:45.328Z','{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('800ac8b6-2b63-4dee-90f3-25c7eaeec47a','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,'2027-01-08T03:42:38.412Z','{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('152150c6-cea4-4e3d-94d3-c497e9ebf0a7','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":"","plate":"","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"","model":"","chassisNo":"","vehicleUse":"","insurerCode":"","insurerName":"","policyNo":"","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":null,"circumstances":[],"statement":"","speedKmh":"","brakeMarkMetres":"","damageZones":[],"impactPoint":null,"car":null,"otherPlate":""}');
INSERT INTO "parties" VALUES('152150c6-cea4-4e3d-94d3-c497e9ebf0a7','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,NULL,'{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":"","plate":"","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"","model":"","chassisNo":"","vehicleUse":"","insurerCode":"","insurerName":"","policyNo":"","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":null,"circumstances":[],"statement":"","speedKmh":"","brakeMarkMetres":"","damageZones":[],"impactPoint":null,"car":null,"otherPlate":""}');
INSERT INTO "parties" VALUES('ee5c1b8f-8db0-4015-bed8-ae971f80a130','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":"","plate":"","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"","model":"","chassisNo":"","vehicleUse":"","insurerCode":"","insurerName":"","policyNo":"","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":null,"circumstances":[],"statement":"","speedKmh":"","brakeMarkMetres":"","damageZones":[],"impactPoint":null,"car":null,"otherPlate":""}');
INSERT INTO "parties" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,'2027-01-08T03:42:38.448Z','{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,'2027-01-08T03:42:38.444Z','{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,'2027-01-08T03:42:39.046Z','{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,'2027-01-08T03:42:39.043Z','{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,'2027-01-08T03:42:39.216Z','{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"+905000000001","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[{"name":"Tanık Kişi","phone":"0532 000 00 00","address":""}],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Şeridimde bekliyordum. Arkamdaki araç, aracımın arkasına temas etti.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,'2027-01-08T03:42:39.219Z','{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"MAB1234","foreignPlate":true,"plateCountry":"Almanya","greenCardNo":"D1234567","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"40","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('f2d29979-92b4-45f2-827d-5e60fdd4afa8','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('f2d29979-92b4-45f2-827d-5e60fdd4afa8','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,NULL,'{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('a84ba20d-79d7-47cb-a1ba-bd09be54e418','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('a84ba20d-79d7-47cb-a1ba-bd09be54e418','B',NULL,'Burak Örnek','22*******20',0,NULL,'{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('4d608af5-0e0a-4425-ae63-48dd9a5be59f','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,NULL,'{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"İmzadan sonra değiştirdim.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('4d608af5-0e0a-4425-ae63-48dd9a5be59f','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,NULL,'{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','A','4fe06d68-bc1a-4c09-83e5-90b8748d620b','Ayşe Deneme','11*******10',1,'2027-01-08T03:42:39.428Z','{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}');
INSERT INTO "parties" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','B','4803e989-f3c0-4790-823e-44437fe3e2c3','Burak Örnek','22*******20',1,'2027-01-08T03:42:39.425Z','{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}');
CREATE TABLE `policy_lists` (
	`user_id` text PRIMARY KEY NOT NULL,
	`fetched_at` text NOT NULL,
	`empty_since` text,
	`policies` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "policy_lists" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','2027-01-08T03:42:39.438Z',NULL,'[{"branch":"traffic","premiumKurus":1245000,"coverages":[{"name":"Maddi zararlar (araç başına)","limitKurus":40000000},{"name":"Maddi zararlar (kaza başına)","limitKurus":80000000},{"name":"Sağlık giderleri (kişi başına)","limitKurus":360000000},{"name":"Sakatlanma ve ölüm (kişi başına)","limitKurus":360000000}],"insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","vehicle":{"plate":"34DNM101","chassisNo":"NM435600006A10101","make":"Fiat","model":"Egea","year":2021},"id":"P-700100101","holderName":"Ayşe Deneme","startDate":"2026-01-28","endDate":"2027-01-28"},{"branch":"comprehensive","premiumKurus":2380050,"coverages":[{"name":"Çarpma ve çarpışma","limitKurus":95000000},{"name":"Hırsızlık","limitKurus":95000000},{"name":"İhtiyari mali mesuliyet","limitKurus":500000000}],"insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100102","vehicle":{"plate":"34DNM101","chassisNo":"NM435600006A10101","make":"Fiat","model":"Egea","year":2021},"id":"P-700100102","holderName":"Ayşe Deneme","startDate":"2026-07-17","endDate":"2027-07-17"}]');
INSERT INTO "policy_lists" VALUES('f7981092-3929-42a2-a829-cb03408e60e5','2027-01-08T03:42:47.406Z',NULL,'[{"branch":"traffic","premiumKurus":1245000,"coverages":[{"name":"Maddi zararlar (araç başına)","limitKurus":40000000},{"name":"Maddi zararlar (kaza başına)","limitKurus":80000000},{"name":"Sağlık giderleri (kişi başına)","limitKurus":360000000},{"name":"Sakatlanma ve ölüm (kişi başına)","limitKurus":360000000}],"insurerCode":"040","insurerName":"AXA Sigorta","policyNo":"400400401","vehicle":{"plate":"35SNM404","chassisNo":"WVWZZZ3CZKE040404","make":"Volkswagen","model":"Passat","year":2019},"id":"P-400400401","holderName":"Deniz Sınama","startDate":"2026-01-20","endDate":"2027-01-20"},{"branch":"traffic","premiumKurus":1245000,"coverages":[{"name":"Maddi zararlar (araç başına)","limitKurus":40000000},{"name":"Maddi zararlar (kaza başına)","limitKurus":80000000},{"name":"Sağlık giderleri (kişi başına)","limitKurus":360000000},{"name":"Sakatlanma ve ölüm (kişi başına)","limitKurus":360000000}],"insurerCode":"061","insurerName":"Sompo Sigorta","policyNo":"610400402","vehicle":{"plate":"35SNM404","chassisNo":"WVWZZZ3CZKE040404","make":"Volkswagen","model":"Passat","year":2019},"id":"P-610400402","holderName":"Deniz Sınama","startDate":"2027-01-20","endDate":"2028-01-20"},{"branch":"comprehensive","premiumKurus":2380050,"coverages":[{"name":"Çarpma ve çarpışma","limitKurus":95000000},{"name":"Hırsızlık","limitKurus":95000000},{"name":"İhtiyari mali mesuliyet","limitKurus":500000000}],"insurerCode":"040","insurerName":"AXA Sigorta","policyNo":"400400403","vehicle":{"plate":"35SNM404","chassisNo":"WVWZZZ3CZKE040404","make":"Volkswagen","model":"Passat","year":2019},"id":"P-400400403","holderName":"Deniz Sınama","startDate":"2026-05-18","endDate":"2027-05-18"},{"branch":"traffic","premiumKurus":1245000,"coverages":[{"name":"Maddi zararlar (araç başına)","limitKurus":40000000},{"name":"Maddi zararlar (kaza başına)","limitKurus":80000000},{"name":"Sağlık giderleri (kişi başına)","limitKurus":360000000},{"name":"Sakatlanma ve ölüm (kişi başına)","limitKurus":360000000}],"insurerCode":"061","insurerName":"Sompo Sigorta","policyNo":"610400404","vehicle":{"plate":"35SN405","chassisNo":null,"make":"Toyota","model":"Corolla","year":2008},"id":"P-610400404","holderName":"Deniz Sınama","startDate":"2025-12-24","endDate":"2026-12-24"}]');
CREATE TABLE `policy_reminders` (
	`user_id` text NOT NULL,
	`policy_id` text NOT NULL,
	`end_date` text NOT NULL,
	`remind_at` text,
	PRIMARY KEY(`user_id`, `policy_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "policy_reminders" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','P-700100101','2027-01-28','2027-01-08T07:00:00.000Z');
CREATE TABLE `pushes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`report_id` text NOT NULL,
	`event` text NOT NULL,
	`ticket` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`due_at` text DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `quota_uses` (
	`user_id` text NOT NULL,
	`quota` text NOT NULL,
	`used_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.354Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.362Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.378Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.397Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.417Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.425Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:38.429Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.026Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.169Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.347Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.363Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.380Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','email_code','2027-01-08T03:42:39.405Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','new_report','2027-01-08T03:42:39.412Z');
INSERT INTO "quota_uses" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','damage_query','2027-01-08T03:42:39.435Z');
CREATE TABLE `removed_media` (
	`report_id` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`report_id`, `id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`revision` integer NOT NULL,
	`version` integer NOT NULL,
	`join_code` text,
	`join_code_expires_at` text NOT NULL,
	`scene` text NOT NULL,
	`signing` text,
	`origin` text,
	`outcome` text NOT NULL,
	`timeline` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
INSERT INTO "reports" VALUES('e0ab70a5-8f0d-43aa-9c00-653d19cb133d','draft',1,1,'0N3V3J','2027-01-09T03:42:38.353Z','{"occurredAt":"2027-01-08T03:32:38.345Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.353Z"}]','2027-01-08T03:42:38.353Z','2027-01-08T03:42:38.353Z');
INSERT INTO "reports" VALUES('b9e9d3e8-420a-428c-8209-a152ebe58240','awaiting_party_b',2,2,'47C42J','2027-01-09T03:42:38.361Z','{"occurredAt":"2027-01-08T03:32:38.358Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.361Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:38.373Z"}]','2027-01-08T03:42:38.361Z','2027-01-08T03:42:38.373Z');
INSERT INTO "reports" VALUES('3ae1c6f4-c287-4973-a64a-adffe58dfa07','awaiting_confirm',4,4,'1QZPZ1','2027-01-09T03:42:38.377Z','{"occurredAt":"2027-01-08T03:32:38.375Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.377Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:38.382Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:38.393Z"}]','2027-01-08T03:42:38.377Z','2027-01-08T03:42:38.393Z');
INSERT INTO "reports" VALUES('800ac8b6-2b63-4dee-90f3-25c7eaeec47a','awaiting_confirm',4,6,'CBGGAN','2027-01-09T03:42:38.396Z','{"occurredAt":"2027-01-08T03:32:38.394Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.396Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:38.401Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:38.410Z"}]','2027-01-08T03:42:38.396Z','2027-01-08T03:42:45.328Z');
INSERT INTO "reports" VALUES('152150c6-cea4-4e3d-94d3-c497e9ebf0a7','awaiting_party_b',2,2,'CV8GSG','2027-01-09T03:42:38.417Z','{"occurredAt":"2027-01-08T03:32:38.415Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.417Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:38.421Z"}]','2027-01-08T03:42:38.417Z','2027-01-08T03:42:38.421Z');
INSERT INTO "reports" VALUES('ee5c1b8f-8db0-4015-bed8-ae971f80a130','draft',1,1,'6TYJHA','2027-01-09T03:42:38.424Z','{"occurredAt":"2027-01-08T03:32:38.423Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:38.424Z"}]','2027-01-08T03:42:38.424Z','2027-01-08T03:42:38.424Z');
INSERT INTO "reports" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','submitted',4,8,NULL,'2027-01-09T03:42:38.428Z','{"occurredAt":"2027-01-08T03:32:38.426Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"submitted","submittedAt":"2027-01-08T03:42:38.454Z","insurerRef":"KTT-97008685-2C46"}','[{"state":"draft","at":"2027-01-08T03:42:38.428Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:38.432Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:38.441Z"},{"state":"submitting","at":"2027-01-08T03:42:38.455Z"},{"state":"submitted","at":"2027-01-08T03:42:39.003Z"}]','2027-01-08T03:42:38.428Z','2027-01-08T03:42:39.003Z');
INSERT INTO "reports" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','rejected',4,9,NULL,'2027-01-09T03:42:39.025Z','{"occurredAt":"2027-01-08T03:32:39.012Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"decided","submittedAt":"2027-01-08T03:42:39.049Z","insurerRef":"KTT-226D9C40-E301","verdict":{"status":"rejected","reason":"Poliçe numarası hatalı.","faultShares":null,"decidedAt":"2027-01-08T03:42:39.161Z"}}','[{"state":"draft","at":"2027-01-08T03:42:39.025Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.031Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:39.040Z"},{"state":"submitting","at":"2027-01-08T03:42:39.049Z"},{"state":"submitted","at":"2027-01-08T03:42:39.149Z"},{"state":"rejected","at":"2027-01-08T03:42:39.162Z"}]','2027-01-08T03:42:39.025Z','2027-01-08T03:42:39.162Z');
INSERT INTO "reports" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','accepted',7,13,NULL,'2027-01-09T03:42:39.168Z','{"occurredAt":"2027-01-08T03:32:39.166Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"decided","submittedAt":"2027-01-08T03:42:39.222Z","insurerRef":"KTT-B93DAFA3-6E33","verdict":{"status":"accepted","reason":null,"faultShares":{"A":0,"B":100},"decidedAt":"2027-01-08T03:42:39.342Z"}}','[{"state":"draft","at":"2027-01-08T03:42:39.168Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.172Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:39.180Z"},{"state":"submitting","at":"2027-01-08T03:42:39.222Z"},{"state":"submitted","at":"2027-01-08T03:42:39.335Z"},{"state":"accepted","at":"2027-01-08T03:42:39.343Z"}]','2027-01-08T03:42:39.168Z','2027-01-08T03:42:39.343Z');
INSERT INTO "reports" VALUES('f2d29979-92b4-45f2-827d-5e60fdd4afa8','withdrawn',4,5,NULL,'2027-01-09T03:42:39.347Z','{"occurredAt":"2027-01-08T03:32:39.345Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"withdrawn","by":"B"}','[{"state":"draft","at":"2027-01-08T03:42:39.347Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.351Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:39.358Z"},{"state":"withdrawn","at":"2027-01-08T03:42:39.361Z"}]','2027-01-08T03:42:39.347Z','2027-01-08T03:42:39.361Z');
INSERT INTO "reports" VALUES('a84ba20d-79d7-47cb-a1ba-bd09be54e418','awaiting_party_b',3,3,NULL,'2027-01-09T03:42:39.363Z','{"occurredAt":"2027-01-08T03:32:39.362Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}','{"content":{"id":"a84ba20d-79d7-47cb-a1ba-bd09be54e418","scene":{"occurredAt":"2027-01-08T03:32:39.362Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"},"parties":[{"role":"A","fullName":"Ayşe Deneme","maskedId":"11*******10","section":{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}},{"role":"B","fullName":"Burak Örnek","maskedId":"22*******20","section":{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}}],"media":[]},"fingerprint":"aaa1d05699375739be7795af36f6381bc09953ba405bfdc6501044ef6e284002","signedAt":"2027-01-08T03:42:39.369Z","claimable":true}',NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:39.363Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.367Z"}]','2027-01-08T03:42:39.363Z','2027-01-08T03:42:39.377Z');
INSERT INTO "reports" VALUES('4d608af5-0e0a-4425-ae63-48dd9a5be59f','awaiting_confirm',5,5,NULL,'2027-01-09T03:42:39.380Z','{"occurredAt":"2027-01-08T03:32:39.378Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}','{"content":{"id":"4d608af5-0e0a-4425-ae63-48dd9a5be59f","scene":{"occurredAt":"2027-01-08T03:32:39.378Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"},"parties":[{"role":"A","fullName":"Ayşe Deneme","maskedId":"11*******10","section":{"licenceNo":"104512","licenceClass":"B","licenceDate":"2015-05-12","licencePlace":"","phone":"","email":"","address":"","plate":"34DNM101","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Fiat","model":"Egea","chassisNo":"","vehicleUse":"","insurerCode":"007","insurerName":"Anadolu Sigorta","policyNo":"700100101","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"second","mirrored":false},"circumstances":["waiting_in_traffic"],"statement":"Kırmızı ışıkta bekliyordum.","speedKmh":"","brakeMarkMetres":"","damageZones":["rear"],"impactPoint":"rear","car":{"layout":"straight","x":174,"y":103,"heading":0},"otherPlate":""}},{"role":"B","fullName":"Burak Örnek","maskedId":"22*******20","section":{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":"","plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":"","witnesses":[],"scenario":{"id":"rear_end","car":"first","mirrored":false},"circumstances":["hit_rear"],"statement":"Öndeki araç durduğunda fren yaptım.","speedKmh":"","brakeMarkMetres":"","damageZones":["front"],"impactPoint":"front","car":{"layout":"straight","x":174,"y":167,"heading":0},"otherPlate":""}}],"media":[]},"fingerprint":"ae931b0aaff9d4a803d10adad64e2dce3c29505d43c68ae181c179b66cf14530","signedAt":"2027-01-08T03:42:39.386Z","claimable":true}',NULL,'{"kind":"open"}','[{"state":"draft","at":"2027-01-08T03:42:39.380Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.385Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:39.393Z"}]','2027-01-08T03:42:39.380Z','2027-01-08T03:42:39.398Z');
INSERT INTO "reports" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','submitting',4,7,NULL,'2027-01-09T03:42:39.412Z','{"occurredAt":"2027-01-08T03:32:39.410Z","coordinates":{"lat":40.97712,"lng":29.05231},"addressText":"Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul","layout":"straight"}',NULL,NULL,'{"kind":"submitting","submittedAt":"2027-01-08T03:42:39.430Z"}','[{"state":"draft","at":"2027-01-08T03:42:39.412Z"},{"state":"awaiting_party_b","at":"2027-01-08T03:42:39.415Z"},{"state":"awaiting_confirm","at":"2027-01-08T03:42:39.423Z"},{"state":"submitting","at":"2027-01-08T03:42:39.431Z"}]','2027-01-08T03:42:39.412Z','2027-01-08T03:42:39.431Z');
CREATE TABLE `section_writes` (
	`report_id` text NOT NULL,
	`section` text NOT NULL,
	`writer_id` text NOT NULL,
	`seq` integer NOT NULL,
	PRIMARY KEY(`report_id`, `section`, `writer_id`),
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "section_writes" VALUES('b9e9d3e8-420a-428c-8209-a152ebe58240','A','b619112d-e50a-402d-b677-efd1bed6e211',1);
INSERT INTO "section_writes" VALUES('3ae1c6f4-c287-4973-a64a-adffe58dfa07','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',1);
INSERT INTO "section_writes" VALUES('3ae1c6f4-c287-4973-a64a-adffe58dfa07','A','b619112d-e50a-402d-b677-efd1bed6e211',2);
INSERT INTO "section_writes" VALUES('800ac8b6-2b63-4dee-90f3-25c7eaeec47a','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',2);
INSERT INTO "section_writes" VALUES('800ac8b6-2b63-4dee-90f3-25c7eaeec47a','A','b619112d-e50a-402d-b677-efd1bed6e211',3);
INSERT INTO "section_writes" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',3);
INSERT INTO "section_writes" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','A','b619112d-e50a-402d-b677-efd1bed6e211',4);
INSERT INTO "section_writes" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',4);
INSERT INTO "section_writes" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','A','b619112d-e50a-402d-b677-efd1bed6e211',5);
INSERT INTO "section_writes" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',6);
INSERT INTO "section_writes" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','A','b619112d-e50a-402d-b677-efd1bed6e211',7);
INSERT INTO "section_writes" VALUES('f2d29979-92b4-45f2-827d-5e60fdd4afa8','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',7);
INSERT INTO "section_writes" VALUES('f2d29979-92b4-45f2-827d-5e60fdd4afa8','A','b619112d-e50a-402d-b677-efd1bed6e211',8);
INSERT INTO "section_writes" VALUES('a84ba20d-79d7-47cb-a1ba-bd09be54e418','A','b619112d-e50a-402d-b677-efd1bed6e211',9);
INSERT INTO "section_writes" VALUES('4d608af5-0e0a-4425-ae63-48dd9a5be59f','A','b619112d-e50a-402d-b677-efd1bed6e211',11);
INSERT INTO "section_writes" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','B','c54cfc31-a05d-4477-a1d0-1f21f6983c9e',8);
INSERT INTO "section_writes" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','A','b619112d-e50a-402d-b677-efd1bed6e211',12);
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`refresh_token_hash` text NOT NULL,
	`push_token` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "sessions" VALUES('a4d4f967-1b93-4ce2-addc-ed4db862f771','4fe06d68-bc1a-4c09-83e5-90b8748d620b','54mqOa_DNBap_NcnXlii5iIcOHLRVo9pmOOAX1gLPoI',NULL,'2027-07-07T03:42:38.326Z');
INSERT INTO "sessions" VALUES('686a179e-cd66-4df2-87f4-d054ed58e172','4803e989-f3c0-4790-823e-44437fe3e2c3','EXr7wRWOJ6BI0dBJ7P9qjEEAL-wFUwTPkD0PdGCsCfw',NULL,'2027-07-07T03:42:38.342Z');
INSERT INTO "sessions" VALUES('5ad37cf3-7fa1-4907-b729-360c5de2c998','4fe06d68-bc1a-4c09-83e5-90b8748d620b','NDqW5PFDEjaxm5TzWxtduzOt2tOyPaWOAcoZaJ9dUeo','ExponentPushToken[22d65b0e-f1ad-4790-91b1-de62611af5ce]','2027-07-07T03:42:45.185Z');
INSERT INTO "sessions" VALUES('78ccc6e4-f11f-4378-890e-6069a765d354','f7981092-3929-42a2-a829-cb03408e60e5','enj8B97bfgBE32pL-oKIWvEASQTEKtRg1-ft7LAobpA',NULL,'2027-07-07T03:42:47.270Z');
INSERT INTO "sessions" VALUES('aefe4d6d-0e94-4356-8fb0-c71f3e8a4370','bea805d9-dfba-4850-99da-a3d80d50af71','sHKD-fiR7mnnZ0SvWT-mKc57oIaM0YqYyA_fBj619cU',NULL,'2027-07-07T03:42:47.643Z');
CREATE TABLE `sign_ins` (
	`state` text PRIMARY KEY NOT NULL,
	`provider_secret` text NOT NULL,
	`code_challenge` text NOT NULL,
	`redirect_uri` text NOT NULL,
	`user_id` text,
	`code_hash` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `signed_versions` (
	`report_id` text PRIMARY KEY NOT NULL,
	`claimant_hash` text,
	`signatures` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "signed_versions" VALUES('a84ba20d-79d7-47cb-a1ba-bd09be54e418','ocbvYYVXgOj6bqFlnuucB5r1FQCPAPszE9gj2KQVDAQ','{"A":[[[100,200],[140,80],[180,200],[220,91],[260,200],[300,100],[340,190],[420,150]]],"B":[[[100,200],[140,80],[180,200],[220,130],[260,200],[300,100],[340,190],[420,150]]]}');
INSERT INTO "signed_versions" VALUES('4d608af5-0e0a-4425-ae63-48dd9a5be59f',NULL,'{"A":[[[100,200],[140,80],[180,200],[220,91],[260,200],[300,100],[340,190],[420,150]]],"B":[[[100,200],[140,80],[180,200],[220,130],[260,200],[300,100],[340,190],[420,150]]]}');
CREATE TABLE `submissions` (
	`report_id` text PRIMARY KEY NOT NULL,
	`submitted_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text,
	`alert_at` text,
	`insurer_ref` text,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "submissions" VALUES('97008685-2c46-49b9-8d86-b9e06230b636','2027-01-08T03:42:38.454Z',1,NULL,NULL,'KTT-97008685-2C46');
INSERT INTO "submissions" VALUES('226d9c40-e301-4496-8afe-467dbe5fbab4','2027-01-08T03:42:39.049Z',1,NULL,NULL,'KTT-226D9C40-E301');
INSERT INTO "submissions" VALUES('b93dafa3-6e33-4e73-9a98-df871261bcb2','2027-01-08T03:42:39.222Z',1,NULL,NULL,'KTT-B93DAFA3-6E33');
INSERT INTO "submissions" VALUES('237101bb-6200-4e01-9bd3-3ac87376ffe2','2027-01-08T03:42:39.430Z',0,'2027-01-08T03:42:39.430Z','2027-01-08T04:42:39.430Z',NULL);
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`national_id_hash` text NOT NULL,
	`national_id_encrypted` text NOT NULL,
	`masked_id` text NOT NULL,
	`full_name` text NOT NULL,
	`saved_details` text NOT NULL,
	`email` text,
	`language` text DEFAULT 'tr' NOT NULL,
	`push_topics` text DEFAULT '["confirmation","insurer"]' NOT NULL,
	`created_at` text NOT NULL,
	`deletion_requested_at` text
);
INSERT INTO "users" VALUES('4fe06d68-bc1a-4c09-83e5-90b8748d620b','r8AksdH_gxyV7sh49OdItL6GnRmjpBa5BbYSrs89vxY','eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIiwia2lkIjoiZGV2In0..NQspMWRxOoDb0vDn.N79Ov8n_J27ukzE.EqcTBBFv0WvCwPxL5-VJEg','11*******10','Ayşe Deneme','{"driver":{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":""},"vehicles":[]}','ayse@example.com','en','["confirmation","insurer"]','2027-01-08T03:42:38.316Z',NULL);
INSERT INTO "users" VALUES('4803e989-f3c0-4790-823e-44437fe3e2c3','ocbvYYVXgOj6bqFlnuucB5r1FQCPAPszE9gj2KQVDAQ','eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIiwia2lkIjoiZGV2In0..6vMsH0lAscjW8o2C.IwzUP-VF_IevZLY.Hyk5FWoic8E0SHBeU1Uqdg','22*******20','Burak Örnek','{"driver":{"licenceNo":"208833","licenceClass":"B","licenceDate":"2019-09-03","licencePlace":"","phone":"","email":"","address":""},"vehicles":[{"plate":"06ORN202","foreignPlate":false,"plateCountry":"","greenCardNo":"","make":"Renault","model":"Clio","chassisNo":"","vehicleUse":"","insurerCode":"045","insurerName":"Allianz Sigorta","policyNo":"450200201","policyholder":"","agencyNo":"","policyStart":"","policyEnd":""}]}',NULL,'tr','["confirmation","insurer"]','2027-01-08T03:42:38.337Z',NULL);
INSERT INTO "users" VALUES('f7981092-3929-42a2-a829-cb03408e60e5','fXez_2dXh_X3hDkuv_YDO75U0g7S8Ke5c604n1S7QNA','eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIiwia2lkIjoiZGV2In0..9jRVuZtFvJ_qARU6.pZhZmcOZFa5l2UU.-u8c1zKEmIEFpJocDYDTyw','44*******40','Deniz Sınama','{"driver":{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":""},"vehicles":[]}',NULL,'en','["confirmation","insurer"]','2027-01-08T03:42:47.264Z',NULL);
INSERT INTO "users" VALUES('bea805d9-dfba-4850-99da-a3d80d50af71','kVvEh29P381lUgYJj7W6cLh0CrFPYBh4xNM0pBdTJvI','eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIiwia2lkIjoiZGV2In0..fijtQ3EZIjnty_X_.srKfb_VBHF-7hNw.gOucQsV8WLMjkq7D8D1ZeA','33*******30','Cem Poliçesiz','{"driver":{"licenceNo":"","licenceClass":"","licenceDate":"","licencePlace":"","phone":"","email":"","address":""},"vehicles":[]}',NULL,'en','["confirmation","insurer"]','2027-01-08T03:42:47.639Z',NULL);
CREATE TABLE `verdicts` (
	`insurer_ref` text PRIMARY KEY NOT NULL,
	`verdict` text NOT NULL
);
INSERT INTO "verdicts" VALUES('KTT-226D9C40-E301','{"status":"rejected","reason":"Poliçe numarası hatalı.","faultShares":null,"decidedAt":"2027-01-08T03:42:39.161Z"}');
INSERT INTO "verdicts" VALUES('KTT-B93DAFA3-6E33','{"status":"accepted","reason":null,"faultShares":{"A":0,"B":100},"decidedAt":"2027-01-08T03:42:39.342Z"}');
CREATE INDEX `damage_queries_by_user` ON `damage_queries` (`user_id`,`saved`,`queried_at`,`id`);
CREATE INDEX `damage_queries_by_age` ON `damage_queries` (`saved`,`queried_at`);
CREATE INDEX `kept_reports_by_time` ON `kept_reports` (`since`);
CREATE INDEX `mails_by_due_time` ON `mails` (`due_at`);
CREATE INDEX `mails_by_user` ON `mails` (`user_id`);
CREATE INDEX `mails_by_report` ON `mails` (`report_id`);
CREATE INDEX `pushes_by_due_time` ON `pushes` (`due_at`);
CREATE INDEX `pushes_by_session` ON `pushes` (`session_id`);
CREATE INDEX `pushes_by_report` ON `pushes` (`report_id`);
CREATE INDEX `quota_uses_by_user` ON `quota_uses` (`user_id`,`quota`,`used_at`);
CREATE INDEX `quota_uses_by_time` ON `quota_uses` (`used_at`);
CREATE INDEX `agreements_by_report` ON `agreements` (`report_id`);
CREATE INDEX `parties_by_user` ON `parties` (`user_id`,`report_id`);
CREATE UNIQUE INDEX `reports_by_join_code` ON `reports` (`join_code`);
CREATE UNIQUE INDEX `sessions_by_push_token` ON `sessions` (`push_token`);
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);
CREATE INDEX `sessions_by_expiry` ON `sessions` (`expires_at`);
CREATE UNIQUE INDEX `sign_ins_by_code` ON `sign_ins` (`code_hash`);
CREATE INDEX `sign_ins_by_expiry` ON `sign_ins` (`expires_at`);
CREATE INDEX `sign_ins_by_user` ON `sign_ins` (`user_id`);
CREATE UNIQUE INDEX `submissions_by_insurer_ref` ON `submissions` (`insurer_ref`);
CREATE INDEX `submissions_by_next_attempt` ON `submissions` (`next_attempt_at`);
CREATE INDEX `submissions_by_alert` ON `submissions` (`alert_at`);
CREATE INDEX `submissions_by_time` ON `submissions` (`submitted_at`);
CREATE INDEX `email_codes_by_expiry` ON `email_codes` (`expires_at`);
CREATE UNIQUE INDEX `users_by_national_id` ON `users` (`national_id_hash`);
CREATE INDEX `users_by_deletion_request` ON `users` (`deletion_requested_at`);
DELETE FROM "sqlite_sequence";
COMMIT;
