// Plain records for the Domain tests, which use no database. A product's name is its id.

export const buildProduct = (id, fields) => ({
    id,
    name: id,
    price: 500,
    category: null,
    lowThreshold: 3,
    archived: false,
    kind: "single",
    components: [],
    ...fields,
});

export const buildSet = (id, quantitiesByProductId) =>
    buildProduct(id, {
        kind: "set",
        components: Object.entries(quantitiesByProductId).map(([productId, quantity]) => ({
            productId,
            quantity,
        })),
    });
