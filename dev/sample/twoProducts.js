const PRODUCT_IDS = ["afterHours", "forestNotes"];

const hasKeptProduct = record => PRODUCT_IDS.includes(record.productId);

/** Reduces the sample `snapshot` to an 18+ product, a consigned one, and sales of only those. */
export const keepTwoProducts = snapshot => {
    const removedSaleIds = new Set(
        snapshot.saleLines.filter(line => !hasKeptProduct(line)).map(line => line.saleId),
    );

    return {
        ...snapshot,
        products: snapshot.products
            .filter(product => PRODUCT_IDS.includes(product.id))
            .map(product => ({ ...product, category: null })),
        covers: snapshot.covers.filter(hasKeptProduct),
        stockMovements: snapshot.stockMovements.filter(hasKeptProduct),
        sales: snapshot.sales.filter(sale => !removedSaleIds.has(sale.id)),
        saleLines: snapshot.saleLines.filter(line => !removedSaleIds.has(line.saleId)),
        setComponents: [],
        saleLineComponents: [],
        cashCounts: [],
        stockCounts: [],
        expenses: [],
    };
};
