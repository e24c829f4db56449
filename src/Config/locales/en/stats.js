export default {
    title: "Stats",
    emptyTitle: "Stats start with your first sale",
    emptyMessage: "Totals, charts and exports appear here as you sell.",
    noEventSales: "No sales at this event yet",
    showAllEvents: "Show all events",
    peak: "Peak {{hour}} · {{amount}}",
    unitsPerItem: "Units per item",
    tapForHistory: "Tap an item for its history",
    sortBy: "Sort by {{column}}",
    sorted: {
        asc: "{{column}}, ascending",
        desc: "{{column}}, descending",
    },
    productHistory: "Product history",
    sold: "Sold {{sold}}",
    soldOfStocked: "Sold {{sold}} of {{stocked}}",
    soldOutAt: "Sold out {{time}}",
};
