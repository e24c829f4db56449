import snakeCase from "lodash/snakeCase";

const defineRecordType = ({ table, fields, booleanFields = [], pageSize = 2000 }) => ({
    table,
    fields,
    booleanFields,
    pageSize,
    columnList: fields.map(snakeCase).join(", "),
    selectList: fields.map(field => `${table}.${snakeCase(field)} AS ${field}`).join(", "),
});

/**
 * Maps each table to its records, keyed by their array in a backup file. A record type comes after
 * the types it references. `pageSize` is the number of records that a long operation reads at once.
 */
export const RECORD_TYPES = {
    events: defineRecordType({
        table: "events",
        fields: [
            "id",
            "name",
            "date",
            "status",
            "createdAt",
            "openedAt",
            "closedAt",
            "openingCashAmount",
            "broughtFilterOn",
        ],
        booleanFields: ["broughtFilterOn"],
    }),
    products: defineRecordType({
        table: "products",
        fields: [
            "id",
            "name",
            "price",
            "category",
            "color",
            "sortOrder",
            "lowThreshold",
            "archived",
            "createdAt",
            "kind",
            "ageRestricted",
        ],
        booleanFields: ["archived", "ageRestricted"],
    }),
    covers: defineRecordType({
        table: "covers",
        fields: ["id", "productId", "dataUri"],
        pageSize: 20,
    }),
    setComponents: defineRecordType({
        table: "set_components",
        fields: ["setId", "productId", "quantity"],
    }),
    stockMovements: defineRecordType({
        table: "stock_movements",
        fields: ["id", "eventId", "productId", "kind", "quantity", "note", "at"],
    }),
    sales: defineRecordType({
        table: "sales",
        fields: [
            "id",
            "eventId",
            "at",
            "utcOffsetMinutes",
            "total",
            "received",
            "change",
            "status",
            "voidedAt",
            "voidReason",
            "paymentMethod",
        ],
    }),
    saleLines: defineRecordType({
        table: "sale_lines",
        fields: ["id", "saleId", "productId", "nameSnapshot", "unitPrice", "quantity", "free"],
        booleanFields: ["free"],
    }),
    saleLineComponents: defineRecordType({
        table: "sale_line_components",
        fields: ["saleLineId", "productId", "quantity", "unitPrice"],
    }),
    consignments: defineRecordType({
        table: "consignments",
        fields: ["eventId", "productId", "consignorName"],
    }),
    cashMovements: defineRecordType({
        table: "cash_movements",
        fields: ["id", "eventId", "amount", "note", "at"],
    }),
    cashCounts: defineRecordType({
        table: "cash_counts",
        fields: ["eventId", "denomination", "quantity"],
    }),
    stockCounts: defineRecordType({
        table: "stock_counts",
        fields: ["eventId", "productId", "quantity"],
    }),
    expenses: defineRecordType({
        table: "expenses",
        fields: ["id", "eventId", "category", "amount", "note", "at"],
    }),
};
