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
    "copiedCalls" text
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
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3/20-29///1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2//20-29///1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2//20-29/120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2///120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2//20-29/120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/////1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3//120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3////', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3/20-29/120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2//20-29///', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/////', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3//120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3/20-29/120//1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3/20-29///', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2///120//', 1268, 2);
INSERT INTO public."boardBests" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2/3////1', 1268, 2);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/6////', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2//20-29/120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2//20-29///', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/////', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/6/20-29/120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2///120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/6/20-29///', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/6//120//', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2////191253e92d555abd2e1fafdc0e30a9ade87bbcd327adffdea9ab95dc86d538c2/', 400, 3);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/3/20-29///', 120, 4);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2/3////', 120, 4);
INSERT INTO public."boardBests" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '2////7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341/', 120, 4);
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
INSERT INTO public.kysely_migration VALUES ('001-first-tables', '2027-01-06T20:14:04.303Z');
INSERT INTO public.kysely_migration VALUES ('002-board-tables', '2027-01-06T20:14:04.346Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public."publishedRuns" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'effa579b-822f-49d0-89b1-afc6e2f51ea1', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '6b86b273-ff34-4ce1-8d6b-804eff5a3f57', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '5cd13fc2-3bb9-4a61-8cbc-f9751c5e06ba', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', 'aa4200f4-d70b-48a8-bc0f-c8eab695d3f8', NULL, NULL);
INSERT INTO public."publishedRuns" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'deleted', NULL, '78651e77-cdf9-43c7-a326-454ff19393ba');
INSERT INTO public."publishedRuns" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', NULL);
INSERT INTO public."publishedRuns" VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', NULL);
INSERT INTO public."publishedRuns" VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'ccc77b27-9443-4b96-8d18-6a6880b05bd8', '2027-01-05-slow', NULL);
INSERT INTO public."publishedRuns" VALUES ('fb7410a6-d98d-490f-bfeb-8a342796cddb', '7902699b-e42c-4a8e-86fb-bb4501726517', 'CHYAAAAAAAHGWENAARWXJAALU2', '12051d14-3004-4a4d-83d3-b2edf3813f82');
INSERT INTO public."rateCounters" VALUES ('16476e8a71dc816edeae078607faddce6ea90fe317d7acee910ebcd2006366b4', 4, '2027-01-06T20:24:04.362Z');
INSERT INTO public."rateCounters" VALUES ('9b10c8d920dca5dc7da53d9cb7931d07d49a81080df0ada58771d0064fd65291', 3, '2027-01-06T20:24:04.443Z');
INSERT INTO public."rateCounters" VALUES ('13046cc3cf805ed5d83177cbfe7c754e4471cc3e8e4b42ee2ffab9a24c90a6ab', 5, '2027-01-06T20:24:04.394Z');
INSERT INTO public."rateCounters" VALUES ('5cedf1e52d569f58ab1b0862cdd623fb0e7ec13f2c1b6377868f149f2e6cc12d', 1, '2027-01-06T20:24:04.542Z');
INSERT INTO public."rateCounters" VALUES ('b535c6ff5d467c9a173ce38ebc77f83a7471055e11ccee712fce4ab28f34d112', 1, '2027-01-06T20:24:04.571Z');
INSERT INTO public.scores VALUES (1, 'de583cf5-6757-47bc-86e6-dc83a29295f0', 'df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'effa579b-822f-49d0-89b1-afc6e2f51ea1', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', 120, 250, '2027-01-06T20:14:04.400Z', 0, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL);
INSERT INTO public.scores VALUES (2, '9d16197d-6a4c-493f-8c92-26897d7b1d39', 'df996a39-cfcf-409a-8c2c-6e8bc22a344e', '6b86b273-ff34-4ce1-8d6b-804eff5a3f57', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', 120, 1268, '2027-01-06T20:14:04.432Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL);
INSERT INTO public.scores VALUES (3, 'f1ac354c-2d3e-460c-9f5d-5e7472211583', '94435100-3ff3-4368-8912-9ed8537f2898', '5cd13fc2-3bb9-4a61-8cbc-f9751c5e06ba', '191253e92d555abd2e1fafdc0e30a9ade87bbcd327adffdea9ab95dc86d538c2', 2, 6, 20, '20-29', 120, 400, '2027-01-06T20:14:04.448Z', 0, '{"callers":6,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', NULL, NULL, NULL);
INSERT INTO public.scores VALUES (4, '7bd08263-f87b-4b5e-98d1-f1e722df91c9', '94435100-3ff3-4368-8912-9ed8537f2898', 'aa4200f4-d70b-48a8-bc0f-c8eab695d3f8', '7442e682bf7a4277aa99a900f00608e8c615ac0b01d0e10c5f199cee56f05341', 2, 3, 20, '20-29', NULL, 120, '2027-01-06T20:14:04.461Z', 0, NULL, NULL, NULL, NULL);
INSERT INTO public.scores VALUES (6, 'a2e88cce-79e4-4746-a410-18b478b7ff89', 'df996a39-cfcf-409a-8c2c-6e8bc22a344e', '7902699b-e42c-4a8e-86fb-bb4501726517', '0a729d398ce04c7c5f3414a9c5364f18e048aa775a9570de6a37e31f45312f8a', 2, 3, 20, '20-29', 120, 2, '2027-01-06T20:14:04.498Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', 'CHYAAAAAAAHGWENAARWXJAALU2', 2, 'K4RAB BD7IS');
INSERT INTO public.scores VALUES (7, '6c568c92-20b5-434d-92c0-d65d13587852', '94435100-3ff3-4368-8912-9ed8537f2898', '7902699b-e42c-4a8e-86fb-bb4501726517', '0a729d398ce04c7c5f3414a9c5364f18e048aa775a9570de6a37e31f45312f8a', 2, 3, 20, '20-29', 120, 3, '2027-01-06T20:14:04.514Z', 1, '{"callers":3,"baseWpm":20,"runLengthSec":120,"repeats":3,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', 'CHYAAAAAAAHGWENAARWXJAALU2', 0, 'K4RAB BD7IS CO2AJ');
INSERT INTO public.scores VALUES (8, '3be557c9-467c-4344-905b-e706f4ea065d', 'df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'ccc77b27-9443-4b96-8d18-6a6880b05bd8', 'b85c9ded21cb4bcb53fb6d554c21127e8ee6427f1285d3f3a2a24be1f1119c14', 2, 2, 15, '10-19', 180, 1, '2027-01-06T20:14:04.531Z', 1, '{"callers":2,"baseWpm":15,"runLengthSec":180,"repeats":2,"fist":0,"chirp":0,"clicks":0,"hum":0,"qsb":0,"noise":0}', '2027-01-05-slow', 0, 'SM7EGM');
INSERT INTO public.sessions VALUES ('27d587bdf0934449e78d8624d4e01f641ba24b61e95777eb04df657988fff5a9', 'df996a39-cfcf-409a-8c2c-6e8bc22a344e', '2027-04-06T20:14:04.364Z');
INSERT INTO public.sessions VALUES ('59a5fba1204f022ddc0bf8d50393a3c3655dd46a2eb83e0a03c51bcbf94ebfee', '94435100-3ff3-4368-8912-9ed8537f2898', '2027-04-06T20:14:04.372Z');
INSERT INTO public.sessions VALUES ('44cfe79a4c7d10d6d4dfa80405c7443214e6a065ca2fdb67749e59d2eefe8a47', 'fb7410a6-d98d-490f-bfeb-8a342796cddb', '2027-04-06T20:14:04.378Z');
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'BD7IS', 2);
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'CO2AJ', 1);
INSERT INTO public."tapeCopies" VALUES ('CHYAAAAAAAHGWENAARWXJAALU2', 'K4RAB', 2);
INSERT INTO public."tapeCopies" VALUES ('2027-01-05-slow', 'SM7EGM', 1);
INSERT INTO public.users VALUES ('94435100-3ff3-4368-8912-9ed8537f2898', 'bob', 'scrypt$16$8$1$e44e8c4bb2ac0737bd1261e500b6292a$beee0cbd642191c64608acdc134867baa53a6316ca6ab8f7111c9c286cf83409', 'W2XYZ', '2027-01-06T20:14:04.371Z');
INSERT INTO public.users VALUES ('df996a39-cfcf-409a-8c2c-6e8bc22a344e', 'ann', 'scrypt$16$8$1$95509365b03502634cc2b608356bbd05$1342b48f5daf2c618813846b1105110dd39eed027920db6c0e4e627ef3beb5e5', 'K1ABC', '2027-01-06T20:14:04.363Z');
INSERT INTO public.users VALUES ('fb7410a6-d98d-490f-bfeb-8a342796cddb', 'cyd', 'scrypt$16$8$1$93ca717bfc96a9e59840f0bfba509768$93c4e634a70181704a42f5034adef126a0ba070596cf588f574421317956eeca', 'DL1XY', '2027-01-06T20:14:04.378Z');
SELECT pg_catalog.setval('public.scores_arrival_seq', 10, true);
ALTER TABLE ONLY public."boardBests"
    ADD CONSTRAINT "boardBests_key" PRIMARY KEY ("userId", board);
ALTER TABLE ONLY public."boardCounts"
    ADD CONSTRAINT "boardCounts_key" PRIMARY KEY (board, bracket);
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
CREATE UNIQUE INDEX one_run_of_each_tape ON public."publishedRuns" USING btree ("userId", tape);
CREATE INDEX scores_of_run ON public.scores USING btree ("userId", "runId");
CREATE INDEX scores_of_user ON public.scores USING btree ("userId", arrival);
CREATE INDEX sessions_of_user ON public.sessions USING btree ("userId");
CREATE INDEX tape_board ON public.scores USING btree (tape, total DESC, "wrongEntries", arrival) WHERE (tape IS NOT NULL);
ALTER TABLE ONLY public."boardBests"
    ADD CONSTRAINT "boardBests_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."publishedRuns"
    ADD CONSTRAINT "publishedRuns_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT "scores_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
