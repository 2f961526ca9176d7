CREATE TABLE public."boardBests" (
    "userId" text NOT NULL,
    board text NOT NULL,
    total integer NOT NULL,
    arrival integer NOT NULL
);
CREATE TABLE public."boardCounts" (
    board text NOT NULL,
    bracket integer NOT NULL,
    scores integer NOT NULL
);
CREATE TABLE public."deletedAccounts" (
    "userId" text NOT NULL
);
CREATE TABLE public."healthProbe" (
    id integer NOT NULL,
    filler text NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."publishedRuns" (
    "userId" text NOT NULL,
    "runId" text NOT NULL,
    tape text,
    "removedScoreId" text
);
CREATE TABLE public."rateCounters" (
    "keyHash" text NOT NULL,
    hits integer NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE public.scores (
    arrival integer NOT NULL,
    id text NOT NULL,
    "userId" text NOT NULL,
    "runId" text NOT NULL,
    "setupSignature" text NOT NULL,
    "algoVersion" integer NOT NULL,
    callers integer NOT NULL,
    "baseWpm" integer NOT NULL,
    "wpmBand" text NOT NULL,
    "runLengthSec" integer,
    total integer NOT NULL,
    "createdAt" text NOT NULL,
    replayed integer DEFAULT 0 NOT NULL,
    setup text,
    tape text,
    "wrongEntries" integer,
    "copiedCalls" text,
    "heardBefore" integer DEFAULT 0 NOT NULL
);
CREATE SEQUENCE public.scores_arrival_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.scores_arrival_seq OWNED BY public.scores.arrival;
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "userId" text NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE public."tapeCopies" (
    tape text NOT NULL,
    call text NOT NULL,
    copies integer NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    username text NOT NULL,
    "passwordHash" text NOT NULL,
    callsign text,
    "createdAt" text NOT NULL
);
ALTER TABLE ONLY public.scores ALTER COLUMN arrival SET DEFAULT nextval('public.scores_arrival_seq'::regclass);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2//20-29/120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3/20-29/120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2//20-29///1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2///120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3//120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3/20-29///', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3////1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2//20-29/120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2///120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3/20-29/120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3/20-29///1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3//120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/3////', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/////1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2//20-29///', 1268, 2);
INSERT INTO public."boardBests" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2/////', 1268, 2);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/6/20-29/120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2//20-29///', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/6/20-29///', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/6//120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2//20-29/120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/6////', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2///120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/////', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2////191253e92d555abd2e1fafdc0e30a9ade87bbcd327adffdea9ab95dc86d538c2/', 400, 3);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/3////', 120, 4);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2/3/20-29///', 120, 4);
INSERT INTO public."boardBests" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 120, 4);
INSERT INTO public."boardCounts" VALUES ('2/////', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/////1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2///120//', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2///120//1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29///', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29///1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29/120//', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29/120//1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3////', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3////1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3//120//', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3//120//1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29///', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29///1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29/120//', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29/120//1', 12, 1);
INSERT INTO public."boardCounts" VALUES ('2/////', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2////191253e92d555abd2e1fafdc0e30a9ade87bbcd327adffdea9ab95dc86d538c2/', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2///120//', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29///', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29/120//', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2/6////', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2/6//120//', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2/6/20-29///', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2/6/20-29/120//', 4, 1);
INSERT INTO public."boardCounts" VALUES ('2/////', 1, 1);
INSERT INTO public."boardCounts" VALUES ('2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 1, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29///', 1, 1);
INSERT INTO public."boardCounts" VALUES ('2/3////', 1, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29///', 1, 1);
INSERT INTO public."boardCounts" VALUES ('2/////', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2///120//', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29///', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2//20-29/120//', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2/3////', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2/3//120//', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29///', 2, 1);
INSERT INTO public."boardCounts" VALUES ('2/3/20-29/120//', 2, 1);
INSERT INTO public."deletedAccounts" VALUES ('0b3bbd4d-092d-4c59-abaf-280bf2c52232');
INSERT INTO public.kysely_migration VALUES ('001-first-tables', '2027-01-06T20:18:57.099Z');
INSERT INTO public.kysely_migration VALUES ('002-board-tables', '2027-01-06T20:18:57.201Z');
INSERT INTO public.kysely_migration VALUES ('003-deletions-and-hearings', '2027-01-06T20:18:57.207Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public."publishedRuns" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'ea671c7e-c279-4390-8f7c-a3b351060296', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '6b86b273-ff34-4ce1-8d6b-804eff5a3f57', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '6bfd8331-2f7a-4655-940b-f488eed4600b', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', 'a8c20ec0-67e4-4c4a-8161-d2c2992d9bd7', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'deleted', NULL, 'f5949869-eb76-41e0-b219-876ffba16678');
INSERT INTO public."publishedRuns" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', NULL);
INSERT INTO public."publishedRuns" VALUES ('2d2347da-996e-4629-b742-4a86734693fd', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', NULL);
INSERT INTO public."publishedRuns" VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'ccc77b27-9443-4b96-8d18-6a6880b05bd8', '2027-01-05-slow', NULL);
INSERT INTO public."publishedRuns" VALUES ('f921df86-c0a2-435a-8904-fbd354721fc4', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', '5823490a-1d48-408f-8add-a82d7cbadf9a');
INSERT INTO public."publishedRuns" VALUES ('f921df86-c0a2-435a-8904-fbd354721fc4', 'again', 'CHYAAAAAAAHGWENAARWXJAALU2', NULL);
INSERT INTO public."rateCounters" VALUES ('16476e8a71dc816edeae078607faddce6ea90fe317d7acee910ebcd2006366b4', 4, '2027-01-06T20:28:57.244Z');
INSERT INTO public."rateCounters" VALUES ('16027bfed94c2112959b6b1728da8c806127766cde0a9799abc1325e3fb2df43', 3, '2027-01-06T20:28:57.419Z');
INSERT INTO public."rateCounters" VALUES ('f7514f89bbfdf7f1ea553e0fac2fc138a2ce20904aecee71a2e952d64a203ce7', 5, '2027-01-06T20:28:57.348Z');
INSERT INTO public."rateCounters" VALUES ('08edf56c5619aa54e96128fe3539aaf16a2100fe4d10c2e652961c3ee393f72a', 1, '2027-01-06T20:28:57.854Z');
INSERT INTO public."rateCounters" VALUES ('5d01f892bd8f9d01e10252ad162ea5a155a69928f1212da03ecdd548ed6803f8', 2, '2027-01-06T20:28:57.754Z');
INSERT INTO public.scores VALUES (1, '00166b20-822f-437b-ba06-9b69b895cd6e', '0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'ea671c7e-c279-4390-8f7c-a3b351060296', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', 120, 250, '2027-01-06T20:18:57.361Z', 0, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL, 0);
INSERT INTO public.scores VALUES (2, '377821ea-9c98-4aa0-9e22-9c5a6816e779', '0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '6b86b273-ff34-4ce1-8d6b-804eff5a3f57', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', 120, 1268, '2027-01-06T20:18:57.402Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL, 0);
INSERT INTO public.scores VALUES (3, '6633fc02-12ee-4533-af96-035e27f2e410', '2d2347da-996e-4629-b742-4a86734693fd', '6bfd8331-2f7a-4655-940b-f488eed4600b', '191253e92d555abd2e1fafdc0e30a9ade87bbcd327adffdea9ab95dc86d538c2', 2, 6, 20, '20-29', 120, 400, '2027-01-06T20:18:57.431Z', 0, '{"callers":6,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL, 0);
INSERT INTO public.scores VALUES (4, 'f7ad848b-7d76-455b-b3d0-c08b92b7bbe9', '2d2347da-996e-4629-b742-4a86734693fd', 'a8c20ec0-67e4-4c4a-8161-d2c2992d9bd7', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', NULL, 120, '2027-01-06T20:18:57.494Z', 0, NULL, NULL, NULL, NULL, 0);
INSERT INTO public.scores VALUES (6, '0cca0d82-f511-41b3-be9d-ad27483a0f2c', '0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '7902699b-e42c-4a8e-86fb-bb4501726517', '0a729d398ce04c7c5f3414a9c5364f18e048aa775a9570de6a37e31f45312f8a', 2, 3, 20, '20-29', 120, 2, '2027-01-06T20:18:57.621Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', 'CHYAAAAAAAHGWENAARWXJAALU2', 2, 'K4RAB BD7IS', 0);
INSERT INTO public.scores VALUES (7, 'daa0e41e-e569-49be-8aa0-345a579b747c', '2d2347da-996e-4629-b742-4a86734693fd', '7902699b-e42c-4a8e-86fb-bb4501726517', '0a729d398ce04c7c5f3414a9c5364f18e048aa775a9570de6a37e31f45312f8a', 2, 3, 20, '20-29', 120, 3, '2027-01-06T20:18:57.665Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', 'CHYAAAAAAAHGWENAARWXJAALU2', 0, 'K4RAB BD7IS CO2AJ', 0);
INSERT INTO public.scores VALUES (8, 'a3e10b1a-db4b-4b99-ab9d-3a43bd140ed9', '0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'ccc77b27-9443-4b96-8d18-6a6880b05bd8', 'b85c9ded21cb4bcb53fb6d554c21127e8ee6427f1285d3f3a2a24be1f1119c14', 2, 2, 15, '10-19', 180, 1, '2027-01-06T20:18:57.721Z', 1, '{"callers":2,"baseWpm":15,"runLengthSec":180,"repeats":2,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', '2027-01-05-slow', 0, 'SM7EGM', 0);
INSERT INTO public.scores VALUES (11, 'b2cbf39d-8702-4ac0-9d86-2c0b07fb4fea', 'f921df86-c0a2-435a-8904-fbd354721fc4', 'again', '0a729d398ce04c7c5f3414a9c5364f18e048aa775a9570de6a37e31f45312f8a', 2, 3, 20, '20-29', 120, 4, '2027-01-06T20:18:57.962Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', 'CHYAAAAAAAHGWENAARWXJAALU2', 0, 'K4RAB BD7IS CO2AJ 8D55D', 1);
INSERT INTO public.sessions VALUES ('7441eec86192bab449cd32064831cf7943f1d9f192b9700b69804665cb1c81b6', '0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', '2027-04-06T20:18:57.260Z');
INSERT INTO public.sessions VALUES ('b768c24b5d1c3a2a1b38e5b17c07c8136b22bda9ef6209b73df4047b98eed42b', '2d2347da-996e-4629-b742-4a86734693fd', '2027-04-06T20:18:57.282Z');
INSERT INTO public.sessions VALUES ('c062f48a399a25b117c54f80e7b87c05adf5c19d700c1e352883fc2c4a87a041', 'f921df86-c0a2-435a-8904-fbd354721fc4', '2027-04-06T20:18:57.306Z');
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'BD7IS', 2);
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'CO2AJ', 1);
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'K4RAB', 2);
INSERT INTO public."tapeCopies" VALUES ('2027-01-05-slow', 'SM7EGM', 1);
INSERT INTO public.users VALUES ('2d2347da-996e-4629-b742-4a86734693fd', 'bob', 'scrypt$16$8$1$e37057545f6a9a9ec3375cd3eb83cbfc$ddec2c8a7f704a47f94d12d1d97d08d0b49662db3c9262570532c80d72bffddc', 'W2XYZ', '2027-01-06T20:18:57.280Z');
INSERT INTO public.users VALUES ('0b6ed1b8-5fd5-49d3-9abe-4c1c3885d8ae', 'ann', 'scrypt$16$8$1$e6746af92e8f4f4e5d54843dbcf384cf$1d0c57931ffa1d5e90a25b059de85c717396fdc5d4dc29daa925561eb20cba6d', 'K1ABC', '2027-01-06T20:18:57.258Z');
INSERT INTO public.users VALUES ('f921df86-c0a2-435a-8904-fbd354721fc4', 'cyd', 'scrypt$16$8$1$c00010e0a68287d6db5a5646d07d0511$5b3b5c0ba763befd13a746d11fdd318216270f11a999478880e63a3f0f075f29', 'DL1XY', '2027-01-06T20:18:57.302Z');
SELECT pg_catalog.setval('public.scores_arrival_seq', 11, true);
ALTER TABLE ONLY public."boardBests"
    ADD CONSTRAINT "boardBests_key" PRIMARY KEY ("userId", board);
ALTER TABLE ONLY public."boardCounts"
    ADD CONSTRAINT "boardCounts_key" PRIMARY KEY (board, bracket);
ALTER TABLE ONLY public."deletedAccounts"
    ADD CONSTRAINT "deletedAccounts_pkey" PRIMARY KEY ("userId");
ALTER TABLE ONLY public."healthProbe"
    ADD CONSTRAINT "healthProbe_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public."publishedRuns"
    ADD CONSTRAINT "publishedRuns_key" PRIMARY KEY ("userId", "runId");
ALTER TABLE ONLY public."rateCounters"
    ADD CONSTRAINT "rateCounters_pkey" PRIMARY KEY ("keyHash");
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT scores_id_key UNIQUE (id);
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT scores_pkey PRIMARY KEY (arrival);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public."tapeCopies"
    ADD CONSTRAINT "tapeCopies_key" PRIMARY KEY (tape, call);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_username_key UNIQUE (username);
CREATE INDEX "boardBests_in_order" ON public."boardBests" USING btree (board, total DESC, arrival);
CREATE INDEX leaderboard ON public.scores USING btree ("algoVersion", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX leaderboard_callers ON public.scores USING btree ("algoVersion", callers, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX leaderboard_callers_replayed ON public.scores USING btree ("algoVersion", callers, replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_runLengthSec" ON public.scores USING btree ("algoVersion", callers, "runLengthSec", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_runLengthSec_replayed" ON public.scores USING btree ("algoVersion", callers, "runLengthSec", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_wpmBand" ON public.scores USING btree ("algoVersion", callers, "wpmBand", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_wpmBand_replayed" ON public.scores USING btree ("algoVersion", callers, "wpmBand", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_wpmBand_runLengthSec" ON public.scores USING btree ("algoVersion", callers, "wpmBand", "runLengthSec", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_callers_wpmBand_runLengthSec_replayed" ON public.scores USING btree ("algoVersion", callers, "wpmBand", "runLengthSec", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX leaderboard_replayed ON public.scores USING btree ("algoVersion", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_runLengthSec" ON public.scores USING btree ("algoVersion", "runLengthSec", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_runLengthSec_replayed" ON public.scores USING btree ("algoVersion", "runLengthSec", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_setupSignature" ON public.scores USING btree ("algoVersion", "setupSignature", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_setupSignature_replayed" ON public.scores USING btree ("algoVersion", "setupSignature", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_wpmBand" ON public.scores USING btree ("algoVersion", "wpmBand", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_wpmBand_replayed" ON public.scores USING btree ("algoVersion", "wpmBand", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_wpmBand_runLengthSec" ON public.scores USING btree ("algoVersion", "wpmBand", "runLengthSec", total DESC, arrival) WHERE (tape IS NULL);
CREATE INDEX "leaderboard_wpmBand_runLengthSec_replayed" ON public.scores USING btree ("algoVersion", "wpmBand", "runLengthSec", replayed, total DESC, arrival) WHERE (tape IS NULL);
CREATE UNIQUE INDEX one_score_on_each_tape ON public.scores USING btree ("userId", tape) WHERE (tape IS NOT NULL);
CREATE INDEX runs_of_tape ON public."publishedRuns" USING btree ("userId", tape) WHERE (tape IS NOT NULL);
CREATE INDEX scores_of_run ON public.scores USING btree ("userId", "runId");
CREATE INDEX scores_of_user ON public.scores USING btree ("userId", arrival);
CREATE INDEX sessions_of_user ON public.sessions USING btree ("userId");
CREATE INDEX tape_board ON public.scores USING btree (tape, "heardBefore", total DESC, "wrongEntries", arrival) WHERE (tape IS NOT NULL);
ALTER TABLE ONLY public."boardBests"
    ADD CONSTRAINT "boardBests_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."publishedRuns"
    ADD CONSTRAINT "publishedRuns_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT "scores_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
