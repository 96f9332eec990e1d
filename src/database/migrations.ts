/**
 * The script at index n upgrades `user_version` n to n + 1. A released script is never edited,
 * which is why the ranges here are literals.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE alarms (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    scale_types TEXT NOT NULL CHECK (json_array_length(scale_types) >= 1),
    interval_value INTEGER NOT NULL,
    interval_unit TEXT NOT NULL CHECK (interval_unit IN ('min', 'hour', 'day', 'week')),
    start_at TEXT NOT NULL,
    masked_weekdays TEXT NOT NULL CHECK (json_array_length(masked_weekdays) <= 7),
    mask_from_hour INTEGER CHECK (mask_from_hour BETWEEN 0 AND 23),
    mask_to_hour INTEGER CHECK (mask_to_hour BETWEEN 0 AND 23),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    next_fire_at INTEGER,
    scheduled_notification_id TEXT,
    scheduled_until INTEGER,
    pending_prompt_at INTEGER,
    prompts_recorded_until INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    CHECK ((mask_from_hour IS NULL) = (mask_to_hour IS NULL)),
    CHECK (interval_value BETWEEN 1 AND CASE interval_unit
      WHEN 'min' THEN 524160 WHEN 'hour' THEN 8736 WHEN 'day' THEN 364 ELSE 52 END)
  ) STRICT;

  CREATE TABLE measurements (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    scale_type TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL CHECK (utc_offset_minutes BETWEEN -1080 AND 1080),
    alarm_id TEXT REFERENCES alarms (id) ON DELETE SET NULL,
    trigger_type TEXT NOT NULL CHECK (trigger_type IN ('alarm', 'manual')),
    prompted_at INTEGER,
    value INTEGER,
    items TEXT,
    score REAL,
    systolic INTEGER,
    diastolic INTEGER,
    pulse INTEGER CHECK (pulse BETWEEN 30 AND 220),
    sleep_hours REAL,
    unit_label TEXT,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    -- A CHECK passes on NULL, so IS TRUE also rejects a missing value and an unknown scale_type.
    CHECK (CASE scale_type
      WHEN 'pain4' THEN value BETWEEN 0 AND 3
      WHEN 'nrs11' THEN value BETWEEN 0 AND 10
      WHEN 'energy' THEN value BETWEEN 0 AND 10
      WHEN 'bristol' THEN value BETWEEN 1 AND 7
      WHEN 'units' THEN value BETWEEN 0 AND 99
      WHEN 'sleep' THEN value BETWEEN 1 AND 5 AND sleep_hours BETWEEN 0 AND 24
      WHEN 'bp' THEN systolic BETWEEN 60 AND 260 AND diastolic BETWEEN 30 AND 160
        AND systolic > diastolic
      WHEN 'swl' THEN json_array_length(items) = 5 AND score BETWEEN 5 AND 35
      WHEN 'zungDep' THEN json_array_length(items) = 20 AND score BETWEEN 25 AND 100
      WHEN 'zungAnx' THEN json_array_length(items) = 20 AND score BETWEEN 25 AND 100
    END IS TRUE)
  ) STRICT;

  CREATE INDEX measurements_by_time ON measurements (taken_at);
  CREATE INDEX measurements_by_alarm ON measurements (alarm_id);
  CREATE INDEX measurements_by_update_time ON measurements (updated_at);

  -- These cover the counts, trends and note search, which would otherwise read the whole table.
  CREATE INDEX measurements_by_scale_and_time ON measurements (scale_type, taken_at, sequence,
    utc_offset_minutes, value, score, systolic, diastolic, sleep_hours);
  CREATE INDEX measurements_by_unit_label ON measurements (scale_type, unit_label, taken_at,
    sequence, utc_offset_minutes, value) WHERE scale_type = 'units';
  CREATE INDEX measurements_with_note ON measurements (taken_at, sequence, scale_type, search_text)
    WHERE search_text != '';

  -- count(*) over all dates would scan an index, so triggers maintain the result.
  CREATE TABLE measurement_counts (
    scale_type TEXT PRIMARY KEY NOT NULL,
    measurement_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER count_inserted_measurement AFTER INSERT ON measurements BEGIN
    INSERT INTO measurement_counts VALUES (new.scale_type, 1)
      ON CONFLICT DO UPDATE SET measurement_count = measurement_count + 1;
  END;
  CREATE TRIGGER count_deleted_measurement AFTER DELETE ON measurements BEGIN
    UPDATE measurement_counts SET measurement_count = measurement_count - 1
      WHERE scale_type = old.scale_type;
  END;
  CREATE TRIGGER count_updated_measurement AFTER UPDATE OF scale_type ON measurements BEGIN
    UPDATE measurement_counts SET measurement_count = measurement_count - 1
      WHERE scale_type = old.scale_type;
    INSERT INTO measurement_counts VALUES (new.scale_type, 1)
      ON CONFLICT DO UPDATE SET measurement_count = measurement_count + 1;
  END;
  `,
];
