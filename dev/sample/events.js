/**
 * The sample events, oldest first.
 *
 * - `dayOffset`: days from the open event.
 * - `hourlySaleCounts`: per day, the completed sales of each hour from the opening hour.
 * - `soldCounts`: paid units per product id, which are distributed over those sales.
 * - `hour`: the time of a movement, on the first day.
 */
export const EVENTS = [
    {
        id: "originalWorks12",
        name: { en: "Original Works 12", ja: "オリジナル創作展12" },
        status: "closed",
        dayOffset: -175,
        openingCashAmount: 15000,
        hourlySaleCounts: [
            [5, 10, 7, 5, 3, 2],
            [3, 7, 6, 4, 2, 1],
        ],
        broughtCounts: { nightTrain1: 60, seasideSketches: 30, postcard: 60 },
        soldCounts: { nightTrain1: 44, seasideSketches: 22, postcard: 27 },
        expenses: [
            { category: "tableFee", amount: 9000 },
            { category: "printing", amount: 21000 },
        ],
    },
    {
        id: "springZineDay",
        name: { en: "Spring Zine Day", ja: "春のZINEの日" },
        status: "closed",
        dayOffset: -102,
        openingCashAmount: 20000,
        hourlySaleCounts: [[11, 21, 19, 12, 8, 3]],
        broughtCounts: {
            nightTrain2: 80,
            nightTrain1: 16,
            seasideSketches: 38,
            catKeychain: 30,
            postcard: 80,
        },
        soldCounts: {
            nightTrain2: 49,
            nightTrain1: 16,
            seasideSketches: 18,
            catKeychain: 16,
            postcard: 29,
        },
        stockMovements: [
            {
                productId: "nightTrain2",
                kind: "adjust",
                quantity: -1,
                note: { en: "Sample copy", ja: "見本誌" },
                hour: 10,
            },
        ],
        cashCountDifference: -500,
        stockCounts: {
            nightTrain2: 30,
            nightTrain1: 0,
            seasideSketches: 20,
            catKeychain: 14,
            postcard: 47,
        },
        expenses: [
            { category: "tableFee", amount: 6500 },
            { category: "printing", amount: 24000 },
            { category: "travel", amount: 2400 },
        ],
    },
    {
        id: "summerFair",
        name: { en: "Summer Fair", ja: "夏の創作市" },
        status: "open",
        dayOffset: 0,
        openingCashAmount: 20000,
        hourlySaleCounts: [[15, 32, 20, 14, 9, 5]],
        broughtCounts: {
            nightTrain3: 80,
            nightTrain2: 30,
            seasideSketches: 20,
            catKeychain: 40,
            postcard: 100,
            afterHours: 20,
            forestNotes: 15,
        },
        soldCounts: {
            nightTrain3: 60,
            nightTrain2: 28,
            seasideSketches: 20,
            catKeychain: 9,
            postcard: 31,
            newReleaseSet: 8,
            afterHours: 7,
            forestNotes: 6,
        },
        stockMovements: [
            {
                productId: "nightTrain3",
                kind: "added",
                quantity: 20,
                note: { en: "Second box", ja: "2箱目" },
                hour: 13,
            },
        ],
        consignorNames: { forestNotes: { en: "Moss Lantern Press", ja: "こけ灯籠文庫" } },
        cashMovements: [{ amount: -1200, note: { en: "Lunch", ja: "昼食" }, hour: 13 }],
        expenses: [
            { category: "tableFee", amount: 8000 },
            {
                category: "printing",
                amount: 28000,
                note: { en: "Vol.3, 100 copies", ja: "第3巻 100部" },
            },
            { category: "travel", amount: 3200 },
            { category: "shipping", amount: 1800 },
        ],
    },
    {
        id: "winterMarket",
        name: { en: "Winter Market", ja: "冬のマーケット" },
        status: "planned",
        dayOffset: 137,
        openingCashAmount: 0,
        hourlySaleCounts: [],
        broughtCounts: {},
        soldCounts: {},
    },
];
