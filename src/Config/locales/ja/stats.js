export default {
    title: "集計",
    emptyTitle: "最初の会計から集計が始まります",
    emptyMessage: "売上合計やグラフの確認、書き出しがここでできます。",
    noEventSales: "このイベントの会計はまだありません",
    showAllEvents: "全イベントを見る",
    peak: "ピーク {{hour}} · {{amount}}",
    unitsPerItem: "頒布数の内訳",
    tapForHistory: "タップで過去の実績",
    sortBy: "{{column}}で並べ替え",
    sorted: {
        asc: "{{column}}、昇順",
        desc: "{{column}}、降順",
    },
    productHistory: "イベントごとの実績",
    sold: "{{sold}}点を頒布",
    soldOfStocked: "{{stocked}}点中{{sold}}点を頒布",
    soldOutAt: "{{time}} 完売",
};
