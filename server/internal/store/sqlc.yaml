version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: queries
    gen:
      go:
        package: store
        out: .
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_files_suffix: .gen
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: integer, go_type: int }
          - {
              column: price_list_entries.analytes,
              go_type: { import: selasar.id/server/api, type: Analyte, slice: true },
            }
          - { column: '*.result_values', go_type: { import: selasar.id/server/api, type: ResultValue, slice: true } }
          - column: prescription_lines.acknowledged_warnings
            go_type: { import: selasar.id/server/api, type: AllergyWarning, slice: true }
          - { column: members.roles, go_type: { import: selasar.id/server/api, type: Role, slice: true } }
          - { column: facilities.*_modules, go_type: { import: selasar.id/server/api, type: Module, slice: true } }
