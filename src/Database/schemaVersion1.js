/** Every statement must prepare on SQLite 3.9. A table's rowid is its insertion order. */
export const SCHEMA_VERSION_1 = [
    `CREATE TABLE events (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL CHECK (name <> ''),
        date TEXT NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('planned', 'open', 'closed')),
        created_at INTEGER NOT NULL,
        opened_at INTEGER,
        closed_at INTEGER,
        opening_cash_amount INTEGER NOT NULL CHECK (opening_cash_amount >= 0),
        brought_filter_on INTEGER NOT NULL CHECK (brought_filter_on IN (0, 1))
    )`,
    "CREATE UNIQUE INDEX events_single_open ON events (status) WHERE status = 'open'",

    `CREATE TABLE products (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL CHECK (name <> ''),
        price INTEGER NOT NULL CHECK (price >= 0),
        category TEXT,
        color TEXT NOT NULL,
        sort_order INTEGER NOT NULL,
        low_threshold INTEGER NOT NULL CHECK (low_threshold >= 0),
        archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
        created_at INTEGER NOT NULL,
        kind TEXT NOT NULL CHECK (kind IN ('single', 'set')),
        age_restricted INTEGER NOT NULL CHECK (age_restricted IN (0, 1))
    )`,

    `CREATE TABLE covers (
        id TEXT PRIMARY KEY NOT NULL,
        product_id TEXT NOT NULL UNIQUE REFERENCES products (id) ON DELETE CASCADE,
        data_uri TEXT NOT NULL
    )`,

    `CREATE TABLE set_components (
        set_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
        product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
        quantity INTEGER NOT NULL CHECK (quantity >= 1),
        PRIMARY KEY (set_id, product_id)
    )`,

    `CREATE TABLE stock_movements (
        id TEXT PRIMARY KEY NOT NULL,
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
        kind TEXT NOT NULL CHECK (kind IN ('brought', 'added', 'adjust')),
        quantity INTEGER NOT NULL CHECK (kind = 'adjust' OR quantity >= 0),
        note TEXT,
        at INTEGER NOT NULL
    )`,
    `CREATE INDEX stock_movements_by_event
        ON stock_movements (event_id, product_id, kind, quantity)`,
    "CREATE INDEX stock_movements_by_product ON stock_movements (product_id)",

    `CREATE TABLE sales (
        id TEXT PRIMARY KEY NOT NULL,
        event_id TEXT NOT NULL REFERENCES events (id),
        at INTEGER NOT NULL,
        utc_offset_minutes INTEGER NOT NULL,
        total INTEGER NOT NULL CHECK (total >= 0),
        received INTEGER NOT NULL CHECK (received >= total),
        change INTEGER NOT NULL CHECK (change = received - total),
        status TEXT NOT NULL CHECK (status IN ('completed', 'voided')),
        voided_at INTEGER,
        void_reason TEXT,
        payment_method TEXT NOT NULL CHECK (payment_method IN ('cash', 'cashless'))
    )`,
    // Entries with the same event_id are in rowid order, so the latest sales need no sort.
    "CREATE INDEX sales_by_event ON sales (event_id)",
    "CREATE INDEX sales_by_event_status ON sales (event_id, status, id)",

    `CREATE TABLE sale_lines (
        id TEXT PRIMARY KEY NOT NULL,
        sale_id TEXT NOT NULL REFERENCES sales (id),
        product_id TEXT NOT NULL REFERENCES products (id),
        name_snapshot TEXT NOT NULL,
        unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
        quantity INTEGER NOT NULL CHECK (quantity >= 1),
        free INTEGER NOT NULL CHECK (free = 0 OR (free = 1 AND unit_price = 0))
    )`,
    `CREATE INDEX sale_lines_by_sale
        ON sale_lines (sale_id, product_id, quantity, unit_price, free, id)`,
    "CREATE INDEX sale_lines_by_product ON sale_lines (product_id)",

    // The contents of one set when it was sold; unit_price is the component's own price then.
    `CREATE TABLE sale_line_components (
        sale_line_id TEXT NOT NULL REFERENCES sale_lines (id),
        product_id TEXT NOT NULL REFERENCES products (id),
        quantity INTEGER NOT NULL CHECK (quantity >= 1),
        unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
        PRIMARY KEY (sale_line_id, product_id)
    )`,
    "CREATE INDEX sale_line_components_by_product ON sale_line_components (product_id)",

    `CREATE TABLE consignments (
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
        consignor_name TEXT NOT NULL CHECK (consignor_name <> ''),
        PRIMARY KEY (event_id, product_id)
    )`,

    `CREATE TABLE cash_movements (
        id TEXT PRIMARY KEY NOT NULL,
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        amount INTEGER NOT NULL CHECK (amount <> 0),
        note TEXT,
        at INTEGER NOT NULL
    )`,
    "CREATE INDEX cash_movements_by_event ON cash_movements (event_id)",

    // A count entered as one total is a single row with denomination 1.
    `CREATE TABLE cash_counts (
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        denomination INTEGER NOT NULL CHECK (denomination >= 1),
        quantity INTEGER NOT NULL CHECK (quantity >= 0),
        PRIMARY KEY (event_id, denomination)
    )`,

    `CREATE TABLE stock_counts (
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
        quantity INTEGER NOT NULL CHECK (quantity >= 0),
        PRIMARY KEY (event_id, product_id)
    )`,

    `CREATE TABLE expenses (
        id TEXT PRIMARY KEY NOT NULL,
        event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
        category TEXT NOT NULL
            CHECK (category IN ('tableFee', 'printing', 'travel', 'shipping', 'other')),
        amount INTEGER NOT NULL CHECK (amount >= 1),
        note TEXT,
        at INTEGER NOT NULL
    )`,
    "CREATE INDEX expenses_by_event ON expenses (event_id)",

    // One row. settings and cart hold JSON, so that a cart change is one statement.
    `CREATE TABLE app_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        settings TEXT,
        cart TEXT,
        selected_event_id TEXT REFERENCES events (id) ON DELETE SET NULL,
        last_backup_at INTEGER
    )`,
    "INSERT INTO app_state (id) VALUES (1)",
];
